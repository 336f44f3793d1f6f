from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import PositiveInt

from saakh.models.payout import (
    PaymentMethod,
    PayoutFailureReason,
    PayoutKind,
    PayoutStatus,
    TransferStatus,
)
from saakh.schemas import Schema
from saakh.validation.bank import UpiReference
from saakh.validation.optional import Blankable
from saakh.validation.upi import UpiId

PayoutFilter = Literal["owed", "paid"]


class PayInput(Schema):
    failed_attempt_number: PositiveInt | None = None


class PayeeUpiInput(Schema):
    upi_id: UpiId


class ManualPaymentInput(Schema):
    method: Literal[PaymentMethod.UPI_APP, PaymentMethod.CASH]
    reference: Blankable[UpiReference] = None


class PayoutOutput(Schema):
    """`lead_name` and the three warning flags after it are the referral's."""

    id: UUID
    referral_id: UUID
    kind: PayoutKind
    amount: int
    status: PayoutStatus
    payer_name: str
    payee_name: str
    payee_upi: str | None
    previous_upi: str | None
    method: PaymentMethod | None
    provider_ref: str | None
    attempt_number: int
    failure_reason: PayoutFailureReason | None
    is_sale_undone: bool
    paid_at: datetime | None
    created_at: datetime
    lead_name: str
    is_duplicate: bool
    is_self_referred: bool
    is_forwarded: bool


class PayoutAttemptOutput(Schema):
    attempt_number: int
    status: TransferStatus
    payee_upi: str
    failure_reason: PayoutFailureReason | None
    provider_ref: str | None
    paid_at: datetime | None
    created_at: datetime


class PayoutDetailOutput(PayoutOutput):
    attempts: list[PayoutAttemptOutput]


class PayoutSummaryOutput(Schema):
    """Owed payouts are due, processing or failed. Amounts are paise."""

    owed_amount: int
    owed_count: int
    financial_year_paid_amount: int


class FinancialYearOutput(Schema):
    """The payouts paid from 1 April of `start_year` to the next 31 March, IST."""

    start_year: int
    paid_amount: int
    paid_count: int
