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
    directory_review_url: Mapped[str]
    map_review_url: Mapped[str | None]
    status: Mapped[CompanyLinkStatus]
