from datetime import datetime
from typing import Self

from pydantic import model_validator

from saakh.models.payout_account import PayoutAccountKind, PayoutAccountStatus
from saakh.schemas import Schema
from saakh.validation.bank import AccountNumber, Ifsc
from saakh.validation.text import PersonName
from saakh.validation.upi import UpiId


class PayoutAccountInput(Schema):
    """Either `upi_id`, or all three bank fields."""

    upi_id: UpiId | None = None
    holder_name: PersonName | None = None
    account_number: AccountNumber | None = None
    ifsc: Ifsc | None = None

    @model_validator(mode="after")
    def require_one_account(self) -> Self:
        bank_fields = (self.holder_name, self.account_number, self.ifsc)
        if self.upi_id and any(bank_fields):
            raise ValueError("Enter a UPI ID or a bank account, not both.")
        if not self.upi_id and not all(bank_fields):
            raise ValueError("Enter a UPI ID, or a bank account's holder, number and IFSC.")
        return self


class PayoutAccountOutput(Schema):
    kind: PayoutAccountKind
    label: str
    status: PayoutAccountStatus
    created_at: datetime
