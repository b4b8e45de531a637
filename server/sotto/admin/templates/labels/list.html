{% extends "admin/layout.html" %}
{% from "web/macros.html" import render_empty_state, render_icon, render_notice with context %}
{% from "admin/macros.html" import render_action_table, render_filter_tabs, render_no_matches, render_pagination, render_record_summary, render_search_form with context %}

{% block title %}Labels{% endblock %}
{% block description %}Print the labels that visitors scan in the galleries, with QR code, typed code and stop number.{% endblock %}

{% block content %}
{% set icon_name = {"exhibition": "easel", "tour": "headset", "artwork": "color-palette"}[subject] %}
<div class="cluster spread">
  {{ render_search_form("Search " ~ subject ~ "s") }}
  {{ render_filter_tabs(tabs) }}
</div>

{% if label_sets %}
{% set headings = ["Published " ~ subject] + (["Code"] if subject == "artwork" else []) %}
{% call(label_set) render_action_table(headings, label_sets) %}
{% set record = label_set.record %}
<td>
  <div class="record-link">
    {{ render_record_summary(record.title, label_set.description, record.image, icon_name) }}
  </div>
</td>
{% if subject == "artwork" %}<td><span class="badge">{{ record.qr_code }}</span></td>{% endif %}
<td>
  {% if label_set.is_printable %}
  <a class="button" href="/admin/labels/{{ subject }}/{{ record.id | urlencode }}.pdf">
    {{ render_icon("download") }} PDF<span class="visually-hidden"> of {{ record.title }}</span>
  </a>
  {% endif %}
</td>
{% endcall %}
{{ render_pagination(page) }}
{% elif search_text %}
{{ render_no_matches("?filter=" ~ subject, "Try other words. Drafts are not listed, because they have no labels.") }}
{% else %}
<div class="card">
  {% call render_empty_state("qr-code", "No published " ~ subject ~ "s", "Labels appear here once visitors can open what they describe.") %}
  <a class="button" href="/admin/{{ subject }}s">Go to {{ subject }}s</a>
  {% endcall %}
</div>
{% endif %}

{% call render_notice("Printing") %}
<ul>
  <li>Print on A4 at 100%, on matt paper. Each sheet holds {{ labels_per_sheet }} labels of {{ label_size }}, with crop marks.</li>
  <li>A code keeps working when you edit its artwork. Only making the artwork app-only gives it a new code, which needs a new label.</li>
  <li>The label of an app-only work doesn’t name it. Its title is printed outside the crop marks, for you.</li>
</ul>
{% endcall %}
{% endblock %}
