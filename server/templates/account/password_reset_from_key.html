{% extends "account/base.html" %}

{% block title %}{{ token_fail|yesno:"This link has expired,Choose a password" }}{% endblock %}

{% block content %}
  <h1>{{ token_fail|yesno:"This link has expired,Choose a password" }}</h1>
  {% if token_fail %}
    <p class="muted">A password link works once and lasts 3 days.</p>
    <a class="button" href="{% url 'account_reset_password' %}">Get a new link</a>
  {% else %}
    <p class="muted">Your username is <strong>{{ form.user.username }}</strong>.</p>
    <form class="stack" method="post" action="{{ action_url }}">
      {# Tells a password manager which account to save. #}
      <input autocomplete="username" value="{{ form.user.username }}" hidden>
      {% include "account/partials/fields.html" %}
      <button class="button" type="submit">Save password</button>
    </form>
  {% endif %}
{% endblock %}
