from datetime import datetime, timedelta
from typing import NamedTuple

from dev.seed.batch import SeedBatch, SeedRow
from saakh.hashing import compute_hmac
from saakh.models.message import Conversation, ConversationRoute, Message, MessageDirection
from saakh.models.referral import Referral
from saakh.models.sms import OutboundSms, SmsFailureReason, SmsStatus

OUT, IN = MessageDirection.OUT, MessageDirection.IN
MESSAGE_INTERVAL = timedelta(minutes=14)
UNREAD_AGE = timedelta(hours=1)


class Text(NamedTuple):
    direction: MessageDirection
    body: str
    is_failed: bool = False
    is_unread: bool = False


TEXTS_BY_LEAD_NAME = {
    "Sana Nair": [
        Text(OUT, "Hi Sana, Farhan said you're looking at rooftop solar. When can we talk?"),
        Text(IN, "Hello! Could you visit on Sunday?"),
        Text(OUT, "Sunday at 11 works for me."),
        Text(OUT, "Please keep a recent electricity bill handy.", is_failed=True),
    ],
    "Meera Iyer": [
        Text(OUT, "Hi Meera, Priya from Suryoday here. Vikram asked me to get in touch."),
        Text(IN, "Yes! How much is the subsidy on 3 kW?"),
        Text(OUT, "Rs 78,000, paid into your bank account. I'll do the paperwork."),
        Text(IN, "Wonderful. Please send the quote."),
    ],
    "राजेश्वरी देशपांडे": [
        Text(OUT, "नमस्ते राजेश्वरी जी, मैं सूर्योदय से प्रिया। सुनीता जी ने आपका नंबर दिया।"),
        Text(IN, "नमस्ते! हाँ, उन्होंने बताया था।", is_unread=True),
        Text(IN, "क्या आप शनिवार को छत देखने आ सकती हैं?", is_unread=True),
    ],
    "Thiruvananthapuram Padmanabhan Ananthakrishnan Iyengar": [
        Text(OUT, "Good morning, this is Priya from Suryoday, about solar for your society."),
        Text(
            IN, "Our committee meets next month. Send a proposal for all three towers before that."
        ),
        Text(OUT, "I will. May I survey the terraces this week?"),
    ],
    "Kabir Patel": [
        Text(OUT, "Hi Kabir, Anita mentioned that you're curious about solar."),
        Text(IN, "I was, but my landlord won't allow it. Sorry!"),
    ],
}


def add_conversations(batch: SeedBatch) -> None:
    for referral in batch.get_rows(Referral):
        if texts := TEXTS_BY_LEAD_NAME.get(referral["lead_name"]):
            add_conversation(batch, referral, texts)


def add_conversation(batch: SeedBatch, referral: SeedRow, texts: list[Text]) -> None:
    batch.add_row(
        ConversationRoute,
        lead_phone_hmac=compute_hmac(batch.settings, referral["lead_phone"]),
        conversation_number=batch.settings.sms_conversation_numbers[0],
    )
    messages = []
    for index, text in enumerate(texts):
        start_time = batch.now - UNREAD_AGE if text.is_unread else referral["contacted_at"]
        messages.append(add_message(batch, referral, text, start_time + index * MESSAGE_INTERVAL))
    batch.add_row(
        Conversation,
        referral_id=referral["id"],
        last_message_id=messages[-1]["id"],
        last_message_at=messages[-1]["created_at"],
        unread_count=sum(text.is_unread for text in texts),
    )


def add_message(batch: SeedBatch, referral: SeedRow, text: Text, created_at: datetime) -> SeedRow:
    message = batch.add_row(
        Message,
        referral_id=referral["id"],
        direction=text.direction,
        body=text.body,
        created_at=created_at,
    )
    if text.direction is OUT:
        sms = batch.add_row(
            OutboundSms,
            sender=batch.settings.sms_conversation_numbers[0],
            recipient=referral["lead_phone"],
            body=text.body,
            status=SmsStatus.FAILED if text.is_failed else SmsStatus.DELIVERED,
            failure_reason=SmsFailureReason.UNDELIVERED if text.is_failed else None,
            created_at=created_at,
            sent_at=created_at,
        )
        message["sms_id"] = sms["id"]
    return message
