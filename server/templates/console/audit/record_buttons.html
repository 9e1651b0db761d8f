{% for record_id, tag_number in tag_numbers.items %}
  <button class="button button-tonal button-compact" name="record" value="{{ record_id }}" title="Show this record’s activity">{{ tag_number|default:"No tag" }}</button>
{% empty %}
  –
{% endfor %}
