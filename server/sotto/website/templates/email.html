{% extends "website/form_layout.html" %}
{% from "web/macros.html" import render_field, render_icon with context %}

{% block title %}{{ "Create your account" if is_creating else "Sign in" }}{% endblock %}
{% block introduction %}
{% if is_creating %}
Save your favourite works, comment on them and carry your member card in the Sotto app.
{% else %}
One account for this website and the Sotto app. We’ll email you a code.
{% endif %}
{% endblock %}
{% block fields %}
{{ render_field(form.email, autocomplete="email", autofocus=true) }}
<div class="stack tight">
  <button class="button primary">{{ render_icon("mail") }} Email me a code</button>
  {% if not is_creating %}
  <a class="button" href="/account/sign-in/password">{{ render_icon("key") }} Use my password</a>
  {% endif %}
</div>
{% endblock %}
{% block footer %}
<nav class="page-links" aria-label="More">
  {% if is_creating %}
  <a href="/account/sign-in">I already have an account</a>
  {% else %}
  <a href="/account/create">Create an account</a>
  <a href="/account/delete">Delete an account</a>
  {% endif %}
</nav>
{% endblock %}
