{% load console %}
<div class="notice notice-{{ is_success|yesno:'success,error' }}">
  {% icon is_success|yesno:"check-circle,alert-circle" %}
  <p>{{ message|linebreaksbr }}</p>
  <button class="button button-outlined button-compact" type="button">OK</button>
</div>
