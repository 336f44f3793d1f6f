from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Record, RepForeignKey


class CompanyLinkStatus(StrEnum):
    PENDING = auto()
    CONNECTED = auto()
    REJECTED = auto()


class CompanyLink(Record):
    __tablename__ = "company_links"

    rep_id: Mapped[RepForeignKey] = mapped_column(unique=True)
    company_id: Mapped[str]
    company_name: Mapped[str]
    company_city: Mapped[str | None]
    directory_review_url: Mapped[str]
    map_review_url: Mapped[str | None]
    status: Mapped[CompanyLinkStatus]
    decided_at: Mapped[datetime | None]
    # When to ask the directory for the status again. NULL once the link is rejected.
    next_sync_at: Mapped[datetime | None] = mapped_column(index=True)


class CompanyLinkWithdrawal(Record):
    """The id of a deleted link, kept until the directory has been told."""

    __tablename__ = "company_link_withdrawals"
