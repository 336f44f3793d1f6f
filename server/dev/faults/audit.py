"""Compares the database with the providers' records and with what the API acknowledged."""

from collections import Counter
from http import HTTPStatus

from sqlalchemy import func, select

from dev.fakes import Fakes
from dev.faults.workload import Workload
from saakh.models.message import Message
from saakh.models.payout import Payout, PayoutStatus
from saakh.models.sms import OutboundSms, SmsStatus
from saakh.runtime import Runtime

COUNT_UNFINISHED_ROWS = select(
    select(func.count()).where(Payout.status == PayoutStatus.PROCESSING).scalar_subquery()
    + select(func.count()).where(OutboundSms.status == SmsStatus.QUEUED).scalar_subquery()
)
SELECT_PAID_PAYOUT_IDS = select(Payout.id).where(Payout.status == PayoutStatus.PAID)
SELECT_SENT_SMS_IDS = select(OutboundSms.id).where(OutboundSms.status == SmsStatus.SENT)


async def count_unfinished_rows(runtime: Runtime) -> int:
    return int((await runtime.execute(COUNT_UNFINISHED_ROWS)).scalar_one())


async def count_violations(runtime: Runtime, fakes: Fakes, workload: Workload) -> dict[str, int]:
    transfers = await fakes.payout.list_transfers()
    texts = await fakes.sms.list_sms()
    transferred_ids = {transfer["payoutId"] for transfer in transfers}
    paid_ids = set((await runtime.execute(SELECT_PAID_PAYOUT_IDS)).scalars())
    sent_ids = set(map(str, (await runtime.execute(SELECT_SENT_SMS_IDS)).scalars()))
    message_ids = set((await runtime.execute(select(Message.id))).scalars())
    return {
        "duplicate transfers": len(transfers) - len(transferred_ids),
        # Each lead and each referrer has a number of their own, and is owed one text.
        "duplicate texts": len(texts) - len({text["to"] for text in texts}),
        "payouts that differ from the gateway": len(set(map(str, paid_ids)) ^ transferred_ids),
        "sent texts that the gateway lacks": len(sent_ids - {text["id"] for text in texts}),
        "refused writes": 2 * len(workload.jobs) - len(workload.acknowledged_ids),
        "acknowledged writes lost": len(workload.acknowledged_ids - paid_ids - message_ids),
        "payouts or texts left processing": await count_unfinished_rows(runtime),
        "sign-outs": workload.response_counts[HTTPStatus.UNAUTHORIZED],
    }


async def count_outcomes(runtime: Runtime, fakes: Fakes) -> Counter[str]:
    submitted_ids = {text["id"] for text in await fakes.sms.list_sms()}
    payout_statuses = (await runtime.execute(select(Payout.status))).scalars()
    outcomes = Counter(f"payouts {status}" for status in payout_statuses)
    for sms in await runtime.execute(select(OutboundSms)):
        submission = "submitted" if str(sms.id) in submitted_ids else "never submitted"
        outcomes[f"texts {sms.failure_reason or sms.status}, {submission}"] += 1
    return outcomes
