{% extends "account/base.html" %}

{% block title %}Change password{% endblock %}

{% block content %}
  <h1>Change password</h1>
  <p class="muted">This signs you out of every phone and every other browser.</p>
  <form class="stack" method="post">
    {% include "account/partials/fields.html" %}
    <button class="button" type="submit">Change password</button>
  </form>
  <a class="account-link" href="{% url 'account_security' %}">Cancel</a>
{% endblock %}
