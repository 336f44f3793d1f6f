from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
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


class PayoutFailureReason(StrEnum):
    DECLINED = auto()
    INVALID_UPI_ID = auto()
    INSUFFICIENT_FUNDS = auto()
    REVERSED = auto()


class TransferStatus(StrEnum):
    PENDING = auto()
    PAID = auto()
    FAILED = auto()
    REVERSED = auto()


PAYABLE_STATUSES = (PayoutStatus.DUE, PayoutStatus.FAILED)
# Literal SQL, because PostgreSQL does not match bound parameters to a partial index.
IS_OWED = text("payouts.status IN ('due', 'processing', 'failed')")


class Payout(Record):
    """A paid payout outlives its rep and referral, so it keeps its own payer and payee."""

    __tablename__ = "payouts"
    __table_args__ = (
        UniqueConstraint("referral_id", "kind"),
        CheckConstraint("amount > 0", name="positive_amount"),
        Index(None, "rep_id", "status", "paid_at", "id"),
        Index("ix_payouts_owed", "rep_id", "created_at", "id", postgresql_where=IS_OWED),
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
    # The UPI ID that payee_upi replaced, by a correction or since the referrer's last payout.
    previous_upi: Mapped[str | None]
    # The number of the latest attempt, or 0 before the first.
    attempt_number: Mapped[int] = mapped_column(default=0)
    failure_reason: Mapped[PayoutFailureReason | None]
    # True while the payout is cancelled because its sale was undone.
    is_sale_undone: Mapped[bool] = mapped_column(default=False)


class PayoutAttempt(Record):
    """One idempotency key at the provider, and the durable record of its background job."""

    __tablename__ = "payout_attempts"
    __table_args__ = (
        UniqueConstraint("payout_id", "attempt_number"),
        # At most one attempt of a payout can be moving, or have moved, money.
        Index(
            "ix_payout_attempts_active",
            "payout_id",
            unique=True,
            postgresql_where=text("status IN ('pending', 'paid')"),
        ),
    )

    payout_id: Mapped[UUID] = mapped_column(ForeignKey("payouts.id", ondelete="CASCADE"))
    attempt_number: Mapped[int]
    # A resubmission repeats these three values, whatever the rep has edited since.
    funding_account_id: Mapped[str]
    payee_upi: Mapped[str]
    amount: Mapped[int]
    status: Mapped[TransferStatus] = mapped_column(default=TransferStatus.PENDING)
    failure_reason: Mapped[PayoutFailureReason | None]
    provider_ref: Mapped[str | None]
    paid_at: Mapped[datetime | None]
    claim_count: Mapped[int] = mapped_column(default=0)
    lease_expires_at: Mapped[datetime | None]
    # NULL once the status can no longer change.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
