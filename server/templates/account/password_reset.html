{% extends "account/base.html" %}

{% block title %}Reset your password{% endblock %}

{% block content %}
  <h1>Reset your password</h1>
  <p class="muted">Enter the email of your Tagtrail account. We will send you a link to choose a new password.</p>
  <form class="stack" method="post">
    {% include "account/partials/fields.html" %}
    <button class="button" type="submit">Send link</button>
  </form>
  <a class="account-link" href="{% url 'account_login' %}{% querystring %}">Back to sign-in</a>
{% endblock %}
