from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.seed import seed_demo_rep
from saakh.models.activity import Activity
from saakh.models.contact import Contact
from saakh.models.endorsement import Endorsement
from saakh.models.message import Conversation
from saakh.models.passkey import Passkey
from saakh.models.payout import Payout, PayoutStatus
from saakh.models.rep import Rep
from saakh.models.request import Request, RequestBatch
from saakh.models.template import Template

ID_QUERIES = {
    "activity_id": select(Activity.id).order_by(Activity.created_at),
    "batch_id": select(RequestBatch.id).order_by(RequestBatch.created_at),
    "contact_id": select(Contact.id).order_by(Contact.phone),
    "endorsement_id": select(Endorsement.id).order_by(Endorsement.created_at),
    "message_id": select(Conversation.last_message_id).order_by(Conversation.last_message_at),
    "passkey_id": select(Passkey.id),
    "payout_id": select(Payout.id).filter_by(status=PayoutStatus.DUE).order_by(Payout.created_at),
    "referral_id": select(Conversation.referral_id).order_by(Conversation.last_message_at),
    "request_id": select(Request.id).order_by(Request.created_at.desc()),
    "template_id": select(Template.id).order_by(Template.title),
}


@pytest.fixture
async def demo_rep(runtime, factory):
    async with runtime.begin() as transaction:
        rep_id = await seed_demo_rep(transaction, "demo@example.com")
    await factory.insert_row(
        Passkey, rep_id=rep_id, name="Phone", credential_id=b"id", public_key=b"key", sign_count=0
    )
    return (await runtime.execute(select(Rep).where(Rep.id == rep_id))).one()


@pytest.fixture
async def demo_client(create_client, demo_rep):
    return await create_client(demo_rep)


@pytest.fixture
async def demo_ids(runtime, demo_client):
    """The id of one of the demo rep's rows for each path parameter."""
    recipients = [{"phone": "+919812300002"}]
    batch = {"id": str(uuid4()), "type": "referral", "body": "{link}", "recipients": recipients}
    (await demo_client.post("/request-batches", json=batch)).raise_for_status()
    return {
        name: str((await runtime.execute(query.limit(1))).scalar_one())
        for name, query in ID_QUERIES.items()
    }
