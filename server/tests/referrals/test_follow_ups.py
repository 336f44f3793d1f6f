from datetime import datetime, timedelta

import pytest


@pytest.fixture
async def referral(factory, rep):
    return await factory.create_referral(rep)


@pytest.fixture
def tomorrow(clock):
    return clock.get_now() + timedelta(days=1)


async def set_follow_up(client, referral, follow_up_at):
    return await client.put(
        f"/referrals/{referral.id}/follow-up", json={"followUpAt": follow_up_at}
    )


async def set_rep_note(client, referral, rep_note):
    return await client.put(f"/referrals/{referral.id}/rep-note", json={"repNote": rep_note})


async def list_upcoming_lead_names(client):
    return [item["leadName"] for item in (await client.get("/follow-ups")).json()["items"]]


async def test_note_keeps_its_line_breaks(client, referral):
    response = await set_rep_note(client, referral, " Visited.\r\nWants a quote. ")

    assert response.json()["repNote"] == "Visited.\nWants a quote."


async def test_note_over_the_limit_is_refused(client, referral):
    response = await set_rep_note(client, referral, "a" * 2001)

    assert response.json()["fieldErrors"] == {
        "repNote": "Use at most 2000 characters. This has 2001."
    }


async def test_note_of_another_reps_referral_cannot_be_set(client, factory, other_rep):
    response = await set_rep_note(client, await factory.create_referral(other_rep), "Visited.")

    assert response.status_code == 404


async def test_follow_up_time_is_stored(client, referral, tomorrow):
    response = await set_follow_up(client, referral, tomorrow.isoformat())

    assert datetime.fromisoformat(response.json()["followUpAt"]) == tomorrow


async def test_null_clears_the_follow_up(client, factory, rep, tomorrow):
    referral = await factory.create_referral(rep, follow_up_at=tomorrow)

    response = await set_follow_up(client, referral, None)

    assert response.json()["followUpAt"] is None


@pytest.mark.parametrize(
    "follow_up_at", ["2020-01-01T10:00:00+05:30", "9999-12-31T23:59:59-12:00", "2099-01-01T10:00"]
)
async def test_past_distant_or_zoneless_follow_up_is_refused(client, referral, follow_up_at):
    response = await set_follow_up(client, referral, follow_up_at)

    assert list(response.json()["fieldErrors"]) == ["followUpAt"]


async def test_upcoming_follow_ups_are_listed_soonest_first(client, factory, rep, tomorrow):
    await factory.create_referral(rep, lead_name="Kabir", follow_up_at=tomorrow + timedelta(days=1))
    await factory.create_referral(rep, lead_name="Rohan", follow_up_at=tomorrow)

    assert await list_upcoming_lead_names(client) == ["Rohan", "Kabir"]


async def test_elapsed_follow_up_is_not_upcoming(client, factory, rep, clock, tomorrow):
    await factory.create_referral(rep, follow_up_at=tomorrow)

    clock.advance_time(timedelta(days=2))

    assert await list_upcoming_lead_names(client) == []


@pytest.mark.parametrize("status", ["sold", "lost"])
async def test_closed_referral_has_no_upcoming_follow_up(client, factory, rep, tomorrow, status):
    await factory.create_referral(rep, status=status, follow_up_at=tomorrow)

    assert await list_upcoming_lead_names(client) == []
