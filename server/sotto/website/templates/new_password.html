{% extends "website/form_layout.html" %}
{% from "web/macros.html" import render_field with context %}

{% block title %}Choose a password{% endblock %}
{% block introduction %}It works here and in the app. Saving it signs out your other devices.{% endblock %}
{% block fields %}
{% if needs_current_password %}
{{ render_field(form.current_password, autocomplete="current-password") }}
{% endif %}
{{ render_field(form.password, autocomplete="new-password") }}
<div class="stack tight">
  <button class="button primary">Save password</button>
  <a class="button quiet" href="/account/">Cancel</a>
</div>
{% endblock %}
