{% extends "account/base.html" %}

{% block title %}Remove authenticator{% endblock %}

{% block content %}
  <h1>Remove authenticator</h1>
  <p>
    Your authenticator and recovery codes will stop working, and you will be signed out here.
    {% if user.organisation.requires_totp %}Sign in again to set up a new one.{% endif %}
  </p>
  {% include "mfa/confirmation_form.html" with submit_label="Remove and sign out" %}
{% endblock %}
