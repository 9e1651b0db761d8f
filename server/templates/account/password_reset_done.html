{% extends "account/base.html" %}

{% block title %}Check your email{% endblock %}

{% block content %}
  <h1>Check your email</h1>
  <p>If that address has a Tagtrail password, a link to reset it is on its way.</p>
  <p class="muted">No email? Check your spam folder or ask your administrator. If you use a work account, reset its password with your organisation.</p>
  <a class="button" href="{% url 'account_login' %}{% querystring %}">Back to sign-in</a>
{% endblock %}
