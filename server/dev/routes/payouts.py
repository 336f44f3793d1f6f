from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import update

from dev.fakes.payout import PayoutBehavior
from dev.routes.dependencies import FakesDep
from saakh.dependencies import TransactionDep
from saakh.models.payout import PayoutAttempt
from saakh.models.payout_account import PayoutAccountStatus
from saakh.payouts.attempts import PROCESS_ATTEMPT_TASK
from saakh.schemas import Schema
from saakh.validation.upi import UpiId

router = APIRouter()


class PayoutBehaviorInput(Schema):
    behavior: PayoutBehavior
    upi_id: UpiId = ""


class FundingAccountStatusInput(Schema):
    upi_id: UpiId
    status: PayoutAccountStatus


@router.get("/transfers")
async def list_transfers(fakes: FakesDep) -> list[dict[str, object]]:
    return await fakes.payout.list_transfers()


@router.put("/payout-behavior", status_code=HTTPStatus.NO_CONTENT)
async def set_payout_behavior(fakes: FakesDep, body: PayoutBehaviorInput) -> None:
    await fakes.payout.set_behavior(body.behavior, body.upi_id)


@router.put("/funding-account-status", status_code=HTTPStatus.NO_CONTENT)
async def set_funding_account_status(fakes: FakesDep, body: FundingAccountStatusInput) -> None:
    await fakes.payout.set_funding_account_status(body.upi_id, body.status)


@router.post("/payouts/{payout_id}/reconcile", status_code=HTTPStatus.NO_CONTENT)
async def reconcile_payout(transaction: TransactionDep, payout_id: UUID) -> None:
    """Run the payout's next scheduled status query now."""
    result = await transaction.execute(
        update(PayoutAttempt)
        .where(PayoutAttempt.payout_id == payout_id, PayoutAttempt.next_check_at.is_not(None))
        .values(next_check_at=transaction.now)
        .returning(PayoutAttempt.id)
    )
    if attempt_id := result.scalar():
        transaction.enqueue_task(PROCESS_ATTEMPT_TASK, attempt_id)
