{% extends "web/base.html" %}

{% block title %}You are signed in again{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
<p class="muted">Close this tab. Your work is still in the other one, ready to save.</p>
{% endblock %}
