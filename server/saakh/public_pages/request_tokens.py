"""Finds the request of a token, and moves it to opened or completed."""

from sqlalchemy import bindparam, func, select, update

from saakh.auth.reps import lock_rep
from saakh.errors import NotFoundError
from saakh.events.schemas import Event, EventType
from saakh.models.request import Request
from saakh.runtime import AnyRow, Reader, Transaction

IS_ANSWERABLE = Request.completed_at.is_(None) & (Request.expires_at > bindparam("now"))
SELECT_REQUEST = select(Request, IS_ANSWERABLE.label("is_answerable")).where(
    Request.token == bindparam("token")
)


async def get_request(reader: Reader, token: str) -> AnyRow:
    request_row = (
        await reader.execute(SELECT_REQUEST, {"token": token, "now": reader.now})
    ).first()
    if request_row is None:
        raise NotFoundError
    return request_row


async def lock_request(transaction: Transaction, token: str) -> AnyRow:
    """Return the request as it is under lock_rep, which serializes submissions of `token`."""
    await lock_rep(transaction, (await get_request(transaction, token)).rep_id)
    return await get_request(transaction, token)


async def mark_request_opened(transaction: Transaction, token: str) -> None:
    result = await transaction.execute(
        update(Request)
        .where(Request.token == token, Request.opened_at.is_(None), IS_ANSWERABLE)
        .values(opened_at=transaction.now)
        .returning(Request.rep_id),
        {"now": transaction.now},
    )
    if rep_id := result.scalar():
        transaction.publish_event(rep_id, Event(type=EventType.REQUEST_OPENED))


async def mark_request_completed(transaction: Transaction, request_row: AnyRow) -> None:
    # Without JavaScript, the submission is the first sign that the form was opened.
    opened_at = func.coalesce(Request.opened_at, transaction.now)
    await transaction.execute(
        update(Request)
        .where(Request.id == request_row.id)
        .values(opened_at=opened_at, completed_at=transaction.now)
    )
