from datetime import datetime, timedelta

from dev.seed.account import OFFER, REQUEST_BODIES
from dev.seed.batch import SeedBatch, SeedRow
from dev.seed.contacts import get_or_add_contact
from saakh.formatting import get_first_name
from saakh.links import build_form_url, generate_token
from saakh.models.request import REQUEST_LIFETIME, DeliveryChannel, Request, RequestType
from saakh.models.sms import OutboundSms, SmsFailureReason, SmsStatus
from saakh.requests.status import RequestStatus

# Recipient, type, status, days ago.
UNANSWERED_REQUESTS = [
    ("Tanvi Kelkar", RequestType.ENDORSEMENT, RequestStatus.QUEUED, 0),
    ("Ishaan Kapoor", RequestType.ENDORSEMENT, RequestStatus.SHARED, 1),
    ("Vikram Rao", RequestType.REFERRAL, RequestStatus.OPENED, 2),
    ("Dev Joshi", RequestType.ENDORSEMENT, RequestStatus.FAILED, 4),
    ("Gurpreet Singh", RequestType.REFERRAL, RequestStatus.SENT, 5),
    ("Shalini Menon", RequestType.REFERRAL, RequestStatus.SENT, 9),
    ("Amol Gokhale", RequestType.REFERRAL, RequestStatus.OPENED, 12),
    ("Ritu Agarwal", RequestType.REFERRAL, RequestStatus.OPENED, 17),
    ("Zoya Merchant", RequestType.REFERRAL, RequestStatus.OPENED, 25),
    ("Lata Pawar", RequestType.REFERRAL, RequestStatus.EXPIRED, 41),
    ("Deepa Krishnan", RequestType.REFERRAL, RequestStatus.EXPIRED, 50),
    ("Neha Bansal", RequestType.REFERRAL, RequestStatus.EXPIRED, 57),
    ("Tushar Jain", RequestType.REFERRAL, RequestStatus.EXPIRED, 74),
    ("Asha Kamat", RequestType.REFERRAL, RequestStatus.EXPIRED, 90),
    ("Rekha Jadhav", RequestType.REFERRAL, RequestStatus.EXPIRED, 115),
]


def add_unanswered_requests(batch: SeedBatch) -> None:
    for name, request_type, status, days_ago in UNANSWERED_REQUESTS:
        add_request(batch, name, request_type, status, batch.get_timestamp(days_ago))


def add_completed_request(
    batch: SeedBatch, name: str, request_type: RequestType, completed_at: datetime
) -> SeedRow:
    created_at = completed_at - timedelta(days=1)
    request = add_request(batch, name, request_type, RequestStatus.OPENED, created_at)
    request["completed_at"] = completed_at
    return request


def add_request(
    batch: SeedBatch,
    name: str,
    request_type: RequestType,
    status: RequestStatus,
    created_at: datetime,
) -> SeedRow:
    contact = get_or_add_contact(batch, name)
    token = generate_token()
    link = build_form_url(batch.settings, token)
    request = batch.add_row(
        Request,
        contact_id=contact["id"],
        recipient_name=name,
        recipient_phone=contact["phone"],
        type=request_type,
        body=REQUEST_BODIES[request_type].format(first_name=get_first_name(name), link=link),
        token=token,
        delivery_channel=DeliveryChannel.SMS,
        created_at=created_at,
        opened_at=created_at + timedelta(hours=1) if status is RequestStatus.OPENED else None,
        expires_at=created_at + REQUEST_LIFETIME,
    )
    if request_type is RequestType.REFERRAL:
        request.update(OFFER)

    if status is RequestStatus.SHARED:
        request["delivery_channel"] = DeliveryChannel.SHARE_SHEET
    elif status is RequestStatus.FAILED:
        request["failure_reason"] = SmsFailureReason.NOT_MOBILE
    else:
        is_queued = status is RequestStatus.QUEUED
        sms = batch.add_row(
            OutboundSms,
            sender=batch.settings.sms_request_sender,
            recipient=contact["phone"],
            body=request["body"],
            status=SmsStatus.QUEUED if is_queued else SmsStatus.DELIVERED,
            created_at=created_at,
            sent_at=None if is_queued else created_at,
        )
        request["sms_id"] = sms["id"]
    return request
