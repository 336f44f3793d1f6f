from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Base, Record, RepForeignKey


class MessageDirection(StrEnum):
    OUT = auto()
    IN = auto()


class Message(Record):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "referral_id", "created_at", "id"),)

    referral_id: Mapped[UUID] = mapped_column(ForeignKey("referrals.id", ondelete="CASCADE"))
    direction: Mapped[MessageDirection]
    body: Mapped[str]
    # Outgoing only: the latest attempt, which holds the delivery status.
    sms_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outbound_sms.id", ondelete="CASCADE"), index=True
    )
    # Incoming only.
    provider_id: Mapped[str | None] = mapped_column(unique=True)


class Conversation(Base):
    """The Inbox row of a referral that has messages."""

    __tablename__ = "conversations"
    __table_args__ = (
        Index(None, "rep_id", "last_message_at", "referral_id"),
        Index("ix_conversations_unread", "rep_id", postgresql_where=text("unread_count > 0")),
        Index(None, "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
    )

    referral_id: Mapped[UUID] = mapped_column(
        ForeignKey("referrals.id", ondelete="CASCADE"), primary_key=True
    )
    rep_id: Mapped[RepForeignKey]
    last_message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    last_message_at: Mapped[datetime]
    unread_count: Mapped[int] = mapped_column(default=0)
    # When to e-mail the rep about unread replies. NULL once they are read or e-mailed.
    email_due_at: Mapped[datetime | None]


class ConversationRoute(Base):
    """Assigns a (conversation number, lead phone) pair to one rep, permanently."""

    __tablename__ = "conversation_routes"

    lead_phone_hmac: Mapped[bytes] = mapped_column(primary_key=True)
    conversation_number: Mapped[str] = mapped_column(primary_key=True)
    # NULL after account deletion; the row stays so that the pair is never reassigned.
    rep_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reps.id", ondelete="SET NULL"), index=True
    )
