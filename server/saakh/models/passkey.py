from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Base, Record, RepForeignKey


class Passkey(Record):
    __tablename__ = "passkeys"

    rep_id: Mapped[RepForeignKey] = mapped_column(index=True)
    name: Mapped[str]
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    last_used_at: Mapped[datetime | None]


class PasskeyChallenge(Base):
    __tablename__ = "passkey_challenges"

    challenge: Mapped[bytes] = mapped_column(primary_key=True)
    # Set for a registration, NULL for a sign-in.
    rep_id: Mapped[UUID | None] = mapped_column(ForeignKey("reps.id", ondelete="CASCADE"))
    expires_at: Mapped[datetime]
