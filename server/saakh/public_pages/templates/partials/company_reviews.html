{# Map listings forbid asking only satisfied customers, and asking them to name a person. #}
{% if rep.company_name %}
<section class="card stack">
  <div>
    <h2>How was {{ rep.company_name }}?</h2>
    <p class="secondary">An honest review of the company helps others decide.</p>
  </div>
  <a class="button" href="{{ rep.directory_review_url }}" target="_blank" rel="noreferrer">
    {{ icon("star") }} Review on the directory
  </a>
  {% if rep.map_review_url %}
  <a class="button outlined" href="{{ rep.map_review_url }}" target="_blank" rel="noreferrer">
    {{ icon("map-pin") }} Review on the map listing
  </a>
  {% endif %}
</section>
{% endif %}
