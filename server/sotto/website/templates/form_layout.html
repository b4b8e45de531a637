{% extends "website/layout.html" %}
{% from "web/macros.html" import render_csrf_input, render_form_errors with context %}

{% block page %}
{{ render_form_errors(form) }}
<form class="stack" method="post" novalidate>
  {{ render_csrf_input() }}
  {% block fields %}{% endblock %}
</form>
{% block alternatives %}{% endblock %}
{% endblock %}
