from uuid import UUID

from sqlalchemy import bindparam, insert, select

from saakh.activity.recording import record_activity
from saakh.auth.reps import lock_rep
from saakh.models.activity import ActivityKind
from saakh.models.payout import PayoutKind
from saakh.models.referral import Referral
from saakh.offers.schemas import Offer
from saakh.payouts.creation import create_payout
from saakh.referrals.schemas import ReferralSubmission
from saakh.runtime import AnyRow, Reader, Transaction

INSERT_REFERRAL = insert(Referral).returning(Referral)
SELECT_ORIGINAL_REFERRAL = (
    select(Referral.id, Referral.referrer_name, Referral.created_at)
    .where(Referral.rep_id == bindparam("rep_id"), Referral.lead_phone == bindparam("lead_phone"))
    .order_by(Referral.is_duplicate, Referral.created_at)
    .limit(1)
)


async def find_original_referral(reader: Reader, rep_id: UUID, lead_phone: str) -> AnyRow | None:
    """Return the rep's first referral of `lead_phone`."""
    parameters = {"rep_id": rep_id, "lead_phone": lead_phone}
    return (await reader.execute(SELECT_ORIGINAL_REFERRAL, parameters)).first()


async def create_referral(
    transaction: Transaction,
    rep_id: UUID,
    submission: ReferralSubmission,
    offer: Offer,
    *,
    request_row: AnyRow | None = None,
    contact_id: UUID | None = None,
    referrer_page_id: UUID | None = None,
) -> AnyRow:
    """Store `submission` with its warnings, a snapshot of `offer` and its referral payout.

    `request_row` is the request that `submission` answers, and supplies the default `contact_id`.
    Without it the rep entered the referral, and is not notified.
    """
    # The lock serializes concurrent submissions of one lead_phone, so the later one is flagged.
    await lock_rep(transaction, rep_id)
    original_referral = await find_original_referral(transaction, rep_id, submission.lead_phone)

    values = {
        **dict(submission),
        **dict(offer),
        "rep_id": rep_id,
        "referrer_contact_id": contact_id,
        "referrer_page_id": referrer_page_id,
        "is_duplicate": original_referral is not None,
        "is_self_referred": submission.lead_phone == submission.referrer_phone,
        "created_at": transaction.now,
    }
    if request_row:
        values["request_id"] = request_row.id
        values["referrer_contact_id"] = contact_id or request_row.contact_id
        values["is_forwarded"] = submission.referrer_phone != request_row.recipient_phone
    referral = (await transaction.execute(INSERT_REFERRAL, values)).one()

    await create_payout(transaction, referral, PayoutKind.REFERRAL)
    if request_row:
        await record_activity(
            transaction,
            rep_id,
            ActivityKind.REFERRAL_RECEIVED,
            title=f"New lead: {referral.lead_name}",
            body=f"Referred by {referral.referrer_name}",
            referral_id=referral.id,
        )
    return referral
