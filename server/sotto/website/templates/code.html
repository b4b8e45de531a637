{% extends "website/form_layout.html" %}
{% from "web/macros.html" import render_csrf_input, render_field with context %}

{% block title %}Check your email{% endblock %}
{% block introduction %}
We’ve sent a code to <strong class="user-text">{{ email }}</strong>. It works for 10 minutes.
{% endblock %}
{% block fields %}
{{ render_field(form.code, class="code-input", autocomplete="one-time-code", inputmode="numeric", autofocus=true) }}
<button class="button primary">Continue</button>
{% endblock %}
{% block alternatives %}
<form class="stack tight" method="post" action="/account/code/resend">
  {{ render_csrf_input() }}
  <button class="button">Send a new code</button>
  <a class="button quiet" href="/account/sign-in">Change email</a>
</form>
{% endblock %}
