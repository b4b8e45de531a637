{% extends "admin/imports/layout.html" %}
{% from "web/macros.html" import render_csrf_input, render_icon, render_notice with context %}
{% set step_number = 1 %}

{% macro render_upload_form(importer, icon_name, text) %}
{% set error = errors.get(importer.name) %}
<form class="card import-source" method="post" action="/admin/imports" enctype="multipart/form-data">
  {{ render_csrf_input() }}
  <input type="hidden" name="importer" value="{{ importer.name }}">
  <div class="cluster">
    <span class="thumbnail">{{ render_icon(icon_name) }}</span>
    <h2>{{ importer.name | capitalize }}</h2>
  </div>
  <p class="muted">{{ text }}</p>
  <div class="cluster">
    {% for field in importer.fields %}<span class="badge">{{ field.label }}</span>{% endfor %}
  </div>
  <div class="field">
    <label for="{{ importer.name }}-file">File of {{ importer.name }}</label>
    <input id="{{ importer.name }}-file" type="file" name="file" accept="{{ suffixes | join(',') }}"
      required {% if error %}aria-invalid="true" aria-describedby="file-error"{% endif %}>
    {% if error %}<p class="field-error" id="file-error" role="alert">{{ error }}</p>{% endif %}
  </div>
  <button class="button primary" data-busy-label="Reading the file…">Upload {{ importer.name }}</button>
</form>
{% endmacro %}

{% block title %}Import{% endblock %}
{% block description %}Add and update many records from a spreadsheet. Nothing is saved until you have checked it.{% endblock %}
{% block actions %}{% endblock %}

{% block step_content %}
<div class="import-sources">
  {{ render_upload_form(importers.artworks, "color-palette",
    "An export from your collection system. Rows are matched by accession number, so existing artworks keep their codes, pictures and favourites.") }}
  {{ render_upload_form(importers.members, "card",
    "A list from your membership system. Rows are matched by email, and a membership waits for anyone who has no account yet.") }}
</div>
{% call render_notice("Good to know") %}
<ul>
  <li>
    Use a CSV file saved as UTF-8, or an Excel workbook (.xlsx), of up to
    {{ limits.MAX_FILE_BYTES // limits.MEGABYTE }} MB and {{ "{:,}".format(limits.MAX_ROW_COUNT) }} rows.
  </li>
  <li>An import never deletes anything, and an empty cell keeps what is already saved.</li>
  <li>If any row is rejected, nothing is imported. You will see each row and the reason.</li>
</ul>
{% endcall %}
{% endblock %}
