{% extends "account/base.html" %}

{% block title %}Sign in{% endblock %}

{% block panel_class %}{% endblock %}

{% block content %}
  <h1>Sign in</h1>
  {% if request.is_idle %}
    <p class="account-notice" role="status">Tagtrail locked after 15 minutes without activity. Sign in to continue.</p>
  {% endif %}
  <form class="stack" method="post">
    {% include "account/partials/fields.html" with error_title="Sign-in failed" %}
    {{ redirect_field }}
    <button class="button" type="submit">Sign in</button>
    <button class="button button-outlined" type="submit" name="work_account">Use my work account</button>
  </form>
  <a class="account-link" href="{% url 'account_reset_password' %}{% querystring %}">Forgot your password?</a>
{% endblock %}
