"""Queues outgoing texts and records what became of them."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, update

from saakh.bulk_insert import build_bulk_insert, encode_rows
from saakh.errors import ConflictError
from saakh.events.schemas import Event, EventType
from saakh.models.sms import OutboundSms, SmsFailureReason, SmsStatus
from saakh.runtime import Transaction

SEND_SMS_TASK = "send_sms"

INSERT_SMS = build_bulk_insert(OutboundSms)


class SmsNotConfiguredError(ConflictError):
    code = "sms_not_configured"
    message = "Saakh can't send texts yet. Send it from your own phone instead."


@dataclass(frozen=True)
class SmsDraft:
    sender: str
    recipient: str
    body: str
    id: UUID = field(default_factory=uuid4)


async def queue_sms(transaction: Transaction, rep_id: UUID, drafts: Sequence[SmsDraft]) -> None:
    if transaction.providers.sms is None:
        raise SmsNotConfiguredError
    if not drafts:
        return
    shared_values = {"rep_id": rep_id, "status": SmsStatus.QUEUED, "created_at": transaction.now}
    rows = [vars(draft) | shared_values for draft in drafts]
    await transaction.execute(INSERT_SMS, encode_rows(rows))
    for draft in drafts:
        transaction.enqueue_task(SEND_SMS_TASK, draft.id)


def build_transition_condition(
    status: SmsStatus, failure_reason: SmsFailureReason | None
) -> ColumnElement[bool]:
    """Match the rows that may move to `status`. Receipts arrive in any order."""
    is_queued = OutboundSms.status == SmsStatus.QUEUED
    if failure_reason is SmsFailureReason.UNKNOWN_RESULT:
        return is_queued
    if status is SmsStatus.SENT:
        return is_queued | (OutboundSms.failure_reason == SmsFailureReason.UNKNOWN_RESULT)
    return OutboundSms.status != SmsStatus.DELIVERED


async def record_delivery_status(
    transaction: Transaction,
    sms_id: UUID,
    status: SmsStatus,
    failure_reason: SmsFailureReason | None = None,
) -> None:
    """Move the text forward to `status`. A late receipt or an unknown `sms_id` changes nothing."""
    statement = (
        update(OutboundSms)
        .where(OutboundSms.id == sms_id, build_transition_condition(status, failure_reason))
        .values(status=status, failure_reason=failure_reason)
        .returning(OutboundSms.rep_id)
    )
    if status is not SmsStatus.FAILED:
        statement = statement.values(sent_at=func.coalesce(OutboundSms.sent_at, transaction.now))
    if rep_id := (await transaction.execute(statement)).scalar():
        transaction.publish_event(rep_id, Event(type=EventType.SMS_UPDATED))


async def record_receipt(transaction: Transaction, sms_id: UUID, status: SmsStatus) -> None:
    failure_reason = SmsFailureReason.UNDELIVERED if status is SmsStatus.FAILED else None
    await record_delivery_status(transaction, sms_id, status, failure_reason)
