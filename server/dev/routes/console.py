"""The page at /dev, which shows what the fake providers received and answers in their place."""

from http import HTTPStatus
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.templating import Jinja2Templates
from pydantic import BaseModel

from dev.fakes.directory import DirectoryBehavior
from dev.fakes.directory_data import COMPANIES
from dev.fakes.payout import PayoutBehavior
from dev.fakes.sms import SmsBehavior
from dev.routes.dependencies import FakesDep
from dev.routes.directory import decide_company_link
from dev.routes.sms import InboundSmsInput, deliver_inbound_sms
from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.formatting import format_rupees
from saakh.models.company import CompanyLinkStatus

MAX_RECORD_COUNT = 50

router = APIRouter()
templates = Jinja2Templates(Path(__file__).parent.parent / "templates")
templates.env.filters["rupees"] = format_rupees


class Behaviors(BaseModel):
    sms: SmsBehavior
    payout: PayoutBehavior
    directory: DirectoryBehavior


def redirect_to_console() -> RedirectResponse:
    return RedirectResponse("/dev", HTTPStatus.SEE_OTHER)


@router.get("")
async def show_console(request: Request, runtime: RuntimeDep, fakes: FakesDep) -> HTMLResponse:
    link_requests = await fakes.directory.list_link_requests()
    context = {
        "settings": runtime.settings,
        "emails": (await fakes.email.list_emails())[-MAX_RECORD_COUNT:],
        "texts": (await fakes.sms.list_sms())[-MAX_RECORD_COUNT:],
        "transfers": (await fakes.payout.list_transfers())[-MAX_RECORD_COUNT:],
        "companies": COMPANIES,
        "links": [
            (link_id, link_request, await fakes.directory.get_link_status(link_id))
            for link_id, link_request in link_requests.items()
        ],
        "behaviors": [
            ("sms", "SMS gateway", SmsBehavior, await fakes.sms.get_behavior()),
            ("payout", "Payout provider", PayoutBehavior, await fakes.payout.get_behavior()),
            ("directory", "Directory", DirectoryBehavior, await fakes.directory.get_behavior()),
        ],
    }
    return templates.TemplateResponse(request, "console.html", context)


@router.post("/console/behaviors")
async def submit_behaviors(fakes: FakesDep, form: Annotated[Behaviors, Form()]) -> RedirectResponse:
    await fakes.sms.set_behavior(form.sms)
    await fakes.payout.set_behavior(form.payout)
    await fakes.directory.set_behavior(form.directory)
    return redirect_to_console()


@router.post("/console/replies")
async def submit_reply(
    transaction: TransactionDep, form: Annotated[InboundSmsInput, Form()]
) -> RedirectResponse:
    await deliver_inbound_sms(transaction, form)
    return redirect_to_console()


@router.post("/console/company-links/{link_id}")
async def submit_link_decision(
    runtime: RuntimeDep,
    fakes: FakesDep,
    link_id: UUID,
    status: Annotated[CompanyLinkStatus, Form()],
) -> RedirectResponse:
    await decide_company_link(runtime, fakes, link_id, status)
    return redirect_to_console()
