{% extends "admin/catalog/form.html" %}
{% from "web/macros.html" import render_field with context %}
{% from "admin/catalog/controls.html" import render_media_field with context %}

{% block fields %}
<section class="card stack">
  <div class="columns">{{ render_field(form.level) }}{{ render_field(form.name) }}</div>
  {{ render_media_field(form.image) }}
</section>
{% endblock %}

{% block sidebar %}
<a class="button" href="/admin/pins?filter={{ record.level }}">Show this floor’s pins</a>
{% endblock %}
