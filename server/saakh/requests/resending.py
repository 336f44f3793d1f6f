"""Texts an existing request again: a retry after a failure, or its one reminder."""

from uuid import UUID

from sqlalchemy import update

from saakh.auth.reps import lock_rep
from saakh.errors import ConflictError, InvalidInputError, RateLimitError
from saakh.links import build_form_url, generate_token
from saakh.models.request import REQUEST_LIFETIME, Request
from saakh.models.sms import SmsFailureReason
from saakh.requests.cooldowns import find_cooldown_ends
from saakh.requests.creation import save_phone_contacts
from saakh.requests.queries import get_request
from saakh.requests.schemas import RequestOutput
from saakh.requests.status import RequestStatus
from saakh.runtime import Transaction
from saakh.sms.eligibility import count_remaining_sms, find_sms_refusals
from saakh.sms.outbound import SmsDraft, queue_sms

REFUSAL_MESSAGES = {
    SmsFailureReason.NOT_MOBILE: "This number can't receive texts. Enter a mobile number.",
    SmsFailureReason.REGION_NOT_ALLOWED: "Saakh can't text numbers in this country.",
    SmsFailureReason.OPTED_OUT: "This person replied STOP, so Saakh can't text them.",
}


class NumberRefusedError(InvalidInputError):
    code = "number_refused"
    field = "phone"


class RecentlyAskedError(ConflictError):
    code = "recently_asked"
    message = "This number has had another request from you in the last 7 days."


class RequestLimitError(RateLimitError):
    code = "daily_limit"
    message = "You've reached today's limit for texts. Try again tomorrow."


class RequestNotFailedError(ConflictError):
    code = "request_not_failed"
    message = "This request has been sent, so its number can't be changed. Start a new one."


class ReminderUnavailableError(ConflictError):
    code = "reminder_unavailable"
    message = "You can send a reminder once a text has gone unanswered for 7 days."


async def retry_request(
    transaction: Transaction, rep_id: UUID, request_id: UUID, phone: str
) -> None:
    """Send a failed request to `phone`, restarting its cooldown and lifetime. Idempotent."""
    await lock_rep(transaction, rep_id)
    request = await get_request(transaction, rep_id, request_id)
    if request.status is not RequestStatus.FAILED:
        if phone == request.phone:
            return
        raise RequestNotFailedError

    statement = update(Request).where(Request.id == request_id)
    body = request.body
    if phone != request.phone:
        # The first text may have reached the wrong person, so its link must stop working.
        token = generate_token()
        body = body.replace(request.link, build_form_url(transaction.settings, token))
        contact_ids = await save_phone_contacts(transaction, rep_id, {phone: request.name})
        statement = statement.values(
            recipient_phone=phone, contact_id=contact_ids[phone], token=token, body=body
        )

    sms_id = await queue_request_sms(transaction, rep_id, request, phone, body)
    await transaction.execute(
        statement.values(
            sms_id=sms_id,
            failure_reason=None,
            created_at=transaction.now,
            expires_at=transaction.now + REQUEST_LIFETIME,
        )
    )


async def send_reminder(transaction: Transaction, rep_id: UUID, request_id: UUID) -> None:
    """Text the request's link a second time. Idempotent."""
    await lock_rep(transaction, rep_id)
    request = await get_request(transaction, rep_id, request_id)
    if request.reminded_at:
        return
    if not request.can_remind:
        raise ReminderUnavailableError

    body = f"Reminder: {request.body}"
    sms_id = await queue_request_sms(transaction, rep_id, request, request.phone, body)
    await transaction.execute(
        update(Request).where(Request.id == request_id).values(reminder_sms_id=sms_id)
    )


async def queue_request_sms(
    transaction: Transaction, rep_id: UUID, request: RequestOutput, phone: str, body: str
) -> UUID:
    if await find_cooldown_ends(
        transaction, rep_id, request.type, [phone], excluded_request_id=request.id
    ):
        raise RecentlyAskedError
    if refusals := await find_sms_refusals(transaction, [phone]):
        raise NumberRefusedError(REFUSAL_MESSAGES[refusals[phone]])
    if await count_remaining_sms(transaction, rep_id) == 0:
        raise RequestLimitError
    draft = SmsDraft(transaction.settings.sms_request_sender, phone, body)
    await queue_sms(transaction, rep_id, [draft])
    return draft.id
