{% extends "web/base.html" %}
{% from "web/macros.html" import render_csrf_input, render_field, render_form_errors with context %}

{% block title %}Staff sign-in{% endblock %}
{% block content %}
<div class="stack tight">
  <p class="eyebrow">Back office</p>
  <h1>Staff sign-in</h1>
</div>
{{ render_form_errors(form) }}
<form class="stack" method="post" novalidate>
  {{ render_csrf_input() }}
  {{ render_field(form.email, autocomplete="username", autofocus=true) }}
  {{ render_field(form.password, autocomplete="current-password") }}
  <button class="button primary">Sign in</button>
</form>
<p class="hint">Need an account or a new password? Ask the person who runs your museum’s server.</p>
{% endblock %}
