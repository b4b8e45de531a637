{% extends "admin/layout.html" %}
{% from "web/macros.html" import render_csrf_input, render_empty_state, render_field with context %}
{% from "admin/macros.html" import render_action_table, render_breadcrumb, render_no_matches, render_pagination, render_post_button, render_search_form with context %}

{% block title %}Word filter{% endblock %}
{% block breadcrumb %}{{ render_breadcrumb("Comments", "/admin/comments") }}{% endblock %}
{% block description %}New comments and names that contain these words are refused. Earlier ones stay as they are.{% endblock %}

{% block content %}
<div class="columns">
  <form class="card stack" method="post" action="/admin/comments/word-filter" novalidate
    data-unsaved="{{ (request.method == 'POST') | lower }}">
    {{ render_csrf_input() }}
    {{ render_field(form.words) }}
    <div><button class="button primary">Add to the filter</button></div>
  </form>
  <div class="stack">
    {% if page.items or query.q %}{{ render_search_form("Search the filter") }}{% endif %}
    {% if page.items %}
    {% call(word) render_action_table(["Word or phrase"], page.items) %}
    <td class="user-text">{{ word.text }}</td>
    <td>{{ render_post_button("Remove", "/admin/comments/word-filter/" ~ word.id ~ "/delete?" ~ request.url.query, "quiet danger") }}</td>
    {% endcall %}
    {{ render_pagination(page) }}
    {% elif query.q %}
    {{ render_no_matches("/admin/comments/word-filter", "That word is not in the filter.") }}
    {% else %}
    <div class="card">{{ render_empty_state("funnel", "No filtered words", "Add the words that visitors may not use.") }}</div>
    {% endif %}
  </div>
</div>
{% endblock %}
