{% extends "admin/catalog/form.html" %}
{% from "web/macros.html" import render_field with context %}
{% from "admin/catalog/controls.html" import render_picture_card, render_pin_card with context %}

{% block fields %}
<section class="card stack">
  <div class="columns">{{ render_field(form.name) }}{{ render_field(form.type) }}</div>
  {{ render_field(form.description) }}
  {{ render_field(form.hours) }}
  {{ render_field(form.booking_note) }}
</section>
{{ render_picture_card(form) }}
{{ render_pin_card(form.pin) }}
{% endblock %}
