from fastapi import APIRouter

from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.offers import service
from saakh.offers.schemas import Offer

router = APIRouter(prefix="/payout-settings", tags=["offers"])


@router.get("")
async def get_payout_settings(rep_id: RepIdDep, runtime: RuntimeDep) -> Offer:
    return await service.get_current_offer(runtime, rep_id)


@router.put("")
async def update_payout_settings(
    rep_id: RepIdDep, transaction: TransactionDep, body: Offer
) -> Offer:
    await service.update_current_offer(transaction, rep_id, body)
    return body
