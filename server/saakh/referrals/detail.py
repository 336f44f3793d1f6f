from uuid import UUID

from sqlalchemy import bindparam, exists, select

from saakh.errors import NotFoundError
from saakh.models.referral import Referral
from saakh.models.referrer_page import ReferrerPage
from saakh.models.request import Request
from saakh.offers.schemas import Offer
from saakh.payouts.queries import list_referral_payouts
from saakh.referrals.creation import find_original_referral
from saakh.referrals.schemas import ReferralDetailOutput, ReferralWarning
from saakh.referrer_pages.service import IS_PAGE_ACTIVE
from saakh.runtime import AnyRow, Reader

HAS_REFERRER_PAGE = exists().where(ReferrerPage.id == Referral.referrer_page_id, IS_PAGE_ACTIVE)
SELECT_REFERRAL = select(Referral, HAS_REFERRER_PAGE.label("has_referrer_page")).where(
    Referral.id == bindparam("referral_id"), Referral.rep_id == bindparam("rep_id")
)
SELECT_SOURCE_REQUEST = select(
    Request.recipient_name, Request.recipient_phone, Request.delivery_channel, Request.created_at
).where(Request.id == bindparam("request_id"))


async def get_referral(reader: Reader, rep_id: UUID, referral_id: UUID) -> AnyRow:
    parameters = {"referral_id": referral_id, "rep_id": rep_id, "now": reader.now}
    referral = (await reader.execute(SELECT_REFERRAL, parameters)).first()
    if referral is None:
        raise NotFoundError
    return referral


async def get_referral_detail(
    reader: Reader, rep_id: UUID, referral_id: UUID
) -> ReferralDetailOutput:
    referral = await get_referral(reader, rep_id, referral_id)

    source_request = None
    if referral.request_id:
        result = await reader.execute(SELECT_SOURCE_REQUEST, {"request_id": referral.request_id})
        source_request = result.first()

    original_referral = None
    if referral.is_duplicate:
        original_referral = await find_original_referral(reader, rep_id, referral.lead_phone)

    return ReferralDetailOutput.model_validate(
        {
            **referral._asdict(),
            "offer_snapshot": Offer.model_validate(referral),
            "source_request": source_request,
            "warnings": list_warnings(referral),
            "original_referral": original_referral,
            "payouts": await list_referral_payouts(reader, rep_id, referral_id),
        }
    )


def list_warnings(referral: AnyRow) -> list[ReferralWarning]:
    flags = {
        ReferralWarning.DUPLICATE: referral.is_duplicate,
        ReferralWarning.SELF_REFERRED: referral.is_self_referred,
        ReferralWarning.FORWARDED: referral.is_forwarded,
    }
    return [warning for warning, is_set in flags.items() if is_set]
