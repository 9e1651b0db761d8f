{% extends "email/base.html" %}

{% block content %}
  <p style="margin: 0 0 16px">Hello {{ invitee.display_name }},</p>
  <p style="margin: 0 0 16px">{{ invitee.organisation }} has added you to Tagtrail, which tracks each patient from scene to discharge.</p>
  <p style="margin: 0 0 16px; padding: 12px 16px; border-radius: 12px; background: #d0ebff">Your username: <strong>{{ invitee.username }}</strong></p>
  <p style="margin: 0">
    {% if invitee.organisation.uses_oidc %}
      Sign in with your usual {{ invitee.organisation }} account.
    {% else %}
      The link works once, for {{ validity_days }} day{{ validity_days|pluralize }}. After that, ask your administrator for a new one.
    {% endif %}
  </p>
{% endblock %}

{% block reason %}You received this because an administrator of {{ invitee.organisation }} invited you.{% endblock %}
