{% extends "account/base.html" %}

{% block title %}Sign-in failed{% endblock %}

{% block content %}
  <h1>Sign-in failed</h1>
  <p class="muted">
    {% if reason == "cancelled" %}
      The sign-in with your work account was cancelled.
    {% elif reason == "unknown_user" %}
      No Tagtrail user in your organisation has the email of that work account. Ask your administrator to add it.
    {% elif reason == "unverified" %}
      Your organisation has not verified the email of that work account. Tell your administrator.
    {% elif reason == "stale" %}
      Your organisation did not confirm that you signed in just now. Try again, or tell your administrator.
    {% else %}
      Your organisation's sign-in service did not answer or could not finish. Try again, or tell your administrator.
    {% endif %}
  </p>
  <a class="button" href="{% url 'account_login' %}{% if next_url %}?next={{ next_url|urlencode:'' }}{% endif %}">Try again</a>
{% endblock %}
