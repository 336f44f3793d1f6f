from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Base, Record, RepForeignKey
from saakh.models.offer import OfferColumns
from saakh.models.sms import SmsFailureReason

REQUEST_LIFETIME = timedelta(days=30)


class RequestType(StrEnum):
    ENDORSEMENT = auto()
    REFERRAL = auto()


class DeliveryChannel(StrEnum):
    SMS = auto()
    SHARE_SHEET = auto()
    QR_CODE = auto()
    REFERRER_PAGE = auto()


class RequestBatch(Base):
    """The stored outcome of a send, which a repeat of its client-generated id replays."""

    __tablename__ = "request_batches"

    rep_id: Mapped[RepForeignKey] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[RequestType]
    content_hash: Mapped[bytes]
    recipients: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    created_at: Mapped[datetime]


class Request(OfferColumns, Record):
    __tablename__ = "requests"
    __table_args__ = (
        Index(None, "rep_id", "created_at", "id"),
        Index(None, "rep_id", "recipient_phone", "created_at"),
    )

    rep_id: Mapped[RepForeignKey]
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    recipient_name: Mapped[str]
    # E.164, or the text as typed if failure_reason is invalid_number.
    recipient_phone: Mapped[str]
    type: Mapped[RequestType]
    # The text with its placeholders filled in.
    body: Mapped[str]
    token: Mapped[str] = mapped_column(unique=True)
    delivery_channel: Mapped[DeliveryChannel]
    referrer_page_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("referrer_pages.id", ondelete="CASCADE"), index=True
    )
    sms_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outbound_sms.id", ondelete="CASCADE"), index=True
    )
    reminder_sms_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outbound_sms.id", ondelete="CASCADE"), index=True
    )
    # Set if the request failed before any text was queued.
    failure_reason: Mapped[SmsFailureReason | None]
    opened_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]
