"""What the rep should do next: the latest few tasks of each kind."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any

from sqlalchemy import (
    JSON,
    ColumnElement,
    SQLColumnExpression,
    and_,
    bindparam,
    func,
    literal,
    null,
    select,
    union_all,
)

from saakh.home.schemas import PendingTaskKind, PendingTaskOutput
from saakh.models.message import Conversation
from saakh.models.payout import IS_OWED, Payout, PayoutStatus
from saakh.models.referral import IS_OPEN, Referral, ReferralStatus
from saakh.runtime import AnySelect

MAX_TASKS_PER_KIND = 3
PRIORITIES = {kind: index for index, kind in enumerate(PendingTaskKind)}

# Written as a subset of IS_OWED, so that it can use that partial index.
IS_PAYABLE = and_(IS_OWED, Payout.status != PayoutStatus.PROCESSING)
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
            Referral.sold_at,
            occurred_at.label("occurred_at"),
            payout.label("payout"),
        )
        .order_by(occurred_at.desc())
        .limit(MAX_TASKS_PER_KIND)
    )


PENDING_TASKS = union_all(
    select_latest_tasks(PendingTaskKind.UNREAD_REPLY, Conversation.last_message_at)
    .join_from(Conversation, Referral)
    .where(Conversation.rep_id == bindparam("rep_id"), Conversation.unread_count > 0),
    select_latest_tasks(PendingTaskKind.DUE_FOLLOW_UP, Referral.follow_up_at).where(
        Referral.rep_id == bindparam("rep_id"),
        IS_OPEN,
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
    .where(Payout.rep_id == bindparam("rep_id"), IS_PAYABLE),
).subquery("tasks")


def sort_tasks(tasks: Iterable[PendingTaskOutput]) -> list[PendingTaskOutput]:
    return sorted(tasks, key=lambda task: (PRIORITIES[task.kind], -task.occurred_at.timestamp()))
