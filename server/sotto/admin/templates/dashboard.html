{% extends "admin/layout.html" %}
{% from "web/macros.html" import render_empty_state, render_icon with context %}
{% from "admin/macros.html" import render_link_list with context %}

{% block page_assets %}<link rel="stylesheet" href="{{ static_url }}/dashboard.css">{% endblock %}
{% block title %}Dashboard{% endblock %}

{% block content %}
<section class="museum-banner">
  {% if context.museum.image %}<img src="{{ context.museum.image.url }}" alt="">{% endif %}
  <p class="eyebrow">{{ context.today.strftime("%A") }} {{ context.today.day }} {{ context.today.strftime("%B") }}</p>
  <h2 class="truncated">{{ context.museum.name }}</h2>
</section>
<div class="statistics">
  {% for count, label, url in [
    (exhibition_count, "Exhibitions on show", "/admin/exhibitions"),
    (event_count, "Upcoming events", "/admin/events"),
    (tour_count, "Published tours", "/admin/tours"),
    (artwork_count, "Published artworks", "/admin/artworks"),
  ] %}
  <a class="card" href="{{ url }}">
    <span class="statistic">{{ "{:,}".format(count) }}</span>
    <span class="hint">{{ label }}</span>
  </a>
  {% endfor %}
</div>
<h2>Needs attention</h2>
{% if attention_items %}
<div class="attention-grid">
  {% for item in attention_items %}
  <section class="card stack tight">
    <a class="attention-heading" href="{{ item.url }}">
      <span class="thumbnail">{{ render_icon(item.icon) }}</span>
      <h3>{{ item.title }}</h3>
      <span class="badge warning">{{ "{:,}".format(item.count) }}</span>
    </a>
    {% if item.links %}{{ render_link_list(item.links) }}{% endif %}
    {% if item.links and item.count > item.links | length %}
    <a class="hint" href="{{ item.url }}">Show all {{ "{:,}".format(item.count) }}</a>
    {% endif %}
  </section>
  {% endfor %}
</div>
{% else %}
<div class="card">
  {{ render_empty_state("checkmark-circle", "All in order", "Missing tours, pins and transcripts, reported comments and unanswered questions will appear here.") }}
</div>
{% endif %}
{% endblock %}
