from enum import StrEnum
from uuid import UUID

from saakh.schemas import Schema


class EventType(StrEnum):
    AWARD_GRANTED = "award.granted"
    COMPANY_LINK_UPDATED = "company_link.updated"
    CONVERSATION_UPDATED = "conversation.updated"
    ENDORSEMENT_CREATED = "endorsement.created"
    HEARTBEAT = "heartbeat"
    MESSAGE_RECEIVED = "message.received"
    PAYOUT_UPDATED = "payout.updated"
    REFERRAL_CREATED = "referral.created"
    REQUEST_OPENED = "request.opened"
    SESSION_REVOKED = "session.revoked"
    SMS_UPDATED = "sms.updated"
    # Earlier events may have been lost, so the app refetches everything.
    STREAM_STARTED = "stream.started"


class Notification(Schema):
    id: UUID
    title: str
    body: str
    # The deep link that a press opens.
    url: str


class Event(Schema):
    """Tells the app what to refetch, and what to show as a notification."""

    type: EventType
    referral_id: UUID | None = None
    notification: Notification | None = None


class SocketCredentials(Schema):
    token: str


class EventEnvelope(Schema):
    rep_id: UUID
    event: Event
