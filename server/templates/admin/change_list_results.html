{# Overrides the template of the result_list tag, whose path is fixed. #}
<div class="table-scroll" role="region" aria-label="{{ cl.model_admin.title }}" tabindex="0">
  <table class="table">
    <thead>
      <tr>{% for header in result_headers %}<th scope="col">{{ header.text|capfirst }}</th>{% endfor %}</tr>
    </thead>
    <tbody>
      {% for cells in results %}
        <tr>{% for cell in cells %}{{ cell }}{% endfor %}</tr>
      {% endfor %}
    </tbody>
  </table>
</div>
