import pytest
from sqlalchemy import func, select

from dev.fakes.directory_data import AWARD_RULES
from dev.prepare import seed_database
from saakh.awards.metrics import count_metrics
from saakh.endorsements.summary import get_rating_summary
from saakh.models.award import Award
from saakh.models.payout import Payout, PayoutStatus
from saakh.models.referral import Referral, ReferralStatus
from saakh.models.rep import Rep
from saakh.requests.status import REQUEST_STATUS, REQUESTS_WITH_SMS, RequestStatus
from saakh.sms.eligibility import find_sms_refusals


@pytest.fixture
async def demo_session(anonymous_client):
    return (await anonymous_client.post("/dev/demo-reps")).json()


async def test_demo_session_is_signed_in_to_a_connected_profile(anonymous_client, demo_session):
    headers = {"Authorization": f"Bearer {demo_session['token']}"}

    profile = (await anonymous_client.get("/profile", headers=headers)).json()

    assert (profile["name"], profile["companyName"]) == ("Priya Deshmukh", "Suryoday")


async def test_second_demo_rep_is_a_separate_account(anonymous_client, demo_session):
    response = await anonymous_client.post("/dev/demo-reps")

    assert response.json()["repId"] != demo_session["repId"]


@pytest.mark.parametrize(
    ("statement", "expected_statuses"),
    [
        (select(REQUEST_STATUS).select_from(REQUESTS_WITH_SMS), set(RequestStatus)),
        (select(Referral.status), set(ReferralStatus)),
        (select(Payout.status), set(PayoutStatus)),
    ],
    ids=["requests", "referrals", "payouts"],
)
async def test_demo_data_has_every_status(runtime, demo_session, statement, expected_statuses):
    result = await runtime.execute(statement, {"now": runtime.now})

    assert set(result.scalars()) == expected_statuses


async def test_demo_rep_has_42_visible_endorsements(runtime, demo_session):
    assert (await get_rating_summary(runtime, demo_session["repId"])).count == 42


async def test_every_demo_lead_can_be_texted(runtime, demo_session):
    phones = (await runtime.execute(select(Referral.lead_phone))).scalars().all()

    assert await find_sms_refusals(runtime, phones) == {}


async def test_demo_awards_are_those_that_the_rules_would_grant(runtime, demo_session):
    counts = await count_metrics(runtime, demo_session["repId"])
    expected_codes = {rule.code for rule in AWARD_RULES if counts[rule.metric] >= rule.threshold}

    assert set((await runtime.execute(select(Award.code))).scalars()) == expected_codes


async def test_repeated_preparation_seeds_one_rep(runtime):
    await seed_database(runtime)
    await seed_database(runtime)

    assert (await runtime.execute(select(func.count(Rep.id)))).scalar() == 1
