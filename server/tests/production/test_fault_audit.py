"""The audit of `npm run test:faults` must be able to fail."""

from uuid import uuid4

import pytest

from dev.factory import LEAD_PHONE
from dev.faults.audit import count_violations
from dev.faults.workload import Workload
from saakh.providers.payout import TransferRequest


@pytest.fixture
async def workload(anonymous_client, runtime):
    workload = Workload(anonymous_client, [runtime.settings.public_url])
    await workload.create_jobs(runtime, job_count=1)
    await workload.run_job(workload.jobs[0])
    return workload


@pytest.fixture
def find_violations(runtime, fakes, workload):
    async def find_violations():
        counts = await count_violations(runtime, fakes, workload)
        return {name for name, count in counts.items() if count}

    return find_violations


async def test_finished_job_has_no_violation(find_violations, run_tasks):
    await run_tasks()

    assert await find_violations() == set()


async def test_unprocessed_job_is_reported(find_violations):
    expected = {"acknowledged writes lost", "payouts or texts left processing"}

    assert await find_violations() == expected


async def test_second_text_to_a_number_is_reported(find_violations, fakes):
    for _ in range(2):
        await fakes.sms.send_sms(uuid4(), "SAAKH", LEAD_PHONE, "Hello")

    assert "duplicate texts" in await find_violations()


async def test_second_transfer_of_a_payout_is_reported(find_violations, workload, fakes):
    request = TransferRequest(funding_account_id="a", payee_name="F", payee_upi="f@ybl", amount=100)
    for attempt_number in (1, 2):
        await fakes.payout.submit_payout(workload.jobs[0].payout_id, attempt_number, request)

    assert "duplicate transfers" in await find_violations()
