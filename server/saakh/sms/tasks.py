"""Sends queued texts at most once each, because SMS gateways have no idempotency key."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from saakh.models.sms import InboundSms, OutboundSms, SmsFailureReason, SmsStatus
from saakh.providers.sms import SmsGatewayUnavailableError, SmsRejectedError, SmsResultUnknownError
from saakh.runtime import AnyRow, Runtime
from saakh.sms.eligibility import find_opted_out_phones
from saakh.sms.outbound import SEND_SMS_TASK, record_delivery_status
from saakh.task_registry import TaskRegistry

LEASE_DURATION = timedelta(seconds=60)
RECOVERY_INTERVAL = timedelta(seconds=15)
RECOVERY_BATCH_SIZE = 1000
# Longer than any gateway keeps repeating a webhook.
INBOUND_ID_RETENTION = timedelta(days=30)

IS_QUEUED = OutboundSms.status == SmsStatus.QUEUED
IS_UNCLAIMED = IS_QUEUED & OutboundSms.lease_expires_at.is_(None)


async def send_sms(runtime: Runtime, sms_id: UUID) -> None:
    update_sms = update(OutboundSms).where(OutboundSms.id == sms_id)
    async with runtime.begin() as transaction:
        result = await transaction.execute(
            update_sms.where(IS_UNCLAIMED)
            .values(lease_expires_at=transaction.now + LEASE_DURATION)
            .returning(OutboundSms)
        )
        sms = result.first()
        if sms is None:
            return
        # A STOP that arrived after the text was queued still blocks it. The query is part of the
        # claim, so that its failure cannot leave a lease on a text that was never submitted.
        if await find_opted_out_phones(transaction, [sms.recipient]):
            await record_delivery_status(
                transaction, sms_id, SmsStatus.FAILED, SmsFailureReason.OPTED_OUT
            )
            return

    try:
        failure_reason = await submit_sms(runtime, sms)
    except SmsGatewayUnavailableError:
        async with runtime.begin() as transaction:
            await transaction.execute(update_sms.values(lease_expires_at=None))
        return

    status = SmsStatus.FAILED if failure_reason else SmsStatus.SENT
    async with runtime.begin() as transaction:
        await record_delivery_status(transaction, sms_id, status, failure_reason)


async def submit_sms(runtime: Runtime, sms: AnyRow) -> SmsFailureReason | None:
    if runtime.providers.sms is None:
        return SmsFailureReason.REJECTED
    try:
        await runtime.providers.sms.send_sms(sms.id, sms.sender, sms.recipient, sms.body)
    except SmsRejectedError:
        return SmsFailureReason.REJECTED
    except SmsResultUnknownError:
        return SmsFailureReason.UNKNOWN_RESULT
    return None


async def requeue_unclaimed_sms(runtime: Runtime) -> None:
    async with runtime.begin() as transaction:
        result = await transaction.execute(
            select(OutboundSms.id)
            .where(IS_UNCLAIMED, OutboundSms.created_at < transaction.now - RECOVERY_INTERVAL)
            .order_by(OutboundSms.created_at)
            .limit(RECOVERY_BATCH_SIZE)
        )
        for sms_id in result.scalars():
            transaction.enqueue_task(SEND_SMS_TASK, sms_id)


async def fail_sms_with_expired_lease(runtime: Runtime) -> None:
    async with runtime.begin() as transaction:
        result = await transaction.execute(
            select(OutboundSms.id).where(IS_QUEUED, OutboundSms.lease_expires_at < transaction.now)
        )
        for sms_id in result.scalars():
            await record_delivery_status(
                transaction, sms_id, SmsStatus.FAILED, SmsFailureReason.UNKNOWN_RESULT
            )


async def delete_old_inbound_sms_ids(runtime: Runtime) -> None:
    async with runtime.begin() as transaction:
        await transaction.execute(
            delete(InboundSms).where(InboundSms.created_at < transaction.now - INBOUND_ID_RETENTION)
        )


registry = TaskRegistry(
    row_tasks={SEND_SMS_TASK: send_sms},
    periodic_tasks={
        requeue_unclaimed_sms: RECOVERY_INTERVAL,
        fail_sms_with_expired_lease: RECOVERY_INTERVAL,
        delete_old_inbound_sms_ids: timedelta(hours=1),
    },
)
