{# The controls that need a script. Import these "with context". #}
{% from "web/macros.html" import render_field, render_field_messages, render_icon, render_notice with context %}
{% from "admin/macros.html" import render_thumbnail with context %}

{% macro render_media_field(field) %}
<fieldset class="field media-field" data-upload-url="/admin/uploads/{{ field.upload_kind }}"
  data-max-bytes="{{ field.rule.max_bytes }}" data-too-large-message="{{ field.rule.too_large_message }}">
  <legend>{{ field.label.text }}</legend>
  <input type="hidden" name="{{ field.name }}" value="{{ field.data.id if field.data }}">
  <div class="drop-zone">
    <div class="media-preview">
      {%- if field.data %}{% with asset = field.data %}{% include "admin/records/media_preview.html" %}{% endwith %}{% endif -%}
    </div>
    <div class="stack tight">
      <div class="cluster">
        <label class="button">
          {{ render_icon("cloud-upload") }} Choose file
          <input class="visually-hidden" type="file" accept="{{ field.rule.accepted_extensions }}"
            aria-describedby="{{ field.id }}-messages" {% if field.errors %}aria-invalid="true"{% endif %}>
        </label>
        <button type="button" class="button quiet danger" data-remove {% if field.flags.required %}hidden{% endif %}>Remove</button>
      </div>
      <p class="hint">Or drop it here. {{ field.rule.format_names }}, up to {{ "{:,}".format(field.rule.max_megabytes) }}&nbsp;MB.</p>
      <progress aria-label="Upload progress" hidden></progress>
      <p class="upload-status" role="status"></p>
    </div>
  </div>
  {{ render_field_messages(field) }}
</fieldset>
{% endmacro %}

{% macro render_picture_card(form) %}
<section class="card stack">
  {{ render_media_field(form.image) }}
  {{ render_field(form.image_alt_text) }}
</section>
{% endmacro %}

{% macro render_reference_field(field, icon_name) %}
<fieldset class="field reference-field" data-options-url="{{ field.options_url }}">
  <legend>{{ field.label.text }}</legend>
  <input type="hidden" name="{{ field.name }}" value="{{ field.data.id if field.data }}">
  <div class="reference-choice" {% if not field.data %}hidden{% endif %}>
    <div class="record-link">
      {% if field.data %}
      {{ render_thumbnail(field.data.image, icon_name) }}
      <strong class="truncated">{{ field.data.title }}</strong>
      {% endif %}
    </div>
    <button type="button" class="button quiet" aria-label="Clear {{ field.label.text | lower }}">Clear</button>
  </div>
  <div class="reference-search" {% if field.data %}hidden{% endif %}>
    <div class="search-form">
      {{ render_icon("search") }}
      <input type="search" autocomplete="off" maxlength="200" aria-describedby="{{ field.id }}-messages"
        aria-label="Search {{ field.label.text | lower }}s" placeholder="Search {{ field.label.text | lower }}s"
        {% if field.errors %}aria-invalid="true"{% endif %}>
    </div>
    <div class="reference-options" hidden></div>
  </div>
  {{ render_field_messages(field) }}
</fieldset>
{% endmacro %}

{# `position` is a PositionForm. #}
{% macro render_pin_picker(position, name_placeholder=false) %}
{% if position.floors %}
<div class="stack pin-picker" data-pins='{{ position.describe_pins() | tojson }}'>
  {% if "shared_pin_id" in position %}{{ render_field(position.shared_pin_id, data_role="shared") }}{% endif %}
  <div class="columns">
    {{ render_field(position.level, data_role="level") }}
    {{ render_field(position.wing, data_role="wing") }}
  </div>
  <div class="stack pin-details">
    <div class="stack tight">
      <div class="floor-ground">
        <div class="floor-plan">
          <img alt="Floor plan" draggable="false">
          <div class="other-pins" aria-hidden="true"></div>
          <span class="pin-marker" hidden></span>
        </div>
      </div>
      <p class="hint">Click the plan to place the pin, or enter its position below. Dots mark the other pins.</p>
    </div>
    <div class="columns">
      {{ render_field(position.x, data_role="x") }}
      {{ render_field(position.y, data_role="y") }}
    </div>
    {{ render_field(position["name"], data_role="name", placeholder=name_placeholder) }}
  </div>
</div>
{% else %}
{% call render_notice("The map has no floors yet, so nothing can be pinned.", "warning") %}
<a href="/admin/floors/new" target="_blank">Upload a floor plan in a new tab</a>
{% endcall %}
{% endif %}
{% endmacro %}

{% macro render_pin_card(field) %}
<section class="card stack">
  <h2>{{ field.label.text }}</h2>
  {{ render_pin_picker(field.form, "Leave empty to use the title") }}
</section>
{% endmacro %}

{% macro render_label_link(kind, record, text) %}
{% if record.is_published %}
<a class="button" href="/admin/labels/{{ kind }}/{{ record.id }}.pdf" target="_blank">{{ render_icon("print") }} {{ text }}</a>
{% else %}
<p class="hint">Labels can be printed once it is published.</p>
{% endif %}
{% endmacro %}
