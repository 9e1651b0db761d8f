{% extends "administration/form.html" %}

{% block heading %}{{ original.display_name|default:title }}{% endblock %}

{% block submit_label %}{{ add|yesno:"Save and invite,Save" }}{% endblock %}

{% block section %}
  {% if is_invitation_pending %}
    <form class="notice notice-warning section-form" method="post" action="{% url 'admin:resend-invitation' original.pk %}">
      {% csrf_token %}
      <p>This user has not accepted the invitation yet.</p>
      <button class="button button-outlined button-compact">Resend invitation</button>
    </form>
  {% endif %}
  {{ block.super }}
  {% if original.authenticator_set.exists %}
    <form class="card stack section-form" method="post" action="{% url 'admin:reset-totp' original.pk %}">
      {% csrf_token %}
      <h2>Lost authenticator app</h2>
      <p class="muted">A reset removes this user’s authenticator app and recovery codes, so that they can set up a new one. It also signs them out of the app on every phone, and they need a signal to sign in again.</p>
      <div class="toolbar">
        <div class="choice-field"><label><input type="checkbox" required>I have confirmed who is asking</label></div>
        <button class="button button-outlined">Reset authenticator app</button>
      </div>
    </form>
  {% endif %}
{% endblock %}
