{% load console %}
<a
  id="attention-{{ reason }}-{{ record.id }}"
  class="notice notice-{% if reason == 'no_destination' %}error{% elif reason == 'no_response' %}warning{% else %}info{% endif %}"
  {% if not request.is_idle %}href="{% url 'console:record' record.id %}"{% endif %}
>
  {% if reason == "no_destination" %}
    {% icon "call-split" %}
    <span>
      <strong>{{ record|record_tag }} diverted, no destination</strong>
      {% if notification.replied_at %}
        {# The reason is free text, which can name the patient. #}
        {{ notification.facility }}{% if not request.is_idle %}: {{ notification.reply }}{% endif %} · {{ notification.replied_at|elapsed }}
      {% endif %}
    </span>
  {% elif reason == "no_response" %}
    {% icon "timer-alert-outline" %}
    <span>
      <strong>{{ record|record_tag }} has no response</strong>
      {% if notification %}{{ notification.facility }} · sent {{ notification.sent_at|elapsed }}{% endif %}
    </span>
  {% else %}
    {% icon "content-duplicate" %}
    <span>
      <strong>{{ record|record_tag }} is a possible duplicate</strong>
      Tag used a second time {{ record.created_at|elapsed }}
    </span>
  {% endif %}
</a>
