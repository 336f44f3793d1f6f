from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.fakes.directory import DirectoryBehavior
from saakh.companies.sync import sync_company_link
from saakh.companies.tasks import enqueue_due_link_syncs, requeue_link_withdrawals
from saakh.models.activity import Activity
from saakh.models.company import CompanyLinkStatus

SURYODAY = {"companyId": "suryoday"}


@pytest.fixture
async def link_id(client, run_tasks):
    response = await client.post("/company-link", json=SURYODAY)
    await run_tasks()
    return response.json()["id"]


@pytest.fixture
def decide_link(client, run_tasks, link_id):
    async def decide_link(status):
        await client.put(f"/dev/company-links/{link_id}", json={"status": status})
        await run_tasks()

    return decide_link


@pytest.fixture
def sync_links_after(clock, runtime, run_tasks):
    async def sync_links_after(duration):
        clock.advance_time(duration)
        await enqueue_due_link_syncs(runtime)
        await run_tasks()

    return sync_links_after


async def get_link_status(client):
    return (await client.get("/company-link")).json()["status"]


async def list_activity_titles(runtime):
    return (await runtime.execute(select(Activity.title))).scalars().all()


async def test_directory_receives_the_reps_name_and_public_page(link_id, fakes, rep, settings):
    [request] = (await fakes.directory.list_link_requests()).values()

    assert request.rep_name == rep.name
    assert request.profile_url == f"{settings.public_url}/reps/{rep.slug}"


@pytest.mark.parametrize(
    ("status", "expected_title"),
    [
        ("connected", "You're connected to Suryoday"),
        ("rejected", "Suryoday declined your connection"),
    ],
)
async def test_decision_appears_once_in_activity(
    client, runtime, decide_link, status, expected_title
):
    await decide_link(status)
    await client.post("/company-link/refresh")

    assert await list_activity_titles(runtime) == [expected_title]


async def test_refresh_returns_the_directorys_decision(client, fakes, link_id):
    await fakes.directory.set_link_status(link_id, CompanyLinkStatus.CONNECTED)

    assert (await client.post("/company-link/refresh")).json()["status"] == "connected"


async def test_poll_finds_an_approval(client, fakes, link_id, sync_links_after):
    await fakes.directory.set_link_status(link_id, CompanyLinkStatus.CONNECTED)

    await sync_links_after(timedelta(minutes=5))

    assert await get_link_status(client) == "connected"


async def test_link_is_polled_once_per_interval(link_id, sync_links_after, runtime, task_queue):
    await sync_links_after(timedelta(minutes=5))

    await enqueue_due_link_syncs(runtime)

    assert task_queue.pending_tasks == []


async def test_daily_poll_finds_that_the_company_ended_the_connection(
    client, fakes, link_id, decide_link, sync_links_after
):
    await decide_link("connected")
    await fakes.directory.set_link_status(link_id, CompanyLinkStatus.REJECTED)

    await sync_links_after(timedelta(days=1))

    assert await get_link_status(client) == "rejected"


async def test_poll_submits_a_link_whose_task_was_lost(client, fakes, task_queue, sync_links_after):
    await client.post("/company-link", json=SURYODAY)
    task_queue.pending_tasks.clear()

    await sync_links_after(timedelta(minutes=5))

    assert len(await fakes.directory.list_link_requests()) == 1


async def test_poll_recovers_after_the_directory_refused_it(
    client, fakes, link_id, sync_links_after
):
    await fakes.directory.set_link_status(link_id, CompanyLinkStatus.CONNECTED)
    await fakes.directory.set_behavior(DirectoryBehavior.REFUSE)
    await sync_links_after(timedelta(minutes=5))
    await fakes.directory.set_behavior(DirectoryBehavior.RESPOND)

    await sync_links_after(timedelta(minutes=5))

    assert await get_link_status(client) == "connected"


@pytest.mark.parametrize(
    ("decision", "stale_status"),
    [("connected", "pending"), ("rejected", "pending"), ("rejected", "connected")],
)
async def test_stale_status_does_not_undo_a_decision(client, decide_link, decision, stale_status):
    await decide_link(decision)

    await decide_link(stale_status)

    assert await get_link_status(client) == decision


async def test_rejected_rep_can_ask_again(client, decide_link):
    await decide_link("rejected")

    await client.post("/company-link", json=SURYODAY)

    assert (await client.post("/company-link/refresh")).json()["status"] == "pending"


async def test_approval_of_a_cancelled_request_does_not_connect_a_new_one(client, decide_link):
    await client.delete("/company-link")
    await client.post("/company-link", json=SURYODAY)

    await decide_link("connected")

    assert await get_link_status(client) == "pending"


async def test_approval_in_flight_during_a_disconnect_is_ignored(client, runtime, link_id):
    class DisconnectingDirectory:
        async def submit_link_request(self, link_id, request):
            await client.delete("/company-link")
            return CompanyLinkStatus.CONNECTED

    await sync_company_link(runtime, DisconnectingDirectory(), link_id)

    assert (await client.get("/company-link")).json() is None
    assert await list_activity_titles(runtime) == []


async def test_withdrawal_reaches_the_directory_after_an_outage(
    client, fakes, link_id, runtime, run_tasks
):
    await fakes.directory.set_behavior(DirectoryBehavior.REFUSE)
    await client.delete("/company-link")
    await run_tasks()
    await fakes.directory.set_behavior(DirectoryBehavior.RESPOND)

    await requeue_link_withdrawals(runtime)
    await run_tasks()

    assert await fakes.directory.list_link_requests() == {}


async def test_delivered_withdrawal_is_not_repeated(
    client, link_id, runtime, run_tasks, task_queue
):
    await client.delete("/company-link")
    await run_tasks()

    await requeue_link_withdrawals(runtime)

    assert task_queue.pending_tasks == []
