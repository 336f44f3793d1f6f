from uuid import UUID

from fastapi import APIRouter

from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.pagination import Page, PageParamsDep
from saakh.requests import batches, cooldowns, queries, resending
from saakh.requests.schemas import (
    BatchInput,
    BatchOutput,
    CooldownOutput,
    RequestDetailOutput,
    RequestOutput,
    RequestRetryInput,
)

router = APIRouter(tags=["requests"])


@router.post("/request-batches")
async def create_request_batch(
    rep_id: RepIdDep, transaction: TransactionDep, body: BatchInput
) -> BatchOutput:
    return await batches.accept_batch(transaction, rep_id, body)


@router.get("/request-batches/{batch_id}")
async def get_request_batch(rep_id: RepIdDep, runtime: RuntimeDep, batch_id: UUID) -> BatchOutput:
    return await batches.get_batch(runtime, rep_id, batch_id)


@router.get("/request-cooldowns")
async def list_request_cooldowns(rep_id: RepIdDep, runtime: RuntimeDep) -> Page[CooldownOutput]:
    """List the numbers that cannot be asked again yet, in a single page."""
    return Page(items=await cooldowns.list_cooldowns(runtime, rep_id), next_cursor=None)


@router.get("/requests")
async def list_requests(
    rep_id: RepIdDep, runtime: RuntimeDep, page: PageParamsDep
) -> Page[RequestOutput]:
    return await queries.list_requests(runtime, rep_id, page)


@router.get("/requests/{request_id}")
async def get_request(
    rep_id: RepIdDep, runtime: RuntimeDep, request_id: UUID
) -> RequestDetailOutput:
    return await queries.get_request(runtime, rep_id, request_id)


@router.post("/requests/{request_id}/retry")
async def retry_request(
    rep_id: RepIdDep, transaction: TransactionDep, request_id: UUID, body: RequestRetryInput
) -> RequestDetailOutput:
    await resending.retry_request(transaction, rep_id, request_id, body.phone)
    return await queries.get_request(transaction, rep_id, request_id)


@router.post("/requests/{request_id}/reminder")
async def send_request_reminder(
    rep_id: RepIdDep, transaction: TransactionDep, request_id: UUID
) -> RequestDetailOutput:
    await resending.send_reminder(transaction, rep_id, request_id)
    return await queries.get_request(transaction, rep_id, request_id)
