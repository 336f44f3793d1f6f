from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from saakh.contacts.schemas import ContactInput, ContactOutput
from saakh.errors import ConflictError, NotFoundError
from saakh.models.contact import Contact, ContactSource
from saakh.pagination import KeysetQuery, Page, PageParams
from saakh.runtime import Reader, Transaction

OUTPUT_COLUMNS = (
    Contact.id,
    Contact.name,
    Contact.phone,
    Contact.email,
    Contact.source,
    Contact.created_at,
)

SELECT_CONTACTS = select(*OUTPUT_COLUMNS).where(Contact.rep_id == bindparam("rep_id"))
INSERT_CONTACT = insert(Contact).on_conflict_do_nothing().returning(*OUTPUT_COLUMNS)
CONTACTS_BY_NAME = KeysetQuery(
    ContactOutput, SELECT_CONTACTS, Contact.sort_name, Contact.id, is_descending=False
)


class DuplicateContactError(ConflictError):
    code = "duplicate_contact"
    message = "You already have a contact with this number."
    field = "phone"


async def list_contacts(reader: Reader, rep_id: UUID, page: PageParams) -> Page[ContactOutput]:
    return await CONTACTS_BY_NAME.fetch_page(reader, page, rep_id=rep_id)


async def create_contact(
    transaction: Transaction, rep_id: UUID, contact: ContactInput
) -> ContactOutput:
    """Save `contact`. Saving an identical contact again returns the stored one."""
    values = dict(contact, rep_id=rep_id, source=ContactSource.MANUAL, created_at=transaction.now)
    row = (await transaction.execute(INSERT_CONTACT, values)).first()
    if row is None:
        select_identical = SELECT_CONTACTS.filter_by(**dict(contact))
        row = (await transaction.execute(select_identical, {"rep_id": rep_id})).first()
    if row is None:
        raise DuplicateContactError
    return ContactOutput.model_validate(row)


async def update_contact(
    transaction: Transaction, rep_id: UUID, contact_id: UUID, contact: ContactInput
) -> ContactOutput:
    try:
        result = await transaction.execute(
            update(Contact)
            .where(Contact.id == contact_id, Contact.rep_id == rep_id)
            .values(dict(contact))
            .returning(*OUTPUT_COLUMNS)
        )
    except IntegrityError as error:
        raise DuplicateContactError from error
    row = result.first()
    if row is None:
        raise NotFoundError
    return ContactOutput.model_validate(row)


async def delete_contact(transaction: Transaction, rep_id: UUID, contact_id: UUID) -> None:
    result = await transaction.execute(
        delete(Contact).where(Contact.id == contact_id, Contact.rep_id == rep_id)
    )
    if result.rowcount == 0:
        raise NotFoundError
