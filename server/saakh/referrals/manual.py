"""Referrals that the rep enters, crediting a saved contact."""

from uuid import UUID

from sqlalchemy import select

from saakh.auth.reps import lock_rep
from saakh.errors import NotFoundError
from saakh.models.contact import Contact
from saakh.models.referral import Referral, ReferralStatus
from saakh.offers.schemas import Offer
from saakh.referrals.creation import create_referral
from saakh.referrals.schemas import ManualReferralInput, ReferralSubmission
from saakh.runtime import AnyRow, Transaction
from saakh.validation.phone import format_phone


class ReferrerNotFoundError(NotFoundError):
    message = "This contact is no longer saved. Choose another."
    field = "referrerContactId"


async def create_manual_referral(
    transaction: Transaction, rep_id: UUID, entry: ManualReferralInput
) -> AnyRow:
    """Create a referral at the rep's current offer.

    Repeating `entry` while its referral is new returns that referral, so a retry after a lost
    response does not create a second payout.
    """
    rep = await lock_rep(transaction, rep_id)

    select_identical = select(Referral).filter_by(
        **dict(entry), rep_id=rep_id, request_id=None, status=ReferralStatus.NEW
    )
    if identical_referral := (await transaction.execute(select_identical)).first():
        return identical_referral

    select_contact = select(Contact).filter_by(id=entry.referrer_contact_id, rep_id=rep_id)
    contact = (await transaction.execute(select_contact)).first()
    if contact is None:
        raise ReferrerNotFoundError

    submission = ReferralSubmission(
        **entry.model_dump(exclude={"referrer_contact_id"}),
        referrer_name=contact.name or format_phone(contact.phone),
        referrer_phone=contact.phone,
    )
    offer = Offer.model_validate(rep)
    return await create_referral(transaction, rep_id, submission, offer, contact_id=contact.id)
