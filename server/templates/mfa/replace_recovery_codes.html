{% extends "account/base.html" %}

{% block title %}Get new recovery codes{% endblock %}

{% block content %}
  <h1>Get new recovery codes</h1>
  <p>Your current recovery codes will stop working.</p>
  {% include "mfa/confirmation_form.html" with submit_label="Get new codes" %}
{% endblock %}
