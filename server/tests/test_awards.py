import asyncio

import pytest
from sqlalchemy import select

from dev.fakes.directory import DirectoryBehavior
from saakh.activity.recording import record_activity
from saakh.awards.metrics import count_metrics
from saakh.awards.rules import replace_award_rules
from saakh.awards.tasks import enqueue_pending_award_checks, refresh_award_rules, run_award_check
from saakh.models.activity import Activity, ActivityKind
from saakh.providers.directory import AwardDefinition

NEW_RULE = AwardDefinition(
    code="first_star", name="First star", description="", metric="five_star_count", threshold=1
)
SELECT_AWARD_TITLES = select(Activity.title).where(Activity.kind == ActivityKind.AWARD_EARNED)


@pytest.fixture(autouse=True)
async def load_award_rules(runtime):
    await refresh_award_rules(runtime)


@pytest.fixture
def receive_endorsement(factory, runtime, rep):
    async def receive_endorsement(**values):
        await factory.create_endorsement(rep, **values)
        async with runtime.begin() as transaction:
            kind = ActivityKind.ENDORSEMENT_RECEIVED
            await record_activity(transaction, rep.id, kind, title="New endorsement", body="")

    return receive_endorsement


async def list_award_codes(client, group):
    return [award["code"] for award in (await client.get("/awards")).json()[group]]


async def replace_rules(runtime, definitions):
    async with runtime.begin() as transaction:
        await replace_award_rules(transaction, definitions)


async def test_reaching_a_threshold_grants_the_award(client, receive_endorsement, run_tasks):
    await receive_endorsement()
    await run_tasks()

    assert await list_award_codes(client, "earned") == ["first_endorsement"]


async def test_award_is_invisible_to_another_rep(
    create_client, other_rep, receive_endorsement, run_tasks
):
    await receive_endorsement()
    await run_tasks()

    assert await list_award_codes(await create_client(other_rep), "earned") == []


async def test_concurrent_checks_announce_an_award_once(runtime, receive_endorsement, task_queue):
    await receive_endorsement()
    await receive_endorsement()

    await asyncio.gather(
        *(run_award_check(runtime, check_id) for _, check_id in task_queue.pending_tasks)
    )

    titles = (await runtime.execute(SELECT_AWARD_TITLES)).scalars().all()
    assert titles == ["New award: First endorsement"]


async def test_award_is_granted_during_a_directory_outage(
    client, fakes, receive_endorsement, run_tasks
):
    await fakes.directory.set_behavior(DirectoryBehavior.REFUSE)

    await receive_endorsement()
    await run_tasks()

    assert await list_award_codes(client, "earned") == ["first_endorsement"]


async def test_check_whose_task_was_lost_is_enqueued_again(
    client, runtime, receive_endorsement, run_tasks, task_queue
):
    await receive_endorsement()
    task_queue.pending_tasks.clear()

    await enqueue_pending_award_checks(runtime)
    await run_tasks()

    assert await list_award_codes(client, "earned") == ["first_endorsement"]


async def test_nearest_upcoming_award_is_first(client, receive_endorsement, run_tasks):
    for _ in range(3):
        await receive_endorsement()
    await run_tasks()

    award = (await client.get("/awards")).json()["upcoming"][0]

    assert (award["code"], award["progress"], award["threshold"]) == ("endorsements_10", 3, 10)


async def test_new_rule_is_applied_to_earlier_endorsements(
    client, factory, rep, runtime, run_tasks
):
    await factory.create_endorsement(rep, rating=5)

    await replace_rules(runtime, [NEW_RULE])
    await enqueue_pending_award_checks(runtime)
    await run_tasks()

    assert await list_award_codes(client, "earned") == ["first_star"]


async def test_unchanged_rules_cause_no_checks(rep, runtime, task_queue):
    await refresh_award_rules(runtime)
    await enqueue_pending_award_checks(runtime)

    assert task_queue.pending_tasks == []


async def test_dropped_rule_is_no_longer_offered(client, runtime):
    await replace_rules(runtime, [NEW_RULE])

    assert await list_award_codes(client, "upcoming") == ["first_star"]


async def test_earned_award_outlives_its_rule(client, runtime, receive_endorsement, run_tasks):
    await receive_endorsement()
    await run_tasks()

    await replace_rules(runtime, [])

    assert await list_award_codes(client, "earned") == ["first_endorsement"]


async def test_five_star_count_excludes_lower_ratings(factory, rep, runtime):
    await factory.create_endorsement(rep, rating=5)
    await factory.create_endorsement(rep, rating=4)

    assert (await count_metrics(runtime, rep.id))["five_star_count"] == 1


@pytest.mark.parametrize(
    ("values", "expected_count"),
    [
        ({}, 1),
        ({"request_id": None}, 0),
        ({"is_duplicate": True}, 0),
        ({"is_self_referred": True}, 0),
    ],
)
async def test_referral_counts_only_as_a_new_lead_from_a_form(
    factory, rep, runtime, values, expected_count
):
    request = await factory.create_request(rep, type="referral")
    await factory.create_referral(rep, **{"request_id": request.id, **values})

    assert (await count_metrics(runtime, rep.id))["referral_count"] == expected_count


@pytest.mark.parametrize(
    ("status", "method", "expected_count"),
    [("paid", "provider", 1), ("paid", "cash", 0), ("failed", "provider", 0)],
)
async def test_payout_counts_only_when_the_provider_paid_it(
    factory, rep, runtime, status, method, expected_count
):
    await factory.create_payout(await factory.create_referral(rep), status=status, method=method)

    assert (await count_metrics(runtime, rep.id))["paid_payout_count"] == expected_count
