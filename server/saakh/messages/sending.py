from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from saakh.auth.reps import lock_rep
from saakh.errors import ApiError
from saakh.formatting import get_first_name
from saakh.messages import errors
from saakh.messages.conversations import publish_conversation_update, upsert_conversation
from saakh.messages.queries import find_message, get_message
from saakh.messages.routing import claim_conversation_number, list_usable_numbers
from saakh.messages.schemas import MessageInput, MessageOutput, MessageStatus
from saakh.models.message import Message, MessageDirection
from saakh.models.referral import Referral, ReferralStatus
from saakh.models.sms import SmsFailureReason
from saakh.runtime import AnyRow, Reader, Transaction
from saakh.sms.eligibility import count_remaining_sms, find_sms_refusals
from saakh.sms.outbound import SmsDraft, SmsNotConfiguredError, queue_sms

ERRORS_BY_REFUSAL: dict[SmsFailureReason, type[ApiError]] = {
    SmsFailureReason.NOT_MOBILE: errors.LeadNotMobileError,
    SmsFailureReason.REGION_NOT_ALLOWED: errors.LeadRegionNotAllowedError,
    SmsFailureReason.OPTED_OUT: errors.LeadOptedOutError,
}


def build_suggested_body(referral: AnyRow) -> str:
    greeting = f"Hi {get_first_name(referral.lead_name)}".strip()
    return (
        f"{greeting}, this is {referral.rep_name}. {referral.referrer_name} suggested that I get"
        " in touch. When is a good time to talk?"
    )


async def find_send_refusal(reader: Reader, referral: AnyRow) -> ApiError | None:
    """Return the error that prevents any text to the referral's lead."""
    refusals = await find_sms_refusals(reader, [referral.lead_phone])
    if reason := refusals.get(referral.lead_phone):
        return ERRORS_BY_REFUSAL[reason]()
    if reader.providers.sms is None:
        return SmsNotConfiguredError()
    if not await list_usable_numbers(reader, referral.rep_id, referral.lead_phone):
        return errors.NoConversationNumberError()
    return None


async def send_message(
    transaction: Transaction, referral: AnyRow, message: MessageInput
) -> MessageOutput:
    await lock_rep(transaction, referral.rep_id)
    stored_message = await find_message(transaction, referral, message.id)
    if stored_message and stored_message.body == message.body:
        return stored_message

    sms_id = await queue_message_sms(transaction, referral, message.body)
    result = await transaction.execute(
        insert(Message)
        .values(
            id=message.id,
            referral_id=referral.id,
            direction=MessageDirection.OUT,
            body=message.body,
            sms_id=sms_id,
            created_at=transaction.now,
        )
        .on_conflict_do_nothing()
        .returning(Message.id)
    )
    if result.first() is None:
        raise errors.MessageIdReusedError

    await upsert_conversation(transaction, referral, message.id, is_unread=False)
    await transaction.execute(
        update(Referral)
        .where(Referral.id == referral.id, Referral.status == ReferralStatus.NEW)
        .values(status=ReferralStatus.CONTACTED, contacted_at=transaction.now)
    )
    publish_conversation_update(transaction, referral)
    return await get_message(transaction, referral, message.id)


async def retry_message(
    transaction: Transaction, referral: AnyRow, message_id: UUID
) -> MessageOutput:
    await lock_rep(transaction, referral.rep_id)
    message = await get_message(transaction, referral, message_id)
    if message.status is not MessageStatus.FAILED:
        return message

    sms_id = await queue_message_sms(transaction, referral, message.body)
    await transaction.execute(update(Message).where(Message.id == message_id).values(sms_id=sms_id))
    publish_conversation_update(transaction, referral)
    return await get_message(transaction, referral, message_id)


async def queue_message_sms(transaction: Transaction, referral: AnyRow, body: str) -> UUID:
    if refusal := await find_send_refusal(transaction, referral):
        raise refusal
    if await count_remaining_sms(transaction, referral.rep_id) == 0:
        raise errors.DailyTextLimitError
    sender = await claim_conversation_number(transaction, referral.rep_id, referral.lead_phone)
    draft = SmsDraft(sender, referral.lead_phone, body)
    await queue_sms(transaction, referral.rep_id, [draft])
    return draft.id
