from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.messages import conversations, queries, sending
from saakh.messages.schemas import (
    ConversationOutput,
    InboxItemOutput,
    MessageInput,
    MessageOutput,
    SendRefusalOutput,
)
from saakh.pagination import Page, PageParamsDep
from saakh.runtime import AnyRow
from saakh.sms import kannel_webhooks

router = APIRouter(tags=["messages"])
router.include_router(kannel_webhooks.router)


async def get_own_referral(rep_id: RepIdDep, runtime: RuntimeDep, referral_id: UUID) -> AnyRow:
    return await queries.get_referral(runtime, rep_id, referral_id)


ReferralDep = Annotated[AnyRow, Depends(get_own_referral)]


@router.get("/conversations")
async def list_conversations(
    rep_id: RepIdDep, runtime: RuntimeDep, page: PageParamsDep
) -> Page[InboxItemOutput]:
    return await queries.list_conversations(runtime, rep_id, page)


@router.get("/referrals/{referral_id}/conversation")
async def get_conversation(referral: ReferralDep, runtime: RuntimeDep) -> ConversationOutput:
    refusal = await sending.find_send_refusal(runtime, referral)
    return ConversationOutput(
        referral_id=referral.id,
        lead_name=referral.lead_name,
        lead_phone=referral.lead_phone,
        referrer_name=referral.referrer_name,
        unread_count=referral.unread_count,
        suggested_body=sending.build_suggested_body(referral),
        send_refusal=SendRefusalOutput.model_validate(refusal) if refusal else None,
    )


@router.get("/referrals/{referral_id}/messages")
async def list_messages(
    referral: ReferralDep, runtime: RuntimeDep, page: PageParamsDep
) -> Page[MessageOutput]:
    """List the thread, newest first."""
    return await queries.list_messages(runtime, referral, page)


@router.post("/referrals/{referral_id}/messages", status_code=HTTPStatus.CREATED)
async def send_message(
    referral: ReferralDep, transaction: TransactionDep, body: MessageInput
) -> MessageOutput:
    """Queue a text to the lead. Repeating an id returns the stored message."""
    return await sending.send_message(transaction, referral, body)


@router.post("/referrals/{referral_id}/messages/{message_id}/retry")
async def retry_message(
    referral: ReferralDep, transaction: TransactionDep, message_id: UUID
) -> MessageOutput:
    """Queue a failed message again. A message in any other status is returned unchanged."""
    return await sending.retry_message(transaction, referral, message_id)


@router.post(
    "/referrals/{referral_id}/messages/{message_id}/read", status_code=HTTPStatus.NO_CONTENT
)
async def mark_conversation_read(
    referral: ReferralDep, transaction: TransactionDep, message_id: UUID
) -> None:
    """Mark the thread as read, unless it has a newer message than `message_id`."""
    await conversations.mark_conversation_read(transaction, referral, message_id)
