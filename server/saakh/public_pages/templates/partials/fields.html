{# Import with context: the macros read the form's `values` and `errors`. #}

{% macro field_error(name) %}
{% if name in errors %}
<p class="field-error" id="{{ name }}-description">{{ errors[name] }}</p>
{% endif %}
{% endmacro %}

{# Keyword arguments become attributes of the control. `rows` makes it a textarea. #}
{% macro text_field(name, label, hint=none, is_optional=false) %}
{% set attributes = dict(kwargs, **{
  "id": name,
  "name": name,
  "required": none if is_optional else "",
  "aria-invalid": "true" if name in errors else none,
  "aria-describedby": name ~ "-description" if hint or name in errors else none,
}) %}
<div class="field">
  <label for="{{ name }}">{{ label }}{{ " (optional)" if is_optional }}</label>
  {% if "rows" in kwargs %}
  <textarea{{ attributes|xmlattr }}>{{ values.get(name, "") }}</textarea>
  {% else %}
  <input{{ attributes|xmlattr }} value="{{ values.get(name, '') }}">
  {% endif %}
  {{ field_error(name) }}
  {% if hint and name not in errors %}
  <p class="caption" id="{{ name }}-description">{{ hint }}</p>
  {% endif %}
</div>
{% endmacro %}
