from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.pagination import Page, PageParamsDep
from saakh.referrals import follow_ups, listing
from saakh.referrals.detail import get_referral_detail
from saakh.referrals.manual import create_manual_referral
from saakh.referrals.schemas import (
    FollowUpInput,
    FollowUpOutput,
    ManualReferralInput,
    ReferralDetailOutput,
    ReferralStatusInput,
    ReferralSummaryOutput,
    RepNoteInput,
)
from saakh.referrals.status import update_referral_status
from saakh.validation.text import SearchText

router = APIRouter(tags=["referrals"])


@router.get("/referrals")
async def list_referrals(
    rep_id: RepIdDep,
    runtime: RuntimeDep,
    page: PageParamsDep,
    status: listing.StatusFilter = None,
    search_text: Annotated[SearchText, Query(alias="q")] = "",
) -> Page[ReferralSummaryOutput]:
    return await listing.list_referrals(runtime, rep_id, page, status, search_text)


@router.post("/referrals", status_code=HTTPStatus.CREATED)
async def add_referral(
    rep_id: RepIdDep, transaction: TransactionDep, body: ManualReferralInput
) -> ReferralDetailOutput:
    referral = await create_manual_referral(transaction, rep_id, body)
    return await get_referral_detail(transaction, rep_id, referral.id)


@router.get("/referrals/{referral_id}")
async def get_referral(
    rep_id: RepIdDep, runtime: RuntimeDep, referral_id: UUID
) -> ReferralDetailOutput:
    return await get_referral_detail(runtime, rep_id, referral_id)


@router.put("/referrals/{referral_id}/status")
async def update_status(
    rep_id: RepIdDep, transaction: TransactionDep, referral_id: UUID, body: ReferralStatusInput
) -> ReferralDetailOutput:
    await update_referral_status(transaction, rep_id, referral_id, body.status)
    return await get_referral_detail(transaction, rep_id, referral_id)


@router.put("/referrals/{referral_id}/rep-note")
async def update_rep_note(
    rep_id: RepIdDep, transaction: TransactionDep, referral_id: UUID, body: RepNoteInput
) -> ReferralDetailOutput:
    await follow_ups.update_rep_note(transaction, rep_id, referral_id, body.rep_note)
    return await get_referral_detail(transaction, rep_id, referral_id)


@router.put("/referrals/{referral_id}/follow-up")
async def update_follow_up(
    rep_id: RepIdDep, transaction: TransactionDep, referral_id: UUID, body: FollowUpInput
) -> ReferralDetailOutput:
    await follow_ups.update_follow_up(transaction, rep_id, referral_id, body.follow_up_at)
    return await get_referral_detail(transaction, rep_id, referral_id)


@router.get("/follow-ups")
async def list_upcoming_follow_ups(
    rep_id: RepIdDep, runtime: RuntimeDep, page: PageParamsDep
) -> Page[FollowUpOutput]:
    return await follow_ups.list_upcoming_follow_ups(runtime, rep_id, page)
