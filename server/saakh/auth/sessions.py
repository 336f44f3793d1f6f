"""Sessions. A token is a JWT that names a session row, so deleting the row revokes it."""

from datetime import timedelta
from functools import cache, lru_cache
from typing import NamedTuple
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, insert, select

from saakh.auth.errors import UnauthenticatedError
from saakh.auth.schemas import SessionOutput
from saakh.events.schemas import Event, EventType
from saakh.models.auth import RepSession
from saakh.runtime import Reader, Transaction

SESSION_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"

SELECT_SESSION_REP_ID = select(RepSession.rep_id).where(
    RepSession.id == bindparam("session_id"), RepSession.expires_at > bindparam("now")
)


class ActiveSession(NamedTuple):
    id: UUID
    rep_id: UUID


@cache
def load_jwt_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)


async def create_session(transaction: Transaction, rep_id: UUID) -> SessionOutput:
    session_id = uuid4()
    await transaction.execute(
        insert(RepSession).values(
            id=session_id,
            rep_id=rep_id,
            created_at=transaction.now,
            expires_at=transaction.now + SESSION_LIFETIME,
        )
    )
    token = jwt.encode(
        {"sid": str(session_id)}, load_jwt_key(transaction.settings.session_secret), JWT_ALGORITHM
    )
    return SessionOutput(token=token, rep_id=rep_id)


# The result never changes: expiry and revocation are in the session row, which is always read.
@lru_cache(maxsize=10_000)
def decode_session_id(token: str, secret: SecretStr) -> UUID:
    try:
        return UUID(jwt.decode(token, load_jwt_key(secret), [JWT_ALGORITHM])["sid"])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error


async def authenticate_token(reader: Reader, token: str) -> ActiveSession:
    session_id = decode_session_id(token, reader.settings.session_secret)
    result = await reader.execute(
        SELECT_SESSION_REP_ID, {"session_id": session_id, "now": reader.now}
    )
    rep_id = result.scalar()
    if rep_id is None:
        raise UnauthenticatedError
    return ActiveSession(session_id, rep_id)


async def revoke_session(transaction: Transaction, session: ActiveSession) -> None:
    await transaction.execute(delete(RepSession).where(RepSession.id == session.id))
    transaction.publish_event(session.rep_id, Event(type=EventType.SESSION_REVOKED))
