from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from saakh.auth.dependencies import RepIdDep
from saakh.contacts import service
from saakh.contacts.schemas import ContactInput, ContactOutput
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.pagination import Page, PageParamsDep

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.get("")
async def list_contacts(
    rep_id: RepIdDep, runtime: RuntimeDep, page: PageParamsDep
) -> Page[ContactOutput]:
    return await service.list_contacts(runtime, rep_id, page)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_contact(
    rep_id: RepIdDep, transaction: TransactionDep, body: ContactInput
) -> ContactOutput:
    return await service.create_contact(transaction, rep_id, body)


@router.put("/{contact_id}")
async def update_contact(
    rep_id: RepIdDep, transaction: TransactionDep, contact_id: UUID, body: ContactInput
) -> ContactOutput:
    return await service.update_contact(transaction, rep_id, contact_id, body)


@router.delete("/{contact_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_contact(rep_id: RepIdDep, transaction: TransactionDep, contact_id: UUID) -> None:
    await service.delete_contact(transaction, rep_id, contact_id)
