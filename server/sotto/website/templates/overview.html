{% extends "website/layout.html" %}
{% from "web/macros.html" import render_csrf_input, render_icon, render_notice with context %}

{% macro render_setting(icon_name, label, value, url) %}
<li>
  <a href="{{ url }}">
    {{ render_icon(icon_name) }}
    <span><strong>{{ label }}</strong> <span class="hint">{{ value }}</span></span>
    {{ render_icon("chevron-forward") }}
  </a>
</li>
{% endmacro %}

{% block title %}Your account{% endblock %}
{% block introduction %}Sign in to the Sotto app with <strong class="user-text">{{ user.email }}</strong>.{% endblock %}
{% block page %}
{% if membership %}
{% set is_expired = membership.get_status(today) == "expired" %}
<section class="member-card" aria-label="Membership">
  <div class="cluster spread">
    <p class="eyebrow">{{ museum.name }}</p>
    <span class="badge {{ 'error' if is_expired else 'success' }}">{{ "Expired" if is_expired else "Active" }}</span>
  </div>
  <h2>{{ membership.tier | capitalize }}</h2>
  <dl class="cluster spread">
    <div><dt>Member number</dt><dd class="user-text">{{ membership.member_no }}</dd></div>
    {% if membership.expires_on %}
    <div>
      <dt>{{ "Ended" if is_expired else "Valid until" }}</dt>
      <dd>{{ membership.expires_on.day }} {{ membership.expires_on.strftime("%B %Y") }}</dd>
    </div>
    {% endif %}
  </dl>
</section>
{% else %}
{{ render_notice("No membership is linked to this email. If you’re a member, ask the museum to add it.") }}
{% endif %}
<ul class="setting-list">
  {{ render_setting("person", "Name", user.display_name, "/account/name") }}
  {{ render_setting("key", "Password", "Change your password" if user.password_hash else "Not set. You sign in with a code.", "/account/password") }}
  {{ render_setting("trash", "Delete account", "Remove your account and its data", "/account/delete") }}
</ul>
<form class="stack" method="post" action="/account/sign-out">
  {{ render_csrf_input() }}
  <button class="button">{{ render_icon("log-out") }} Sign out</button>
</form>
{% endblock %}
{% block footer %}{% include "website/museum_links.html" %}{% endblock %}
