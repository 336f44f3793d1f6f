"""The life cycle of a referrer page."""

from uuid import UUID

from sqlalchemy import bindparam, func, insert, select, update

from saakh.auth.reps import lock_rep
from saakh.errors import NotFoundError
from saakh.links import generate_token
from saakh.models.referral import Referral
from saakh.models.referrer_page import REFERRER_PAGE_LIFETIME, ReferrerPage
from saakh.models.request import Request
from saakh.runtime import AnyRow, Reader, Transaction

IS_PAGE_ACTIVE = ReferrerPage.revoked_at.is_(None) & (ReferrerPage.expires_at > bindparam("now"))
SELECT_PAGE = select(ReferrerPage, IS_PAGE_ACTIVE.label("is_active")).where(
    ReferrerPage.token == bindparam("token")
)


async def get_referrer_page(reader: Reader, token: str) -> AnyRow:
    page = (await reader.execute(SELECT_PAGE, {"token": token, "now": reader.now})).first()
    if page is None:
        raise NotFoundError
    return page


async def lock_referrer_page(transaction: Transaction, token: str) -> AnyRow:
    """Return the page as it is under lock_rep, which serializes its use with its revocation."""
    await lock_rep(transaction, (await get_referrer_page(transaction, token)).rep_id)
    return await get_referrer_page(transaction, token)


async def get_or_create_referrer_page(transaction: Transaction, request_row: AnyRow) -> AnyRow:
    """Return the page that `request_row` was made from, or else a new one.

    A page is never looked up by phone number, because anyone can type any number into the form.
    """
    if request_row.referrer_page_id:
        select_page = select(ReferrerPage).where(ReferrerPage.id == request_row.referrer_page_id)
        return (await transaction.execute(select_page)).one()
    result = await transaction.execute(
        insert(ReferrerPage)
        .values(
            rep_id=request_row.rep_id,
            token=generate_token(),
            created_at=transaction.now,
            expires_at=transaction.now + REFERRER_PAGE_LIFETIME,
        )
        .returning(ReferrerPage)
    )
    return result.one()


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
