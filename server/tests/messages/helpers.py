from uuid import uuid4

from dev.factory import LEAD_PHONE
from dev.settings import DevSettings

FIRST_NUMBER, SECOND_NUMBER, *_ = DevSettings().sms_conversation_numbers


async def send_message(client, referral, body="Hello", message_id=None):
    message = {"id": str(message_id or uuid4()), "body": body}
    return await client.post(f"/referrals/{referral.id}/messages", json=message)


async def deliver_sms(client, body, *, sender=LEAD_PHONE, recipient=FIRST_NUMBER, provider_id=None):
    sms = {"id": provider_id or str(uuid4()), "from": sender, "to": recipient, "body": body}
    return (await client.post("/dev/sms-messages", json=sms)).raise_for_status()


async def list_messages(client, referral):
    return (await client.get(f"/referrals/{referral.id}/messages")).json()["items"]


async def list_replies(client, referral):
    messages = await list_messages(client, referral)
    return [message["body"] for message in reversed(messages) if message["direction"] == "in"]


async def mark_thread_read(client, referral):
    newest_message, *_ = await list_messages(client, referral)
    await client.post(f"/referrals/{referral.id}/messages/{newest_message['id']}/read")


async def get_conversation(client, referral):
    return (await client.get(f"/referrals/{referral.id}/conversation")).json()


async def get_unread_counts(client):
    return (await client.get("/unread-counts")).json()


async def start_conversation(client, factory, rep, **referral_values):
    """Return a new referral whose lead the rep has texted once."""
    referral = await factory.create_referral(rep, **referral_values)
    (await send_message(client, referral)).raise_for_status()
    return referral
