{# A step sets `step_number` and fills `step_content`. #}
{% extends "admin/layout.html" %}
{% from "web/macros.html" import render_icon with context %}
{% from "admin/macros.html" import render_post_button with context %}

{% block page_assets %}
<link rel="stylesheet" href="{{ static_url }}/imports.css">
<script type="module" src="{{ static_url }}/imports.js"></script>
{% endblock %}

{% block title %}Import {{ pending.importer.name }}{% endblock %}
{% block description %}
{{ pending.upload.file_name }}
{% if pending.table.sheet_name %}· Sheet “{{ pending.table.sheet_name }}”{% endif %}
· {{ "{:,}".format(pending.table.rows | length) }} row{{ "s" if pending.table.rows | length > 1 }}
{% endblock %}
{% block actions %}{{ render_post_button("Cancel import", pending.url ~ "/cancel") }}{% endblock %}

{% block content %}
<ol class="import-steps" aria-label="Steps">
  {% for name in ["Choose a file", "Match the columns", "Check and import"] %}
  <li {% if loop.index == step_number %}aria-current="step"{% endif %}>
    {% if loop.index < step_number %}{{ render_icon("checkmark-circle") }}
    {% else %}<span class="step-number">{{ loop.index }}</span>{% endif %}
    {{ name }}
  </li>
  {% endfor %}
</ol>
{% block step_content %}{% endblock %}
{% endblock %}
