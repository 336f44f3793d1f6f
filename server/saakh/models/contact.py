from enum import StrEnum, auto

from sqlalchemy import Computed, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Record, RepForeignKey


class ContactSource(StrEnum):
    PHONE = auto()
    MANUAL = auto()


class Contact(Record):
    __tablename__ = "contacts"
    __table_args__ = (UniqueConstraint("rep_id", "phone"), Index(None, "rep_id", "sort_name", "id"))

    rep_id: Mapped[RepForeignKey]
    # Empty for a nameless phone contact.
    name: Mapped[str]
    sort_name: Mapped[str] = mapped_column(Computed("lower(name)", persisted=True))
    phone: Mapped[str]
    email: Mapped[str | None]
    source: Mapped[ContactSource]
