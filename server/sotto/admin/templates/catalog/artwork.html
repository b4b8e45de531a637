{% extends "admin/catalog/form.html" %}
{% from "web/macros.html" import render_field with context %}
{% from "admin/macros.html" import render_link_list with context %}
{% from "admin/catalog/controls.html" import render_label_link, render_picture_card, render_pin_card, render_reference_field with context %}

{% block fields %}
<section class="card stack">
  {{ render_field(form.title) }}
  <div class="columns">{{ render_field(form.artist) }}{{ render_field(form.year) }}</div>
  <div class="columns">{{ render_field(form.medium) }}{{ render_field(form.accession_number) }}</div>
  {{ render_field(form.body) }}
  {{ render_reference_field(form.exhibition, "easel") }}
  {{ render_field(form.exclusive) }}
</section>
{{ render_picture_card(form) }}
{{ render_pin_card(form.pin) }}
{% endblock %}

{% block sidebar %}
<section class="card stack tight">
  <h2>Label</h2>
  <p class="artwork-code">{{ record.qr_code }}</p>
  {{ render_label_link("artwork", record, "Print label") }}
</section>
{% if form.stop_links %}
<section class="card stack tight">
  <h2>Tour stops</h2>
  {{ render_link_list(form.stop_links) }}
</section>
{% endif %}
{% endblock %}
