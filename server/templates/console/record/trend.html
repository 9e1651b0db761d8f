{% load console %}
<h3 id="trend-heading">Trend</h3>
<div class="table-scroll" role="group" aria-labelledby="trend-heading" tabindex="0">
  <table class="table">
    <thead>
      <tr><th>Time</th><th>Triage</th><th>HR</th><th>RR</th><th>BP</th><th>SpO₂</th><th>GCS</th><th>Recorded by</th></tr>
    </thead>
    <tbody>
      {% for observation in observations reversed %}
        {% with vitals=observation.vitals %}
          <tr>
            <th scope="row">{{ observation.observed_at|clock_time }}</th>
            <td>{% triage_badge observation.triage %}</td>
            {% if vitals %}
              <td>{{ vitals.hr|default_if_none:"–" }}</td>
              <td>{{ vitals.rr|default_if_none:"–" }}</td>
              <td>{{ vitals.sbp|default_if_none:"–" }}/{{ vitals.dbp|default_if_none:"–" }}</td>
              <td>{{ vitals.spo2|default_if_none:"–" }}</td>
              <td>{{ vitals.gcs|default_if_none:"–" }}</td>
            {% else %}
              <td class="muted" colspan="5">No vitals</td>
            {% endif %}
            <td>{{ observation.created_by.display_name }}</td>
          </tr>
        {% endwith %}
      {% endfor %}
    </tbody>
  </table>
</div>
