"""Account deletion.

Foreign keys cascade from the rep's row. Four things remain: paid payouts, the reserved slug,
and the phone HMACs of opt-outs and of conversation routes.
"""

from uuid import UUID

from sqlalchemy import delete, func, select, update

from saakh.account.schemas import DeletionSummaryOutput
from saakh.auth.reps import lock_rep
from saakh.companies.service import delete_company_link
from saakh.errors import ConflictError
from saakh.events.schemas import Event, EventType
from saakh.hashing import compute_hmac
from saakh.models.auth import SignInCode, SignInFailure
from saakh.models.payout import (
    PAYABLE_STATUSES,
    Payout,
    PayoutAttempt,
    PayoutStatus,
    TransferStatus,
)
from saakh.models.rep import Rep
from saakh.runtime import Reader, Transaction


class ProcessingPayoutError(ConflictError):
    code = "payout_processing"
    message = "A payout is still processing. You can delete your account once it finishes."


async def get_deletion_summary(reader: Reader, rep_id: UUID) -> DeletionSummaryOutput:
    unpaid_amount = func.sum(Payout.amount).filter(Payout.status.in_(PAYABLE_STATUSES))
    processing_count = func.count().filter(Payout.status == PayoutStatus.PROCESSING)
    result = await reader.execute(
        select(
            func.coalesce(unpaid_amount, 0).label("unpaid_amount"),
            (processing_count > 0).label("has_processing_payout"),
        ).where(Payout.rep_id == rep_id)
    )
    return DeletionSummaryOutput.model_validate(result.one())


async def delete_account(transaction: Transaction, rep_id: UUID) -> None:
    # Every payout transition takes this lock, so none starts between the check and the deletion.
    rep = await lock_rep(transaction, rep_id)
    if (await get_deletion_summary(transaction, rep_id)).has_processing_payout:
        raise ProcessingPayoutError

    await delete_unpaid_payout_data(transaction, rep_id)
    await delete_sign_in_history(transaction, rep.email)
    # A cascade would leave the link, with the name of the rep, at the directory.
    await delete_company_link(transaction, rep_id)
    await transaction.execute(delete(Rep).where(Rep.id == rep_id))
    transaction.publish_event(rep_id, Event(type=EventType.SESSION_REVOKED))


async def delete_unpaid_payout_data(transaction: Transaction, rep_id: UUID) -> None:
    """Keep only the record of money that moved, and no UPI ID that received none."""
    belongs_to_rep = Payout.rep_id == rep_id
    for statement in (
        delete(Payout).where(belongs_to_rep, Payout.status != PayoutStatus.PAID),
        update(Payout).where(belongs_to_rep).values(previous_upi=None),
        delete(PayoutAttempt).where(
            PayoutAttempt.payout_id == Payout.id,
            belongs_to_rep,
            PayoutAttempt.status == TransferStatus.FAILED,
        ),
    ):
        await transaction.execute(statement)


async def delete_sign_in_history(transaction: Transaction, email: str) -> None:
    email_hmac = compute_hmac(transaction.settings, email)
    await transaction.execute(delete(SignInCode).where(SignInCode.email_hmac == email_hmac))
    await transaction.execute(delete(SignInFailure).where(SignInFailure.email_hmac == email_hmac))
