"""Submits a link to the directory and records the company's decision."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from saakh.activity.recording import record_activity
from saakh.auth.reps import lock_rep
from saakh.links import build_profile_url
from saakh.models.activity import ActivityKind
from saakh.models.company import CompanyLink, CompanyLinkStatus
from saakh.models.rep import Rep
from saakh.providers.directory import DirectoryProvider, LinkRequest
from saakh.runtime import AnyRow, Runtime, Transaction

SYNC_LINK_TASK = "sync_company_link"
WITHDRAW_LINK_TASK = "withdraw_company_link"

# A connected link is still checked, because the company can end it when the rep leaves.
SYNC_INTERVALS = {
    CompanyLinkStatus.PENDING: timedelta(minutes=5),
    CompanyLinkStatus.CONNECTED: timedelta(days=1),
}
# A status only moves forward, so a delayed response cannot undo a later decision.
PREVIOUS_STATUSES = {
    CompanyLinkStatus.CONNECTED: [CompanyLinkStatus.PENDING],
    CompanyLinkStatus.REJECTED: [CompanyLinkStatus.PENDING, CompanyLinkStatus.CONNECTED],
}


async def sync_company_link(runtime: Runtime, directory: DirectoryProvider, link_id: UUID) -> None:
    result = await runtime.execute(
        select(CompanyLink, Rep.name, Rep.title, Rep.slug)
        .join(Rep)
        .where(CompanyLink.id == link_id, CompanyLink.status != CompanyLinkStatus.REJECTED)
    )
    link = result.first()
    if link is None:
        return

    request = LinkRequest(
        company_id=link.company_id,
        rep_name=link.name,
        rep_title=link.title,
        profile_url=build_profile_url(runtime.settings, link.slug),
    )
    status = await directory.submit_link_request(link_id, request)
    if status is not CompanyLinkStatus.PENDING:
        async with runtime.begin() as transaction:
            await record_decision(transaction, link, status)


async def record_decision(
    transaction: Transaction, link: AnyRow, status: CompanyLinkStatus
) -> None:
    """Apply `status`, unless it is already recorded or the rep has disconnected meanwhile."""
    await lock_rep(transaction, link.rep_id)
    is_connected = status is CompanyLinkStatus.CONNECTED
    next_sync_at = transaction.now + SYNC_INTERVALS[status] if is_connected else None
    result = await transaction.execute(
        update(CompanyLink)
        .where(CompanyLink.id == link.id, CompanyLink.status.in_(PREVIOUS_STATUSES[status]))
        .values(status=status, decided_at=transaction.now, next_sync_at=next_sync_at)
    )
    if result.rowcount == 0:
        return

    if is_connected:
        kind = ActivityKind.COMPANY_CONNECTED
        title = f"You're connected to {link.company_name}"
        body = "Their name now appears on your public page."
    else:
        kind = ActivityKind.COMPANY_REJECTED
        title = f"{link.company_name} declined your connection"
        body = "Check with your manager, then ask again or choose another company."
    await record_activity(transaction, link.rep_id, kind, title=title, body=body)
