"""Decides, for each recipient of a batch, whether to send, fail or skip."""

from uuid import UUID, uuid4

from saakh.models.request import DeliveryChannel
from saakh.models.sms import SmsFailureReason
from saakh.requests.cooldowns import find_cooldown_ends
from saakh.requests.schemas import BatchInput, RecipientOutput, SkipReason
from saakh.requests.status import RequestStatus
from saakh.runtime import Transaction
from saakh.sms.eligibility import count_remaining_sms, find_sms_refusals
from saakh.validation.phone import normalize_phone


async def classify_recipients(
    transaction: Transaction, rep_id: UUID, batch: BatchInput
) -> list[RecipientOutput]:
    """Return one outcome per recipient, in order. The caller holds lock_rep."""
    phones = [normalize_phone(recipient.phone) for recipient in batch.recipients]
    valid_phones = {phone for phone in phones if phone}
    cooldown_ends = await find_cooldown_ends(transaction, rep_id, batch.type, valid_phones)
    is_sms = batch.delivery_channel is DeliveryChannel.SMS

    outcomes = []
    seen_phones = set()
    for recipient, phone in zip(batch.recipients, phones, strict=True):
        outcome = RecipientOutput(
            name=recipient.name or "",
            phone=phone or recipient.phone,
            status=RequestStatus.QUEUED if is_sms else RequestStatus.SHARED,
            request_id=uuid4(),
        )
        if phone is None:
            mark_failed(outcome, SmsFailureReason.INVALID_NUMBER)
        elif phone in seen_phones:
            mark_skipped(outcome, SkipReason.DUPLICATE)
        elif phone in cooldown_ends:
            mark_skipped(outcome, SkipReason.RECENTLY_ASKED)
            outcome.cooldown_ends_at = cooldown_ends[phone]
        seen_phones.add(phone)
        outcomes.append(outcome)

    if is_sms:
        await apply_sms_restrictions(transaction, rep_id, outcomes)
    return outcomes


async def apply_sms_restrictions(
    transaction: Transaction, rep_id: UUID, outcomes: list[RecipientOutput]
) -> None:
    queued = [outcome for outcome in outcomes if outcome.status is RequestStatus.QUEUED]
    refusals = await find_sms_refusals(transaction, [outcome.phone for outcome in queued])
    remaining_count = await count_remaining_sms(transaction, rep_id)
    for outcome in queued:
        if outcome.phone in refusals:
            mark_failed(outcome, refusals[outcome.phone])
        elif remaining_count == 0:
            mark_failed(outcome, SmsFailureReason.DAILY_LIMIT)
        else:
            remaining_count -= 1


def mark_failed(outcome: RecipientOutput, reason: SmsFailureReason) -> None:
    outcome.status = RequestStatus.FAILED
    outcome.reason = reason


def mark_skipped(outcome: RecipientOutput, reason: SkipReason) -> None:
    outcome.status = "skipped"
    outcome.reason = reason
    outcome.request_id = None
