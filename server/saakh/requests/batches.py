"""Accepts each client-generated batch id once, and reports what became of its recipients."""

from hashlib import sha256
from uuid import UUID

from sqlalchemy import bindparam, insert, select

from saakh.auth.reps import lock_rep
from saakh.errors import ConflictError, NotFoundError
from saakh.models.request import Request, RequestBatch
from saakh.requests.creation import create_requests
from saakh.requests.recipients import classify_recipients
from saakh.requests.schemas import BatchInput, BatchOutput
from saakh.requests.status import FAILURE_REASON, REQUEST_STATUS, REQUESTS_WITH_SMS, RequestStatus
from saakh.runtime import AnyRow, Reader, Transaction

INSERT_BATCH = insert(RequestBatch)
SELECT_BATCH = select(RequestBatch).where(
    RequestBatch.rep_id == bindparam("rep_id"), RequestBatch.id == bindparam("batch_id")
)
SELECT_STATUSES = (
    select(Request.id, Request.recipient_phone, REQUEST_STATUS, FAILURE_REASON)
    .select_from(REQUESTS_WITH_SMS)
    .where(Request.id.in_(bindparam("request_ids")))
)


class BatchIdReusedError(ConflictError):
    code = "batch_id_reused"
    message = "This request was already sent with different details. Start a new one."


async def accept_batch(transaction: Transaction, rep_id: UUID, batch: BatchInput) -> BatchOutput:
    # The lock serializes a rep's batches: a repeated id finds the stored batch, and a batch
    # with overlapping recipients finds their cooldowns.
    rep = await lock_rep(transaction, rep_id)
    content_hash = sha256(batch.model_dump_json(exclude_defaults=True).encode()).digest()
    if stored_batch := await find_batch_row(transaction, rep_id, batch.id):
        if stored_batch.content_hash != content_hash:
            raise BatchIdReusedError
        return await fetch_current_statuses(transaction, stored_batch)

    outcomes = await classify_recipients(transaction, rep_id, batch)
    await create_requests(transaction, rep, batch, outcomes)
    await transaction.execute(
        INSERT_BATCH,
        {
            "rep_id": rep_id,
            "id": batch.id,
            "type": batch.type,
            "content_hash": content_hash,
            "recipients": [outcome.model_dump(mode="json") for outcome in outcomes],
            "created_at": transaction.now,
        },
    )
    return BatchOutput(id=batch.id, type=batch.type, recipients=outcomes)


async def get_batch(reader: Reader, rep_id: UUID, batch_id: UUID) -> BatchOutput:
    stored_batch = await find_batch_row(reader, rep_id, batch_id)
    if stored_batch is None:
        raise NotFoundError
    return await fetch_current_statuses(reader, stored_batch)


async def find_batch_row(reader: Reader, rep_id: UUID, batch_id: UUID) -> AnyRow | None:
    return (await reader.execute(SELECT_BATCH, {"rep_id": rep_id, "batch_id": batch_id})).first()


async def fetch_current_statuses(reader: Reader, stored_batch: AnyRow) -> BatchOutput:
    batch = BatchOutput.model_validate(stored_batch)
    recipients_by_request_id = {
        recipient.request_id: recipient for recipient in batch.recipients if recipient.request_id
    }
    parameters = {"request_ids": list(recipients_by_request_id), "now": reader.now}
    for request_id, phone, status, reason in await reader.execute(SELECT_STATUSES, parameters):
        recipient = recipients_by_request_id[request_id]
        recipient.phone = phone
        recipient.status = RequestStatus(status)
        recipient.reason = reason
    return batch
