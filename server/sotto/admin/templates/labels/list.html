{% extends "admin/layout.html" %}
{% from "web/macros.html" import render_empty_state, render_icon, render_notice with context %}
{% from "admin/macros.html" import render_filter_tabs, render_no_matches, render_pagination, render_search_form, render_thumbnail with context %}

{% block scripts %}<link rel="stylesheet" href="{{ static_url }}/labels.css">{% endblock %}
{% block title %}Labels{% endblock %}
{% block description %}Print the labels that visitors scan in the galleries, with QR code, typed code and stop number.{% endblock %}

{% block content %}
{% set icon_name = {"exhibition": "easel", "tour": "headset", "artwork": "color-palette"}[subject] %}
<div class="cluster spread">
  {{ render_search_form("Search " ~ subject ~ "s") }}
  {{ render_filter_tabs(tabs) }}
</div>

{% if label_sets %}
<div class="card flush">
  <table>
    <thead>
      <tr>
        <th>Published {{ subject }}</th>
        {% if subject == "artwork" %}<th>Code</th>{% endif %}
        <th><span class="visually-hidden">Labels</span></th>
      </tr>
    </thead>
    <tbody>
      {% for label_set in label_sets %}
      {% set record = label_set.record %}
      <tr>
        <td>
          <div class="label-subject">
            {{ render_thumbnail(record.image, icon_name) }}
            <span>
              <strong class="truncated">{{ record.title }}</strong>
              <span class="hint truncated">{{ label_set.description }}</span>
            </span>
          </div>
        </td>
        {% if subject == "artwork" %}<td><span class="badge">{{ record.qr_code }}</span></td>{% endif %}
        <td class="row-actions">
          {% if label_set.is_printable %}
          <a class="button" href="/admin/labels/{{ subject }}/{{ record.id | urlencode }}.pdf">
            {{ render_icon("download") }} PDF<span class="visually-hidden"> of {{ record.title }}</span>
          </a>
          {% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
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
