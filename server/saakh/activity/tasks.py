"""E-mails a rep about new leads and replies that stay unread."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import CompoundSelect, select, union, update

from saakh.activity.unread_email import build_unread_email
from saakh.auth.reps import SELECT_REP_FOR_UPDATE
from saakh.models.activity import Activity
from saakh.models.message import Conversation
from saakh.providers.email import EmailDeliveryError
from saakh.runtime import AnyRow, Runtime, Transaction
from saakh.task_registry import TaskRegistry

SEND_UNREAD_EMAIL_TASK = "send_unread_email"
# If the e-mail fails or its worker dies, the claimed rows become due again after this time.
LEASE_DURATION = timedelta(minutes=30)
UNREAD_MODELS: tuple[type[Activity | Conversation], ...] = (Activity, Conversation)

logger = structlog.get_logger()


def select_due_rep_ids(now: datetime) -> CompoundSelect[UUID]:
    return union(
        *(select(model.rep_id).where(model.email_due_at <= now) for model in UNREAD_MODELS)
    )


async def enqueue_unread_emails(runtime: Runtime) -> None:
    async with runtime.begin() as transaction:
        result = await transaction.execute(select_due_rep_ids(transaction.now))
        for rep_id in result.scalars():
            transaction.enqueue_task(SEND_UNREAD_EMAIL_TASK, rep_id)


async def send_unread_email(runtime: Runtime, rep_id: UUID) -> None:
    lease_expires_at = runtime.now + LEASE_DURATION
    async with runtime.begin() as transaction:
        rep = await claim_unread_rows(transaction, rep_id, lease_expires_at)
    if rep is None:
        return

    email = await build_unread_email(runtime, rep_id, lease_expires_at)
    if email and rep.is_unread_email_enabled:
        try:
            await runtime.providers.email.send_email(rep.email, email.subject, email.body)
        except EmailDeliveryError as error:
            logger.warning("unread_email_failed", reason=str(error))
            return

    async with runtime.begin() as transaction:
        for model in UNREAD_MODELS:
            await transaction.execute(
                update(model)
                .where(model.rep_id == rep_id, model.email_due_at == lease_expires_at)
                .values(email_due_at=None)
            )


async def claim_unread_rows(
    transaction: Transaction, rep_id: UUID, lease_expires_at: datetime
) -> AnyRow | None:
    """If a row is due, return the rep and lease every pending row, so one e-mail covers all."""
    # The lock serializes duplicate deliveries of the task; the second one finds nothing due.
    result = await transaction.execute(SELECT_REP_FOR_UPDATE, {"rep_id": rep_id})
    rep = result.first()
    due_rep_ids = select_due_rep_ids(transaction.now).subquery()
    result = await transaction.execute(select(due_rep_ids).filter_by(rep_id=rep_id))
    if result.first() is None:
        return None
    for model in UNREAD_MODELS:
        await transaction.execute(
            update(model)
            .where(model.rep_id == rep_id, model.email_due_at.is_not(None))
            .values(email_due_at=lease_expires_at)
        )
    return rep


registry = TaskRegistry(
    row_tasks={SEND_UNREAD_EMAIL_TASK: send_unread_email},
    periodic_tasks={enqueue_unread_emails: timedelta(minutes=1)},
)
