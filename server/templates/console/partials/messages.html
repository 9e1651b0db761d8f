{% for message in messages %}
  <p class="notice notice-{{ message.level_tag }}" role="{% if message.level_tag == 'error' %}alert{% else %}status{% endif %}">{{ message }}</p>
{% endfor %}
