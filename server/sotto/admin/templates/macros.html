{# Import these "with context". #}
{% from "web/macros.html" import render_csrf_input, render_empty_state, render_icon with context %}

{% macro render_breadcrumb(label, url) %}
<a class="breadcrumb" href="{{ url }}">{{ render_icon("chevron-back") }} <span>{{ label }}</span></a>
{% endmacro %}

{# Sets the `q` parameter, and keeps the others except `page`. #}
{% macro render_search_form(label) %}
<form class="search-form" role="search">
  {% for name, value in request.query_params.items() if name not in ("q", "page") %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  {{ render_icon("search") }}
  <input type="search" name="q" value="{{ request.query_params.get('q', '') }}" maxlength="200"
    aria-label="{{ label }}" placeholder="{{ label }}">
</form>
{% endmacro %}

{# Sets the `filter` parameter. `tabs` holds (value, label) pairs, of which the first is the default. #}
{% macro render_filter_tabs(tabs) %}
{% set current_value = request.query_params.get("filter", tabs[0][0]) %}
<nav class="tabs" aria-label="Filter">
  {% for value, label in tabs %}
  <a href="?{{ dict(request.query_params, filter=value, page=1) | urlencode }}"
    {% if value == current_value %}aria-current="true"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
{% endmacro %}

{% macro render_pagination(page) %}
<nav class="cluster spread" aria-label="Pages">
  <p class="hint">
    {{ "{:,}".format(page.total_count) }} in total
    {% if page.page_count > 1 %}· Page {{ page.number }} of {{ "{:,}".format(page.page_count) }}{% endif %}
  </p>
  <div class="cluster">
    {% if page.number > 1 %}
    <a class="button" href="?{{ dict(request.query_params, page=page.number - 1) | urlencode }}">
      {{ render_icon("chevron-back") }} Previous
    </a>
    {% endif %}
    {% if page.number < page.page_count %}
    <a class="button" href="?{{ dict(request.query_params, page=page.number + 1) | urlencode }}">
      Next {{ render_icon("chevron-forward") }}
    </a>
    {% endif %}
  </div>
</nav>
{% endmacro %}

{# A button that posts `fields` to `url`, after asking `confirmation` if it is given. #}
{% macro render_post_button(label, url, style="", confirmation=none, fields={}) %}
<form method="post" action="{{ url }}" {% if confirmation %}data-confirmation="{{ confirmation }}"{% endif %}>
  {{ render_csrf_input() }}
  {% for name, value in fields.items() %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  <button class="button {{ style }}">{{ label }}</button>
</form>
{% endmacro %}

{% macro render_thumbnail(image, icon_name) %}
{% if image %}
<img class="thumbnail" src="{{ image.thumbnail_url }}" alt="" loading="lazy">
{% else %}
<span class="thumbnail">{{ render_icon(icon_name) }}</span>
{% endif %}
{% endmacro %}

{# The content of a .record-link. #}
{% macro render_record_summary(title, subtitle, image, icon_name) %}
{{ render_thumbnail(image, icon_name) }}
<span>
  <strong class="truncated">{{ title }}</strong>
  <span class="hint truncated">{{ subtitle }}</span>
</span>
{% endmacro %}

{% macro render_status_badge(status) %}
<span class="badge {{ status.category }}">{{ status.label }}</span>
{% endmacro %}

{% macro render_link_list(links) %}
<ul class="link-list">
  {% for link in links %}
  <li>
    <a href="{{ link.url }}">
      <span class="truncated">{{ link.label }}</span>
      {% if link.detail %}<span class="hint truncated">{{ link.detail }}</span>{% endif %}
      {{ render_icon("chevron-forward") }}
    </a>
  </li>
  {% endfor %}
</ul>
{% endmacro %}

{# A table whose last column holds each row's buttons. The call block gives one item's cells. #}
{% macro render_action_table(headings, items) %}
<div class="card flush">
  <table class="action-table">
    <thead>
      <tr>
        {% for heading in headings %}<th>{{ heading }}</th>{% endfor %}
        <th><span class="visually-hidden">Actions</span></th>
      </tr>
    </thead>
    <tbody>
      {% for item in items %}<tr>{{ caller(item) }}</tr>{% endfor %}
    </tbody>
  </table>
</div>
{% endmacro %}

{% macro render_no_matches(list_url, message="Try other words, or look through the whole list.") %}
<div class="card">
  {% call render_empty_state("search", "Nothing matches", message) %}
  <a class="button" href="{{ list_url }}">Show all</a>
  {% endcall %}
</div>
{% endmacro %}
