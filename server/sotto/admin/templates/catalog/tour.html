{% extends "admin/catalog/form.html" %}
{% from "web/macros.html" import render_field, render_icon with context %}
{% from "admin/macros.html" import render_record_summary with context %}
{% from "admin/catalog/controls.html" import render_label_link, render_picture_card, render_reference_field with context %}

{% block fields %}
<section class="card stack">
  <div class="columns">{{ render_field(form.title) }}{{ render_field(form.category) }}</div>
  {{ render_field(form.summary, rows=4) }}
  {{ render_reference_field(form.exhibition, "easel") }}
</section>
<section class="card stack">
  <div class="cluster spread">
    <h2>Stops</h2>
    {% if not is_new %}
    <a class="button" href="/admin/stops/new?tour={{ record.id }}">{{ render_icon("add") }} Add stop</a>
    {% endif %}
  </div>
  {% if form.stops.data %}
  {% set rows_by_id = resource.describe_stops(context, record) %}
  <ol class="stop-order">
    {% for stop in form.stops.data %}
    {% set row = rows_by_id[stop.id] %}
    <li draggable="true">
      <input type="hidden" name="stops" value="{{ stop.id }}">
      {{ render_icon("reorder-two") }}
      <a class="record-link" href="/admin/stops/{{ stop.id }}" draggable="false">
        {% set details = ["Stop " ~ stop.label_number, row.cells[0], not stop.pin_id and "No pin", not stop.transcript and "No transcript"] %}
        {{ render_record_summary(stop.title, details | select | join(" · "), row.image, "play-circle") }}
      </a>
      {% if not stop.is_published %}<span class="badge">Draft</span>{% endif %}
      <button type="button" class="button quiet" data-direction="up" aria-label="Move up: {{ stop.title }}">{{ render_icon("arrow-up") }}</button>
      <button type="button" class="button quiet" data-direction="down" aria-label="Move down: {{ stop.title }}">{{ render_icon("arrow-down") }}</button>
    </li>
    {% endfor %}
  </ol>
  <p class="hint" id="stop-order-status" role="status">Drag the stops or use the arrows to change their order, then save.</p>
  {% else %}
  <p class="muted">{{ "Save the tour as a draft, then add its stops." if is_new else "This tour has no stops yet." }}</p>
  {% endif %}
</section>
{{ render_picture_card(form) }}
{% endblock %}

{% block sidebar %}
<section class="card stack tight">
  <h2>Labels</h2>
  {{ render_label_link("tour", record, "Print labels") }}
</section>
{% endblock %}
