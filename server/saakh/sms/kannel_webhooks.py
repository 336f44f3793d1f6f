"""The URLs that Kannel's smsbox calls with inbound texts and delivery receipts."""

from enum import IntEnum
from typing import Annotated, Literal
from uuid import UUID

import structlog
from fastapi import APIRouter, Depends, Query, Response

from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.errors import NotFoundError
from saakh.models.sms import SmsStatus
from saakh.providers.kannel import WEBHOOK_PATH, KannelSmsProvider
from saakh.sms.inbound import receive_sms
from saakh.sms.outbound import record_receipt

logger = structlog.get_logger()


class ReceiptType(IntEnum):
    DELIVERED_TO_PHONE = 1
    NOT_DELIVERED_TO_PHONE = 2
    QUEUED_AT_OPERATOR = 4
    ACCEPTED_BY_OPERATOR = 8
    REJECTED_BY_OPERATOR = 16


STATUSES_BY_RECEIPT_TYPE = {
    ReceiptType.DELIVERED_TO_PHONE: SmsStatus.DELIVERED,
    ReceiptType.NOT_DELIVERED_TO_PHONE: SmsStatus.FAILED,
    ReceiptType.QUEUED_AT_OPERATOR: SmsStatus.SENT,
    ReceiptType.ACCEPTED_BY_OPERATOR: SmsStatus.SENT,
    ReceiptType.REJECTED_BY_OPERATOR: SmsStatus.FAILED,
}


async def verify_webhook_secret(runtime: RuntimeDep, secret: str = "") -> None:
    provider = runtime.providers.sms
    if not (isinstance(provider, KannelSmsProvider) and provider.is_webhook_secret(secret)):
        raise NotFoundError


router = APIRouter(
    prefix=WEBHOOK_PATH,
    dependencies=[Depends(verify_webhook_secret)],
    # The body is empty, because Kannel can be configured to text it back to the sender.
    default_response_class=Response,
    include_in_schema=False,
)


@router.get("/inbound")
async def receive_kannel_sms(
    transaction: TransactionDep,
    provider_id: Annotated[UUID, Query(alias="id")],
    sender: str,
    recipient: str,
    body_hex: Annotated[str, Query(pattern="^([0-9A-Fa-f]{2})*$")],
    charset: Literal["UTF-8", "UTF-16BE", "8-BIT"],
) -> None:
    if charset == "8-BIT":
        logger.info("inbound_sms_binary", provider_id=str(provider_id))
        return
    body = bytes.fromhex(body_hex).decode(charset, errors="replace")
    await receive_sms(transaction, str(provider_id), sender, recipient, body)


@router.get("/receipt")
async def receive_kannel_receipt(
    transaction: TransactionDep, sms_id: UUID, receipt_type: ReceiptType
) -> None:
    await record_receipt(transaction, sms_id, STATUSES_BY_RECEIPT_TYPE[receipt_type])
