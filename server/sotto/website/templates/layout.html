{% extends "web/base.html" %}

{% block head %}<link rel="stylesheet" href="{{ static_url }}/account.css">{% endblock %}
{% block content %}
<div class="stack tight">
  <h1>{{ self.title() }}</h1>
  <p class="muted">{% block introduction %}{% endblock %}</p>
</div>
{% block page %}{% endblock %}
{% endblock %}
