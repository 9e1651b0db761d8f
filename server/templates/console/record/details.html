{% load console %}
<section class="card stack" aria-labelledby="details-heading">
  <h2 id="details-heading">Details</h2>
  <dl class="record-fields">
    {% if record.kind != "property" %}
      <div><dt>Date of birth</dt><dd>{% if record.dob %}{{ record.dob|date:"M j, Y" }} ({{ record|age }}){% else %}Unknown{% if record|age %} ({{ record|age }}){% endif %}{% endif %}</dd></div>
      <div><dt>Sex</dt><dd>{{ record.get_sex_display }}</dd></div>
    {% endif %}
    <div><dt>Address</dt><dd>{{ record.address|default:"Unknown"|linebreaksbr }}</dd></div>
    <div><dt>Destination</dt><dd>{{ record.destination_facility|default:"None" }}</dd></div>
    <div><dt>Unit</dt><dd>{{ record.unit|default:"None" }}</dd></div>
    {% if record.location %}
      <div><dt>Recorded at</dt><dd>{{ record.location.latitude|floatformat:5 }}, {{ record.location.longitude|floatformat:5 }}</dd></div>
    {% endif %}
    {% if record.chief_complaint %}<div class="record-field-wide"><dt>Chief complaint</dt><dd>{{ record.chief_complaint }}</dd></div>{% endif %}
    {% if record.notes %}<div class="record-field-wide"><dt>Notes</dt><dd>{{ record.notes|linebreaksbr }}</dd></div>{% endif %}
  </dl>
</section>

<section class="card stack" aria-labelledby="vitals-heading">
  <div class="toolbar">
    <h2 id="vitals-heading">Vitals</h2>
    {% if record.vitals and record.vitals_updated_at %}<p class="muted">Taken {{ record.vitals_updated_at|clock_time }}</p>{% endif %}
  </div>
  {% if record.vitals %}
    {% with vitals=record.vitals %}
      <dl class="record-vitals">
        <div><dt>Heart rate</dt><dd>{{ vitals.hr|default_if_none:"–" }} <small>/min</small></dd></div>
        <div><dt>Respiratory rate</dt><dd>{{ vitals.rr|default_if_none:"–" }} <small>/min</small></dd></div>
        <div><dt>Blood pressure</dt><dd>{{ vitals.sbp|default_if_none:"–" }}/{{ vitals.dbp|default_if_none:"–" }} <small>mmHg</small></dd></div>
        <div><dt>SpO₂</dt><dd>{{ vitals.spo2|default_if_none:"–" }} <small>%</small></dd></div>
        <div><dt>GCS</dt><dd>{{ vitals.gcs|default_if_none:"–" }} <small>of 15</small></dd></div>
      </dl>
    {% endwith %}
  {% else %}
    <p class="muted">No vitals recorded.</p>
  {% endif %}
  {% if observations|length > 1 %}{% include "console/record/trend.html" %}{% endif %}
</section>
