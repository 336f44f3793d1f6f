import pytest

from saakh.models.offer import PayoutMode
from saakh.models.payout import PayoutKind, PayoutStatus
from saakh.payouts.creation import cancel_sale_payout, create_payout
from saakh.payouts.errors import SalePayoutStartedError
from saakh.payouts.queries import list_referral_payouts


async def create_payouts(runtime, referral, *kinds):
    async with runtime.begin() as transaction:
        for kind in kinds:
            await create_payout(transaction, referral, kind)
    return await list_referral_payouts(runtime, referral.rep_id, referral.id)


async def undo_sale(runtime, referral):
    async with runtime.begin() as transaction:
        await cancel_sale_payout(transaction, referral.id)
    return await list_referral_payouts(runtime, referral.rep_id, referral.id)


@pytest.mark.parametrize(
    ("mode", "expected"),
    [
        (PayoutMode.ON_REFERRAL, [("referral", 50_000)]),
        (PayoutMode.ON_SALE, [("sale", 200_000)]),
        (PayoutMode.HYBRID, [("referral", 50_000), ("sale", 200_000)]),
    ],
)
async def test_offer_snapshot_selects_the_payouts(runtime, factory, rep, mode, expected):
    referral = await factory.create_referral(
        rep, mode=mode, referral_amount=50_000, sale_amount=200_000
    )

    payouts = await create_payouts(runtime, referral, *PayoutKind)

    assert [(payout.kind, payout.amount) for payout in payouts] == expected


async def test_zero_amount_creates_no_payout(runtime, factory, rep):
    referral = await factory.create_referral(rep, referral_amount=0)

    assert await create_payouts(runtime, referral, PayoutKind.REFERRAL) == []


async def test_repeated_creation_leaves_a_paid_payout_unchanged(runtime, factory, referral):
    await factory.create_payout(referral, kind=PayoutKind.SALE, status=PayoutStatus.PAID)

    payouts = await create_payouts(runtime, referral, PayoutKind.SALE)

    assert [payout.status for payout in payouts] == ["paid"]


async def test_undoing_a_sale_cancels_only_the_sale_payout(runtime, referral):
    await create_payouts(runtime, referral, *PayoutKind)

    payouts = await undo_sale(runtime, referral)

    assert [payout.status for payout in payouts] == ["due", "cancelled"]


async def test_selling_again_restores_the_same_payout(runtime, referral):
    original_payouts = await create_payouts(runtime, referral, PayoutKind.SALE)
    await undo_sale(runtime, referral)

    assert await create_payouts(runtime, referral, PayoutKind.SALE) == original_payouts


@pytest.mark.parametrize("status", [PayoutStatus.PROCESSING, PayoutStatus.PAID])
async def test_sale_cannot_be_undone_once_its_payout_started(runtime, factory, referral, status):
    await factory.create_payout(referral, kind=PayoutKind.SALE, status=status)

    with pytest.raises(SalePayoutStartedError):
        await undo_sale(runtime, referral)


@pytest.mark.parametrize(
    ("last_paid_upi", "expected"), [("farhan@okbank", None), ("farhan@ybl", "farhan@ybl")]
)
async def test_upi_id_is_compared_with_the_referrers_last_payment(
    runtime, factory, rep, referral, last_paid_upi, expected
):
    earlier_referral = await factory.create_referral(rep, referrer_upi=last_paid_upi)
    await factory.create_payout(earlier_referral, status=PayoutStatus.PAID, paid_at=runtime.now)

    [payout] = await create_payouts(runtime, referral, PayoutKind.REFERRAL)

    assert payout.previous_upi == expected
