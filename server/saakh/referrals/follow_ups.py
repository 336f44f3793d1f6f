"""The rep's private note and follow-up time on a referral."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update

from saakh.errors import InvalidInputError, NotFoundError
from saakh.models.referral import IS_OPEN, Referral
from saakh.pagination import KeysetQuery, Page, PageParams
from saakh.referrals.schemas import FollowUpOutput
from saakh.runtime import Reader, Transaction

MAX_FOLLOW_UP_DELAY = timedelta(days=365)

SELECT_UPCOMING_FOLLOW_UPS = select(
    Referral.id.label("referral_id"),
    Referral.lead_name,
    Referral.referrer_name,
    Referral.follow_up_at,
).where(
    Referral.rep_id == bindparam("rep_id"),
    Referral.follow_up_at > bindparam("now"),
    IS_OPEN,
)
UPCOMING_FOLLOW_UPS = KeysetQuery(
    FollowUpOutput,
    SELECT_UPCOMING_FOLLOW_UPS,
    Referral.follow_up_at,
    Referral.id,
    is_descending=False,
)


class FollowUpOutOfRangeError(InvalidInputError):
    message = "Choose a time within the next year. Check that your phone's date is right."
    field = "followUpAt"


async def list_upcoming_follow_ups(
    reader: Reader, rep_id: UUID, page: PageParams
) -> Page[FollowUpOutput]:
    return await UPCOMING_FOLLOW_UPS.fetch_page(reader, page, rep_id=rep_id, now=reader.now)


async def update_follow_up(
    transaction: Transaction, rep_id: UUID, referral_id: UUID, follow_up_at: datetime | None
) -> None:
    if follow_up_at and not timedelta() < follow_up_at - transaction.now <= MAX_FOLLOW_UP_DELAY:
        raise FollowUpOutOfRangeError
    await _update_referral(transaction, rep_id, referral_id, follow_up_at=follow_up_at)


async def update_rep_note(
    transaction: Transaction, rep_id: UUID, referral_id: UUID, rep_note: str
) -> None:
    await _update_referral(transaction, rep_id, referral_id, rep_note=rep_note)


async def _update_referral(
    transaction: Transaction, rep_id: UUID, referral_id: UUID, **values: object
) -> None:
    result = await transaction.execute(
        update(Referral).where(Referral.id == referral_id, Referral.rep_id == rep_id).values(values)
    )
    if result.rowcount == 0:
        raise NotFoundError
