import asyncio
from contextlib import AsyncExitStack

import pytest

from dev.fakes.payout import PayoutBehavior
from saakh.payouts.tasks import process_payout_attempt


@pytest.fixture(autouse=True)
async def open_connections(runtime):
    """Fill the pools. Otherwise the first call commits while the others are still connecting."""
    async with AsyncExitStack() as exit_stack:
        for _ in range(runtime.settings.database_pool_size):
            await exit_stack.enter_async_context(runtime.read_pool.connect())
            await exit_stack.enter_async_context(runtime.write_pool.connect())


async def test_20_concurrent_pay_calls_make_one_transfer(payout, client, run_tasks):
    responses = await asyncio.gather(*(payout.start_payment() for _ in range(20)))
    await run_tasks()

    assert {response.status_code for response in responses} == {200}
    transfers = (await client.get("/dev/transfers")).json()
    assert transfers == [{"payoutId": str(payout.id), "amount": 50_000}]


async def test_task_delivered_twice_makes_one_transfer(payout, runtime, task_queue, fakes):
    await payout.start_payment()
    [(_, attempt_id)] = task_queue.pending_tasks

    await asyncio.gather(*(process_payout_attempt(runtime, attempt_id) for _ in range(2)))

    assert await payout.get_status() == "paid"
    assert len(await fakes.payout.list_transfers()) == 1


async def test_retry_after_a_failure_makes_one_transfer(payout, attempt_payment, run_tasks, fakes):
    await attempt_payment(PayoutBehavior.FAIL)

    await asyncio.gather(payout.retry_payment(), payout.retry_payment())
    await run_tasks()

    attempts = (await payout.get_detail())["attempts"]
    assert [attempt["status"] for attempt in attempts] == ["paid", "failed"]
    assert len(await fakes.payout.list_transfers()) == 1


@pytest.mark.parametrize("is_pay_first", [True, False])
@pytest.mark.parametrize("action", ["record_manual_payment", "cancel_payout"])
async def test_pay_racing_with_another_action_leaves_one_outcome(
    payout, run_tasks, fakes, action, is_pay_first
):
    if is_pay_first:
        _, response = await asyncio.gather(payout.start_payment(), getattr(payout, action)())
    else:
        response, _ = await asyncio.gather(getattr(payout, action)(), payout.start_payment())
    await run_tasks()

    transfer_count = len(await fakes.payout.list_transfers())
    assert (response.status_code, transfer_count) in [(200, 0), (409, 1)]


async def test_pay_racing_with_undoing_the_sale_leaves_one_outcome(
    payout, client, referral, run_tasks, fakes
):
    status_path = f"/referrals/{referral.id}/status"
    sale_payout = (await client.put(status_path, json={"status": "sold"})).json()["payouts"][1]

    _, response = await asyncio.gather(
        client.post(f"/payouts/{sale_payout['id']}/pay"),
        client.put(status_path, json={"status": "contacted"}),
    )
    await run_tasks()

    transfer_count = len(await fakes.payout.list_transfers())
    assert (response.status_code, transfer_count) in [(200, 0), (409, 1)]
