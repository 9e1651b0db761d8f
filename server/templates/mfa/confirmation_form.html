<p class="muted">To confirm, enter a code from your authenticator app or a recovery code.</p>
<form class="stack" method="post">
  {% include "account/partials/fields.html" %}
  <button class="button" type="submit">{{ submit_label }}</button>
</form>
<a class="account-link" href="{% url 'account_security' %}">Cancel</a>
