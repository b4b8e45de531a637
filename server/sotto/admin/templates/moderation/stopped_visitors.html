{% extends "admin/layout.html" %}
{% from "web/macros.html" import render_empty_state with context %}
{% from "admin/macros.html" import render_breadcrumb, render_pagination, render_post_button, render_search_form with context %}

{% block title %}Stopped visitors{% endblock %}
{% block breadcrumb %}{{ render_breadcrumb("Comments", "/admin/comments") }}{% endblock %}
{% block description %}They cannot comment, but can use the rest of the app.{% endblock %}

{% block content %}
{% if page.items or query.q %}{{ render_search_form("Search name or email") }}{% endif %}
{% if page.items %}
<div class="card flush">
  <table>
    <thead>
      <tr><th>Name</th><th>Email</th><th><span class="visually-hidden">Actions</span></th></tr>
    </thead>
    <tbody>
      {% for user in page.items %}
      <tr>
        <td class="user-text">{{ user.display_name }}</td>
        <td class="user-text muted">{{ user.email }}</td>
        <td class="row-actions">{{ render_post_button("Allow comments", "/admin/comments/stopped/" ~ user.id ~ "/allow") }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{{ render_pagination(page) }}
{% elif query.q %}
<div class="card">{{ render_empty_state("search", "Nothing matches", "Try another name or email.") }}</div>
{% else %}
<div class="card">{{ render_empty_state("ban", "Nobody is stopped", "To stop a visitor, choose “Stop from commenting” under one of their comments.") }}</div>
{% endif %}
{% endblock %}
