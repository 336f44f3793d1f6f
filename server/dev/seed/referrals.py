from datetime import timedelta

from slugify import slugify

from dev.seed.account import OFFER
from dev.seed.batch import SeedBatch, SeedRow
from dev.seed.contacts import generate_mobile_number, get_or_add_contact
from dev.seed.leads import LEADS, Lead
from dev.seed.payouts import add_payout
from dev.seed.requests import add_completed_request
from saakh.formatting import get_first_name
from saakh.links import generate_token
from saakh.models.activity import ActivityKind
from saakh.models.payout import PayoutKind, PayoutStatus
from saakh.models.referral import Referral, ReferralStatus
from saakh.models.referrer_page import REFERRER_PAGE_LIFETIME, ReferrerPage
from saakh.models.request import RequestType

TIME_TO_CONTACT = timedelta(days=1)
TIME_TO_SALE = timedelta(days=7)


def add_referrals(batch: SeedBatch) -> None:
    for lead in LEADS:
        referral = add_referral(batch, lead)
        if not lead.is_added_by_hand:
            add_form_submission(batch, lead, referral)
        if lead.status is ReferralStatus.SOLD:
            add_payout(batch, referral, PayoutKind.REFERRAL, PayoutStatus.PAID, lead.payment_method)
            add_payout(batch, referral, PayoutKind.SALE, lead.payout_status, lead.payment_method)
        else:
            add_payout(
                batch, referral, PayoutKind.REFERRAL, lead.payout_status, lead.payment_method
            )


def add_referral(batch: SeedBatch, lead: Lead) -> SeedRow:
    created_at = batch.get_timestamp(lead.days_ago)
    contact = get_or_add_contact(batch, lead.forwarded_by or lead.referrer_name)
    is_forwarded = lead.forwarded_by is not None
    is_self_referred = lead.name == lead.referrer_name
    referrer_phone = (
        generate_mobile_number(lead.referrer_name) if is_forwarded else contact["phone"]
    )
    # Each demo rep has its own lead numbers, because only a few reps can text any one number.
    lead_phone = generate_mobile_number(f"{batch.rep_id}{lead.name}")
    referral = batch.add_row(
        Referral,
        referrer_contact_id=contact["id"],
        referrer_name=lead.referrer_name,
        referrer_phone=referrer_phone,
        referrer_upi=f"{slugify(get_first_name(lead.referrer_name))}@okbank",
        lead_name=lead.name,
        lead_phone=referrer_phone if is_self_referred else lead_phone,
        note=lead.note,
        rep_note=lead.rep_note,
        is_duplicate=lead.is_duplicate,
        is_self_referred=is_self_referred,
        is_forwarded=is_forwarded,
        status=lead.status,
        created_at=created_at,
        contacted_at=None if lead.status is ReferralStatus.NEW else created_at + TIME_TO_CONTACT,
        sold_at=created_at + TIME_TO_SALE if lead.status is ReferralStatus.SOLD else None,
        **dict(OFFER),
    )
    if lead.follow_up_in_days is not None:
        referral["follow_up_at"] = batch.get_timestamp(-lead.follow_up_in_days).replace(minute=0)
    return referral


def add_form_submission(batch: SeedBatch, lead: Lead, referral: SeedRow) -> None:
    created_at = referral["created_at"]
    recipient_name = lead.forwarded_by or lead.referrer_name
    request = add_completed_request(batch, recipient_name, RequestType.REFERRAL, created_at)
    page = batch.add_row(
        ReferrerPage,
        token=generate_token(),
        created_at=created_at,
        expires_at=created_at + REFERRER_PAGE_LIFETIME,
    )
    referral.update(request_id=request["id"], referrer_page_id=page["id"])
    batch.add_activity(
        ActivityKind.REFERRAL_RECEIVED,
        created_at,
        title=f"New lead: {lead.name}",
        body=f"Referred by {lead.referrer_name}",
        referral_id=referral["id"],
    )
