{% extends "base_outcome.html" %}
{% from "partials/components.html" import outcome %}

{% block title %}Already received{% endblock %}

{% block content %}
{% call outcome("check", "teal", self.title()) %}
{{ rep.name|short_name }} has the {{ request_type }} from this link. Each link works once.
{% endcall %}
{% if request_type == "endorsement" %}
{% include "partials/company_reviews.html" %}
{% endif %}
{% endblock %}
