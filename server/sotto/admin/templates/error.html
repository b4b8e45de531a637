{% extends "admin/layout.html" %}
{% from "web/macros.html" import render_empty_state with context %}

{% block title %}{{ heading }}{% endblock %}
{% block header %}{% endblock %}
{% block content %}
<div class="card">
  {% call render_empty_state("alert-circle", heading, advice, heading_level=1) %}
  <a class="button" href="/admin/">Go to the dashboard</a>
  {% endcall %}
</div>
{% endblock %}
