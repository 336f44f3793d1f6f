import asyncio

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import update

from saakh.models.payout import Payout

STATUSES = ["new", "contacted", "sold", "lost"]
REFUSED_TRANSITIONS = [("contacted", "new"), ("sold", "lost"), ("lost", "sold")]


def list_sale_payouts(detail, field):
    return [payout[field] for payout in detail["payouts"] if payout["kind"] == "sale"]


@pytest.fixture
def advance_sale_payout(runtime):
    async def advance_sale_payout(referral, status):
        async with runtime.begin() as transaction:
            await transaction.execute(
                update(Payout)
                .filter_by(referral_id=referral.id, kind="sale", status="due")
                .values(status=status)
            )

    return advance_sale_payout


@pytest.mark.parametrize(
    ("mode", "expected_amounts"),
    [("on_sale", [200_000]), ("hybrid", [200_000]), ("on_referral", [])],
)
async def test_sale_payout_follows_the_offer_mode(
    submit_referral, set_status, mode, expected_amounts
):
    response = await set_status(await submit_referral(mode=mode), "sold")

    assert list_sale_payouts(response.json(), "amount") == expected_amounts


async def test_payouts_use_the_offer_snapshot_after_a_settings_change(
    submit_referral, set_status, client
):
    referral = await submit_referral()
    new_offer = {"mode": "hybrid", "referralAmount": 100_000, "saleAmount": 900_000}
    await client.put("/payout-settings", json=new_offer)

    response = await set_status(referral, "sold")

    assert [payout["amount"] for payout in response.json()["payouts"]] == [50_000, 200_000]


async def test_repeating_sold_changes_nothing(submit_referral, set_status):
    referral = await submit_referral()

    first = await set_status(referral, "sold")
    second = await set_status(referral, "sold")

    assert second.json() == first.json()


@pytest.mark.parametrize(("current_status", "status"), REFUSED_TRANSITIONS)
async def test_invalid_transition_is_refused(factory, rep, set_status, current_status, status):
    referral = await factory.create_referral(rep, status=current_status)

    response = await set_status(referral, status)

    assert response.json()["code"] == "invalid_status_transition"


async def test_reopening_keeps_the_time_of_first_contact(submit_referral, set_status):
    referral = await submit_referral()
    contacted = await set_status(referral, "contacted")
    await set_status(referral, "lost")

    reopened = await set_status(referral, "contacted")

    assert reopened.json() == contacted.json()


async def test_undoing_a_sale_cancels_its_payout(submit_referral, set_status):
    referral = await submit_referral()
    await set_status(referral, "sold")

    response = await set_status(referral, "new")

    assert list_sale_payouts(response.json(), "status") == ["cancelled"]


async def test_selling_again_restores_the_same_payout(submit_referral, set_status):
    referral = await submit_referral()
    first_sale = await set_status(referral, "sold")
    await set_status(referral, "new")

    second_sale = await set_status(referral, "sold")

    assert second_sale.json()["payouts"] == first_sale.json()["payouts"]


@pytest.mark.parametrize("payout_status", ["processing", "paid"])
async def test_sale_with_a_started_payout_cannot_be_undone(
    submit_referral, set_status, advance_sale_payout, payout_status
):
    referral = await submit_referral()
    await set_status(referral, "sold")
    await advance_sale_payout(referral, payout_status)

    response = await set_status(referral, "new")

    assert response.status_code == 409


async def test_concurrent_sold_and_lost_accept_only_one(submit_referral, set_status):
    referral = await submit_referral()

    responses = await asyncio.gather(set_status(referral, "sold"), set_status(referral, "lost"))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_status_of_another_reps_referral_cannot_be_set(factory, other_rep, set_status):
    response = await set_status(await factory.create_referral(other_rep), "sold")

    assert response.status_code == 404


# Each example creates its own referral, so examples can share the fixtures.
@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(actions=st.lists(st.sampled_from([*STATUSES, "pay"]), min_size=3, max_size=8))
async def test_sale_payout_matches_the_status_after_any_sequence_of_actions(
    submit_referral, set_status, advance_sale_payout, get_detail, actions
):
    referral = await submit_referral()
    expected_status, expected_payouts = "new", []

    for action in actions:
        if action == "pay":
            await advance_sale_payout(referral, "paid")
        else:
            await set_status(referral, action)
        expected_status, expected_payouts = predict_state(expected_status, expected_payouts, action)

        detail = await get_detail(referral)
        assert detail["status"] == expected_status
        assert list_sale_payouts(detail, "status") == expected_payouts
        assert (detail["soldAt"] is not None) == (expected_status == "sold")


def predict_state(status, sale_payouts, action):
    """Return the referral's status and its sale payouts' statuses after `action`."""
    if action == "pay":
        return status, ["paid"] if status == "sold" else sale_payouts
    if (status, action) in REFUSED_TRANSITIONS or sale_payouts == ["paid"]:
        return status, sale_payouts
    if action == "sold":
        return action, ["due"]
    return action, ["cancelled"] if sale_payouts else []
