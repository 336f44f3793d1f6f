"""Each test blocks a real process on a table lock, sends SIGTERM, and then releases the lock."""

import asyncio

import httpx
import pytest
from sqlalchemy import text

from dev.factory import CUSTOMER_NAME, CUSTOMER_PHONE
from dev.polling import wait_until
from dev.processes import (
    ProcessLauncher,
    build_loopback_url,
    build_storage_environment,
    find_free_port,
)
from saakh.providers.task_queue import CeleryTaskQueue
from saakh.sms.outbound import SEND_SMS_TASK
from tests.live_server import create_live_client

COUNT_BLOCKED_QUERIES = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def launcher(settings, tmp_path):
    return ProcessLauncher(build_storage_environment(settings), tmp_path)


@pytest.fixture
def stop_when_blocked(runtime):
    async def count_blocked_queries():
        return (await runtime.execute(COUNT_BLOCKED_QUERIES)).scalar()

    async def stop_when_blocked(process):
        await wait_until(count_blocked_queries)
        await asyncio.to_thread(process.stop_process)

    return stop_when_blocked


async def test_api_finishes_a_request_in_progress(launcher, runtime, client, stop_when_blocked):
    async def is_refusing_requests():
        try:
            await live_client.get("/health")
        except httpx.TransportError:
            return True
        return False

    port = find_free_port()
    contact = {"name": CUSTOMER_NAME, "phone": CUSTOMER_PHONE}
    with launcher.start_api(port) as api:
        api.wait_until_ready(build_loopback_url(port))
        async with create_live_client(build_loopback_url(port)) as live_client:
            async with runtime.begin() as transaction:
                await transaction.execute(text("LOCK TABLE contacts"))
                request = asyncio.create_task(
                    live_client.post("/contacts", json=contact, headers=client.headers)
                )
                shutdown = asyncio.create_task(stop_when_blocked(api))
                await wait_until(is_refusing_requests)
            response, _ = await asyncio.gather(request, shutdown)

    assert response.status_code == 201


async def test_worker_finishes_a_task_in_progress(
    launcher, runtime, factory, rep, fakes, stop_when_blocked
):
    async def is_shutting_down():
        return "Warm shutdown" in worker.log_path.read_text()

    sms = await factory.create_sms(rep)
    with launcher.start_worker("worker", concurrency=1) as worker:
        async with runtime.begin() as transaction:
            await transaction.execute(text("LOCK TABLE outbound_sms"))
            await CeleryTaskQueue(runtime.settings).enqueue_task(SEND_SMS_TASK, [sms.id])
            shutdown = asyncio.create_task(stop_when_blocked(worker))
            await wait_until(is_shutting_down)
        await shutdown

    assert len(await fakes.sms.list_sms()) == 1
