"""Writes the contacts, texts and requests of a batch, with one statement per table."""

from collections.abc import Mapping
from uuid import UUID, uuid4

from saakh.bulk_insert import build_bulk_insert, encode_rows
from saakh.links import build_form_url, generate_token
from saakh.models.contact import Contact, ContactSource
from saakh.models.offer import PayoutMode
from saakh.models.request import REQUEST_LIFETIME, DeliveryChannel, Request, RequestType
from saakh.models.sms import SmsFailureReason
from saakh.offers.schemas import Offer
from saakh.requests.schemas import BatchInput, RecipientOutput
from saakh.requests.status import RequestStatus
from saakh.runtime import AnyRow, Transaction
from saakh.sms.outbound import SmsDraft, queue_sms
from saakh.templates.placeholders import fill_placeholders

# The no-op update makes RETURNING include the contacts that were already saved.
UPSERT_CONTACTS = (
    build_bulk_insert(Contact)
    .on_conflict_do_update(
        index_elements=[Contact.rep_id, Contact.phone], set_={"name": Contact.name}
    )
    .returning(Contact.phone, Contact.id)
)
INSERT_REQUESTS = build_bulk_insert(Request)

NO_OFFER = Offer(mode=PayoutMode.ON_REFERRAL, referral_amount=0, sale_amount=0)


async def save_phone_contacts(
    transaction: Transaction, rep_id: UUID, names_by_phone: Mapping[str, str]
) -> dict[str, UUID]:
    """Save the numbers that are not contacts yet, and map every number to its contact's id."""
    if not names_by_phone:
        return {}
    shared_values = {"rep_id": rep_id, "source": ContactSource.PHONE, "created_at": transaction.now}
    rows = [
        {**shared_values, "id": uuid4(), "phone": phone, "name": name}
        for phone, name in names_by_phone.items()
    ]
    result = await transaction.execute(UPSERT_CONTACTS, encode_rows(rows))
    return {row.phone: row.id for row in result}


def select_offer(batch: BatchInput, rep: AnyRow) -> Offer:
    if batch.type is RequestType.ENDORSEMENT:
        return NO_OFFER
    return batch.offer or Offer.model_validate(rep)


async def create_requests(
    transaction: Transaction, rep: AnyRow, batch: BatchInput, outcomes: list[RecipientOutput]
) -> None:
    """Create a request for each outcome that was not skipped, and queue the texts."""
    recipients = [outcome for outcome in outcomes if outcome.request_id]
    names_by_phone = {
        recipient.phone: recipient.name
        for recipient in recipients
        if recipient.reason is not SmsFailureReason.INVALID_NUMBER
    }
    contact_ids = await save_phone_contacts(transaction, rep.id, names_by_phone)

    shared_values = {
        **dict(select_offer(batch, rep)),
        "rep_id": rep.id,
        "type": batch.type,
        "delivery_channel": batch.delivery_channel,
        "created_at": transaction.now,
        "expires_at": transaction.now + REQUEST_LIFETIME,
    }

    settings = transaction.settings
    drafts = []
    rows = []
    for recipient in recipients:
        token = generate_token()
        body = fill_placeholders(batch.body, recipient.name, build_form_url(settings, token))
        draft = None
        if recipient.status is RequestStatus.QUEUED:
            draft = SmsDraft(settings.sms_request_sender, recipient.phone, body)
            drafts.append(draft)
        rows.append(
            {
                **shared_values,
                "id": recipient.request_id,
                "contact_id": contact_ids.get(recipient.phone),
                "recipient_name": recipient.name,
                "recipient_phone": recipient.phone,
                "token": token,
                "body": body,
                "sms_id": draft.id if draft else None,
                "failure_reason": recipient.reason,
            }
        )

    if batch.delivery_channel is DeliveryChannel.SMS:
        await queue_sms(transaction, rep.id, drafts)
    if rows:
        await transaction.execute(INSERT_REQUESTS, encode_rows(rows))
