"""Reads what a real API process and worker write, with their most verbose flags."""

import json
from uuid import uuid4

import pytest
from sqlalchemy import text

from dev.factory import CUSTOMER_NAME, CUSTOMER_PHONE, LEAD_PHONE
from dev.polling import wait_until
from dev.processes import (
    ProcessLauncher,
    build_loopback_url,
    build_storage_environment,
    find_free_port,
)
from tests.live_server import create_live_client
from tests.main_flow import MainFlow
from tests.messages.helpers import deliver_sms

CONTACT = {"name": CUSTOMER_NAME, "phone": CUSTOMER_PHONE}


class FakeInboxes:
    def __init__(self, fakes, client):
        self._fakes = fakes
        self._client = client

    async def list_email_bodies(self, recipient):
        return [email["body"] for email in await self._fakes.email.list_emails(recipient)]

    async def list_sms_bodies(self, recipient):
        return [sms["body"] for sms in await self._fakes.sms.list_sms(recipient)]

    async def deliver_sms(self, sender, recipient, body):
        await deliver_sms(self._client, body, sender=sender, recipient=recipient)


@pytest.fixture(scope="module")
def launcher(storage_settings, tmp_path_factory, api_port):
    environment = build_storage_environment(storage_settings)
    environment["PUBLIC_URL"] = build_loopback_url(api_port)
    return ProcessLauncher(environment, tmp_path_factory.mktemp("logs"))


@pytest.fixture(scope="module")
def api_port():
    return find_free_port()


@pytest.fixture(scope="module")
def api(launcher, api_port):
    with launcher.start_api(api_port, "--log-level", "trace", "--access-log") as process:
        process.wait_until_ready(build_loopback_url(api_port))
        yield process


@pytest.fixture(scope="module")
def worker(launcher):
    with launcher.start_worker("worker", "--loglevel", "debug", concurrency=1) as process:
        yield process


@pytest.fixture
async def live_client(api, api_port, client):
    async with create_live_client(build_loopback_url(api_port)) as live_client:
        live_client.headers = client.headers
        yield live_client


@pytest.fixture
async def violated_constraints(runtime):
    """Makes PostgreSQL refuse two writes, with an error message that quotes the whole row."""
    conditions_by_table = {
        "contacts": "source <> 'manual'",
        "outbound_sms": f"lease_expires_at IS NULL OR recipient <> '{CUSTOMER_PHONE}'",
    }
    for table, condition in conditions_by_table.items():
        await runtime.execute(text(f"ALTER TABLE {table} ADD CONSTRAINT fault CHECK ({condition})"))
    yield
    for table in conditions_by_table:
        await runtime.execute(text(f"ALTER TABLE {table} DROP CONSTRAINT fault"))


@pytest.fixture
async def failed_response(live_client, violated_constraints):
    return await live_client.post("/contacts", json=CONTACT)


@pytest.fixture
async def partly_failed_batch(live_client, worker, violated_constraints):
    recipients = [CONTACT, {"phone": LEAD_PHONE}]
    batch = {"id": str(uuid4()), "type": "referral", "body": "{link}", "recipients": recipients}
    (await live_client.post("/request-batches", json=batch)).raise_for_status()


async def wait_for_error_entry(process, **fields):
    async def find_entry():
        entries = [json.loads(line) for line in process.log_path.read_text().splitlines()]
        expected_items = (fields | {"level": "error"}).items()
        return next((entry for entry in entries if expected_items <= entry.items()), None)

    return await wait_until(find_entry)


async def test_main_flow_logs_no_credential_or_personal_value(live_client, api, worker, fakes):
    flow = MainFlow(live_client, FakeInboxes(fakes, live_client))

    await flow.run_steps()

    log = api.log_path.read_text() + worker.log_path.read_text()
    assert '"route": "/form"' in log
    assert flow.find_leaking_lines(log) == []


async def test_unhandled_error_returns_the_error_shape(failed_response):
    assert failed_response.status_code == 500
    assert failed_response.json() == {
        "code": "internal_server_error",
        "message": "Saakh is having trouble right now. Try again in a minute.",
        "fieldErrors": {},
    }


async def test_unhandled_error_is_logged_by_request_id_without_its_message(failed_response, api):
    entry = await wait_for_error_entry(api, request_id=failed_response.headers["X-Request-Id"])

    assert entry["exception"]["cause"]["type"] == "psycopg.errors.CheckViolation"
    assert CUSTOMER_PHONE not in api.log_path.read_text()


@pytest.mark.usefixtures("partly_failed_batch")
async def test_failed_task_is_logged_without_its_message(worker):
    entry = await wait_for_error_entry(worker, task_name="send_sms")

    assert entry["exception"]["cause"]["type"] == "psycopg.errors.CheckViolation"
    assert CUSTOMER_PHONE not in worker.log_path.read_text()


@pytest.mark.usefixtures("partly_failed_batch")
async def test_failed_row_does_not_block_the_rest_of_its_task(fakes):
    assert [sms["to"] for sms in await wait_until(fakes.sms.list_sms)] == [LEAD_PHONE]
