{% extends "admin/layout.html" %}
{% from "web/macros.html" import render_csrf_input, render_field with context %}
{% from "admin/macros.html" import render_action_table, render_post_button with context %}

{% block title %}Staff{% endblock %}
{% block description %}Everyone here can edit and publish everything. Accounts are added on the server, with <code>sotto create-staff</code>.{% endblock %}

{% block content %}
{% call(account) render_action_table(["Email", "Added"], accounts) %}
<td class="user-text">{{ account.email }}</td>
<td class="muted">{{ context.format_time(account.created_at) }}</td>
<td>
  {% if account.id == request.state.staff.id %}
  <span class="badge">You</span>
  {% else %}
  {{ render_post_button("Remove", "/admin/staff/" ~ account.id ~ "/delete", "quiet danger", "Remove " ~ account.email ~ "? They will be signed out at once.") }}
  {% endif %}
</td>
{% endcall %}
<form class="card stack" method="post" action="/admin/staff/password" novalidate>
  <h2>Change your password</h2>
  {{ render_csrf_input() }}
  <div class="columns">
    {{ render_field(form.current_password, autocomplete="current-password") }}
    {{ render_field(form.new_password, autocomplete="new-password") }}
    {{ render_field(form.repeated_password, autocomplete="new-password") }}
  </div>
  <div><button class="button primary">Change password</button></div>
</form>
{% endblock %}
