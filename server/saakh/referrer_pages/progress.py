"""What a referrer may see of their referrals: no warnings, notes or phone numbers."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from saakh.models.payout import Payout, PayoutKind, PayoutStatus
from saakh.models.referral import Referral, ReferralStatus
from saakh.offers.schemas import Offer
from saakh.runtime import AnyRow, Reader

SELECT_REFERRALS = (
    select(
        Referral.id,
        Referral.referrer_name,
        Referral.lead_name,
        Referral.status,
        Referral.mode,
        Referral.referral_amount,
        Referral.sale_amount,
        Referral.created_at,
        Referral.contacted_at,
        Referral.sold_at,
    )
    .where(Referral.referrer_page_id == bindparam("page_id"))
    .order_by(Referral.created_at.desc())
)
SELECT_PAYOUTS = (
    select(
        Payout.referral_id,
        Payout.kind,
        Payout.amount,
        Payout.status,
        Payout.method,
        Payout.payee_upi,
        Payout.provider_ref,
        Payout.paid_at,
    )
    .join(Referral, Referral.id == Payout.referral_id)
    .where(Referral.referrer_page_id == bindparam("page_id"))
)


@dataclass(frozen=True)
class ReferrerProgress:
    """`referrals` is sorted newest first. Amounts are paise."""

    referrals: Sequence[AnyRow]
    payouts: dict[tuple[UUID, PayoutKind], AnyRow]

    @property
    def paid_amount(self) -> int:
        return self._sum_payouts(PayoutStatus.PAID)

    @property
    def unpaid_amount(self) -> int:
        return self._sum_payouts(PayoutStatus.DUE, PayoutStatus.PROCESSING, PayoutStatus.FAILED)

    @property
    def open_sale_rewards(self) -> dict[UUID, int]:
        """Map the id of each referral that can still earn a sale reward to that reward."""
        return {
            referral.id: sale_reward
            for referral in self.referrals
            if referral.status in (ReferralStatus.NEW, ReferralStatus.CONTACTED)
            and (sale_reward := Offer.model_validate(referral).sale_reward)
        }

    def _sum_payouts(self, *statuses: PayoutStatus) -> int:
        return sum(payout.amount for payout in self.payouts.values() if payout.status in statuses)


async def get_referrer_progress(reader: Reader, page_id: UUID) -> ReferrerProgress:
    referrals = await reader.execute(SELECT_REFERRALS, {"page_id": page_id})
    payouts = await reader.execute(SELECT_PAYOUTS, {"page_id": page_id})
    return ReferrerProgress(
        referrals.all(), {(payout.referral_id, payout.kind): payout for payout in payouts}
    )
