{% extends "admin/imports/layout.html" %}
{% from "web/macros.html" import render_csrf_input, render_empty_state, render_icon with context %}
{% from "admin/macros.html" import render_filter_tabs, render_pagination with context %}
{% set step_number = 3 %}

{% macro render_count(count, label, is_error=false) %}
<div class="import-count {{ 'error' if is_error }}">
  <dt class="muted">{{ label }}</dt>
  <dd class="statistic">{{ "{:,}".format(count) }}</dd>
</div>
{% endmacro %}

{% macro render_rejected_rows() %}
<thead><tr><th>Row</th><th>Why it was rejected</th></tr></thead>
<tbody>
  {% for row in page.items %}
  <tr><td class="row-number">{{ row.row_number }}</td><td class="user-text">{{ row.reason }}</td></tr>
  {% endfor %}
</tbody>
{% endmacro %}

{% macro render_changed_rows() %}
<thead>
  <tr><th>Row</th><th>{{ pending.importer.key_field.label }}</th><th>Field</th><th>Now</th><th>After the import</th></tr>
</thead>
<tbody>
  {% for row in page.items %}
  {% for difference in row.differences %}
  <tr {% if not loop.first %}class="continued"{% endif %}>
    {% if loop.first %}
    <td class="row-number" rowspan="{{ loop.length }}">{{ row.row_number }}</td>
    <td class="row-key" rowspan="{{ loop.length }}">{{ row.key }}</td>
    {% endif %}
    <td class="muted">{{ difference.label }}</td>
    <td class="user-text">
      {%- if difference.old_text %}<del>{{ difference.old_text | truncate(400) }}</del>
      {%- else %}<span class="muted">Empty</span>{% endif -%}
    </td>
    <td class="user-text"><ins>{{ difference.new_text | truncate(400) or "Empty" }}</ins></td>
  </tr>
  {% endfor %}
  {% endfor %}
</tbody>
{% endmacro %}

{% macro render_added_rows() %}
{% set fields = pending.importer.fields | selectattr("name", "in", options.mapping) | list %}
<thead><tr><th>Row</th>{% for field in fields %}<th>{{ field.label }}</th>{% endfor %}</tr></thead>
<tbody>
  {% for row in page.items %}
  <tr>
    <td class="row-number">{{ row.row_number }}</td>
    {% for field in fields %}
    <td {% if loop.first %}class="row-key"{% endif %}>
      <span class="truncated">{{ format_value(row.record[field.name]) | truncate(400) }}</span>
    </td>
    {% endfor %}
  </tr>
  {% endfor %}
</tbody>
{% endmacro %}

{% block step_content %}
<section class="card stack" aria-label="Summary">
  <dl class="import-counts">
    {{ render_count(plan.added | length, "To add") }}
    {{ render_count(plan.changed | length, "To change") }}
    {{ render_count(plan.unchanged_count, "Unchanged") }}
    {{ render_count(plan.rejected | length, "Rejected", plan.rejected) }}
  </dl>
  <div class="import-decision">
    {% if plan.rejected %}
    <p class="field-error" role="alert">Nothing can be imported until the rejected rows are corrected.</p>
    {% elif not plan.write_count %}
    <p class="muted">There is nothing to import.</p>
    {% elif options.should_publish %}
    <p class="muted">Visitors will see these artworks in the app.</p>
    {% elif pending.importer.is_publishable and plan.added %}
    <p class="muted">New artworks will be saved as drafts.</p>
    {% else %}
    <p class="muted">Nothing has been saved yet.</p>
    {% endif %}
    <div class="cluster">
      <a class="button" href="{{ pending.url }}?{{ request.query_params }}">{{ render_icon("chevron-back") }} Columns and options</a>
      {% if plan.write_count and not plan.rejected %}
      <form method="post" action="{{ pending.url }}/apply?{{ request.query_params }}">
        {{ render_csrf_input() }}
        <input type="hidden" name="fingerprint" value="{{ plan.compute_fingerprint() }}">
        <button class="button primary" data-busy-label="Importing…">
          Import {{ "{:,}".format(plan.write_count) }} row{{ "s" if plan.write_count > 1 }}
        </button>
      </form>
      {% else %}
      <form method="post" action="{{ pending.url }}/cancel">
        {{ render_csrf_input() }}
        <button class="button primary">Choose another file</button>
      </form>
      {% endif %}
    </div>
  </div>
</section>

{% if page.items %}
{% if tabs | length > 1 %}{{ render_filter_tabs(tabs) }}{% else %}<h2>{{ tabs[0][1] }}</h2>{% endif %}
<div class="card flush" role="region" aria-label="Rows" tabindex="0">
  <table class="import-table">
    {% if tab == "rejected" %}{{ render_rejected_rows() }}
    {% elif tab == "changed" %}{{ render_changed_rows() }}
    {% else %}{{ render_added_rows() }}{% endif %}
  </table>
</div>
{{ render_pagination(page) }}
{% else %}
<div class="card">
  {{ render_empty_state("checkmark-circle", "Already up to date", "Every row in this file matches what is saved.") }}
</div>
{% endif %}
{% endblock %}
