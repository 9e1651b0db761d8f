{% load console %}
<section class="card stack" aria-labelledby="ownership-heading">
  <h2 id="ownership-heading">{{ record.owner_id|yesno:"Owner,Pets and property" }}</h2>
  {% for linked_record in linked_records %}
    <p>
      <a href="{% url 'console:record' linked_record.id %}"><strong>{{ linked_record|record_tag }}</strong> · {{ linked_record|record_name }}</a>
      <span class="muted">
        · {{ linked_record.get_kind_display }} · {{ linked_record.get_status_display }}
        {% if linked_record.destination_facility %}· {{ linked_record.destination_facility }}{% endif %}
      </span>
    </p>
  {% empty %}
    <p class="muted">The owner’s record is not available.</p>
  {% endfor %}
</section>
