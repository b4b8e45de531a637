{% from "web/macros.html" import render_notice with context %}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Sotto</title>
  <link rel="icon" href="{{ static_url }}/logo.svg">
  {% for name in ["base", "controls", "components"] %}
  <link rel="stylesheet" href="{{ static_url }}/{{ name }}.css">
  {% endfor %}
  {% block head %}{% endblock %}
</head>
<body>
  {# The default body is one centred card, for sign-in, account and error pages. #}
  {% block body %}
  <main class="centered-page">
    <a class="brand" href="{{ request.scope.root_path }}/">
      <img src="{{ static_url }}/logo.svg" alt="" width="40" height="40">
      Sotto
    </a>
    <div class="card stack">
      {% if flash %}{{ render_notice(flash.text, flash.category) }}{% endif %}
      {% block content %}{% endblock %}
    </div>
    {% block footer %}{% endblock %}
  </main>
  {% endblock %}
</body>
</html>
