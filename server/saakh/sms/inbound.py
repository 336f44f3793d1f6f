"""Processes a text that a gateway received on any of Saakh's numbers."""

import structlog
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from saakh.events.schemas import Event, EventType
from saakh.hashing import compute_hmac
from saakh.messages.replies import record_reply
from saakh.messages.routing import find_reply_referral, list_routed_rep_ids
from saakh.models.sms import InboundSms, OptOut
from saakh.runtime import Transaction
from saakh.sms.addresses import normalize_sms_address
from saakh.sms.keywords import Keyword, parse_keyword
from saakh.validation.text import LINE_BREAK, UNSTORABLE_CHARACTER

INSERT_INBOUND_SMS = insert(InboundSms).on_conflict_do_nothing().returning(InboundSms.provider_id)

logger = structlog.get_logger()


async def receive_sms(
    transaction: Transaction, provider_id: str, sender: str, recipient: str, body: str
) -> None:
    """Apply STOP or START, then add the text to its thread. A repeated `provider_id` is ignored."""
    result = await transaction.execute(
        INSERT_INBOUND_SMS, {"provider_id": provider_id, "created_at": transaction.now}
    )
    if result.first() is None:
        return

    sender, recipient = normalize_sms_address(sender), normalize_sms_address(recipient)
    # The sender cannot be asked to correct a text, so it is cleaned rather than refused.
    body = LINE_BREAK.sub("\n", UNSTORABLE_CHARACTER.sub("", body)).strip()
    if keyword := parse_keyword(body):
        await apply_keyword(transaction, sender, keyword)

    referral = await find_reply_referral(transaction, sender, recipient)
    if referral is None:
        logger.info("inbound_sms_unmatched", provider_id=provider_id, sender_suffix=sender[-4:])
    elif body:
        await record_reply(transaction, referral, provider_id, body)


async def apply_keyword(transaction: Transaction, phone: str, keyword: Keyword) -> None:
    phone_hmac = compute_hmac(transaction.settings, phone)
    if keyword is Keyword.STOP:
        await transaction.execute(
            insert(OptOut)
            .values(phone_hmac=phone_hmac, created_at=transaction.now)
            .on_conflict_do_nothing()
        )
    else:
        await transaction.execute(delete(OptOut).where(OptOut.phone_hmac == phone_hmac))
    for rep_id in await list_routed_rep_ids(transaction, phone):
        transaction.publish_event(rep_id, Event(type=EventType.CONVERSATION_UPDATED))
