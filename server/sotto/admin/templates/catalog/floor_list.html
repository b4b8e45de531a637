{% extends "admin/records/list.html" %}

{% block actions %}{% if resource.can_add_floor(context) %}{{ super() }}{% endif %}{% endblock %}

{% block content %}
{% if page.items %}
<div class="floor-grid">
  {% for floor in page.items %}
  <a class="card" href="{{ resource.get_record_url(floor) }}">
    <img src="{{ floor.image.url }}" alt="">
    <strong>Floor {{ floor.level }}</strong>
    <span class="hint truncated">{{ floor.name }}</span>
  </a>
  {% endfor %}
</div>
{% else %}
{{ super() }}
{% endif %}
{% endblock %}
