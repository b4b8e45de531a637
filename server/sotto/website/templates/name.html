{% extends "website/form_layout.html" %}
{% from "web/macros.html" import render_field with context %}
{% set is_welcome = request.url.path.endswith("/welcome") %}

{% block title %}{{ "Welcome" if is_welcome else "Change your name" }}{% endblock %}
{% block introduction %}{{ "Your account is ready. " if is_welcome }}What should we call you?{% endblock %}
{% block fields %}
{{ render_field(form.display_name, autocomplete="nickname", autofocus=true) }}
<div class="stack tight">
  <button class="button primary">Save name</button>
  <a class="button quiet" href="/account/">{{ "Skip for now" if is_welcome else "Cancel" }}</a>
</div>
{% endblock %}
