"""The referrer's private page. Its token is its only credential."""

from http import HTTPStatus

from fastapi import Response

from saakh.dependencies import RuntimeDep, TransactionDep
from saakh.links import build_form_url
from saakh.public_pages.dependencies import TokenDep
from saakh.public_pages.error_pages import create_page_router
from saakh.public_pages.rendering import redirect_to_page, render_page
from saakh.public_pages.reps import get_public_rep
from saakh.referrer_pages.progress import get_referrer_progress
from saakh.referrer_pages.repeat_requests import create_repeat_request
from saakh.referrer_pages.service import get_referrer_page, lock_referrer_page
from saakh.runtime import AnyRow, Reader

router = create_page_router("/referrer")


async def render_inactive_page(reader: Reader, page: AnyRow) -> Response:
    rep = await get_public_rep(reader, page.rep_id)
    return render_page(reader.settings, "expired.html", {"rep": rep}, HTTPStatus.GONE)


@router.get("")
async def show_referrer_page(token: TokenDep, runtime: RuntimeDep) -> Response:
    page = await get_referrer_page(runtime, token)
    if not page.is_active:
        return await render_inactive_page(runtime, page)
    context = {
        "rep": await get_public_rep(runtime, page.rep_id),
        "progress": await get_referrer_progress(runtime, page.id),
        "expires_at": page.expires_at,
    }
    return render_page(runtime.settings, "referrer.html", context)


@router.post("")
async def start_repeat_referral(token: TokenDep, transaction: TransactionDep) -> Response:
    page = await lock_referrer_page(transaction, token)
    if not page.is_active:
        return await render_inactive_page(transaction, page)
    request_token = await create_repeat_request(transaction, page)
    return redirect_to_page(build_form_url(transaction.settings, request_token))
