"""The requests that a referrer creates with "Refer someone else"."""

from datetime import timedelta

from sqlalchemy import bindparam, func, insert, select

from saakh.errors import RateLimitError
from saakh.links import generate_token
from saakh.models.referral import Referral
from saakh.models.request import REQUEST_LIFETIME, DeliveryChannel, Request, RequestType
from saakh.offers.service import get_current_offer
from saakh.runtime import AnyRow, Transaction

MAX_REQUESTS_PER_DAY = 10

COUNT_REQUESTS_SINCE = select(func.count()).where(
    Request.referrer_page_id == bindparam("page_id"), Request.created_at > bindparam("since")
)
SELECT_ORIGINAL_RECIPIENT = (
    select(Request.contact_id, Request.recipient_name, Request.recipient_phone)
    .join(Referral, Referral.request_id == Request.id)
    .where(Referral.referrer_page_id == bindparam("page_id"), Request.referrer_page_id.is_(None))
)


class DailyReferralLimitError(RateLimitError):
    code = "daily_referral_limit"
    message = f"You can refer up to {MAX_REQUESTS_PER_DAY} people a day. Come back tomorrow."


async def create_repeat_request(transaction: Transaction, page: AnyRow) -> str:
    """Create a referral request at the rep's current offer, and return its token.

    It names the original request's recipient rather than the typed referrer, so a number that
    was only typed never counts as one that received a request. Hold lock_rep.
    """
    now = transaction.now
    parameters = {"page_id": page.id, "since": now - timedelta(days=1)}
    request_count: int = (await transaction.execute(COUNT_REQUESTS_SINCE, parameters)).scalar_one()
    if request_count >= MAX_REQUESTS_PER_DAY:
        raise DailyReferralLimitError

    recipient = (await transaction.execute(SELECT_ORIGINAL_RECIPIENT, {"page_id": page.id})).one()
    offer = await get_current_offer(transaction, page.rep_id)
    token = generate_token()
    await transaction.execute(
        insert(Request).values(
            **recipient._asdict(),
            **dict(offer),
            rep_id=page.rep_id,
            type=RequestType.REFERRAL,
            body="",
            token=token,
            delivery_channel=DeliveryChannel.REFERRER_PAGE,
            referrer_page_id=page.id,
            created_at=now,
            opened_at=now,
            expires_at=min(now + REQUEST_LIFETIME, page.expires_at),
        )
    )
    return token
