from http import HTTPStatus

import structlog
from fastapi import APIRouter, Request

from saakh.auth.codes import SignInClient, consume_code, discard_code, issue_code
from saakh.auth.dependencies import SessionDep
from saakh.auth.errors import CodeDeliveryError, IncorrectCodeError
from saakh.auth.reps import get_or_create_rep
from saakh.auth.schemas import SessionOutput, SignInCodeInput, SignInStartInput
from saakh.auth.sessions import create_session, revoke_session
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.hashing import compute_hmac
from saakh.providers.email import EmailDeliveryError
from saakh.settings import Settings

CODE_EMAIL_SUBJECT = "{code} is your Saakh code"
CODE_EMAIL_BODY = """\
Your Saakh sign-in code is {code}.

It works once, for 10 minutes. Never share it with anyone.
If you didn't ask for it, you can ignore this e-mail.
"""

logger = structlog.get_logger()
router = APIRouter(prefix="/auth", tags=["auth"])


def identify_client(settings: Settings, request: Request, email: str) -> SignInClient:
    ip_address = request.client.host if request.client else ""
    return SignInClient(compute_hmac(settings, email), compute_hmac(settings, ip_address))


@router.post("/start", status_code=HTTPStatus.NO_CONTENT)
async def start_sign_in(request: Request, runtime: RuntimeDep, body: SignInStartInput) -> None:
    client = identify_client(runtime.settings, request, body.email)
    async with runtime.begin() as transaction:
        code = await issue_code(transaction, client)
    try:
        await runtime.providers.email.send_email(
            body.email, CODE_EMAIL_SUBJECT.format(code=code), CODE_EMAIL_BODY.format(code=code)
        )
    except EmailDeliveryError as error:
        logger.error("code_email_failed", reason=str(error))
        async with runtime.begin() as transaction:
            await discard_code(transaction, client, code)
        raise CodeDeliveryError from error


@router.post("/code")
async def verify_code(
    request: Request, runtime: RuntimeDep, body: SignInCodeInput
) -> SessionOutput:
    client = identify_client(runtime.settings, request, body.email)
    async with runtime.begin() as transaction:
        if await consume_code(transaction, client, body.code):
            rep_id = await get_or_create_rep(transaction, body.email)
            return await create_session(transaction, rep_id)
    raise IncorrectCodeError


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
async def delete_session(session: SessionDep, transaction: TransactionDep) -> None:
    await revoke_session(transaction, session)
