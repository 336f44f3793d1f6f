from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column


class PayoutMode(StrEnum):
    ON_REFERRAL = auto()
    ON_SALE = auto()
    HYBRID = auto()


class OfferColumns:
    """A rep's current offer, or its snapshot on a request or referral. Amounts are paise."""

    mode: Mapped[PayoutMode] = mapped_column(default=PayoutMode.ON_REFERRAL)
    referral_amount: Mapped[int] = mapped_column(default=0)
    sale_amount: Mapped[int] = mapped_column(default=0)
