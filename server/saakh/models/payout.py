from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Record


class PayoutKind(StrEnum):
    REFERRAL = auto()
    SALE = auto()


class PayoutStatus(StrEnum):
    DUE = auto()
    PROCESSING = auto()
    PAID = auto()
    FAILED = auto()
    CANCELLED = auto()


class PaymentMethod(StrEnum):
    PROVIDER = auto()
    UPI_APP = auto()
    CASH = auto()


PAYABLE_STATUSES = (PayoutStatus.DUE, PayoutStatus.FAILED)


class Payout(Record):
    """A paid payout outlives its rep and referral, so it keeps its own payer and payee."""

    __tablename__ = "payouts"
    __table_args__ = (
        UniqueConstraint("referral_id", "kind"),
        CheckConstraint("amount > 0", name="positive_amount"),
        Index(None, "rep_id", "status", "created_at", "id"),
    )

    rep_id: Mapped[UUID | None] = mapped_column(ForeignKey("reps.id", ondelete="SET NULL"))
    referral_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("referrals.id", ondelete="SET NULL")
    )
    kind: Mapped[PayoutKind]
    amount: Mapped[int]
    status: Mapped[PayoutStatus] = mapped_column(default=PayoutStatus.DUE)
    payer_name: Mapped[str]
    payee_name: Mapped[str]
    payee_upi: Mapped[str | None]
    method: Mapped[PaymentMethod | None]
    provider_ref: Mapped[str | None]
    paid_at: Mapped[datetime | None]
