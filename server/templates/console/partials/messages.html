{% for message in messages %}
  <div class="notice notice-{{ message.level_tag }}" role="{% if message.level_tag == 'error' %}alert{% else %}status{% endif %}"><p>{{ message }}</p></div>
{% endfor %}
