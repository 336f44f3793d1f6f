from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Base, Record, RepForeignKey

REFERRER_PAGE_LIFETIME = timedelta(days=180)


class ReferrerPage(Record):
    """A referrer's private page. It lists the referrals whose referrer_page_id names it."""

    __tablename__ = "referrer_pages"

    rep_id: Mapped[RepForeignKey] = mapped_column(index=True)
    token: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


class PaymentNotice(Base):
    """Marks a payment whose referrer has been texted."""

    __tablename__ = "payment_notices"

    payout_id: Mapped[UUID] = mapped_column(
        ForeignKey("payouts.id", ondelete="CASCADE"), primary_key=True
    )
    # The provider's reference. It is empty for a manual record, so that undoing that record
    # and entering it again counts as one payment.
    transfer_ref: Mapped[str] = mapped_column(primary_key=True)
    rep_id: Mapped[RepForeignKey] = mapped_column(index=True)
