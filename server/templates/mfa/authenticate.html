{% extends "account/base.html" %}

{% block title %}Enter your code{% endblock %}

{% block content %}
  <h1>Enter your code</h1>
  <p class="muted">Open your authenticator app and enter the 6-digit code for Tagtrail.</p>
  <form class="stack" method="post">
    {% include "account/partials/fields.html" %}
    <button class="button" type="submit">Verify</button>
  </form>
  <p class="account-hint">Lost your authenticator? Enter a recovery code instead, or ask your administrator to reset it.</p>
  <form class="stack" method="post" action="{% url 'account_logout' %}">
    {% csrf_token %}
    <input type="hidden" name="next" value="{{ view.stage.login.redirect_url|default:'' }}">
    <button class="account-link" type="submit">Use another account</button>
  </form>
{% endblock %}
