{% extends "email/base.html" %}

{% block content %}
  <p style="margin: 0">Choose a new password for the account <strong>{{ username }}</strong>. The link works once and lasts 3 days.</p>
{% endblock %}

{% block reason %}If you did not ask for this, ignore it and your password stays the same.{% endblock %}
