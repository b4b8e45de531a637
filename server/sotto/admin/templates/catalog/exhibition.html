{% extends "admin/catalog/form.html" %}
{% from "web/macros.html" import render_field, render_icon with context %}
{% from "admin/macros.html" import render_link_list with context %}
{% from "admin/catalog/controls.html" import render_label_link, render_picture_card, render_pin_card with context %}

{% block fields %}
<section class="card stack">
  {{ render_field(form.title) }}
  {{ render_field(form.summary) }}
  <div class="columns">{{ render_field(form.start_date) }}{{ render_field(form.end_date) }}</div>
  <div class="columns">{{ render_field(form.kind) }}{{ render_field(form.price_note) }}</div>
  {{ render_field(form.featured) }}
</section>
{{ render_picture_card(form) }}
{{ render_pin_card(form.pin) }}
{% endblock %}

{% block sidebar %}
<section class="card stack tight">
  <h2>Tours</h2>
  {% set tours = resource.list_tours(context, record) %}
  {% if tours %}
  {{ render_link_list(tours) }}
  <p class="hint">Unpublishing the exhibition also hides its tours.</p>
  {% endif %}
  <a class="button" href="/admin/tours/new?exhibition={{ record.id }}">{{ render_icon("add") }} Add a tour</a>
</section>
<section class="card stack tight">
  <h2>Labels</h2>
  {{ render_label_link("exhibition", record, "Print labels") }}
</section>
{% endblock %}
