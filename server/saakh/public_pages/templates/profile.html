{% extends "base.html" %}
{% from "partials/components.html" import link_preview, rep_avatar %}
{% set summary = rep.rating_summary %}
{% set count_label = summary.count ~ (" endorsement" if summary.count == 1 else " endorsements") %}

{% block title %}{{ [rep.name, rep.headline]|select|join(", ") }}{% endblock %}

{% block head %}
{% set rating_sentence = "Rated %s out of 5 from %s."|format(summary.average, count_label) if summary.count else "" %}
{{ link_preview(rep, self.title(), [rating_sentence, rep.bio]|select|join(" ")|truncate(200) or "Profile on Saakh") }}
<meta property="og:type" content="profile">
<meta property="og:url" content="{{ rep.profile_url }}">
<link rel="canonical" href="{{ rep.profile_url }}">
<link rel="stylesheet" href="{{ static_path }}/profile.css">
<script type="application/ld+json">{{ structured_data|tojson }}</script>
{% endblock %}

{% block hero %}
<div class="profile-hero">
  {{ rep_avatar(rep) }}
  <div class="profile-heading">
    <h1>{{ rep.name }}</h1>
    {% if rep.headline %}
    <p>{{ rep.headline }}</p>
    {% endif %}
    {% if summary.count %}
    <p class="profile-rating">
      <span class="stars" data-rating="{{ (summary.average + 0.5)|int }}" role="img" aria-label="Average rating out of 5"></span>
      {{ summary.average }} · {{ count_label }}
    </p>
    {% endif %}
  </div>
  <div class="profile-actions">
    <div>
      <a class="pill" href="{{ rep.profile_url }}/contact.vcf">{{ icon("user-plus") }} Save contact</a>
      {% if rep.public_phone %}
      <a class="pill" href="tel:{{ rep.public_phone }}">{{ icon("phone") }} Call</a>
      {% endif %}
    </div>
    {% if rep.social_urls %}
    <div>
      {% for network, url in rep.social_urls.items() %}
      <a class="social-link" href="{{ url }}" rel="me nofollow" aria-label="{{ network }}">{{ icon(network|lower) }}</a>
      {% endfor %}
    </div>
    {% endif %}
  </div>
</div>
{% endblock %}

{% block main %}
<main class="profile">
  {% if rep.bio or rep.award_names or summary.count %}
  <div class="profile-summary stack">
    {% if rep.bio or rep.award_names %}
    <section class="card stack" aria-label="About {{ rep.name }}">
      {% if rep.bio %}
      <p class="multiline">{{ rep.bio }}</p>
      {% endif %}
      {% if rep.award_names %}
      <ul class="awards" aria-label="Awards">
        {% for award_name in rep.award_names %}
        <li class="tint-{{ loop.cycle('amber', 'violet', 'green', 'blue') }}">{{ award_name }}</li>
        {% endfor %}
      </ul>
      {% endif %}
    </section>
    {% endif %}
    {% if summary.count %}
    <section class="card breakdown" aria-label="Ratings">
      <p class="caption centered"><strong>{{ summary.average }}</strong> out of 5</p>
      <ul class="caption">
        {% for row in summary.breakdown %}
        <li>
          {{ row.rating }} star
          <progress max="{{ summary.count }}" value="{{ row.count }}" aria-hidden="true"></progress>
          {{ row.count }}
        </li>
        {% endfor %}
      </ul>
    </section>
    {% endif %}
  </div>
  {% endif %}

  <section class="endorsements stack" id="endorsements">
    <h2>What customers say</h2>
    {% for endorsement in endorsements.items %}
    {{ endorsement_card(endorsement.author_name, endorsement.rating, endorsement.text, endorsement.created_at) }}
    {% else %}
    <div class="card outcome">
      <span class="outcome-icon tint-teal">{{ icon("star") }}</span>
      <p class="secondary">{{ "No endorsements yet." if is_first_page else "No older endorsements." }}</p>
    </div>
    {% endfor %}
    {% if endorsements.next_cursor %}
    <a class="button outlined" rel="next" href="?cursor={{ endorsements.next_cursor|urlencode }}#endorsements">Older endorsements</a>
    {% endif %}
    {% if not is_first_page %}
    <a class="button outlined" href="{{ rep.profile_url }}#endorsements">Back to the newest</a>
    {% endif %}
    {% if summary.count %}
    <p class="caption centered">{{ rep.name|short_name }} invited these customers, and chooses which endorsements to show.</p>
    {% endif %}
  </section>
</main>
{% endblock %}
