{% extends "admin/layout.html" %}
{% from "web/macros.html" import render_empty_state, render_icon with context %}
{% from "admin/macros.html" import render_filter_tabs, render_no_matches, render_pagination, render_record_summary, render_search_form, render_status_badge with context %}

{% block title %}{{ resource.plural_name }}{% endblock %}
{% block description %}{{ resource.description }}{% endblock %}
{% block actions %}
<a class="button primary" href="{{ resource.url }}/new">{{ render_icon("add") }} New {{ resource.singular_name }}</a>
{% endblock %}

{% block content %}
{% if page.items or is_narrowed %}
<div class="cluster spread">
  {{ render_search_form("Search") }}
  {% if filters %}
  {% set tabs = [("", "All")] %}
  {% for name, filter in filters.items() %}{% set _ = tabs.append((name, filter.label)) %}{% endfor %}
  {{ render_filter_tabs(tabs) }}
  {% endif %}
</div>
{% endif %}

{% if page.items %}
<div class="card flush">
  <table class="record-table">
    <thead>
      <tr>
        <th>{{ resource.singular_name[0] | upper }}{{ resource.singular_name[1:] }}</th>
        {% for heading in resource.column_headings %}<th class="detail">{{ heading }}</th>{% endfor %}
        {% if resource.describe_status(context, page.items[0]) %}<th class="status">Status</th>{% endif %}
      </tr>
    </thead>
    <tbody>
      {% for record in page.items %}
      {% set row = resource.describe_row(context, record) %}
      <tr>
        <td>
          <a class="record-link" href="{{ resource.get_record_url(record) }}">
            {{ render_record_summary(resource.get_title(record), row.subtitle, row.image, resource.icon) }}
          </a>
        </td>
        {% for cell in row.cells %}<td class="detail"><span class="truncated">{{ cell }}</span></td>{% endfor %}
        {% set status = resource.describe_status(context, record) %}
        {% if status %}<td>{{ render_status_badge(status) }}</td>{% endif %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{{ render_pagination(page) }}
{% elif is_narrowed %}
{{ render_no_matches(resource.url) }}
{% else %}
<div class="card">
  {% call render_empty_state(resource.icon, "Nothing here yet", "What you add will be listed here.") %}
  <a class="button" href="{{ resource.url }}/new">Add the first {{ resource.singular_name }}</a>
  {% endcall %}
</div>
{% endif %}
{% endblock %}
