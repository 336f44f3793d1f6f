from typing import Literal
from uuid import UUID, uuid4

from fastapi import APIRouter
from pydantic import Field

from dev.routes.dependencies import FakesDep
from saakh.dependencies import TransactionDep
from saakh.models.sms import SmsStatus
from saakh.schemas import Schema
from saakh.sms.inbound import receive_sms
from saakh.sms.outbound import record_receipt
from saakh.validation.phone import normalize_phone

router = APIRouter()


class InboundSmsInput(Schema):
    id: str = Field(default_factory=lambda: str(uuid4()))
    sender: str = Field(alias="from")
    recipient: str = Field(alias="to")
    body: str


class ReceiptInput(Schema):
    status: Literal[SmsStatus.SENT, SmsStatus.DELIVERED, SmsStatus.FAILED]


@router.get("/sms-messages")
async def list_sms(fakes: FakesDep, to: str | None = None) -> list[dict[str, str]]:
    return await fakes.sms.list_sms((normalize_phone(to) or to) if to else None)


@router.post("/sms-messages")
async def deliver_inbound_sms(transaction: TransactionDep, sms: InboundSmsInput) -> InboundSmsInput:
    await receive_sms(transaction, sms.id, sms.sender, sms.recipient, sms.body)
    return sms


@router.post("/sms-messages/{sms_id}/receipts")
async def deliver_receipt(transaction: TransactionDep, sms_id: UUID, receipt: ReceiptInput) -> None:
    await record_receipt(transaction, sms_id, receipt.status)
