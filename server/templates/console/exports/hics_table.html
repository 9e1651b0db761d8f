{# The form's header and footer are table sections, so the browser repeats them on each printed page. #}
<table class="hics-table" aria-labelledby="hics-title">
  <colgroup>
    <col><col><col class="hics-name"><col class="hics-sex"><col class="hics-dob"><col><col><col class="hics-disposition">
  </colgroup>
  <thead>
    <tr>
      <td colspan="8"><h2 id="hics-title">HICS 254 – Disaster Victim / Patient Tracking</h2></td>
    </tr>
    <tr>
      <td colspan="3"><strong>Incident</strong> {{ incident.name }}</td>
      <td colspan="4">
        <strong>Operational period</strong>
        {{ incident.started_at|date:"m/d/Y H:i T" }} to {{ incident.closed_at|default:prepared_at|date:"m/d/Y H:i T" }}
      </td>
      <td><strong>Area</strong> {% firstof facility.name incident.location_text "Whole incident" %}</td>
    </tr>
    <tr>
      <th scope="col">Field tag number</th>
      <th scope="col">Medical record number</th>
      <th scope="col">Name (last, first)</th>
      <th scope="col">Sex</th>
      <th scope="col">Date of birth and age</th>
      <th scope="col">Triage category</th>
      <th scope="col">Procedure location, time</th>
      <th scope="col">Disposition and time</th>
    </tr>
  </thead>
  <tbody>
    {{ rows_placeholder }}
    {% if not row_count %}
      <tr>
        <td colspan="8"><p class="empty-state">No people to list for this {{ facility|yesno:"facility,incident" }}.</p></td>
      </tr>
    {% endif %}
  </tbody>
  <tfoot>
    <tr>
      <td colspan="2"><strong>Prepared by</strong> {{ request.user.display_name }}</td>
      <td colspan="2"><strong>Signature</strong></td>
      <td colspan="2"><strong>Date and time</strong> {{ prepared_at|date:"m/d/Y H:i T" }}</td>
      <td colspan="2"><strong>Facility</strong> {% firstof facility.name request.user.organisation.name %}</td>
    </tr>
  </tfoot>
</table>
