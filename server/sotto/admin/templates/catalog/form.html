{% extends "admin/records/form.html" %}

{% block page_assets %}
{% for name in ["editors", "pin-picker"] %}
<link rel="stylesheet" href="{{ static_url }}/{{ name }}.css">
{% endfor %}
{% for name in ["media-field", "reference-field", "pin-picker", "stop-order", "hours-exceptions"] %}
<script type="module" src="{{ static_url }}/{{ name }}.js"></script>
{% endfor %}
{% endblock %}
