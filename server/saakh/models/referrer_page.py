from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Record, RepForeignKey


class ReferrerPage(Record):
    """A referrer's private page. It lists the referrals whose referrer_page_id names it."""

    __tablename__ = "referrer_pages"

    rep_id: Mapped[RepForeignKey] = mapped_column(index=True)
    token: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
