from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Record, RepForeignKey


class RepSession(Record):
    __tablename__ = "sessions"

    rep_id: Mapped[RepForeignKey] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInCode(Record):
    __tablename__ = "sign_in_codes"
    __table_args__ = (
        Index(None, "email_hmac", "created_at"),
        Index(None, "ip_address_hmac", "created_at"),
    )

    email_hmac: Mapped[bytes]
    ip_address_hmac: Mapped[bytes]
    code_hmac: Mapped[bytes]
    attempt_count: Mapped[int] = mapped_column(default=0)
    consumed_at: Mapped[datetime | None]


class SignInFailure(Record):
    __tablename__ = "sign_in_failures"
    __table_args__ = (Index(None, "email_hmac", "created_at"),)

    email_hmac: Mapped[bytes]
    ip_address_hmac: Mapped[bytes]
