from collections import Counter
from datetime import UTC, datetime
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from dev.seed import seed_demo_rep
from saakh.formatting import INDIA_TIME_ZONE
from saakh.insights.service import compute_insights, list_month_starts
from saakh.models.payout import Payout
from saakh.models.referral import Referral
from saakh.models.request import Request

NOW = datetime(2027, 1, 20, 12, tzinfo=INDIA_TIME_ZONE)
OTHER_PHONE = "+919876543210"


@pytest.fixture
def clock(clock):
    clock.set_now(NOW)
    return clock


async def get_insights(client, month_count=3):
    return (await client.get("/insights", params={"monthCount": month_count})).json()


class TestDemoData:
    """Compares the SQL aggregates with totals computed in Python from the raw rows."""

    @pytest.fixture
    async def insights(self, runtime):
        async with runtime.begin() as transaction:
            rep_id = await seed_demo_rep(transaction, "priya@example.com")
        return await compute_insights(runtime, rep_id, month_count=12)

    @pytest.fixture
    async def referrals(self, runtime, insights):
        return (await runtime.execute(select(Referral))).all()

    async def test_funnel_equals_the_row_counts(self, runtime, insights, referrals):
        rows = await runtime.execute(select(Request))
        requests = [row for row in rows if row.type == "referral"]
        form_referrals = [row for row in referrals if row.request_id]

        assert dict(insights.funnel) == {
            "request_count": len(requests),
            "opened_count": sum(row.opened_at is not None for row in requests),
            "referral_count": len(form_referrals),
            "sale_count": sum(row.status == "sold" for row in form_referrals),
        }

    async def test_months_equal_the_row_counts(self, insights, referrals):
        expected = Counter(row.created_at.astimezone(INDIA_TIME_ZONE).month for row in referrals)

        counts = {month.start_date.month: month.referral_count for month in insights.months}
        assert Counter(counts) == expected

    async def test_reward_amount_equals_the_sum_of_payouts(self, runtime, insights):
        payouts = await runtime.execute(select(Payout))

        expected = sum(payout.amount for payout in payouts if payout.status != "cancelled")
        assert insights.reward_amount == expected

    async def test_cost_per_sale_is_rounded_to_a_rupee(self, insights):
        # 19 referral rewards of Rs 500 and 7 sale rewards of Rs 2,000, over 7 sales: Rs 3,357.14.
        assert insights.reward_amount_per_sale == 335_700

    async def test_top_referrer_has_her_totals(self, insights):
        assert dict(insights.top_referrers[0]) == {
            "name": "Anita Kulkarni",
            "phone": "+919876543210",
            "referral_count": 4,
            "sale_count": 2,
            "reward_amount": 4 * 50_000 + 2 * 200_000,
        }


async def test_cost_per_sale_is_null_without_a_sale(client, factory, rep):
    await factory.create_payout(await factory.create_referral(rep))

    assert (await get_insights(client))["rewardAmountPerSale"] is None


async def test_another_reps_rows_change_nothing(client, runtime):
    expected = await get_insights(client)

    async with runtime.begin() as transaction:
        await seed_demo_rep(transaction, "other@example.com")

    assert await get_insights(client) == expected


async def test_months_begin_at_midnight_in_india(client, factory, rep):
    for created_at in (
        datetime(2026, 10, 31, 23, 59, tzinfo=INDIA_TIME_ZONE),
        datetime(2026, 11, 1, 0, 0, tzinfo=INDIA_TIME_ZONE),
        datetime(2027, 1, 1, 0, 30, tzinfo=INDIA_TIME_ZONE),
    ):
        await factory.create_referral(rep, created_at=created_at)

    months = (await get_insights(client))["months"]

    assert [(month["startDate"], month["referralCount"]) for month in months] == [
        ("2026-11-01", 1),
        ("2026-12-01", 0),
        ("2027-01-01", 1),
    ]


@pytest.mark.parametrize(
    "values",
    [
        {"type": "endorsement"},
        {"failure_reason": "not_mobile", "sms_id": None},
        {"delivery_channel": "referrer_page", "sms_id": None},
        {"created_at": datetime(2026, 10, 31, tzinfo=INDIA_TIME_ZONE)},
    ],
    ids=["endorsement", "failed", "created by the referrer", "before the period"],
)
async def test_funnel_excludes_request(client, factory, rep, values):
    await factory.create_request(rep, **{"type": "referral", **values})

    assert (await get_insights(client))["funnel"]["requestCount"] == 0


async def test_completed_request_counts_as_opened(client, factory, rep):
    await factory.create_request(rep, type="referral", opened_at=None, completed_at=NOW)

    assert (await get_insights(client))["funnel"]["openedCount"] == 1


async def test_referrer_is_listed_once_under_the_latest_name(client, factory, rep):
    await factory.create_referral(rep, referrer_name="farhan")
    await factory.create_referral(rep, referrer_name="Farhan Shaikh")

    [referrer] = (await get_insights(client))["topReferrers"]

    assert (referrer["name"], referrer["referralCount"]) == ("Farhan Shaikh", 2)


async def test_referrer_with_a_sale_outranks_one_with_more_referrals(client, factory, rep):
    await factory.create_referral(rep, referrer_phone=OTHER_PHONE, status="sold")
    await factory.create_referral(rep)
    await factory.create_referral(rep)

    assert (await get_insights(client))["topReferrers"][0]["phone"] == OTHER_PHONE


@pytest.mark.parametrize("month_count", [0, 13])
async def test_month_count_out_of_range_is_refused(client, month_count):
    assert (await get_insights(client, month_count))["code"] == "invalid_input"


@given(st.integers(0, 2**32), st.integers(1, 12))
def test_month_starts_are_consecutive(timestamp, month_count):
    month_starts = list_month_starts(datetime.fromtimestamp(timestamp, UTC), month_count)

    indexes = [start.year * 12 + start.month for start in month_starts]
    assert [later - earlier for earlier, later in pairwise(indexes)] == [1] * (month_count - 1)
