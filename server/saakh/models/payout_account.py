from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from saakh.models.base import Record, RepForeignKey


class PayoutAccountKind(StrEnum):
    UPI = auto()
    BANK = auto()


class PayoutAccountStatus(StrEnum):
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()


class PayoutAccount(Record):
    """The rep's own account that funds payouts. Only the provider stores its full number."""

    __tablename__ = "payout_accounts"

    rep_id: Mapped[RepForeignKey] = mapped_column(unique=True)
    funding_account_id: Mapped[str]
    kind: Mapped[PayoutAccountKind]
    label: Mapped[str]
    status: Mapped[PayoutAccountStatus] = mapped_column(index=True)
