from typing import Annotated

from pydantic import AfterValidator, StrictInt, ValidationInfo, field_validator

from saakh.formatting import PAISE_PER_RUPEE, format_rupees
from saakh.models.offer import PayoutMode
from saakh.schemas import Schema

MAX_AMOUNT = 100_000 * PAISE_PER_RUPEE


def validate_amount(amount: int) -> int:
    if not 0 <= amount <= MAX_AMOUNT:
        raise ValueError(f"Enter an amount from ₹0 to {format_rupees(MAX_AMOUNT)}.")
    if amount % PAISE_PER_RUPEE:
        raise ValueError("Enter whole rupees, without paise.")
    return amount


Amount = Annotated[StrictInt, AfterValidator(validate_amount)]


class Offer(Schema):
    """What a rep pays for a referral. Amounts are paise; `mode` selects which of them apply."""

    mode: PayoutMode
    referral_amount: Amount
    sale_amount: Amount

    @field_validator("referral_amount", "sale_amount")
    @classmethod
    def require_hybrid_amount(cls, amount: int, info: ValidationInfo) -> int:
        if amount == 0 and info.data.get("mode") is PayoutMode.HYBRID:
            raise ValueError("To pay for both the referral and the sale, enter more than ₹0.")
        return amount

    @property
    def referral_reward(self) -> int:
        return 0 if self.mode is PayoutMode.ON_SALE else self.referral_amount

    @property
    def sale_reward(self) -> int:
        return 0 if self.mode is PayoutMode.ON_REFERRAL else self.sale_amount
