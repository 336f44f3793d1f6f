{% extends "base_form.html" %}
{% from "partials/fields.html" import field_error, text_field with context %}

{% block title %}Endorse {{ rep.name }}{% endblock %}
{% block description %}How was working with {{ rep.name|short_name }}? It takes a minute to say.{% endblock %}

{% block fields %}
<div class="card stack">
  <fieldset id="rating" {% if "rating" in errors %}aria-describedby="rating-description"{% endif %}>
    <legend><h1>How was working with {{ rep.name|short_name }}?</h1></legend>
    <div class="rating-input">
      {% for rating in "12345" %}
      <input type="radio" name="rating" value="{{ rating }}" required
        aria-label="{{ rating }} {{ 'star' if loop.first else 'stars' }}"
        {{ "checked" if values.get("rating") == rating }}>
      {{ icon("star") }}
      {% endfor %}
    </div>
    {{ field_error("rating") }}
  </fieldset>
  {{ text_field("text", "Tell others about it", rows=4) }}
  {{ text_field("author_name", "Your name", autocomplete="name", autocapitalize="words") }}
  <button class="button">Send endorsement</button>
  <p class="caption">
    Your name, stars and words will appear on {{ rep.name|short_name }}'s public page. Your number won't.
  </p>
</div>
{% endblock %}
