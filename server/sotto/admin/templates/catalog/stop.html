{% extends "admin/catalog/form.html" %}
{% from "web/macros.html" import render_field, render_field_messages, render_icon with context %}
{% from "admin/catalog/controls.html" import render_media_field, render_picture_card, render_pin_card, render_reference_field with context %}

{% block fields %}
{% set tour_category = form.tour.data.category if form.tour.data else none %}
<section class="card stack">
  <div class="columns">{{ render_field(form.title) }}{{ render_field(form.label_number) }}</div>
  {{ render_reference_field(form.tour, "headset") }}
  {{ render_reference_field(form.artwork, "color-palette") }}
</section>
<section class="card stack">
  {{ render_media_field(form.media) }}
  {{ render_field(form.transcript) }}
</section>
{{ render_picture_card(form) }}
{{ render_pin_card(form.pin) }}

{% set quiz = form.quiz_question.form %}
<details class="card" {% if tour_category == "kids" or quiz.prompt.data or quiz.errors %}open{% endif %}>
  <summary><h2>Question for kids</h2> <span class="hint">Used in kids tours</span> {{ render_icon("chevron-forward") }}</summary>
  <div class="stack">
    {{ render_field(quiz.prompt) }}
    <div class="stack tight">
      {% for choice in quiz.correct_index %}
      <div class="quiz-option">
        {{ render_field(quiz["option_" ~ loop.index0]) }}
        <label class="choice">{{ choice() }} <span>Right<span class="visually-hidden">: {{ choice.label.text }}</span></span></label>
      </div>
      {% endfor %}
      {{ render_field_messages(quiz.correct_index) }}
    </div>
    {{ render_field(quiz.hint) }}
    {{ render_field(quiz.explanation) }}
  </div>
</details>

{% set has_history = form.timeline_year.data or form.timeline_year.errors or form.historic_image.data %}
<details class="card" {% if tour_category == "building" or has_history or form.historic_image.errors or form.historic_image_alt_text.errors %}open{% endif %}>
  <summary><h2>Then and now</h2> <span class="hint">Used in building history tours</span> {{ render_icon("chevron-forward") }}</summary>
  <div class="stack">
    {{ render_field(form.timeline_year) }}
    {{ render_media_field(form.historic_image) }}
    {{ render_field(form.historic_image_alt_text) }}
  </div>
</details>
{% endblock %}

{% block sidebar %}
<section class="card stack tight">
  <h2>Tour</h2>
  {% if not record.tour.is_published %}
  <p class="hint">Visitors see this stop once its tour is published too.</p>
  {% endif %}
  <a class="button" href="/admin/stops/new?tour={{ record.tour_id }}">{{ render_icon("add") }} Add another stop</a>
</section>
{% endblock %}
