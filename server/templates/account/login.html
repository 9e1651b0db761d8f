{% extends "panel.html" %}
{% load static %}

{% block title %}Sign in{% endblock %}

{% block head %}
  {{ block.super }}
  <script type="module" src="{% static 'js/password-toggle.js' %}"></script>
{% endblock %}

{% block content %}
  <h1>Sign in</h1>
  {% for error in form.non_field_errors %}
    <div class="alert" role="alert">
      <span class="icon icon-alert"></span>
      <div>
        <strong>Sign-in failed</strong>
        <p>{{ error }}</p>
      </div>
    </div>
  {% endfor %}
  <form class="stack" method="post">
    {% csrf_token %}
    {{ redirect_field }}
    <div class="field">{{ form.login.label_tag }} {{ form.login }} {{ form.login.errors }}</div>
    <div class="field field-password">
      {{ form.password.label_tag }} {{ form.password }}
      <button class="password-toggle" type="button" aria-controls="{{ form.password.auto_id }}" aria-pressed="false">
        <span class="icon"></span>
        <span class="visually-hidden">Show password</span>
      </button>
      {{ form.password.errors }}
    </div>
    <button class="button" type="submit">Sign in</button>
  </form>
  <p class="panel-footnote muted">Forgot your password? Ask your administrator.</p>
{% endblock %}
