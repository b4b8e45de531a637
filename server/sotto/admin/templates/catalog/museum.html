{% extends "admin/catalog/form.html" %}
{% from "web/macros.html" import render_field, render_icon with context %}
{% from "admin/catalog/controls.html" import render_picture_card with context %}

{% block title %}Details and hours{% endblock %}
{% block breadcrumb %}{% endblock %}
{% block delete_link %}{% endblock %}

{% block fields %}
<section class="card stack">
  <div class="columns">{{ render_field(form.name) }}{{ render_field(form.time_zone) }}</div>
  {{ render_field(form.notice) }}
  <div class="columns">{{ render_field(form.wing_a_name) }}{{ render_field(form.wing_b_name) }}</div>
</section>
<section class="card stack">
  <div class="stack tight">
    <h2>Opening hours</h2>
    <p class="hint">In museum time. Leave both times empty on a day that you are closed. A closing time before the opening time is after midnight.</p>
  </div>
  <div class="stack tight hours-rows">
    {% for day in form.weekly_hours %}
    <div class="weekday-hours" role="group" aria-label="{{ day.label.text }}">
      <p>{{ day.label.text }}</p>
      {{ render_field(day.opens_at) }}
      {{ render_field(day.closes_at) }}
    </div>
    {% endfor %}
  </div>
</section>
<section class="card stack" id="hours-exceptions">
  <div class="stack tight">
    <h2>Special days</h2>
    <p class="hint">Holidays and other days with their own hours. Leave both times empty if you are closed.</p>
  </div>
  <div class="stack tight hours-rows">
    {% for entry in form.hours_exceptions %}
    <div class="hours-exception" role="group" aria-label="Special day">
      {{ render_field(entry.date) }}
      {{ render_field(entry.period.opens_at) }}
      {{ render_field(entry.period.closes_at) }}
      {{ render_field(entry.note, placeholder="Occasion") }}
      <button type="button" class="button quiet danger" aria-label="Remove this day" data-remove>{{ render_icon("trash") }}</button>
    </div>
    {% endfor %}
  </div>
  {% for error in form.hours_exceptions.errors if error is string %}<p class="field-error">{{ error }}</p>{% endfor %}
  <div><button type="button" class="button" data-add>{{ render_icon("add") }} Add a day</button></div>
</section>
<section class="card stack">
  <h2>Contact</h2>
  {{ render_field(form.address) }}
  <div class="columns">{{ render_field(form.contact_email) }}{{ render_field(form.contact_phone) }}</div>
  {{ render_field(form.privacy_url) }}
</section>
{{ render_picture_card(form) }}
{% endblock %}
