from uuid import UUID, uuid4

from sqlalchemy import insert

from saakh.activity.deep_links import build_activity_url
from saakh.awards.checks import AWARD_TRIGGERS, queue_award_check
from saakh.events.schemas import Event, EventType, Notification
from saakh.models.activity import UNREAD_EMAIL_DELAY, Activity, ActivityKind
from saakh.runtime import Transaction

EVENT_TYPES = {
    ActivityKind.ENDORSEMENT_RECEIVED: EventType.ENDORSEMENT_CREATED,
    ActivityKind.REFERRAL_RECEIVED: EventType.REFERRAL_CREATED,
    ActivityKind.PAYOUT_PAID: EventType.PAYOUT_UPDATED,
    ActivityKind.PAYOUT_FAILED: EventType.PAYOUT_UPDATED,
    ActivityKind.PAYOUT_REVERSED: EventType.PAYOUT_UPDATED,
    ActivityKind.AWARD_EARNED: EventType.AWARD_GRANTED,
    ActivityKind.COMPANY_CONNECTED: EventType.COMPANY_LINK_UPDATED,
    ActivityKind.COMPANY_REJECTED: EventType.COMPANY_LINK_UPDATED,
}


async def record_activity(
    transaction: Transaction,
    rep_id: UUID,
    kind: ActivityKind,
    *,
    title: str,
    body: str,
    referral_id: UUID | None = None,
) -> None:
    """Add an Activity entry, and publish its event with `title` and `body` as a notification."""
    url = build_activity_url(kind, referral_id)
    notification = Notification(id=uuid4(), title=title, body=body, url=url)
    is_new_lead = kind is ActivityKind.REFERRAL_RECEIVED
    await transaction.execute(
        insert(Activity).values(
            id=notification.id,
            title=title,
            body=body,
            rep_id=rep_id,
            kind=kind,
            referral_id=referral_id,
            created_at=transaction.now,
            email_due_at=transaction.now + UNREAD_EMAIL_DELAY if is_new_lead else None,
        )
    )
    event = Event(type=EVENT_TYPES[kind], referral_id=referral_id, notification=notification)
    transaction.publish_event(rep_id, event)
    if kind in AWARD_TRIGGERS:
        await queue_award_check(transaction, rep_id)
