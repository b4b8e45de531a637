{% extends "admin/layout.html" %}
{% from "web/macros.html" import render_empty_state with context %}
{% from "admin/macros.html" import render_action_table, render_breadcrumb, render_no_matches, render_pagination, render_post_button, render_search_form with context %}

{% block title %}Stopped visitors{% endblock %}
{% block breadcrumb %}{{ render_breadcrumb("Comments", "/admin/comments") }}{% endblock %}
{% block description %}They cannot comment, but can use the rest of the app.{% endblock %}

{% block content %}
{% if page.items or query.q %}<div class="cluster">{{ render_search_form("Search name or email") }}</div>{% endif %}
{% if page.items %}
{% call(user) render_action_table(["Name", "Email"], page.items) %}
<td class="user-text">{{ user.display_name }}</td>
<td class="user-text muted">{{ user.email }}</td>
<td>{{ render_post_button("Allow comments", "/admin/comments/stopped/" ~ user.id ~ "/allow") }}</td>
{% endcall %}
{{ render_pagination(page) }}
{% elif query.q %}
{{ render_no_matches("/admin/comments/stopped", "Try another name or email.") }}
{% else %}
<div class="card">{{ render_empty_state("ban", "Nobody is stopped", "To stop a visitor, choose “Stop from commenting” on one of their comments.") }}</div>
{% endif %}
{% endblock %}
