{% extends "account/base.html" %}

{% block title %}Password saved{% endblock %}

{% block content %}
  <h1>Password saved</h1>
  <p class="muted">Open the Tagtrail app on your phone and sign in with your new password, or sign in to the console here.</p>
  <a class="button" href="{% url 'account_login' %}">Sign in</a>
{% endblock %}
