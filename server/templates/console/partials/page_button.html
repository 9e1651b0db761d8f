{% if not is_enabled %}
  <button class="button button-outlined button-compact" type="button" disabled>{{ label }}</button>
{% elif form_id %}
  <button class="button button-outlined button-compact" type="submit" form="{{ form_id }}" name="page" value="{{ number }}">{{ label }}</button>
{% else %}
  <a class="button button-outlined button-compact" href="{% querystring page=number %}">{{ label }}</a>
{% endif %}
