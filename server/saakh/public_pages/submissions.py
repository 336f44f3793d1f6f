"""Validates and stores what a customer entered in either form."""

from collections.abc import Mapping

from saakh.endorsements.schemas import EndorsementSubmission
from saakh.models.request import RequestType
from saakh.offers.schemas import Offer
from saakh.referrals.creation import create_referral
from saakh.referrals.schemas import ReferralSubmission
from saakh.referrer_pages.service import get_or_create_referrer_page
from saakh.runtime import AnyRow, Transaction

Submission = EndorsementSubmission | ReferralSubmission

SUBMISSION_TYPES: dict[RequestType, type[Submission]] = {
    RequestType.ENDORSEMENT: EndorsementSubmission,
    RequestType.REFERRAL: ReferralSubmission,
}


def parse_submission(request_type: RequestType, fields: Mapping[str, str]) -> Submission:
    """Raise ValidationError for invalid `fields`. An absent field, like no rating, is empty."""
    submission_type = SUBMISSION_TYPES[request_type]
    return submission_type.model_validate(
        {name: fields.get(name, "") for name in submission_type.model_fields}
    )


async def submit_referral(
    transaction: Transaction, request_row: AnyRow, submission: ReferralSubmission
) -> AnyRow:
    """Create the referral at the request's offer, and return the referrer page that lists it."""
    page = await get_or_create_referrer_page(transaction, request_row)
    await create_referral(
        transaction,
        request_row.rep_id,
        submission,
        Offer.model_validate(request_row),
        request_row=request_row,
        referrer_page_id=page.id,
    )
    return page
