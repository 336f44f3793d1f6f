"""One case per fault. payouts/test_reconciliation.py and sms/test_outbound.py have the others."""

import asyncio
import json
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from websockets import CloseCode, connect

from dev.factory import CUSTOMER_NAME, CUSTOMER_PHONE
from dev.fakes.payout import FakePayoutProvider
from dev.fakes.sms import FakeSmsProvider
from dev.processes import LOOPBACK_HOST, find_free_port
from dev.services import delete_redis_keys, terminate_database_connections
from saakh.payouts.tasks import reconcile_payouts
from saakh.providers.task_queue import CeleryTaskQueue
from saakh.runtime import Runtime
from saakh.sms.tasks import fail_sms_with_expired_lease, requeue_unclaimed_sms
from tests.live_server import TIMEOUT_SECONDS, serve_app
from tests.messages.helpers import list_messages, send_message

CONTACT = {"name": CUSTOMER_NAME, "phone": CUSTOMER_PHONE}


class InterruptedSmsProvider(FakeSmsProvider):
    """Calls `inject_fault` once the gateway has accepted a text."""

    def __init__(self, store, inject_fault):
        super().__init__(store)
        self._inject_fault = inject_fault

    async def send_sms(self, *arguments):
        await super().send_sms(*arguments)
        self._inject_fault()


class InterruptedPayoutProvider(FakePayoutProvider):
    """Calls `inject_fault` once the gateway has made a transfer."""

    def __init__(self, store, inject_fault):
        super().__init__(store)
        self._inject_fault = inject_fault

    async def submit_payout(self, *arguments):
        result = await super().submit_payout(*arguments)
        self._inject_fault()
        return result


def kill_task():
    raise asyncio.CancelledError


@pytest.fixture
def terminate_connections(settings):
    return lambda: terminate_database_connections(settings)


@pytest.fixture
async def referral(factory, rep):
    return await factory.create_referral(rep)


@pytest.fixture
def run_recovery(runtime, providers, clock, run_tasks):
    async def run_recovery():
        """Restore the providers, let every lease expire, and run the periodic tasks."""
        runtime.providers = providers
        clock.advance_time(timedelta(minutes=2))
        for task in (requeue_unclaimed_sms, fail_sms_with_expired_lease, reconcile_payouts):
            await task(runtime)
        await run_tasks()

    return run_recovery


@pytest.fixture
def get_sms_outcome(client, referral, fakes):
    async def get_sms_outcome():
        [message] = await list_messages(client, referral)
        return message["failureReason"] or message["status"], len(await fakes.sms.list_sms())

    return get_sms_outcome


@pytest.fixture
async def redis_outage(app, runtime, settings, providers):
    """Gives the API a runtime that cannot reach Redis. `runtime` stays healthy, as the worker's."""
    redis_url = f"redis://{LOOPBACK_HOST}:{find_free_port()}"
    outage_settings = settings.model_copy(update={"redis_url": redis_url})
    task_queue = CeleryTaskQueue(outage_settings)
    app.state.runtime = Runtime(outage_settings, replace(providers, task_queue=task_queue))
    yield
    await app.state.runtime.close()


async def test_message_repeated_after_the_api_died_before_enqueueing_is_sent_once(
    client, referral, task_queue, run_recovery, get_sms_outcome
):
    message_id = uuid4()
    await send_message(client, referral, message_id=message_id)
    task_queue.pending_tasks.clear()

    await send_message(client, referral, message_id=message_id)
    await run_recovery()

    assert await get_sms_outcome() == ("sent", 1)


async def test_text_is_not_repeated_after_the_worker_died_while_sending(
    client, referral, runtime, fakes, run_tasks, run_recovery, get_sms_outcome
):
    await send_message(client, referral)
    provider = InterruptedSmsProvider(fakes.store, kill_task)
    runtime.providers = replace(runtime.providers, sms=provider)
    with pytest.raises(asyncio.CancelledError):
        await run_tasks()

    await run_recovery()

    assert await get_sms_outcome() == ("unknown_result", 1)


async def test_session_survives_the_loss_of_redis_keys(client, settings):
    delete_redis_keys(settings)

    assert (await client.get("/profile")).status_code == 200


@pytest.mark.usefixtures("redis_outage")
async def test_message_accepted_in_a_redis_outage_is_sent_afterwards(
    client, referral, run_recovery, get_sms_outcome
):
    (await send_message(client, referral)).raise_for_status()

    await run_recovery()

    assert await get_sms_outcome() == ("sent", 1)


@pytest.mark.usefixtures("redis_outage")
@pytest.mark.parametrize(("path", "expected"), [("/health", 200), ("/ready", 503)])
async def test_only_the_readiness_check_reports_a_redis_outage(client, path, expected):
    assert (await client.get(path)).status_code == expected


async def test_terminated_connections_cost_one_503_and_no_session(client, terminate_connections):
    await asyncio.gather(*(client.get("/profile") for _ in range(3)))
    terminate_connections()

    assert [(await client.get("/profile")).status_code for _ in range(3)] == [503, 200, 200]


async def test_socket_is_told_to_reconnect_and_not_to_sign_out_in_a_database_outage(
    app, client, terminate_connections
):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    await client.get("/profile")
    terminate_connections()

    async with serve_app(app) as address, connect(f"ws://{address}/events", proxy=None) as socket:
        await socket.send(json.dumps({"token": token}))
        await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)

    assert socket.close_code == CloseCode.TRY_AGAIN_LATER


async def test_write_is_not_acknowledged_if_its_commit_fails(
    client, runtime, terminate_connections
):
    engine = runtime.write_pool.engine.sync_engine
    event.listen(engine, "commit", lambda connection: terminate_connections(), once=True)

    assert (await client.post("/contacts", json=CONTACT)).status_code == 503


async def test_text_is_sent_after_an_idle_worker_lost_its_connections(
    client, referral, terminate_connections, run_tasks, run_recovery, fakes
):
    await send_message(client, referral)
    terminate_connections()
    with pytest.raises(OperationalError):
        await run_tasks()

    await run_recovery()

    assert len(await fakes.sms.list_sms()) == 1


async def test_text_is_not_repeated_if_its_result_cannot_be_stored(
    client, referral, runtime, fakes, terminate_connections, run_tasks, run_recovery
):
    await send_message(client, referral)
    provider = InterruptedSmsProvider(fakes.store, terminate_connections)
    runtime.providers = replace(runtime.providers, sms=provider)
    with pytest.raises(OperationalError):
        await run_tasks()

    await run_recovery()

    assert len(await fakes.sms.list_sms()) == 1


async def test_transfer_is_not_repeated_if_its_result_cannot_be_stored(
    client, referral, runtime, factory, fakes, terminate_connections, run_tasks, run_recovery
):
    payout = await factory.create_payout(referral)
    await client.put("/payout-account", json={"upiId": "priya@okaxis"})
    await client.post(f"/payouts/{payout.id}/pay")
    provider = InterruptedPayoutProvider(fakes.store, terminate_connections)
    runtime.providers = replace(runtime.providers, payout=provider)
    with pytest.raises(OperationalError):
        await run_tasks()
    await runtime.read_pool.engine.dispose()

    await run_recovery()

    status = (await client.get(f"/payouts/{payout.id}")).json()["status"]
    assert (status, len(await fakes.payout.list_transfers())) == ("paid", 1)
