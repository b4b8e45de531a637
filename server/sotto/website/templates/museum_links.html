<nav class="page-links" aria-label="{{ museum.name }}">
  {% if museum.contact_email %}<a href="mailto:{{ museum.contact_email }}">Contact the museum</a>{% endif %}
  {% if museum.privacy_url %}<a href="{{ museum.privacy_url }}">Privacy</a>{% endif %}
</nav>
