from datetime import datetime
from uuid import UUID

from saakh.models.payout import PaymentMethod, PayoutFailureReason, PayoutKind, PayoutStatus
from saakh.schemas import Schema


class PayoutOutput(Schema):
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
