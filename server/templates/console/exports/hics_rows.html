{% for row in rows %}
  <tr>
    <th scope="row">{{ row.tag }}{% if row.is_possible_duplicate %}<br><small>Possible duplicate</small>{% endif %}</th>
    <td></td>
    <td>{{ row.name }}</td>
    <td>{{ row.sex }}</td>
    <td><div>{{ row.dob }}</div>{{ row.age }}</td>
    <td>{{ row.triage }}</td>
    <td></td>
    <td>{{ row.disposition }}<br>{{ row.disposition_time }}</td>
  </tr>
{% endfor %}
