{% extends "admin/layout.html" %}
{% from "web/macros.html" import render_csrf_input, render_field, render_form_errors, render_icon, render_notice with context %}
{% from "admin/macros.html" import render_breadcrumb, render_status_badge with context %}

{% block title %}{{ "New " ~ resource.singular_name if is_new else resource.get_title(record) }}{% endblock %}
{% block breadcrumb %}
{% set parent_link = resource.get_parent_link(record) %}
{{ render_breadcrumb(parent_link.label, parent_link.url) }}
{% endblock %}

{% block content %}
{% set record_url = resource.get_record_url(record) %}
{% set is_published = resource.is_publishable and record.is_published %}
{% if conflicting_fields is not none %}
{% call render_notice("Someone else saved this while you were editing, so your changes are not saved yet.", "error") %}
{% if conflicting_fields %}
<p>The saved version differs from yours here:</p>
<ul>
  {% for field in conflicting_fields %}
  <li>
    <strong>{{ field.label.text }}</strong>
    {%- if field.type in ("StringField", "TextAreaField") %}: {{ (field.data or "empty") | truncate(300) }}{% endif %}
  </li>
  {% endfor %}
</ul>
{% endif %}
<p><a href="{{ record_url }}" target="_blank">Open the saved version in a new tab</a>, or save again to replace it with yours.</p>
{% endcall %}
{% elif form.form_errors %}
{{ render_form_errors(form) }}
{% elif form.errors %}
{{ render_notice("Nothing was saved. Correct the marked fields, then save again.", "error") }}
{% endif %}

<form class="record-form" method="post" action="{{ record_url }}{{ '?' ~ request.url.query if request.url.query }}" novalidate
  data-unsaved="{{ (request.method == 'POST') | lower }}">
  {{ render_csrf_input() }}
  <input type="hidden" name="version" value="{{ resource.get_version(record) }}">
  <div class="stack">
    {% block fields %}
    <section class="card stack">
      {% for field in form %}{{ render_field(field) }}{% endfor %}
    </section>
    {% endblock %}
  </div>
  <div class="record-sidebar stack">
    <section class="card stack" aria-label="Saving">
      {% set missing = [] if is_new else resource.list_missing(record) %}
      <div class="stack tight">
        <div class="cluster spread">
          <h2>Status</h2>
          {% set status = none if is_new else resource.describe_status(context, record) %}
          {% if status %}{{ render_status_badge(status) }}{% endif %}
        </div>
        <p class="hint">
          {{ "Visitors cannot see a draft." if resource.is_publishable and not is_published else "Saved changes go straight to visitors." }}
          {% if not is_new and record.updated_at is defined %}Last saved {{ context.format_time(record.updated_at) }}.{% endif %}
        </p>
      </div>
      {% if missing %}
      {% call render_notice("It still needs:", "warning") %}
      <ul>{% for phrase in missing %}<li>{{ phrase }}</li>{% endfor %}</ul>
      {% endcall %}
      {% endif %}
      <div class="record-actions">
        {% if not resource.is_publishable %}
        <button class="button primary" name="action" value="save">Save</button>
        {% elif is_published %}
        <button class="button primary" name="action" value="save">Save changes</button>
        <button class="button" name="action" value="unpublish">Unpublish</button>
        {% else %}
        <button class="button" name="action" value="save">Save draft</button>
        <button class="button primary" name="action" value="publish">Publish</button>
        {% endif %}
      </div>
    </section>
    {% if not is_new %}
    {% block sidebar %}{% endblock %}
    {% block delete_link %}
    <a class="button quiet danger" href="{{ resource.get_record_url(record) }}/delete">{{ render_icon("trash") }} Delete {{ resource.singular_name }}</a>
    {% endblock %}
    {% endif %}
  </div>
</form>
{% endblock %}
