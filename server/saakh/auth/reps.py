"""The rep row as the identity and the lock of an account."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from saakh.auth.errors import UnauthenticatedError
from saakh.models.rep import Rep
from saakh.runtime import AnyRow, Transaction

SELECT_REP_FOR_UPDATE = (
    select(Rep).where(Rep.id == bindparam("rep_id")).with_for_update(key_share=True)
)


async def get_or_create_rep(transaction: Transaction, email: str) -> UUID:
    await transaction.execute(
        insert(Rep).values(email=email, created_at=transaction.now).on_conflict_do_nothing()
    )
    result = await transaction.execute(select(Rep.id).where(Rep.email == email))
    rep_id: UUID = result.scalar_one()
    return rep_id


async def lock_rep(transaction: Transaction, rep_id: UUID) -> AnyRow:
    """Return the rep's row, locked FOR NO KEY UPDATE.

    This serializes checks that span several of the rep's rows, such as the daily text limit,
    with each other and with account deletion. Take it before any other row lock.
    """
    rep = (await transaction.execute(SELECT_REP_FOR_UPDATE, {"rep_id": rep_id})).first()
    if rep is None:
        raise UnauthenticatedError
    return rep
