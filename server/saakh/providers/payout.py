"""The bank or gateway that moves money. docs/payouts.md describes its HTTP contract."""

from datetime import timedelta
from typing import Annotated, Protocol
from uuid import UUID

from pydantic import BeforeValidator, Field

from saakh.models.payout import PayoutFailureReason, TransferStatus
from saakh.models.payout_account import PayoutAccountStatus
from saakh.schemas import Schema

# Gateways forget a key after this long, and would then treat it as a new transfer.
IDEMPOTENCY_KEY_LIFETIME = timedelta(days=7)


def parse_failure_reason(value: object) -> object:
    """Treat an unlisted reason as a decline, so that it does not hide a confirmed failure."""
    return value if value in list(PayoutFailureReason) else PayoutFailureReason.DECLINED


class PayoutProviderError(Exception):
    """The call's result is unknown: the provider may or may not have acted on it."""


class TransferRequest(Schema):
    funding_account_id: str
    payee_name: str
    payee_upi: str
    amount: int


class TransferResult(Schema):
    status: TransferStatus
    reference: str | None = None
    # Meaningful only if status is FAILED.
    failure_reason: Annotated[PayoutFailureReason, BeforeValidator(parse_failure_reason)] = (
        PayoutFailureReason.DECLINED
    )


class FundingAccountRequest(Schema):
    """Holds either `upi_id`, or `account_number` and `ifsc`."""

    rep_id: UUID
    holder_name: str
    upi_id: str | None = None
    account_number: str | None = None
    ifsc: str | None = None


class FundingAccount(Schema):
    # The id becomes a path segment.
    id: str = Field(pattern=r"^[\w-]+$")
    status: PayoutAccountStatus


class PayoutProvider(Protocol):
    """Every method raises PayoutProviderError if it gets no definite result."""

    async def submit_payout(
        self, payout_id: UUID, attempt_number: int, request: TransferRequest
    ) -> TransferResult:
        """Start a transfer. Repeating `payout_id` and `attempt_number` replays its result."""

    async def get_payout_status(
        self, payout_id: UUID, attempt_number: int
    ) -> TransferResult | None:
        """Return the transfer's current result, or None if the provider never received it."""

    async def link_funding_account(self, request: FundingAccountRequest) -> FundingAccount: ...

    async def get_funding_account(self, funding_account_id: str) -> FundingAccount: ...


def build_idempotency_key(payout_id: UUID, attempt_number: int) -> str:
    return payout_id.hex if attempt_number == 1 else f"{payout_id.hex}_{attempt_number}"
