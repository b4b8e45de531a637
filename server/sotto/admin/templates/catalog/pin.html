{% extends "admin/catalog/form.html" %}
{% from "web/macros.html" import render_field with context %}
{% from "admin/macros.html" import render_link_list with context %}
{% from "admin/catalog/controls.html" import render_pin_picker with context %}

{% block fields %}
<section class="card stack">
  {% if resource.is_standalone(record) %}{{ render_field(form.facility_type) }}{% endif %}
  {{ render_pin_picker(form) }}
</section>
{% endblock %}

{% block sidebar %}
{% set usages = resource.list_usages(context, record) %}
{% if usages %}
<section class="card stack tight">
  <h2>Used by</h2>
  {{ render_link_list(usages) }}
  <p class="hint">Moving this pin moves them all.</p>
</section>
{% endif %}
{% endblock %}
