"""The endorsement and referral forms. The token is their only credential."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import Response
from pydantic import ValidationError

from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.endorsements.service import create_endorsement
from saakh.links import build_referrer_page_url
from saakh.offers.schemas import Offer
from saakh.public_pages import request_tokens
from saakh.public_pages.dependencies import FormFieldsDep, TokenDep
from saakh.public_pages.error_pages import create_page_router
from saakh.public_pages.rendering import redirect_to_page, render_page
from saakh.public_pages.reps import PublicRep, get_public_rep
from saakh.public_pages.submissions import parse_submission, submit_referral
from saakh.referrals.schemas import ReferralSubmission
from saakh.runtime import AnyRow
from saakh.settings import Settings
from saakh.validation.field_errors import collect_field_errors

router = create_page_router("/form")


def render_form(
    settings: Settings,
    rep: PublicRep,
    request_row: AnyRow,
    values: Mapping[str, str],
    errors: Mapping[str, str],
) -> Response:
    offer = Offer.model_validate(request_row)
    context = {"rep": rep, "offer": offer, "values": values, "errors": errors}
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY if errors else HTTPStatus.OK
    return render_page(settings, f"{request_row.type}_form.html", context, status_code)


def render_closed_request(settings: Settings, rep: PublicRep, request_row: AnyRow) -> Response:
    context = {"rep": rep, "request_type": request_row.type}
    if request_row.completed_at:
        return render_page(settings, "already_received.html", context, HTTPStatus.CONFLICT)
    return render_page(settings, "expired.html", context, HTTPStatus.GONE)


@router.get("")
async def show_form(token: TokenDep, runtime: RuntimeDep) -> Response:
    """Write nothing, because messaging apps fetch links to preview them."""
    request_row = await request_tokens.get_request(runtime, token)
    rep = await get_public_rep(runtime, request_row.rep_id)
    if not request_row.is_answerable:
        return render_closed_request(runtime.settings, rep, request_row)

    values = dict.fromkeys(("author_name", "referrer_name"), request_row.recipient_name)
    return render_form(runtime.settings, rep, request_row, values, errors={})


# `fields` precedes `transaction`, so that a slow upload holds no database connection.
@router.post("")
async def submit_form(
    token: TokenDep, fields: FormFieldsDep, transaction: TransactionDep
) -> Response:
    settings = transaction.settings
    request_row = await request_tokens.lock_request(transaction, token)
    rep = await get_public_rep(transaction, request_row.rep_id)
    if not request_row.is_answerable:
        return render_closed_request(settings, rep, request_row)

    try:
        submission = parse_submission(request_row.type, fields)
    except ValidationError as error:
        return render_form(settings, rep, request_row, fields, collect_field_errors(error.errors()))

    await request_tokens.mark_request_completed(transaction, request_row)
    if isinstance(submission, ReferralSubmission):
        page = await submit_referral(transaction, request_row, submission)
        return redirect_to_page(build_referrer_page_url(settings, page.token))

    await create_endorsement(
        transaction, request_row, submission, company_review_prompted=bool(rep.company_name)
    )
    return render_page(settings, "thank_you.html", {"rep": rep, "submission": submission})


@router.post("/opened", status_code=HTTPStatus.NO_CONTENT)
async def mark_form_opened(token: TokenDep, transaction: TransactionDep) -> None:
    await request_tokens.mark_request_opened(transaction, token)
