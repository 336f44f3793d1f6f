{% extends "base.html" %}
{% from "partials/timeline.html" import timeline %}
{% set rep_name = rep.name|short_name %}
{% set referrals = progress.referrals %}
{% set open_sale_rewards = progress.open_sale_rewards %}

{% block title %}Your referrals to {{ rep.name }}{% endblock %}

{% block head %}
<link rel="stylesheet" href="{{ static_path }}/referrer.css">
{% endblock %}

{% block hero %}
<div class="column earnings">
  <p>Thank you, {{ referrals[0].referrer_name|short_name }}</p>
  {% if progress.paid_amount %}
  <h1>{{ progress.paid_amount|rupees }} paid</h1>
  {% elif progress.unpaid_amount %}
  <h1>{{ progress.unpaid_amount|rupees }} earned</h1>
  {% else %}
  <h1>{{ "Referral" if referrals|length == 1 else referrals|length ~ " referrals" }} sent</h1>
  {% endif %}
  {% if progress.paid_amount and progress.unpaid_amount %}
  <p>{{ progress.unpaid_amount|rupees }} still to be paid</p>
  {% endif %}
  {% if open_sale_rewards %}
  {% set open_referrals = referrals|selectattr("id", "in", open_sale_rewards)|list %}
  <p>
    {{ open_sale_rewards.values()|sum|rupees }}
    {{ "more" if progress.paid_amount or progress.unpaid_amount }}
    {% if open_referrals|length == 1 %}
    if {{ open_referrals[0].lead_name|short_name }} buys
    {% else %}
    if {{ open_referrals|length }} people you referred buy
    {% endif %}
  </p>
  {% endif %}
</div>
{% endblock %}

{% block main %}
<main class="column stack">
  {% for referral in referrals %}
  <section class="referral">
    <h2>Your referral of {{ referral.lead_name|short_name }}</h2>
    {{ timeline(
      referral,
      rep_name,
      referral_payout=progress.payouts.get((referral.id, "referral")),
      sale_payout=progress.payouts.get((referral.id, "sale")),
      open_sale_reward=open_sale_rewards.get(referral.id),
    ) }}
  </section>
  {% endfor %}
  <form class="repeat-referral" method="post">
    <button class="button">Refer someone else</button>
  </form>
  {% if rep.profile_url %}
  <a class="button outlined" href="{{ rep.profile_url }}">See {{ rep_name }}'s page</a>
  {% endif %}
  <p class="caption centered">
    Bookmark this page to follow your referrals until {{ expires_at|date }}. Anyone with its link can see it, so keep it to yourself.
  </p>
</main>
{% endblock %}
