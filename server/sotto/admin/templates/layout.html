{% extends "web/base.html" %}
{% from "web/macros.html" import render_csrf_input, render_icon, render_notice with context %}

{% block head %}
{% for name in ["layout", "records"] %}
<link rel="stylesheet" href="{{ static_url }}/{{ name }}.css">
{% endfor %}
<script type="module" src="{{ static_url }}/forms.js"></script>
{% block page_assets %}{% endblock %}
{% endblock %}

{% block body %}
{% set path = request.scope.path %}
<a class="skip-link button" href="#main">Skip to content</a>
<div class="sidebar">
  <a class="brand" href="/admin/">
    <img src="{{ static_url }}/logo.svg" alt="" width="32" height="32"> <span>Sotto</span>
  </a>
  <nav aria-label="Back office">
    <a href="/admin/" {% if path == "/admin/" %}aria-current="page"{% endif %}>
      {{ render_icon("home") }} Dashboard
    </a>
    {% for group in ["Content", "Visitors", "Museum"] %}
    <p class="eyebrow">{{ group }}</p>
    {% for section in request.app.state.admin_sections %}
    {% for entry in section.navigation if entry.group == group %}
    <a href="{{ entry.url }}" {% if (path ~ "/").startswith(entry.url ~ "/") %}aria-current="page"{% endif %}>
      {{ render_icon(entry.icon) }} {{ entry.label }}
    </a>
    {% endfor %}
    {% endfor %}
    {% endfor %}
  </nav>
  <form method="post" action="/admin/sign-out">
    {{ render_csrf_input() }}
    <button>
      {{ render_icon("log-out") }}
      <span>Sign out <small>{{ request.state.staff.email }}</small></span>
    </button>
  </form>
</div>
<main id="main" class="workspace stack">
  {% block header %}
  <header class="page-header">
    <div>
      {% block breadcrumb %}{% endblock %}
      <h1>{{ self.title() }}</h1>
      <p class="muted">{% block description %}{% endblock %}</p>
    </div>
    <div class="cluster">{% block actions %}{% endblock %}</div>
  </header>
  {% endblock %}
  {% if flash %}{{ render_notice(flash.text, flash.category) }}{% endif %}
  {% block content %}{% endblock %}
</main>
{% include "admin/session_dialogs.html" %}
{% endblock %}
