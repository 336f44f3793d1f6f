import time
import zlib
from enum import StrEnum, auto
from uuid import UUID

from dev.fakes.store import FakeStore
from saakh.models.payout import TransferStatus
from saakh.models.payout_account import PayoutAccountStatus
from saakh.providers.payout import (
    FundingAccount,
    FundingAccountRequest,
    PayoutProviderError,
    TransferRequest,
    TransferResult,
    build_idempotency_key,
)
from saakh.schemas import Schema


class PayoutBehavior(StrEnum):
    PAY = auto()
    FAIL = auto()
    # The transfer settles at the first status query after the behavior changes.
    STAY_PENDING = auto()
    LOSE_RESPONSE = auto()
    LOSE_REQUEST = auto()
    # The transfer is paid, and the next status query reverses it.
    REVERSE = auto()


class TransferRecord(Schema):
    payout_id: UUID
    request: TransferRequest
    received_at_ns: int
    status: TransferStatus = TransferStatus.PENDING
    will_reverse: bool = False

    def advance_status(self, behavior: PayoutBehavior) -> None:
        if self.will_reverse:
            self.status = TransferStatus.REVERSED
        elif self.status is TransferStatus.PENDING and behavior is not PayoutBehavior.STAY_PENDING:
            is_declined = behavior is PayoutBehavior.FAIL
            self.status = TransferStatus.FAILED if is_declined else TransferStatus.PAID
            self.will_reverse = behavior is PayoutBehavior.REVERSE

    def build_result(self) -> TransferResult:
        has_reference = self.status in (TransferStatus.PAID, TransferStatus.REVERSED)
        reference = str(self.received_at_ns)[-12:] if has_reference else None
        return TransferResult(status=self.status, reference=reference)


class FakePayoutProvider:
    def __init__(self, store: FakeStore) -> None:
        self._store = store
        self._records_key = store.build_key("transfers")

    async def submit_payout(
        self, payout_id: UUID, attempt_number: int, request: TransferRequest
    ) -> TransferResult:
        behavior = await self.get_behavior(request.payee_upi)
        if behavior is PayoutBehavior.LOSE_REQUEST:
            raise PayoutProviderError(f"behavior={behavior}")

        key = build_idempotency_key(payout_id, attempt_number)
        record = TransferRecord(payout_id=payout_id, request=request, received_at_ns=time.time_ns())
        record.advance_status(behavior)
        # HSETNX keeps the first record of a key, so a repeated key replays its result.
        await self._store.redis.hsetnx(self._records_key, key, record.model_dump_json())
        if behavior is PayoutBehavior.LOSE_RESPONSE:
            raise PayoutProviderError(f"behavior={behavior}")
        return (await self._find_record(key) or record).build_result()

    async def get_payout_status(
        self, payout_id: UUID, attempt_number: int
    ) -> TransferResult | None:
        key = build_idempotency_key(payout_id, attempt_number)
        record = await self._find_record(key)
        if record is None:
            return None
        record.advance_status(await self.get_behavior(record.request.payee_upi))
        await self._store.redis.hset(self._records_key, key, record.model_dump_json())
        return record.build_result()

    async def link_funding_account(self, request: FundingAccountRequest) -> FundingAccount:
        address = request.upi_id or f"{request.account_number}@{request.ifsc}"
        return await self.get_funding_account(build_funding_account_id(address))

    async def get_funding_account(self, funding_account_id: str) -> FundingAccount:
        status = await self._store.get_value(funding_account_id, PayoutAccountStatus.VERIFIED)
        return FundingAccount(id=funding_account_id, status=PayoutAccountStatus(status))

    async def list_transfers(self) -> list[dict[str, object]]:
        """Return the transfers whose money reached the payee and stayed there, oldest first."""
        values = await self._store.redis.hvals(self._records_key)
        records = [TransferRecord.model_validate_json(value) for value in values]
        return [
            {"payoutId": str(record.payout_id), "amount": record.request.amount}
            for record in sorted(records, key=lambda record: record.received_at_ns)
            if record.status is TransferStatus.PAID
        ]

    async def get_behavior(self, upi_id: str = "") -> PayoutBehavior:
        default = await self._store.get_value("payout_behavior:", PayoutBehavior.PAY)
        return PayoutBehavior(await self._store.get_value(f"payout_behavior:{upi_id}", default))

    async def set_behavior(self, behavior: PayoutBehavior, upi_id: str = "") -> None:
        """Set the behavior for transfers to `upi_id`, or without it the default behavior."""
        await self._store.set_value(f"payout_behavior:{upi_id}", behavior)

    async def set_funding_account_status(self, upi_id: str, status: PayoutAccountStatus) -> None:
        await self._store.set_value(build_funding_account_id(upi_id), status)

    async def _find_record(self, key: str) -> TransferRecord | None:
        value = await self._store.redis.hget(self._records_key, key)
        return TransferRecord.model_validate_json(value) if value else None


def build_funding_account_id(address: str) -> str:
    return f"funding_account_{zlib.crc32(address.encode()):08x}"
