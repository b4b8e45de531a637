{% extends "admin/layout.html" %}
{% from "web/macros.html" import render_notice with context %}
{% from "admin/macros.html" import render_breadcrumb, render_link_list, render_post_button with context %}

{% block title %}Delete {{ resource.singular_name }}{% endblock %}
{% block breadcrumb %}{{ render_breadcrumb(resource.get_title(record), resource.get_record_url(record)) }}{% endblock %}

{% block content %}
{% set record_url = resource.get_record_url(record) %}
<section class="card stack narrow">
  {% if usages %}
  <h2 class="user-text">“{{ resource.get_title(record) }}” is in use</h2>
  <p class="muted">It can be deleted once these no longer use it.</p>
  {{ render_link_list(usages) }}
  <div><a class="button" href="{{ record_url }}">Go back</a></div>
  {% else %}
  {% if is_stale %}
  {{ render_notice("Someone else has just changed this, so it was not deleted. Look at it again before you delete it.", "error") }}
  {% endif %}
  <h2 class="user-text">Delete “{{ resource.get_title(record) }}”?</h2>
  {% if dependents %}
  {% call render_notice("These will be deleted with it:", "warning") %}
  <ul>{% for phrase in dependents %}<li>{{ phrase }}</li>{% endfor %}</ul>
  {% endcall %}
  {% endif %}
  <p class="muted">
    This cannot be undone.
    {% if resource.is_publishable and record.is_published %}To hide it from visitors and keep it, unpublish it instead.{% endif %}
  </p>
  <div class="cluster">
    {{ render_post_button("Delete " ~ resource.singular_name, record_url ~ "/delete", "primary danger", fields={"version": resource.get_version(record)}) }}
    <a class="button" href="{{ record_url }}">Keep it</a>
  </div>
  {% endif %}
</section>
{% endblock %}
