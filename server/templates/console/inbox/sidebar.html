{% load console %}
<div id="inbox-sidebar" class="inbox-sidebar">
  <section class="card inbox-diversion" aria-labelledby="diversion-title">
    <div class="toolbar">
      <h2 id="diversion-title">Facility status</h2>
      <span class="badge badge-{{ facility.diversion|yesno:'warning,success' }}">{{ facility.diversion|yesno:"On diversion,Open" }}</span>
    </div>
    <p class="muted">On diversion, crews see a warning before they choose you. Patients already sent keep coming.</p>
    {% if not request.is_idle %}
      <button id="diversion-switch" class="inbox-switch" role="switch" aria-checked="{{ facility.diversion|yesno:'true,false' }}"
              name="diversion" value="{{ facility.diversion|yesno:'off,on' }}" hx-post="{% url 'console:inbox-diversion' %}">Diversion</button>
    {% endif %}
  </section>
  {% if incident_capacities %}
    {% include "console/inbox/arrival_reports.html" %}
    {% include "console/inbox/capacity.html" %}
  {% endif %}
  <section class="card" aria-labelledby="former-title">
    <h2 id="former-title">No longer coming</h2>
    {% for patient in former_patients %}
      <div class="inbox-former">
        <p class="toolbar">
          {% if patient.triage %}{% triage_badge patient.triage %}{% endif %}<strong>{{ patient.tag_number }}</strong>
          {% if patient.cancellation_reason and patient.ended_at > alerts_since %}<span class="badge inbox-new">New</span>{% endif %}
        </p>
        <p class="muted">
          {% if patient.cancellation_reason == "arrived_elsewhere" %}Arrived at another facility
          {% elif patient.cancellation_reason == "corrected" %}Withdrawn by a supervisor
          {% elif patient.cancellation_reason %}Going to another facility
          {% else %}Diverted{% if not request.is_idle %}: {{ patient.reply }}{% endif %}{% endif %}
          · {{ patient.ended_at|elapsed }}
        </p>
      </div>
    {% empty %}
      <p class="muted">No patient was diverted or cancelled in the last 12 hours.</p>
    {% endfor %}
    {% if former_patients|length == former_patient_limit %}<p class="muted">Only the latest {{ former_patient_limit }} are shown.</p>{% endif %}
  </section>
  {% if not request.is_idle and incidents %}
    <section class="card" aria-labelledby="forms-title">
      <h2 id="forms-title">HICS 254 forms</h2>
      {% for incident in incidents %}
        <a class="inbox-form-link" href="{% url 'console:export-hics' incident.id %}" target="_blank">{% icon "printer" %}{{ incident.name }}</a>
      {% endfor %}
    </section>
  {% endif %}
</div>
