from http import HTTPStatus

from fastapi import APIRouter

from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.payout_accounts import service
from saakh.payout_accounts.schemas import PayoutAccountInput, PayoutAccountOutput

router = APIRouter(prefix="/payout-account", tags=["payout accounts"])


@router.get("")
async def get_payout_account(rep_id: RepIdDep, runtime: RuntimeDep) -> PayoutAccountOutput | None:
    account = await service.find_payout_account(runtime, rep_id)
    return PayoutAccountOutput.model_validate(account) if account else None


@router.put("")
async def link_payout_account(
    rep_id: RepIdDep, runtime: RuntimeDep, body: PayoutAccountInput
) -> PayoutAccountOutput:
    account = await service.link_payout_account(runtime, rep_id, body)
    return PayoutAccountOutput.model_validate(account)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_payout_account(rep_id: RepIdDep, transaction: TransactionDep) -> None:
    await service.delete_payout_account(transaction, rep_id)
