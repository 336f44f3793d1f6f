"""The life cycle of a referrer page."""

from uuid import UUID

from sqlalchemy import bindparam, func, update

from saakh.auth.reps import lock_rep
from saakh.errors import NotFoundError
from saakh.models.referral import Referral
from saakh.models.referrer_page import ReferrerPage
from saakh.models.request import Request
from saakh.runtime import Transaction

IS_PAGE_ACTIVE = ReferrerPage.revoked_at.is_(None) & (ReferrerPage.expires_at > bindparam("now"))


async def revoke_referrer_page(transaction: Transaction, rep_id: UUID, referral_id: UUID) -> None:
    """Revoke the page that lists `referral_id`, and expire the open requests made from it."""
    await lock_rep(transaction, rep_id)
    result = await transaction.execute(
        update(ReferrerPage)
        .where(
            ReferrerPage.id == Referral.referrer_page_id,
            Referral.id == referral_id,
            Referral.rep_id == rep_id,
        )
        .values(revoked_at=func.coalesce(ReferrerPage.revoked_at, transaction.now))
        .returning(ReferrerPage.id)
    )
    page_id = result.scalar()
    if page_id is None:
        raise NotFoundError
    await transaction.execute(
        update(Request)
        .where(Request.referrer_page_id == page_id, Request.completed_at.is_(None))
        .values(expires_at=func.least(Request.expires_at, transaction.now))
    )
