{% extends "admin/records/form.html" %}

{% block scripts %}
{% for name in ["media-field", "reference-field", "pin-picker", "stop-order", "hours-exceptions"] %}
<script type="module" src="{{ static_url }}/{{ name }}.js"></script>
{% endfor %}
{% endblock %}
