{% from "admin/macros.html" import render_record_summary with context %}
{% for record in page.items %}
{% set row = resource.describe_row(context, record) %}
<button type="button" class="record-link" value="{{ record.id | default }}">
  {{ render_record_summary(resource.get_title(record), row.subtitle, row.image, resource.icon) }}
  {% if resource.is_publishable and not record.is_published %}<span class="badge">Draft</span>{% endif %}
</button>
{% else %}
<p class="hint">Nothing matches. Try other words.</p>
{% endfor %}
{% if page.page_count > 1 %}
<p class="hint">The first {{ page.items | length }} of {{ "{:,}".format(page.total_count) }}. Type more to narrow them down.</p>
{% endif %}
