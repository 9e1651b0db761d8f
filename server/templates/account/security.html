{% extends "account/base.html" %}

{% block title %}Account security{% endblock %}

{% block content %}
  <h1>Account security</h1>
  <p class="muted">{{ user.display_name }} · {{ user.organisation.name }}</p>
  {% for message in messages %}
    <p class="account-notice" role="status">{{ message }}</p>
  {% endfor %}
  {% if user.organisation.uses_oidc %}
    <p>You sign in with your work account. Your organisation manages its password and security.</p>
  {% else %}
    <section class="account-section stack">
      <h2>Password</h2>
      <a class="button button-outlined" href="{% url 'account_change_password' %}">Change password</a>
    </section>
    <section class="account-section stack">
      <h2>Authenticator app</h2>
      {% if is_enrolled %}
        <p class="muted">Set up, with {{ recovery_code_count }} recovery code{{ recovery_code_count|pluralize }} left.</p>
        <a class="button button-outlined" href="{% url 'mfa_replace_recovery_codes' %}">Get new recovery codes</a>
        <a class="button button-outlined" href="{% url 'mfa_remove_authenticator' %}">Remove authenticator</a>
      {% elif user.organisation.requires_totp %}
        <p class="muted">You will set one up the next time you sign in.</p>
      {% else %}
        <p class="muted">Your organisation does not ask for one.</p>
      {% endif %}
    </section>
  {% endif %}
  <a class="account-link" href="{% url 'home' %}">Back to the console</a>
{% endblock %}
