from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Base, Record, RepForeignKey
from saakh.models.offer import OfferColumns


class Rep(OfferColumns, Record):
    __tablename__ = "reps"

    # The WebAuthn user handle.
    auth_id: Mapped[UUID] = mapped_column(default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # NULL until the rep first saves the profile.
    slug: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str] = mapped_column(default="")
    title: Mapped[str] = mapped_column(default="")
    bio: Mapped[str] = mapped_column(default="")
    instagram_url: Mapped[str | None]
    facebook_url: Mapped[str | None]
    linkedin_url: Mapped[str | None]
    public_phone: Mapped[str | None]
    is_unread_email_enabled: Mapped[bool] = mapped_column(default=True)


class ReservedSlug(Base):
    """Every slug ever assigned. Rows outlive their rep, so a slug is never reused."""

    __tablename__ = "reserved_slugs"

    slug: Mapped[str] = mapped_column(primary_key=True)


class Photo(Record):
    __tablename__ = "photos"

    rep_id: Mapped[RepForeignKey] = mapped_column(unique=True)
    content: Mapped[bytes]
