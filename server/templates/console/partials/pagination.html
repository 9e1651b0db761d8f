{% load humanize %}
{% if page.has_other_pages %}
  <nav class="toolbar pagination" aria-label="Pages">
    <p class="muted">{{ page.start_index|intcomma }}–{{ page.end_index|intcomma }} of {{ page.paginator.count|intcomma }}</p>
    {% include "console/partials/page_button.html" with label="First" number=1 is_enabled=page.has_previous %}
    {% include "console/partials/page_button.html" with label="Previous" number=page.number|add:-1 is_enabled=page.has_previous %}
    {% include "console/partials/page_button.html" with label="Next" number=page.number|add:1 is_enabled=page.has_next %}
    {% include "console/partials/page_button.html" with label="Last" number=page.paginator.num_pages is_enabled=page.has_next %}
  </nav>
{% endif %}
