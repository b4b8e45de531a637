{% extends "admin/imports/layout.html" %}
{% from "web/macros.html" import render_field with context %}
{% set step_number = 2 %}

{% block step_content %}
<form class="card stack" action="{{ pending.url }}/preview">
  <div class="stack tight">
    <h2>Which column holds what?</h2>
    <p class="muted">Familiar headings are already matched. Other columns are left out.</p>
  </div>
  <div class="import-mapping">
    {% for field in pending.importer.fields %}{{ render_field(pending.form[field.name]) }}{% endfor %}
    {% if "date_order" in pending.form %}{{ render_field(pending.form["date_order"]) }}{% endif %}
  </div>
  {% if "should_publish" in pending.form %}{{ render_field(pending.form["should_publish"]) }}{% endif %}
  <div>
    <button class="button primary" data-busy-label="Checking every row…">Preview the import</button>
  </div>
</form>

<h2 id="sample-heading">The top of your file</h2>
<div class="card flush" role="region" aria-labelledby="sample-heading" tabindex="0">
  <table class="import-table import-sample">
    <thead>
      <tr><th>Row</th>{% for name in column_names %}<th>{{ name }}</th>{% endfor %}</tr>
    </thead>
    <tbody>
      {% for row in pending.table.rows[:4] %}
      <tr>
        <td class="row-number">{{ row.number }}</td>
        {% for cell in row.cells[:column_names | length] %}
        <td><span class="truncated">{{ cell | truncate(200) }}</span></td>
        {% endfor %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endblock %}
