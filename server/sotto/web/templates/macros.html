{# Import these "with context". #}

{% macro render_icon(name) %}
<svg class="icon" aria-hidden="true"><use href="{{ static_url }}/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro render_csrf_input() %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{% endmacro %}

{# category is success, warning, error or info. A call block adds content below the text. #}
{% macro render_notice(text, category="info") %}
{% set icons = {"success": "checkmark-circle", "info": "information-circle"} %}
<div class="notice {{ category }}" role="{{ 'alert' if category == 'error' else 'status' }}">
  {{ render_icon(icons.get(category, "alert-circle")) }}
  <div>
    <p>{{ text }}</p>
    {% if caller is defined %}{{ caller() }}{% endif %}
  </div>
</div>
{% endmacro %}

{% macro render_field_messages(field) %}
<div class="field-messages" id="{{ field.id }}-messages">
  {%- for error in field.errors %}<p class="field-error">{{ error }}</p>{% endfor -%}
  {%- if field.description %}<p class="hint">{{ field.description }}</p>{% endif -%}
</div>
{% endmacro %}

{# A WTForms field with its label, errors and description. Keyword arguments become attributes. #}
{% macro render_field(field) %}
{% set control = field(
  aria_describedby=field.id ~ "-messages", aria_invalid="true" if field.errors else false, **kwargs
) %}
<div class="field">
  {% if field.type == "BooleanField" %}
  <label class="choice">{{ control }} {{ field.label.text }}</label>
  {% else %}
  {{ field.label }}
  {{ control }}
  {% endif %}
  {{ render_field_messages(field) }}
</div>
{% endmacro %}

{% macro render_form_errors(form) %}
{% for error in form.form_errors %}{{ render_notice(error, "error") }}{% endfor %}
{% endmacro %}

{# A call block adds the next action. #}
{% macro render_empty_state(icon_name, heading, text, heading_level=2) %}
<div class="empty-state">
  {{ render_icon(icon_name) }}
  <h{{ heading_level }}>{{ heading }}</h{{ heading_level }}>
  <p class="muted">{{ text }}</p>
  {% if caller is defined %}{{ caller() }}{% endif %}
</div>
{% endmacro %}
