from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Record, RepForeignKey


class ActivityKind(StrEnum):
    ENDORSEMENT_RECEIVED = auto()
    REFERRAL_RECEIVED = auto()
    PAYOUT_PAID = auto()
    PAYOUT_FAILED = auto()
    PAYOUT_REVERSED = auto()
    AWARD_EARNED = auto()
    COMPANY_CONNECTED = auto()
    COMPANY_REJECTED = auto()


class Activity(Record):
    __tablename__ = "activities"
    __table_args__ = (Index(None, "rep_id", "created_at", "id"),)

    rep_id: Mapped[RepForeignKey]
    kind: Mapped[ActivityKind]
    title: Mapped[str]
    body: Mapped[str]
    referral_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("referrals.id", ondelete="CASCADE"), index=True
    )
    read_at: Mapped[datetime | None]
