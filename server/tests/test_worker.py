from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from saakh.models.sms import OutboundSms
from saakh.providers.sms import SmsResultUnknownError
from saakh.sms.outbound import SEND_SMS_TASK
from saakh.sms.tasks import IS_UNCLAIMED
from saakh.worker import process_rows


class TimingOutSmsProvider:
    def __init__(self, clock):
        self._clock = clock

    async def send_sms(self, sms_id, sender, recipient, body):
        self._clock.advance_time(timedelta(seconds=11))
        raise SmsResultUnknownError


@pytest.fixture
def providers(providers, clock):
    return replace(providers, sms=TimingOutSmsProvider(clock))


async def test_rows_past_the_batch_time_limit_stay_unclaimed(runtime, factory, rep):
    sms_ids = [(await factory.create_sms(rep)).id for _ in range(3)]

    await process_rows(runtime, SEND_SMS_TASK, sms_ids)

    result = await runtime.execute(select(OutboundSms.id).where(IS_UNCLAIMED))
    assert result.scalars().all() == sms_ids[2:]
