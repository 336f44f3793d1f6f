{# These macros are memoized globals, so their output may depend only on their arguments. #}

{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="{{ static_path }}/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro endorsement_card(author_name, rating, text, created_at) %}
<article class="card endorsement">
  <span class="avatar tint-{{ author_name|avatar_tint }}" aria-hidden="true">{{ author_name|initials }}</span>
  <div>
    <h3>{{ author_name }}</h3>
    <p class="caption">{{ created_at|date }}</p>
  </div>
  <span class="stars" data-rating="{{ rating }}" role="img" aria-label="{{ rating }} out of 5 stars"></span>
  <p class="multiline">{{ text }}</p>
</article>
{% endmacro %}
