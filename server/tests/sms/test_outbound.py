import asyncio
from datetime import timedelta
from itertools import permutations

import pytest
from sqlalchemy import select

from dev.fakes.sms import SmsBehavior
from saakh.hashing import compute_hmac
from saakh.models.sms import OptOut, OutboundSms, SmsFailureReason, SmsStatus
from saakh.sms.outbound import record_delivery_status
from saakh.sms.tasks import fail_sms_with_expired_lease, requeue_unclaimed_sms, send_sms

UNKNOWN = (SmsStatus.FAILED, SmsFailureReason.UNKNOWN_RESULT)
SENT = (SmsStatus.SENT, None)
UNDELIVERED = (SmsStatus.FAILED, SmsFailureReason.UNDELIVERED)
DELIVERED = (SmsStatus.DELIVERED, None)
OUTCOMES_BY_PRECEDENCE = [UNKNOWN, SENT, UNDELIVERED, DELIVERED]


@pytest.fixture
async def sms(factory, rep):
    return await factory.create_sms(rep)


async def get_outcome(runtime):
    return (await runtime.execute(select(OutboundSms.status, OutboundSms.failure_reason))).one()


async def test_task_delivered_twice_sends_one_text(runtime, sms, fakes):
    await asyncio.gather(send_sms(runtime, sms.id), send_sms(runtime, sms.id))

    assert len(await fakes.sms.list_sms()) == 1


@pytest.mark.parametrize(
    ("behavior", "expected"),
    [
        (SmsBehavior.ACCEPT, SENT),
        (SmsBehavior.REJECT, (SmsStatus.FAILED, SmsFailureReason.REJECTED)),
        (SmsBehavior.LOSE_RESPONSE, UNKNOWN),
        (SmsBehavior.UNAVAILABLE, (SmsStatus.QUEUED, None)),
    ],
)
async def test_gateway_result_sets_the_status(runtime, sms, fakes, behavior, expected):
    await fakes.sms.set_behavior(behavior)

    await send_sms(runtime, sms.id)

    assert await get_outcome(runtime) == expected


@pytest.mark.parametrize("behavior", [SmsBehavior.UNAVAILABLE, SmsBehavior.LOSE_RESPONSE])
async def test_recovery_after_a_gateway_fault_yields_one_text(
    runtime, sms, fakes, clock, run_tasks, behavior
):
    await fakes.sms.set_behavior(behavior)
    await send_sms(runtime, sms.id)
    await fakes.sms.set_behavior(SmsBehavior.ACCEPT)
    clock.advance_time(timedelta(minutes=5))

    await requeue_unclaimed_sms(runtime)
    await run_tasks()

    assert len(await fakes.sms.list_sms()) == 1


async def test_expired_lease_fails_the_text_with_an_unknown_result(runtime, factory, rep):
    await factory.create_sms(rep, lease_expires_at=runtime.now)

    await fail_sms_with_expired_lease(runtime)

    assert await get_outcome(runtime) == UNKNOWN


async def test_opt_out_blocks_a_text_that_is_already_queued(runtime, sms, factory, fakes):
    await factory.insert_row(OptOut, phone_hmac=compute_hmac(runtime.settings, sms.recipient))

    await send_sms(runtime, sms.id)

    assert await fakes.sms.list_sms() == []


@pytest.mark.parametrize("outcomes", list(permutations(OUTCOMES_BY_PRECEDENCE, 2)))
async def test_status_only_moves_forward(runtime, sms, outcomes):
    async with runtime.begin() as transaction:
        for status, failure_reason in outcomes:
            await record_delivery_status(transaction, sms.id, status, failure_reason)

    assert await get_outcome(runtime) == max(outcomes, key=OUTCOMES_BY_PRECEDENCE.index)
