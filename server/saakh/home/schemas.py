from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from saakh.models.payout import PayoutKind, PayoutStatus
from saakh.schemas import Schema


class PendingTaskKind(StrEnum):
    """In order of priority."""

    UNREAD_REPLY = auto()
    DUE_FOLLOW_UP = auto()
    NEW_LEAD = auto()
    DUE_PAYOUT = auto()


class PendingPayoutOutput(Schema):
    kind: PayoutKind
    status: PayoutStatus
    amount: int


class PendingTaskOutput(Schema):
    kind: PendingTaskKind
    referral_id: UUID
    lead_name: str
    referrer_name: str
    sold_at: datetime | None
    occurred_at: datetime
    payout: PendingPayoutOutput | None


class SetupProgressOutput(Schema):
    has_photo: bool
    has_reward: bool
    has_endorsement_request: bool
    has_referral_request: bool


class HomeOutput(Schema):
    endorsement_count: int
    average_rating: float | None
    open_referral_count: int
    due_payout_count: int
    pending_tasks: list[PendingTaskOutput]
    setup_progress: SetupProgressOutput
