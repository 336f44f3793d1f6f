from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from saakh.auth.dependencies import RepIdDep
from saakh.companies import service
from saakh.companies.dependencies import DirectoryDep
from saakh.companies.errors import CompanyNotFoundError
from saakh.companies.schemas import CompanyLinkInput, CompanyLinkOutput, CompanySearchOutput
from saakh.companies.sync import sync_company_link
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.validation.text import SearchText

router = APIRouter(tags=["companies"])


@router.get("/companies")
async def search_companies(
    rep_id: RepIdDep, directory: DirectoryDep, query: Annotated[SearchText, Query(alias="q")] = ""
) -> CompanySearchOutput:
    return CompanySearchOutput.model_validate({"items": await directory.search_companies(query)})


@router.get("/company-link")
async def get_company_link(rep_id: RepIdDep, runtime: RuntimeDep) -> CompanyLinkOutput | None:
    """Return the last known status, without calling the directory."""
    return await service.find_company_link(runtime, rep_id)


@router.post("/company-link", status_code=HTTPStatus.CREATED)
async def create_company_link(
    rep_id: RepIdDep, runtime: RuntimeDep, directory: DirectoryDep, body: CompanyLinkInput
) -> CompanyLinkOutput:
    company = await directory.find_company(body.company_id)
    if company is None:
        raise CompanyNotFoundError
    async with runtime.begin() as transaction:
        return await service.create_company_link(transaction, rep_id, company)


@router.post("/company-link/refresh")
async def refresh_company_link(
    rep_id: RepIdDep, runtime: RuntimeDep, directory: DirectoryDep
) -> CompanyLinkOutput | None:
    """Ask the directory for the current status."""
    if link := await service.find_company_link(runtime, rep_id):
        await sync_company_link(runtime, directory, link.id)
    return await service.find_company_link(runtime, rep_id)


@router.delete("/company-link", status_code=HTTPStatus.NO_CONTENT)
async def delete_company_link(rep_id: RepIdDep, transaction: TransactionDep) -> None:
    await service.delete_company_link(transaction, rep_id)
