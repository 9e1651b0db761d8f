{% extends "email/base.html" %}

{% block content %}
  <p style="margin: 0 0 16px; padding: 12px 16px; border-radius: 12px; background: #fff3bf; color: #704500">
    <strong>No response from {{ facility_name }}</strong><br>
    Notification sent {{ sent_at|timesince }} ago
  </p>
  <p style="margin: 0">The crew needs to know where to go. Open your facility desk, then confirm or divert the patient.</p>
{% endblock %}

{% block reason %}You received this because this address is the contact for {{ facility_name }}.{% endblock %}
