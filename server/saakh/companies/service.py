from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select

from saakh.auth.reps import lock_rep
from saakh.companies.errors import CompanyAlreadyLinkedError, UnpublishedProfileError
from saakh.companies.schemas import CompanyLinkOutput
from saakh.companies.sync import SYNC_INTERVALS, SYNC_LINK_TASK, WITHDRAW_LINK_TASK
from saakh.events.schemas import Event, EventType
from saakh.models.company import CompanyLink, CompanyLinkStatus, CompanyLinkWithdrawal
from saakh.providers.directory import Company
from saakh.runtime import Reader, Transaction

SELECT_LINK = select(
    CompanyLink.id,
    CompanyLink.company_id,
    CompanyLink.company_name,
    CompanyLink.company_city,
    CompanyLink.status,
    CompanyLink.created_at.label("requested_at"),
    CompanyLink.decided_at,
).where(CompanyLink.rep_id == bindparam("rep_id"))


async def find_company_link(reader: Reader, rep_id: UUID) -> CompanyLinkOutput | None:
    row = (await reader.execute(SELECT_LINK, {"rep_id": rep_id})).first()
    return CompanyLinkOutput.model_validate(row) if row else None


async def create_company_link(
    transaction: Transaction, rep_id: UUID, company: Company
) -> CompanyLinkOutput:
    """Ask to join `company`. This replaces a rejected link, and a repeat returns the stored one."""
    rep = await lock_rep(transaction, rep_id)
    if rep.slug is None:
        raise UnpublishedProfileError
    current_link = await find_company_link(transaction, rep_id)
    if current_link and current_link.status is not CompanyLinkStatus.REJECTED:
        if current_link.company_id != company.id:
            raise CompanyAlreadyLinkedError
        return current_link

    await delete_company_link(transaction, rep_id)
    result = await transaction.execute(
        insert(CompanyLink)
        .values(
            rep_id=rep_id,
            company_id=company.id,
            company_name=company.name,
            company_city=company.city,
            directory_review_url=company.directory_review_url,
            map_review_url=company.map_review_url,
            status=CompanyLinkStatus.PENDING,
            created_at=transaction.now,
            next_sync_at=transaction.now + SYNC_INTERVALS[CompanyLinkStatus.PENDING],
        )
        .returning(*SELECT_LINK.selected_columns)
    )
    link = CompanyLinkOutput.model_validate(result.one())
    transaction.enqueue_task(SYNC_LINK_TASK, link.id)
    return link


async def delete_company_link(transaction: Transaction, rep_id: UUID) -> None:
    """Remove the rep's link, if any. The worker tells the directory, which may be down now."""
    result = await transaction.execute(
        delete(CompanyLink).where(CompanyLink.rep_id == rep_id).returning(CompanyLink.id)
    )
    if link_id := result.scalar():
        await transaction.execute(
            insert(CompanyLinkWithdrawal).values(id=link_id, created_at=transaction.now)
        )
        transaction.enqueue_task(WITHDRAW_LINK_TASK, link_id)
        transaction.publish_event(rep_id, Event(type=EventType.COMPANY_LINK_UPDATED))
