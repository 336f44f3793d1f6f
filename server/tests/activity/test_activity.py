import pytest

from saakh.models.activity import ActivityKind
from tests.messages.helpers import get_unread_counts


async def list_activities(client):
    return (await client.get("/activities")).json()["items"]


async def test_new_entries_count_as_unread(client, create_activity):
    await create_activity()
    await create_activity()

    assert await get_unread_counts(client) == {"messageCount": 0, "activityCount": 2}


async def test_marking_an_entry_read_covers_older_entries_only(client, create_activity):
    for title in ("First", "Second", "Third"):
        await create_activity(title=title)
    _, second_entry, _ = await list_activities(client)

    await client.post(f"/activities/{second_entry['id']}/read")

    entries = [(entry["title"], entry["isRead"]) for entry in await list_activities(client)]
    assert entries == [("Third", False), ("Second", True), ("First", True)]


async def test_entry_about_a_referral_links_to_it(client, create_activity, factory, rep):
    referral = await factory.create_referral(rep)
    await create_activity(ActivityKind.PAYOUT_FAILED, referral_id=referral.id)

    [entry] = await list_activities(client)

    assert entry["url"] == f"saakh://referrals/{referral.id}"


@pytest.mark.parametrize("kind", ActivityKind)
async def test_every_kind_has_a_deep_link(client, create_activity, kind):
    await create_activity(kind)

    [entry] = await list_activities(client)

    assert entry["url"].startswith("saakh://")


async def test_another_reps_entry_is_not_found(client, create_activity, create_client, other_rep):
    await create_activity()
    [entry] = await list_activities(client)
    other_client = await create_client(other_rep)

    assert await list_activities(other_client) == []
    assert (await other_client.post(f"/activities/{entry['id']}/read")).status_code == 404
