{% extends "website/layout.html" %}
{% from "web/macros.html" import render_csrf_input, render_field with context %}

{% block title %}Delete your account{% endblock %}
{% block introduction %}
{% if user %}
This deletes the Sotto account of <strong class="user-text">{{ user.email }}</strong>.
{% else %}
You can delete your Sotto account with {{ museum.name }} here, or in the app.
{% endif %}
{% endblock %}
{% block page %}
<section class="stack tight">
  <h2>Deleted straight away</h2>
  <ul class="muted">
    <li>Your email, name and password</li>
    <li>Your favourites and search history</li>
    <li>Your account’s list of unlocked works</li>
    <li>The link to your membership</li>
  </ul>
</section>
<section class="stack tight">
  <h2>What stays</h2>
  <ul class="muted">
    <li>Your comments, without your name, unless you choose to delete them too</li>
    <li>A paid membership. To cancel it, contact the museum.</li>
  </ul>
</section>
{% if user %}
<form class="stack" method="post" novalidate>
  {{ render_csrf_input() }}
  <div>
    {{ render_field(form.should_delete_comments) }}
    {{ render_field(form.is_confirmed) }}
  </div>
  <div class="stack tight">
    <button class="button primary danger">Delete my account</button>
    <a class="button quiet" href="/account/">Keep my account</a>
  </div>
</form>
{% else %}
<a class="button primary" href="/account/delete/sign-in">Sign in to continue</a>
{% endif %}
{% endblock %}
{% block footer %}{% include "website/museum_links.html" %}{% endblock %}
