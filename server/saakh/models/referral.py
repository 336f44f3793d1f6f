from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Record, RepForeignKey
from saakh.models.offer import OfferColumns


class ReferralStatus(StrEnum):
    NEW = auto()
    CONTACTED = auto()
    SOLD = auto()
    LOST = auto()


OPEN_STATUSES = (ReferralStatus.NEW, ReferralStatus.CONTACTED)
# Literal SQL, because PostgreSQL does not match bound parameters to a partial index.
IS_OPEN = text("referrals.status IN ('new', 'contacted')")


class Referral(OfferColumns, Record):
    __tablename__ = "referrals"
    __table_args__ = (
        Index(None, "rep_id", "created_at", "id"),
        Index(None, "rep_id", "status", "created_at", "id"),
        Index(None, "rep_id", "lead_phone", "created_at"),
        Index("ix_referrals_open", "rep_id", "follow_up_at", "id", postgresql_where=IS_OPEN),
    )

    rep_id: Mapped[RepForeignKey]
    # NULL for a referral that the rep added by hand.
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("requests.id", ondelete="CASCADE"), unique=True
    )
    referrer_page_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("referrer_pages.id", ondelete="CASCADE"), index=True
    )
    # The contact who received the link. The name and phone below are what the referrer typed.
    referrer_contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    referrer_name: Mapped[str]
    referrer_phone: Mapped[str]
    referrer_upi: Mapped[str | None]
    lead_name: Mapped[str]
    lead_phone: Mapped[str]
    # Submitted with the lead. rep_note is what the rep writes afterwards.
    note: Mapped[str | None]
    is_duplicate: Mapped[bool] = mapped_column(default=False)
    is_self_referred: Mapped[bool] = mapped_column(default=False)
    is_forwarded: Mapped[bool] = mapped_column(default=False)
    status: Mapped[ReferralStatus] = mapped_column(default=ReferralStatus.NEW)
    contacted_at: Mapped[datetime | None]
    sold_at: Mapped[datetime | None]
    rep_note: Mapped[str] = mapped_column(default="")
    # Applies only while the status is open. Closing keeps it, so that an undo restores it.
    follow_up_at: Mapped[datetime | None]
