{% macro rep_avatar(rep) %}
{% if rep.photo_url %}
<img class="avatar" src="{{ rep.photo_url }}" alt="Photo of {{ rep.name }}">
{% else %}
<span class="avatar tint-teal" aria-hidden="true">{{ rep.name|initials }}</span>
{% endif %}
{% endmacro %}

{% macro rep_identity(rep) %}
<div class="column identity">
  {{ rep_avatar(rep) }}
  <div>
    <p class="identity-name">{{ rep.name }}</p>
    {% if rep.headline %}
    <p>{{ rep.headline }}</p>
    {% endif %}
  </div>
</div>
{% endmacro %}

{% macro link_preview(rep, title, description) %}
<meta name="description" content="{{ description }}">
<meta name="twitter:card" content="summary">
<meta property="og:site_name" content="Saakh">
<meta property="og:title" content="{{ title }}">
<meta property="og:description" content="{{ description }}">
{% if rep.photo_url %}
<meta property="og:image" content="{{ rep.photo_url }}">
{% endif %}
{% endmacro %}

{% macro outcome(icon_name, tint, title) %}
<section class="card outcome">
  <span class="outcome-icon tint-{{ tint }}">{{ icon(icon_name) }}</span>
  <h1>{{ title }}</h1>
  <p class="secondary">{{ caller() }}</p>
</section>
{% endmacro %}
