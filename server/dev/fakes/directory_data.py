"""The fake directory's fixed companies and award rules."""

from saakh.models.award import AwardMetric
from saakh.providers.directory import AwardDefinition, Company

COMPANIES = {
    company_id: Company(
        id=company_id,
        name=name,
        city=city,
        directory_review_url=f"https://directory.example/companies/{company_id}/review",
        map_review_url=f"https://maps.example/places/{company_id}/review",
    )
    for company_id, name, city in [
        ("amrutdhara", "Amrutdhara Water Purifiers", "Nashik"),
        ("deccan-nest", "Deccan Nest Realty", "Hyderabad"),
        ("kaveri-motors", "Kaveri Valley Motors", "Bengaluru"),
        ("sahyadri", "Sahyadri Renewable Energy Systems and Services Private Limited", "Kolhapur"),
        ("surya-kiran", "Surya Kiran Rooftops", "Ahmedabad"),
        ("suryoday", "Suryoday", "Pune"),
        ("jeevan-chhaya", "जीवन छाया बीमा सेवा", "Lucknow"),
    ]
}

RULES_BY_METRIC = {
    AwardMetric.ENDORSEMENT_COUNT: [
        (1, "first_endorsement", "First endorsement", "Get your first endorsement."),
        (10, "endorsements_10", "10 endorsements", "Get endorsed by customers 10 times."),
        (25, "endorsements_25", "25 endorsements", "Get endorsed by customers 25 times."),
        (50, "endorsements_50", "50 endorsements", "Get endorsed by customers 50 times."),
    ],
    AwardMetric.FIVE_STAR_COUNT: [
        (30, "top_rated", "Top rated", "Get 30 five-star endorsements."),
        (100, "customer_favourite", "Customer favourite", "Get 100 five-star endorsements."),
    ],
    AwardMetric.REFERRAL_COUNT: [
        (1, "first_referral", "First referral", "Get a referral through your link."),
        (25, "well_connected", "Well connected", "Get 25 referrals through your links."),
    ],
    AwardMetric.PAID_PAYOUT_COUNT: [
        (5, "reliable_payer", "Reliable payer", "Pay 5 rewards from your payout account."),
    ],
}

AWARD_RULES = [
    AwardDefinition(
        code=code, name=name, description=description, metric=metric, threshold=threshold
    )
    for metric, rules in RULES_BY_METRIC.items()
    for threshold, code, name, description in rules
]
