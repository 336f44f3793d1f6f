from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.pagination import Page, PageParamsDep
from saakh.templates import service
from saakh.templates.schemas import TemplateInput, TemplateOutput

router = APIRouter(prefix="/templates", tags=["templates"])


@router.get("")
async def list_templates(
    rep_id: RepIdDep, runtime: RuntimeDep, page: PageParamsDep
) -> Page[TemplateOutput]:
    return await service.list_templates(runtime, rep_id, page)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_template(
    rep_id: RepIdDep, transaction: TransactionDep, body: TemplateInput
) -> TemplateOutput:
    return await service.create_template(transaction, rep_id, body)


@router.put("/{template_id}")
async def update_template(
    rep_id: RepIdDep, transaction: TransactionDep, template_id: UUID, body: TemplateInput
) -> TemplateOutput:
    return await service.update_template(transaction, rep_id, template_id, body)


@router.delete("/{template_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_template(rep_id: RepIdDep, transaction: TransactionDep, template_id: UUID) -> None:
    await service.delete_template(transaction, rep_id, template_id)
