<div class="{% if field.use_fieldset or field.widget_type == 'checkbox' %}choice-field{% else %}field{% endif %}">
  {% if field.use_fieldset %}
    <fieldset{% if field.aria_describedby %} aria-describedby="{{ field.aria_describedby }}"{% endif %}>
      <legend>{{ field.label }}</legend>
      {% for choice in field %}
        <label>{{ choice.tag }}{{ choice.choice_label }}</label>
      {% empty %}
        <p>None yet</p>
      {% endfor %}
    </fieldset>
  {% elif field.widget_type == "checkbox" %}
    <label>{{ field }}{{ field.label }}</label>
  {% else %}
    <label for="{{ field.id_for_label }}">{{ field.label }}</label>
    {{ field }}
  {% endif %}
  {{ field.errors }}
  {% if field.help_text %}<p id="{{ field.auto_id }}_helptext" class="muted field-help">{{ field.help_text }}</p>{% endif %}
</div>
