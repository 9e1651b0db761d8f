{% load console %}
<strong class="search-location">
  {% icon location|yesno:"map-marker,account-tie" %}
  {% if not location %}Refer to a supervisor
  {% elif location.status == "registered" %}At the incident site
  {% elif location.status == "awaiting_transport" and location.facility_name %}Awaiting transport to {{ location.facility_name }}
  {% elif location.status == "awaiting_transport" %}Awaiting a new destination
  {% elif location.status == "in_transport" %}On the way to {{ location.facility_name|default:"a facility" }}
  {% elif location.status == "discharged" %}Last recorded at {{ location.facility_name|default:"the incident site" }}
  {% else %}At {{ location.facility_name }}{% endif %}
</strong>
