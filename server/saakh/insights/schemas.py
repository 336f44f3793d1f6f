from datetime import date

from saakh.schemas import Schema


class FunnelOutput(Schema):
    """What became of the referral requests that the rep sent or shared in the period."""

    request_count: int
    opened_count: int
    referral_count: int
    sale_count: int


class MonthOutput(Schema):
    start_date: date
    referral_count: int
    sale_count: int


class TopReferrerOutput(Schema):
    name: str
    phone: str
    referral_count: int
    sale_count: int
    reward_amount: int


class InsightsOutput(Schema):
    """A sale and its rewards belong to the month (IST) in which the referral arrived."""

    referral_count: int
    sale_count: int
    reward_amount: int
    reward_amount_per_sale: int | None
    funnel: FunnelOutput
    months: list[MonthOutput]
    top_referrers: list[TopReferrerOutput]
