from datetime import datetime, timedelta

import pytest

from saakh.formatting import INDIA_TIME_ZONE
from saakh.models.payout import PayoutStatus

YEAR_START = datetime(2025, 4, 1, tzinfo=INDIA_TIME_ZONE)


@pytest.fixture
def add_payout(factory, rep):
    async def add_payout(owner=rep, **values):
        return await factory.create_payout(await factory.create_referral(owner), **values)

    return add_payout


@pytest.fixture
async def payouts_of_each_status(add_payout, other_rep, runtime):
    for status in PayoutStatus:
        paid_at = runtime.now if status is PayoutStatus.PAID else None
        await add_payout(status=status, paid_at=paid_at)
        await add_payout(other_rep, status=status, paid_at=paid_at)


async def test_owed_list_has_the_reps_unpaid_payouts_newest_first(client, payouts_of_each_status):
    payouts = (await client.get("/payouts?status=owed")).json()["items"]

    assert [payout["status"] for payout in payouts] == ["failed", "processing", "due"]


async def test_paid_list_is_paged_by_payment_time(client, add_payout):
    for day_count in (2, 3, 1):
        paid_at = YEAR_START + timedelta(days=day_count)
        await add_payout(status="paid", paid_at=paid_at, amount=day_count * 100)

    params = {"status": "paid", "limit": 2}
    first_page = (await client.get("/payouts", params=params)).json()
    params["cursor"] = first_page["nextCursor"]
    second_page = (await client.get("/payouts", params=params)).json()

    payouts = first_page["items"] + second_page["items"]
    assert [payout["amount"] for payout in payouts] == [300, 200, 100]


async def test_payout_reports_its_referrals_warning(client, factory, rep):
    await factory.create_payout(await factory.create_referral(rep, is_forwarded=True))

    [payout] = (await client.get("/payouts")).json()["items"]

    assert payout["isForwarded"] is True


async def test_summary_totals_only_the_reps_payouts(client, payouts_of_each_status):
    summary = (await client.get("/payout-summary")).json()

    assert summary == {"owedAmount": 150_000, "owedCount": 3, "financialYearPaidAmount": 50_000}


async def test_summary_omits_payments_of_earlier_years(client, add_payout):
    await add_payout(status="paid", paid_at=YEAR_START - timedelta(seconds=1))

    summary = (await client.get("/payout-summary")).json()

    assert summary == {"owedAmount": 0, "owedCount": 0, "financialYearPaidAmount": 0}


async def test_financial_year_starts_at_midnight_ist_on_1_april(client, add_payout):
    for offset in (timedelta(seconds=-1), timedelta(), timedelta(days=300)):
        await add_payout(status="paid", paid_at=YEAR_START + offset)

    assert (await client.get("/financial-years")).json()["items"] == [
        {"startYear": 2025, "paidAmount": 100_000, "paidCount": 2},
        {"startYear": 2024, "paidAmount": 50_000, "paidCount": 1},
    ]
