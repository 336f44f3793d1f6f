from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Record, RepForeignKey

UNREAD_EMAIL_DELAY = timedelta(minutes=10)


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
    __table_args__ = (
        Index(None, "rep_id", "created_at", "id"),
        Index("ix_activities_unread", "rep_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
    )

    rep_id: Mapped[RepForeignKey]
    kind: Mapped[ActivityKind]
    title: Mapped[str]
    body: Mapped[str]
    referral_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("referrals.id", ondelete="CASCADE"), index=True
    )
    read_at: Mapped[datetime | None]
    # When to e-mail the rep about a new lead. NULL once the entry is read or e-mailed.
    email_due_at: Mapped[datetime | None]
