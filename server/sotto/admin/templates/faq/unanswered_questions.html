{% extends "admin/layout.html" %}
{% from "web/macros.html" import render_empty_state with context %}
{% from "admin/macros.html" import render_action_table, render_no_matches, render_pagination, render_post_button, render_search_form with context %}

{% block title %}Unanswered questions{% endblock %}
{% block description %}What the assistant could not answer, most asked first. Questions are kept for {{ retention_day_count }} days, with no record of who asked.{% endblock %}

{% block content %}
{% if page.items or is_narrowed %}
<div class="cluster spread">{{ render_search_form("Search") }}</div>
{% endif %}

{% if page.items %}
{% call(question) render_action_table(["Question", "Times asked"], page.items) %}
<td>
  <strong class="user-text">{{ question.text }}</strong>
  <p class="hint">Last asked {{ format_date(question.last_asked_on) }}</p>
</td>
<td>{{ "{:,}".format(question.ask_count) }}</td>
<td>
  <div class="cluster">
    {{ render_post_button("Add to FAQ", url ~ "/" ~ question.id ~ "/convert") }}
    {{ render_post_button("Dismiss", url ~ "/" ~ question.id ~ "/delete?" ~ request.url.query, "quiet") }}
  </div>
</td>
{% endcall %}
{{ render_pagination(page) }}
{% elif is_narrowed %}
{{ render_no_matches(url) }}
{% else %}
<div class="card">
  {{ render_empty_state("checkmark-circle", "No unanswered questions", "When the assistant cannot answer a visitor, the question is listed here.") }}
</div>
{% endif %}
{% endblock %}
