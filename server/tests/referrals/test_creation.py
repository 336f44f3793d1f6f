import asyncio

import pytest
from sqlalchemy import select

from dev.factory import CUSTOMER_PHONE
from saakh.models.activity import Activity

ANITA = {"referrer_name": "Anita Kulkarni", "referrer_phone": "+919876543210"}


@pytest.mark.parametrize(
    ("mode", "expected_amounts"), [("on_referral", [50_000]), ("hybrid", [50_000]), ("on_sale", [])]
)
async def test_referral_payout_follows_the_offer_mode(
    submit_referral, get_detail, mode, expected_amounts
):
    detail = await get_detail(await submit_referral(mode=mode))

    assert [payout["amount"] for payout in detail["payouts"]] == expected_amounts


async def test_submission_is_recorded_as_activity(submit_referral, runtime):
    await submit_referral()

    activities = (await runtime.execute(select(Activity.title, Activity.body))).all()

    assert activities == [("New lead: Sana Nair", "Referred by Farhan Shaikh")]


async def test_ordinary_submission_has_no_warning(submit_referral, get_detail):
    detail = await get_detail(await submit_referral())

    assert detail["warnings"] == []


async def test_lead_with_the_referrers_number_is_self_referred(submit_referral, get_detail):
    detail = await get_detail(await submit_referral(lead_phone=CUSTOMER_PHONE))

    assert detail["warnings"] == ["self_referred"]


async def test_referrer_other_than_the_recipient_is_forwarded(submit_referral, get_detail):
    detail = await get_detail(await submit_referral(**ANITA))

    assert detail["warnings"] == ["forwarded"]


async def test_same_lead_in_another_number_format_is_a_duplicate(submit_referral, get_detail):
    await submit_referral(lead_phone="+919988776655")

    detail = await get_detail(await submit_referral(lead_phone="099887-76655"))

    assert detail["warnings"] == ["duplicate"]


async def test_duplicate_names_the_original_referral(submit_referral, get_detail):
    original = await submit_referral(**ANITA)
    await submit_referral()

    detail = await get_detail(await submit_referral())

    assert detail["originalReferral"]["id"] == str(original.id)


async def test_duplicate_still_creates_its_payout(submit_referral, get_detail):
    await submit_referral()

    detail = await get_detail(await submit_referral())

    assert [payout["status"] for payout in detail["payouts"]] == ["due"]


async def test_lead_of_another_rep_is_not_a_duplicate(submit_referral, get_detail, other_rep):
    await submit_referral(rep=other_rep)

    detail = await get_detail(await submit_referral())

    assert detail["warnings"] == []


async def test_concurrent_submissions_of_one_lead_leave_one_original(submit_referral):
    referrals = await asyncio.gather(*(submit_referral() for _ in range(5)))

    assert [referral.is_duplicate for referral in referrals].count(False) == 1
