{% load console %}
<section class="card stack" aria-labelledby="assessments-heading">
  <h2 id="assessments-heading">Assessments</h2>
  <div class="record-assessments">
    {% for assessment in assessments %}
      {% assessment_card assessment %}
    {% empty %}
      <p class="muted">No assessments.</p>
    {% endfor %}
  </div>
</section>

<section class="card stack" aria-labelledby="photos-heading">
  <h2 id="photos-heading">Photos</h2>
  <div class="record-photos">
    {% for photo in photos %}
      <figure id="photo-{{ photo.id }}">
        <button type="button" popovertarget="photo-viewer-{{ photo.id }}">
          <img src="{% url 'console:photo-thumbnail' photo.id %}" alt="Enlarge photo {{ forloop.counter }}">
        </button>
        {# Unlike a new tab, a popover closes at the idle timeout. Lazy loading defers the audited read until it opens. #}
        <div id="photo-viewer-{{ photo.id }}" class="card photo-viewer" popover>
          <div class="page-header">
            <strong>{{ photo.caption|default:"Photo" }}</strong>
            <button class="button button-tonal button-compact" type="button" popovertarget="photo-viewer-{{ photo.id }}">{% icon "close" %}Close</button>
          </div>
          <img loading="lazy" src="{% url 'console:photo-file' photo.id %}" width="{{ photo.width }}" height="{{ photo.height }}" alt="Photo {{ forloop.counter }} at full size">
        </div>
        <figcaption>
          <p>{{ photo.caption }}</p>
          <p class="muted">{{ photo.taken_at|clock_time }} · {{ photo.taken_by.display_name }}</p>
        </figcaption>
      </figure>
    {% empty %}
      <p class="muted">No photos.</p>
    {% endfor %}
  </div>
</section>
