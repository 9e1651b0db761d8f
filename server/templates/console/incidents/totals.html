{% load humanize %}
<section class="card" aria-labelledby="totals-heading">
  <h2 id="totals-heading">Totals</h2>
  <dl class="totals">
    <dt><strong>People</strong></dt><dd>{{ summary.people.total|intcomma }}</dd>
    {% for label, people_count in status_counts %}
      <dt class="muted">{{ label }}</dt><dd class="muted">{{ people_count|intcomma }}</dd>
    {% endfor %}
    <dt><strong>Pets</strong></dt><dd>{{ summary.pet_count|intcomma }}</dd>
    <dt><strong>Property</strong></dt><dd>{{ summary.property_count|intcomma }}</dd>
  </dl>
</section>
