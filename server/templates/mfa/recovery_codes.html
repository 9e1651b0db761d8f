{% extends "account/base.html" %}

{% block title %}Save your recovery codes{% endblock %}

{% block content %}
  <h1>Save your recovery codes</h1>
  <p class="muted">Each code signs you in once if you lose your authenticator. Write them down or copy them somewhere safe. You will not see them again.</p>
  <ul class="recovery-codes" aria-label="Recovery codes">
    {% for code in codes %}<li>{{ code }}</li>{% endfor %}
  </ul>
  {% if is_enrolling %}
    <form class="stack" method="post" action="{% url 'mfa_enrol' %}">
      {% csrf_token %}
      <button class="button" type="submit" name="continue">I have saved them</button>
    </form>
  {% else %}
    <a class="button" href="{% url 'account_security' %}">I have saved them</a>
  {% endif %}
{% endblock %}
