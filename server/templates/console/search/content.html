{% load console %}
<div id="person-search" class="stack">
  <form class="card search-form" role="search" method="post" hx-post="{% url 'console:search' %}" hx-target="#person-search" hx-swap="morph">
    {% csrf_token %}
    <div class="field">
      <label for="{{ form.query.id_for_label }}">{{ form.query.label }}</label>
      {{ form.query }}
      <button class="button">{% icon "magnify" %}Search</button>
      {{ form.query.errors }}
    </div>
  </form>
  <div class="card stack">
    <div id="search-status" role="status"{% if not result.matches %} class="empty-state"{% endif %}>
      {% if not result %}
        {% icon "account-search" %}
        <h2>Who are you looking for?</h2>
        <p>Enter a first name, a last name or a tag number. The spelling need not be exact.</p>
      {% elif not result.matches %}
        {% icon "magnify" %}
        <h2>No match for “{{ form.cleaned_data.query }}”</h2>
        <p>Try the last name alone, or the tag number. Some people are not registered yet, or are registered without a name.</p>
      {% elif result.has_more %}
        <h2>The {{ result.matches|length }} closest matches</h2>
        <p class="muted">There are more. Add another name, or enter the whole tag number.</p>
      {% else %}
        <h2>{{ result.matches|length }} match{{ result.matches|pluralize:"es" }}</h2>
        <p class="muted">Similar spellings are included. Check the name and date of birth before you share a location.</p>
      {% endif %}
    </div>
    {% if result.matches %}
      <div class="table-scroll" role="region" aria-label="Matches" tabindex="0">
        <table class="table search-results">
          <thead>
            <tr><th scope="col">Name</th><th scope="col">Date of birth</th><th scope="col">Sex</th><th scope="col" class="identifier-column">Tag</th><th scope="col">Incident</th><th scope="col">Location</th></tr>
          </thead>
          <tbody>
            {% for match in result.matches %}
              <tr>
                <td><strong>{{ match|record_name }}</strong></td>
                <td data-label="Born">{{ match.dob|date:"M j, Y"|default:"–" }}</td>
                <td data-label="Sex">{% if match.sex == "unknown" %}–{% else %}{{ match.sex|upper }}{% endif %}</td>
                <td data-label="Tag">{{ match.tag_number|default:"No tag" }}</td>
                <td>{{ match.incident_name }}<div class="muted">{{ match.incident_location }}</div></td>
                <td>{% include "console/search/location.html" with location=match.location %}</td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
    {% endif %}
  </div>
</div>
