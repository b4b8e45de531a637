{% extends "admin/records/list.html" %}
{% from "web/macros.html" import render_icon with context %}

{% block actions %}
<a class="button" href="/admin/imports">{{ render_icon("cloud-upload") }} Import</a>
{{ super() }}
{% endblock %}
