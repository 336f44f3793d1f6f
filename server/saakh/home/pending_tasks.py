"""What the rep should do next: the latest few tasks of each kind, read in one statement."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    SQLColumnExpression,
    bindparam,
    func,
    literal,
    null,
    select,
    union_all,
)

from saakh.home.schemas import PendingTaskKind, PendingTaskOutput
from saakh.models.message import Conversation
from saakh.models.payout import PAYABLE_STATUSES, Payout
from saakh.models.referral import OPEN_STATUSES, Referral, ReferralStatus
from saakh.runtime import AnySelect, Reader

MAX_TASKS_PER_KIND = 3
PRIORITIES = {kind: index for index, kind in enumerate(PendingTaskKind)}

NULL_JSON = null().cast(JSON)
PAYOUT_JSON = func.json_build_object(
    "kind", Payout.kind, "status", Payout.status, "amount", Payout.amount
)


def select_latest_tasks(
    kind: PendingTaskKind,
    occurred_at: SQLColumnExpression[datetime | None],
    payout: ColumnElement[Any] = NULL_JSON,
) -> AnySelect:
    return (
        select(
            literal(kind.value).label("kind"),
            Referral.id.label("referral_id"),
            Referral.lead_name,
            Referral.referrer_name,
            occurred_at.label("occurred_at"),
            payout.label("payout"),
        )
        .order_by(occurred_at.desc())
        .limit(MAX_TASKS_PER_KIND)
    )


SELECT_PENDING_TASKS = union_all(
    select_latest_tasks(PendingTaskKind.UNREAD_REPLY, Conversation.last_message_at)
    .join_from(Conversation, Referral)
    .where(Conversation.rep_id == bindparam("rep_id"), Conversation.unread_count > 0),
    select_latest_tasks(PendingTaskKind.DUE_FOLLOW_UP, Referral.follow_up_at).where(
        Referral.rep_id == bindparam("rep_id"),
        Referral.status.in_(OPEN_STATUSES),
        Referral.follow_up_at <= bindparam("now"),
    ),
    # A new lead with a follow-up is listed only when that follow-up is due.
    select_latest_tasks(PendingTaskKind.NEW_LEAD, Referral.created_at).where(
        Referral.rep_id == bindparam("rep_id"),
        Referral.status == ReferralStatus.NEW,
        Referral.follow_up_at.is_(None),
    ),
    select_latest_tasks(PendingTaskKind.DUE_PAYOUT, Payout.created_at, PAYOUT_JSON)
    .join_from(Payout, Referral)
    .where(Payout.rep_id == bindparam("rep_id"), Payout.status.in_(PAYABLE_STATUSES)),
)


async def list_pending_tasks(reader: Reader, rep_id: UUID) -> list[PendingTaskOutput]:
    result = await reader.execute(SELECT_PENDING_TASKS, {"rep_id": rep_id, "now": reader.now})
    tasks = [PendingTaskOutput.model_validate(row) for row in result]
    return sorted(tasks, key=lambda task: (PRIORITIES[task.kind], -task.occurred_at.timestamp()))
