{% load console humanize %}
<section class="card attention" aria-labelledby="attention-heading">
  <h2 id="attention-heading">Needs attention</h2>
  {% for open_report in open_reports %}
    {% include "console/incidents/arrival_report.html" with report=open_report.report matches=open_report.matches %}
  {% endfor %}
  {% if unlisted_report_count %}<p>{{ unlisted_report_count|intcomma }} more walk-in{{ unlisted_report_count|pluralize }} will appear as you answer these.</p>{% endif %}
  {% for group in attention_groups %}
    {% for row in group.rows %}
      {% include "console/incidents/attention_item.html" with reason=group.reason record=row.record notification=row.notification %}
    {% endfor %}
    {% if group.record_count > group.rows|length %}
      <p id="attention-{{ group.reason }}" class="toolbar">
        <span>{{ group.reason.label }}: <strong>{{ group.record_count|intcomma }}</strong> in all</span>
        <button class="link-button" type="button" data-filter="attention" value="{{ group.reason }}" data-hide-when-idle>
          Show all<span class="visually-hidden">: {{ group.reason.label }}</span>
        </button>
      </p>
    {% endif %}
  {% empty %}
    {% if not open_reports %}<p class="notice notice-neutral">{% icon "check-circle" %}Nothing needs attention.</p>{% endif %}
  {% endfor %}
</section>
