from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from saakh.auth.dependencies import RepIdDep
from saakh.auth.schemas import SessionOutput
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.pagination import Page, PageParamsDep
from saakh.passkeys import association_routes, authentication, registration
from saakh.passkeys.schemas import PasskeyOutput, WebAuthnJson

router = APIRouter(tags=["passkeys"])
router.include_router(association_routes.router)


@router.post("/auth/passkey/options")
async def create_authentication_options(transaction: TransactionDep) -> WebAuthnJson:
    return await authentication.create_authentication_options(transaction)


@router.post("/auth/passkey/verify")
async def authenticate_passkey(transaction: TransactionDep, body: WebAuthnJson) -> SessionOutput:
    return await authentication.authenticate_passkey(transaction, body)


@router.get("/passkeys")
async def list_passkeys(
    rep_id: RepIdDep, runtime: RuntimeDep, page: PageParamsDep
) -> Page[PasskeyOutput]:
    return await registration.list_passkeys(runtime, rep_id, page)


@router.post("/passkeys/options")
async def create_registration_options(
    rep_id: RepIdDep, transaction: TransactionDep
) -> WebAuthnJson:
    return await registration.create_registration_options(transaction, rep_id)


@router.post("/passkeys", status_code=HTTPStatus.CREATED)
async def register_passkey(
    rep_id: RepIdDep, transaction: TransactionDep, body: WebAuthnJson
) -> PasskeyOutput:
    return await registration.register_passkey(transaction, rep_id, body)


@router.delete("/passkeys/{passkey_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_passkey(rep_id: RepIdDep, transaction: TransactionDep, passkey_id: UUID) -> None:
    await registration.delete_passkey(transaction, rep_id, passkey_id)
