from uuid import uuid4

from sqlalchemy import insert

from saakh.activity.deep_links import build_conversation_url
from saakh.events.schemas import Event, EventType, Notification
from saakh.messages.conversations import upsert_conversation
from saakh.models.message import Message, MessageDirection
from saakh.runtime import AnyRow, Transaction


async def record_reply(
    transaction: Transaction, referral: AnyRow, provider_id: str, body: str
) -> None:
    message_id = uuid4()
    await transaction.execute(
        insert(Message).values(
            id=message_id,
            referral_id=referral.id,
            direction=MessageDirection.IN,
            body=body,
            provider_id=provider_id,
            created_at=transaction.now,
        )
    )
    await upsert_conversation(transaction, referral, message_id, is_unread=True)

    notification = Notification(
        id=message_id, title=referral.lead_name, body=body, url=build_conversation_url(referral.id)
    )
    transaction.publish_event(
        referral.rep_id,
        Event(type=EventType.MESSAGE_RECEIVED, referral_id=referral.id, notification=notification),
    )
