{% from "admin/macros.html" import render_thumbnail with context %}
{% for record in page.items %}
{% set row = resource.describe_row(context, record) %}
<button type="button" class="record-link" value="{{ record.id | default }}">
  {{ render_thumbnail(row.image, resource.icon) }}
  <span>
    <strong class="truncated">{{ resource.get_title(record) }}</strong>
    <span class="hint truncated">{{ row.subtitle }}</span>
  </span>
</button>
{% else %}
<p class="hint">Nothing matches. Try other words.</p>
{% endfor %}
{% if page.page_count > 1 %}
<p class="hint">The first {{ page.items | length }} of {{ "{:,}".format(page.total_count) }}. Type more to narrow them down.</p>
{% endif %}
