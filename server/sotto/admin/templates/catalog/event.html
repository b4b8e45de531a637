{% extends "admin/catalog/form.html" %}
{% from "web/macros.html" import render_field with context %}
{% from "admin/catalog/controls.html" import render_picture_card, render_pin_card with context %}

{% block fields %}
<section class="card stack">
  {{ render_field(form.title) }}
  {{ render_field(form.description) }}
  <div class="stack tight">
    <div class="columns">{{ render_field(form.starts_at) }}{{ render_field(form.ends_at) }}</div>
    <p class="hint">In museum time ({{ context.museum.time_zone }}).</p>
  </div>
  {{ render_field(form.price_note) }}
</section>
{{ render_picture_card(form) }}
{{ render_pin_card(form.location_pin) }}
{% endblock %}
