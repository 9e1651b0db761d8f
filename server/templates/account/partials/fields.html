{% csrf_token %}
{% for error in form.non_field_errors %}
  <div class="alert" role="alert">
    <span class="icon icon-alert"></span>
    <div>
      {% if error_title %}<strong>{{ error_title }}</strong>{% endif %}
      <p>{{ error }}</p>
    </div>
  </div>
{% endfor %}
{% for field in form %}
  <div class="field field-{{ field.widget_type }}">
    <label for="{{ field.id_for_label }}">{{ field.label }}</label>
    {{ field }}
    {% if field.widget_type == "password" %}
      <button class="password-toggle" type="button" aria-controls="{{ field.auto_id }}" aria-pressed="false">
        <span class="icon"></span>
        <span class="visually-hidden">Show {{ field.label|lower }}</span>
      </button>
    {% endif %}
    {% if field.help_text %}<p class="account-hint" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>{% endif %}
    {{ field.errors }}
  </div>
{% endfor %}
