from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import TransactionDep
from saakh.referrer_pages import page_routes, service

router = APIRouter(tags=["referrals"])
router.include_router(page_routes.router)


@router.delete("/referrals/{referral_id}/referrer-page", status_code=HTTPStatus.NO_CONTENT)
async def revoke_referrer_page(
    rep_id: RepIdDep, transaction: TransactionDep, referral_id: UUID
) -> None:
    await service.revoke_referrer_page(transaction, rep_id, referral_id)
