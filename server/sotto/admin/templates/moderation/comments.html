{% extends "admin/layout.html" %}
{% from "web/macros.html" import render_empty_state, render_icon with context %}
{% from "admin/macros.html" import render_filter_tabs, render_no_matches, render_pagination, render_post_button, render_search_form with context %}

{% macro render_action(label, path, style="", confirmation=none) %}
{{ render_post_button(label, "/admin/comments/" ~ path ~ "?" ~ request.url.query, style, confirmation) }}
{% endmacro %}

{% block page_assets %}<link rel="stylesheet" href="{{ static_url }}/moderation.css">{% endblock %}
{% block title %}Comments{% endblock %}
{% block description %}Reported comments come first. Only its author can see a hidden comment.{% endblock %}
{% block actions %}
<a class="button" href="/admin/comments/stopped">{{ render_icon("ban") }} Stopped visitors</a>
<a class="button" href="/admin/comments/word-filter">{{ render_icon("funnel") }} Word filter</a>
{% endblock %}

{% block content %}
<div class="cluster spread">
  {{ render_search_form("Search text, name or artwork") }}
  {{ render_filter_tabs([("", "All"), ("reported", "Reported"), ("hidden", "Hidden")]) }}
</div>
{% if page.items %}
<div class="card flush">
  {% for comment in page.items %}
  {% set reports = report_counts[comment.id] %}
  <article class="comment-row" aria-label="Comment by {{ comment.display_name }}">
    <div class="stack tight">
      <div class="cluster">
        <strong class="user-text" dir="auto">{{ comment.display_name }}</strong>
        {% for reason, count in reports.most_common() %}
        <span class="badge error">Reported{{ " as " ~ reason if reason != "other" }}{{ " × " ~ count if count > 1 }}</span>
        {% endfor %}
        {% if comment.status == "hidden" %}<span class="badge warning">Hidden</span>{% endif %}
        {% if comment.author and not comment.author.can_comment %}<span class="badge">Stopped from commenting</span>{% endif %}
      </div>
      <p class="user-text" dir="auto">{{ comment.body }}</p>
      <p class="hint">
        <a href="/admin/artworks/{{ comment.artwork_id }}">{{ comment.artwork.title | truncate(80) }}</a>
        · {{ context.format_time(comment.created_at) }}
      </p>
    </div>
    <div class="cluster">
      {% if comment.author and comment.author.can_comment %}
      {{ render_action("Stop from commenting", "stopped/" ~ comment.user_id, "quiet secondary", "Stop " ~ comment.display_name ~ " from commenting on any artwork?") }}
      {% endif %}
      {% if reports %}{{ render_action("Dismiss reports", comment.id ~ "/dismiss-reports") }}{% endif %}
      {% if comment.status == "hidden" %}
      {{ render_action("Restore", comment.id ~ "/restore") }}
      {% else %}
      {{ render_action("Hide", comment.id ~ "/hide", "primary" if reports else "") }}
      {% endif %}
    </div>
  </article>
  {% endfor %}
</div>
{{ render_pagination(page) }}
{% elif query.q %}
{{ render_no_matches("/admin/comments", "Try other words, or look through all comments.") }}
{% else %}
<div class="card">
  {% if filter_name == "reported" %}
  {{ render_empty_state("checkmark-circle", "Nothing to review", "Comments that visitors report will be listed here.") }}
  {% elif filter_name == "hidden" %}
  {{ render_empty_state("eye-off", "No hidden comments", "Comments that you hide can be restored from here.") }}
  {% else %}
  {{ render_empty_state("chatbubbles", "No comments yet", "Signed-in visitors can comment on artworks in the app.") }}
  {% endif %}
</div>
{% endif %}
{% endblock %}
