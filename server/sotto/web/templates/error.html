{% extends "web/base.html" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<h1>{{ heading }}</h1>
<p class="muted">{{ advice }}</p>
<a class="button primary" href="{{ request.scope.root_path }}/">Go to the start page</a>
{% endblock %}
