{% if report.status == "open" %}<span class="badge badge-info">Awaiting supervisor</span>
{% elif report.status == "confirmed" %}<span class="badge badge-success">Confirmed</span>
{% else %}<span class="badge badge-neutral">Dismissed</span>{% endif %}
