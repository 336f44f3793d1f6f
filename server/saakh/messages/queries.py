from uuid import UUID

from sqlalchemy import String, bindparam, func, select

from saakh.errors import NotFoundError
from saakh.messages.schemas import InboxItemOutput, MessageOutput, MessageStatus
from saakh.models.message import Conversation, Message
from saakh.models.referral import Referral
from saakh.models.rep import Rep
from saakh.models.sms import OutboundSms
from saakh.pagination import KeysetQuery, Page, PageParams
from saakh.runtime import AnyRow, Reader

SELECT_REFERRAL = (
    select(
        Referral.id,
        Referral.rep_id,
        Referral.lead_name,
        Referral.lead_phone,
        Referral.referrer_name,
        Rep.name.label("rep_name"),
        func.coalesce(Conversation.unread_count, 0).label("unread_count"),
    )
    .join_from(Referral, Rep)
    .outerjoin(Conversation, Conversation.referral_id == Referral.id)
    .where(Referral.id == bindparam("referral_id"), Referral.rep_id == bindparam("rep_id"))
)

SELECT_MESSAGES = select(
    Message.id,
    Message.referral_id,
    Message.direction,
    Message.body,
    func.coalesce(OutboundSms.status, MessageStatus.RECEIVED.value, type_=String).label("status"),
    OutboundSms.failure_reason,
    Message.created_at.label("at"),
).outerjoin_from(Message, OutboundSms)
SELECT_THREAD = SELECT_MESSAGES.where(Message.referral_id == bindparam("referral_id"))
SELECT_MESSAGE = SELECT_THREAD.where(Message.id == bindparam("message_id"))
SELECT_INBOX = (
    SELECT_MESSAGES.add_columns(Referral.lead_name, Conversation.unread_count)
    .join(Conversation, Conversation.last_message_id == Message.id)
    .join(Referral, Referral.id == Conversation.referral_id)
    .where(Conversation.rep_id == bindparam("rep_id"))
)

NEWEST_MESSAGES = KeysetQuery(MessageOutput, SELECT_THREAD, Message.created_at, Message.id)
NEWEST_CONVERSATIONS = KeysetQuery(
    InboxItemOutput, SELECT_INBOX, Conversation.last_message_at, Conversation.referral_id
)


async def get_referral(reader: Reader, rep_id: UUID, referral_id: UUID) -> AnyRow:
    result = await reader.execute(SELECT_REFERRAL, {"rep_id": rep_id, "referral_id": referral_id})
    referral = result.first()
    if referral is None:
        raise NotFoundError
    return referral


async def find_message(reader: Reader, referral: AnyRow, message_id: UUID) -> MessageOutput | None:
    parameters = {"referral_id": referral.id, "message_id": message_id}
    row = (await reader.execute(SELECT_MESSAGE, parameters)).first()
    return MessageOutput.model_validate(row) if row else None


async def get_message(reader: Reader, referral: AnyRow, message_id: UUID) -> MessageOutput:
    message = await find_message(reader, referral, message_id)
    if message is None:
        raise NotFoundError
    return message


async def list_messages(reader: Reader, referral: AnyRow, page: PageParams) -> Page[MessageOutput]:
    return await NEWEST_MESSAGES.fetch_page(reader, page, referral_id=referral.id)


async def list_conversations(
    reader: Reader, rep_id: UUID, page: PageParams
) -> Page[InboxItemOutput]:
    return await NEWEST_CONVERSATIONS.fetch_page(reader, page, rep_id=rep_id)
