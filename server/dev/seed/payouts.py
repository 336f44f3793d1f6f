import secrets
from datetime import timedelta

from dev.factory import REP_NAME
from dev.seed.account import FUNDING_ACCOUNT_ID, OFFER
from dev.seed.batch import SeedBatch, SeedRow
from saakh.formatting import format_rupees
from saakh.models.activity import ActivityKind
from saakh.models.payout import (
    PaymentMethod,
    Payout,
    PayoutAttempt,
    PayoutFailureReason,
    PayoutKind,
    PayoutStatus,
    TransferStatus,
)
from saakh.payouts.settlement import FAILURE_DESCRIPTIONS

TIME_TO_PAYMENT = timedelta(days=1)
# The worker settles the processing payout after this delay.
PROCESSING_DURATION = timedelta(hours=1)


def add_payout(
    batch: SeedBatch,
    referral: SeedRow,
    kind: PayoutKind,
    status: PayoutStatus,
    method: PaymentMethod,
) -> None:
    is_sale = kind is PayoutKind.SALE
    payout = batch.add_row(
        Payout,
        referral_id=referral["id"],
        kind=kind,
        amount=OFFER.sale_reward if is_sale else OFFER.referral_reward,
        status=status,
        payer_name=REP_NAME,
        payee_name=referral["referrer_name"],
        payee_upi=referral["referrer_upi"],
        created_at=referral["sold_at"] if is_sale else referral["created_at"],
    )
    if status is PayoutStatus.PAID:
        record_payment(batch, payout, method)
    elif status is PayoutStatus.FAILED:
        record_failure(batch, payout)
    elif status is PayoutStatus.PROCESSING:
        next_check_at = batch.now + PROCESSING_DURATION
        add_attempt(batch, payout, created_at=batch.now, next_check_at=next_check_at)


def record_payment(batch: SeedBatch, payout: SeedRow, method: PaymentMethod) -> None:
    paid_at = payout["created_at"] + TIME_TO_PAYMENT
    reference = None if method is PaymentMethod.CASH else f"7004{secrets.randbelow(10**8):08}"
    payout.update(method=method, paid_at=paid_at, provider_ref=reference)
    if method is not PaymentMethod.PROVIDER:
        return
    add_attempt(
        batch,
        payout,
        status=TransferStatus.PAID,
        provider_ref=reference,
        created_at=paid_at,
        paid_at=paid_at,
    )
    batch.add_activity(
        ActivityKind.PAYOUT_PAID,
        paid_at,
        title=f"{format_rupees(payout['amount'])} paid to {payout['payee_name']}",
        body=f"Their reward for the {payout['kind']} has reached them.",
        referral_id=payout["referral_id"],
    )


def record_failure(batch: SeedBatch, payout: SeedRow) -> None:
    failed_at = batch.get_timestamp(1)
    payout["failure_reason"] = PayoutFailureReason.DECLINED
    add_attempt(
        batch,
        payout,
        status=TransferStatus.FAILED,
        failure_reason=payout["failure_reason"],
        created_at=failed_at,
    )
    batch.add_activity(
        ActivityKind.PAYOUT_FAILED,
        failed_at,
        title=f"{format_rupees(payout['amount'])} to {payout['payee_name']} failed",
        body=FAILURE_DESCRIPTIONS[payout["failure_reason"]],
        referral_id=payout["referral_id"],
    )


def add_attempt(batch: SeedBatch, payout: SeedRow, **values: object) -> None:
    payout.update(method=PaymentMethod.PROVIDER, attempt_number=1)
    batch.add_row(
        PayoutAttempt,
        payout_id=payout["id"],
        attempt_number=1,
        funding_account_id=FUNDING_ACCOUNT_ID,
        payee_upi=payout["payee_upi"],
        amount=payout["amount"],
        **values,
    )
