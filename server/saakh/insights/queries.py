"""Each statement takes the bound parameters `rep_id` and `since`."""

from sqlalchemy import Date, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from saakh.formatting import INDIA_TIME_ZONE
from saakh.models.payout import Payout, PayoutStatus
from saakh.models.referral import Referral, ReferralStatus
from saakh.models.request import DeliveryChannel, Request, RequestType
from saakh.requests.status import FAILURE_REASON, REQUESTS_WITH_SMS

TOP_REFERRER_COUNT = 5

IS_IN_PERIOD = (Referral.rep_id == bindparam("rep_id")) & (
    Referral.created_at >= bindparam("since")
)
REFERRAL_COUNT = func.count(Referral.id).label("referral_count")
SALE_COUNT = func.count().filter(Referral.status == ReferralStatus.SOLD).label("sale_count")
REFERRAL_REWARD = (
    select(func.sum(Payout.amount))
    .where(Payout.referral_id == Referral.id, Payout.status != PayoutStatus.CANCELLED)
    .scalar_subquery()
)
REWARD_AMOUNT = func.coalesce(func.sum(REFERRAL_REWARD), 0).label("reward_amount")
MONTH_START = cast(
    func.date_trunc("month", func.timezone(INDIA_TIME_ZONE.key, Referral.created_at)), Date
).label("start_date")
# A form submitted without JavaScript completes its request without marking it opened.
IS_OPENED = Request.opened_at.is_not(None) | Request.completed_at.is_not(None)

SELECT_TOTALS = select(REFERRAL_COUNT, SALE_COUNT, REWARD_AMOUNT).where(IS_IN_PERIOD)

SELECT_MONTHS = (
    select(MONTH_START, REFERRAL_COUNT, SALE_COUNT).where(IS_IN_PERIOD).group_by(MONTH_START)
)

SELECT_FUNNEL = (
    select(
        func.count().label("request_count"),
        func.count().filter(IS_OPENED).label("opened_count"),
        REFERRAL_COUNT,
        SALE_COUNT,
    )
    .select_from(REQUESTS_WITH_SMS.outerjoin(Referral, Referral.request_id == Request.id))
    .where(
        Request.rep_id == bindparam("rep_id"),
        Request.created_at >= bindparam("since"),
        Request.type == RequestType.REFERRAL,
        Request.delivery_channel != DeliveryChannel.REFERRER_PAGE,
        FAILURE_REASON.is_(None),
    )
)

# One person may type their name differently each time, so the latest spelling is shown.
REFERRER_NAMES = func.array_agg(
    aggregate_order_by(Referral.referrer_name, Referral.created_at.desc())
)
SELECT_TOP_REFERRERS = (
    select(
        REFERRER_NAMES[1].label("name"),
        Referral.referrer_phone.label("phone"),
        REFERRAL_COUNT,
        SALE_COUNT,
        REWARD_AMOUNT,
    )
    .where(IS_IN_PERIOD)
    .group_by(Referral.referrer_phone)
    .order_by(SALE_COUNT.desc(), REFERRAL_COUNT.desc(), func.max(Referral.created_at).desc())
    .limit(TOP_REFERRER_COUNT)
)
