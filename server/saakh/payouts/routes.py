from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Response

from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.events.schemas import Event, EventType
from saakh.pagination import Page, PageParamsDep
from saakh.payouts import attempts, export, financial_years, queries, transitions
from saakh.payouts.schemas import (
    FinancialYearOutput,
    ManualPaymentInput,
    PayeeUpiInput,
    PayInput,
    PayoutDetailOutput,
    PayoutFilter,
    PayoutOutput,
    PayoutSummaryOutput,
)
from saakh.runtime import AnyRow, Transaction

router = APIRouter(tags=["payouts"])


async def get_locked_payout(
    rep_id: RepIdDep, transaction: TransactionDep, payout_id: UUID
) -> AnyRow:
    return await transitions.lock_payout(transaction, rep_id, payout_id)


LockedPayoutDep = Annotated[AnyRow, Depends(get_locked_payout)]


async def publish_payout(transaction: Transaction, payout: AnyRow) -> PayoutDetailOutput:
    """Tell the rep's other devices that `payout` changed, and return its current detail."""
    event = Event(type=EventType.PAYOUT_UPDATED, referral_id=payout.referral_id)
    transaction.publish_event(payout.rep_id, event)
    return await queries.get_payout_detail(transaction, payout.rep_id, payout.id)


@router.get("/payouts")
async def list_payouts(
    rep_id: RepIdDep, runtime: RuntimeDep, page: PageParamsDep, status: PayoutFilter = "owed"
) -> Page[PayoutOutput]:
    return await queries.list_payouts(runtime, rep_id, page, status)


@router.get("/payouts/{payout_id}")
async def get_payout(rep_id: RepIdDep, runtime: RuntimeDep, payout_id: UUID) -> PayoutDetailOutput:
    return await queries.get_payout_detail(runtime, rep_id, payout_id)


@router.post("/payouts/{payout_id}/pay")
async def start_payout(
    payout: LockedPayoutDep, transaction: TransactionDep, body: PayInput | None = None
) -> PayoutDetailOutput:
    await attempts.start_payout(transaction, payout, body.failed_attempt_number if body else None)
    return await publish_payout(transaction, payout)


@router.put("/payouts/{payout_id}/upi-id")
async def update_payee_upi(
    payout: LockedPayoutDep, transaction: TransactionDep, body: PayeeUpiInput
) -> PayoutDetailOutput:
    await transitions.update_payee_upi(transaction, payout, body.upi_id)
    return await publish_payout(transaction, payout)


@router.put("/payouts/{payout_id}/cancellation")
async def cancel_payout(payout: LockedPayoutDep, transaction: TransactionDep) -> PayoutDetailOutput:
    await transitions.cancel_payout(transaction, payout)
    return await publish_payout(transaction, payout)


@router.delete("/payouts/{payout_id}/cancellation")
async def restore_payout(
    payout: LockedPayoutDep, transaction: TransactionDep
) -> PayoutDetailOutput:
    await transitions.restore_payout(transaction, payout)
    return await publish_payout(transaction, payout)


@router.put("/payouts/{payout_id}/manual-payment")
async def record_manual_payment(
    payout: LockedPayoutDep, transaction: TransactionDep, body: ManualPaymentInput
) -> PayoutDetailOutput:
    await transitions.record_manual_payment(transaction, payout, body)
    return await publish_payout(transaction, payout)


@router.delete("/payouts/{payout_id}/manual-payment")
async def undo_manual_payment(
    payout: LockedPayoutDep, transaction: TransactionDep
) -> PayoutDetailOutput:
    await transitions.undo_manual_payment(transaction, payout)
    return await publish_payout(transaction, payout)


@router.get("/payout-summary")
async def get_payout_summary(rep_id: RepIdDep, runtime: RuntimeDep) -> PayoutSummaryOutput:
    return await queries.get_payout_summary(runtime, rep_id)


@router.get("/financial-years")
async def list_financial_years(rep_id: RepIdDep, runtime: RuntimeDep) -> Page[FinancialYearOutput]:
    years = await financial_years.list_financial_years(runtime, rep_id)
    return Page(items=years, next_cursor=None)


@router.get(
    "/financial-years/{start_year}/payouts.csv",
    response_class=Response,
    responses={HTTPStatus.OK.value: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_payouts(
    rep_id: RepIdDep, runtime: RuntimeDep, start_year: Annotated[int, Path(ge=2000, le=2999)]
) -> Response:
    return Response(await export.export_payouts(runtime, rep_id, start_year), media_type="text/csv")
