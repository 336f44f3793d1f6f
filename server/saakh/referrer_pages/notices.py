"""The text that tells a referrer about a payment."""

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from saakh.formatting import format_rupees
from saakh.links import build_referrer_page_url
from saakh.models.payout import PaymentMethod
from saakh.models.referral import Referral
from saakh.models.referrer_page import PaymentNotice, ReferrerPage
from saakh.models.request import Request
from saakh.referrer_pages.service import IS_PAGE_ACTIVE
from saakh.runtime import AnyRow, Transaction
from saakh.settings import Settings
from saakh.sms.eligibility import count_remaining_sms, find_sms_refusals
from saakh.sms.outbound import SmsDraft, queue_sms

# Anyone can type any referrer_phone, so page_token is NULL unless that number received the request.
SELECT_REFERRER = (
    select(Referral.referrer_phone.label("phone"), ReferrerPage.token.label("page_token"))
    .select_from(Referral)
    .outerjoin(Request, Request.id == Referral.request_id)
    .outerjoin(
        ReferrerPage,
        (ReferrerPage.id == Referral.referrer_page_id)
        & (Request.recipient_phone == Referral.referrer_phone)
        & IS_PAGE_ACTIVE,
    )
    .where(Referral.id == bindparam("referral_id"))
)


def build_notice_body(settings: Settings, payout_row: AnyRow, page_token: str | None) -> str:
    amount = format_rupees(payout_row.amount, symbol="Rs ")
    sentences = [f"{payout_row.payer_name} has paid you {amount} for your referral. Thank you!"]
    if payout_row.provider_ref:
        sentences.append(f"Ref {payout_row.provider_ref}.")
    if page_token:
        sentences.append(f"Details: {build_referrer_page_url(settings, page_token)}")
    return " ".join(sentences)


async def claim_payment_notice(transaction: Transaction, payout_row: AnyRow) -> bool:
    """Insert the PaymentNotice of `payout_row`, and return False if it already exists."""
    is_transfer = payout_row.method is PaymentMethod.PROVIDER
    transfer_ref = payout_row.provider_ref if is_transfer else None
    result = await transaction.execute(
        insert(PaymentNotice)
        .values(payout_id=payout_row.id, transfer_ref=transfer_ref or "", rep_id=payout_row.rep_id)
        .on_conflict_do_nothing()
        .returning(PaymentNotice.payout_id)
    )
    return result.first() is not None


async def notify_referrer_of_payment(transaction: Transaction, payout_row: AnyRow) -> None:
    """Queue at most one text per payment. A text that cannot be sent never fails the payment."""
    if transaction.providers.sms is None or payout_row.referral_id is None:
        return
    parameters = {"referral_id": payout_row.referral_id, "now": transaction.now}
    referrer = (await transaction.execute(SELECT_REFERRER, parameters)).one()
    if await find_sms_refusals(transaction, [referrer.phone]):
        return
    if await count_remaining_sms(transaction, payout_row.rep_id) == 0:
        return

    if await claim_payment_notice(transaction, payout_row):
        body = build_notice_body(transaction.settings, payout_row, referrer.page_token)
        draft = SmsDraft(transaction.settings.sms_request_sender, referrer.phone, body)
        await queue_sms(transaction, payout_row.rep_id, [draft])
