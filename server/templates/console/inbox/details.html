{% load console %}
<div class="record-columns inbox-details">
  <div class="toolbar">
    <h2 id="action-dialog-title">{{ record|record_tag }} · {{ record|record_name }}</h2>
    {% triage_badge record.triage %}
    {# A new tab leaves this one alerting. #}
    <a class="button button-tonal button-compact" href="{% url 'console:record' record.id %}" target="_blank">Full history</a>
    <button class="button button-outlined button-compact" type="button" data-close-dialog autofocus>Close</button>
  </div>
  {% include "console/record/details.html" with observations=record.preloaded_observations %}
  {% include "console/record/attachments.html" with assessments=record.preloaded_assessments|slice:"::-1" photos=record.preloaded_photos %}
</div>
