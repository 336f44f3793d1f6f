"""Keeps each thread's Inbox row in step with its messages."""

from uuid import UUID

from sqlalchemy import case, func, tuple_, update
from sqlalchemy.dialects.postgresql import insert

from saakh.events.schemas import Event, EventType
from saakh.models.activity import UNREAD_EMAIL_DELAY
from saakh.models.message import Conversation
from saakh.runtime import AnyRow, Transaction

INSERT_CONVERSATION = insert(Conversation)
INSERTED = INSERT_CONVERSATION.excluded
# Concurrent transactions can commit in another order than that of their timestamps.
IS_NEWEST = tuple_(INSERTED.last_message_at, INSERTED.last_message_id) > tuple_(
    Conversation.last_message_at, Conversation.last_message_id
)
UPSERT_CONVERSATION = INSERT_CONVERSATION.on_conflict_do_update(
    index_elements=[Conversation.referral_id],
    set_={
        "last_message_id": case(
            (IS_NEWEST, INSERTED.last_message_id), else_=Conversation.last_message_id
        ),
        "last_message_at": func.greatest(INSERTED.last_message_at, Conversation.last_message_at),
        "unread_count": Conversation.unread_count + INSERTED.unread_count,
        "email_due_at": func.least(Conversation.email_due_at, INSERTED.email_due_at),
    },
)


async def upsert_conversation(
    transaction: Transaction, referral: AnyRow, message_id: UUID, *, is_unread: bool
) -> None:
    values = {
        "referral_id": referral.id,
        "rep_id": referral.rep_id,
        "last_message_id": message_id,
        "last_message_at": transaction.now,
        "unread_count": 1 if is_unread else 0,
        "email_due_at": transaction.now + UNREAD_EMAIL_DELAY if is_unread else None,
    }
    await transaction.execute(UPSERT_CONVERSATION, values)


async def mark_conversation_read(
    transaction: Transaction, referral: AnyRow, message_id: UUID
) -> None:
    result = await transaction.execute(
        update(Conversation)
        .where(
            Conversation.referral_id == referral.id,
            Conversation.last_message_id == message_id,
            Conversation.unread_count > 0,
        )
        .values(unread_count=0, email_due_at=None)
    )
    if result.rowcount:
        publish_conversation_update(transaction, referral)


def publish_conversation_update(transaction: Transaction, referral: AnyRow) -> None:
    event = Event(type=EventType.CONVERSATION_UPDATED, referral_id=referral.id)
    transaction.publish_event(referral.rep_id, event)
