from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Base, Record, RepForeignKey


class SmsStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    DELIVERED = auto()
    FAILED = auto()


class SmsFailureReason(StrEnum):
    INVALID_NUMBER = auto()
    NOT_MOBILE = auto()
    REGION_NOT_ALLOWED = auto()
    OPTED_OUT = auto()
    DAILY_LIMIT = auto()
    REJECTED = auto()
    UNDELIVERED = auto()
    UNKNOWN_RESULT = auto()


class OutboundSms(Record):
    """One attempt to send one text. Requests and messages point to their latest attempt."""

    __tablename__ = "outbound_sms"
    __table_args__ = (
        Index(None, "rep_id", "created_at"),
        Index("ix_outbound_sms_queued", "created_at", postgresql_where=text("status = 'queued'")),
    )

    rep_id: Mapped[RepForeignKey]
    sender: Mapped[str]
    recipient: Mapped[str]
    body: Mapped[str]
    status: Mapped[SmsStatus] = mapped_column(default=SmsStatus.QUEUED)
    failure_reason: Mapped[SmsFailureReason | None]
    # Set when a worker claims the row.
    lease_expires_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]


class InboundSms(Base):
    """The id of a processed inbound text, so that a repeated webhook changes nothing."""

    __tablename__ = "inbound_sms"

    provider_id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(index=True)


class OptOut(Base):
    __tablename__ = "opt_outs"

    phone_hmac: Mapped[bytes] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
