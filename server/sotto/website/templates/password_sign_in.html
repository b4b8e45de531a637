{% extends "website/form_layout.html" %}
{% from "web/macros.html" import render_field with context %}

{% block title %}Sign in{% endblock %}
{% block introduction %}Forgotten your password? Sign in with a code, then choose a new one.{% endblock %}
{% block fields %}
{{ render_field(form.email, autocomplete="username", autofocus=not form.password.errors) }}
{{ render_field(form.password, autocomplete="current-password", autofocus=form.password.errors | length > 0) }}
<div class="stack tight">
  <button class="button primary">Sign in</button>
  <a class="button quiet" href="/account/sign-in">Use a code instead</a>
</div>
{% endblock %}
