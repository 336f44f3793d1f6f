from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, ValidationInfo, field_validator

from saakh.models.request import DeliveryChannel, RequestType
from saakh.models.sms import SmsFailureReason
from saakh.offers.schemas import Offer
from saakh.requests.status import RequestStatus
from saakh.schemas import Schema
from saakh.templates.placeholders import TemplateBody
from saakh.validation.phone import Phone, validate_phone
from saakh.validation.text import MAX_NAME_LENGTH, reject_unstorable_text

MAX_RECIPIENT_COUNT = 50


class SkipReason(StrEnum):
    RECENTLY_ASKED = auto()
    DUPLICATE = auto()


def clean_contact_field(text: str) -> str:
    """Truncate rather than refuse, so that one odd address book record cannot fail its batch."""
    return " ".join(reject_unstorable_text(text).split())[:MAX_NAME_LENGTH]


ContactField = Annotated[str, AfterValidator(clean_contact_field)]


class RecipientInput(Schema):
    name: ContactField | None = None
    phone: ContactField


class BatchInput(Schema):
    id: UUID
    type: RequestType
    body: TemplateBody
    delivery_channel: Literal[
        DeliveryChannel.SMS, DeliveryChannel.SHARE_SHEET, DeliveryChannel.QR_CODE
    ] = DeliveryChannel.SMS
    recipients: list[RecipientInput]
    offer: Offer | None = None

    @field_validator("recipients")
    @classmethod
    def validate_recipients(
        cls, recipients: list[RecipientInput], info: ValidationInfo
    ) -> list[RecipientInput]:
        if not 1 <= len(recipients) <= MAX_RECIPIENT_COUNT:
            raise ValueError(f"Choose from 1 to {MAX_RECIPIENT_COUNT} people.")
        if info.data.get("delivery_channel") != DeliveryChannel.SMS:
            if len(recipients) > 1:
                raise ValueError("Choose one person. Each link can be used only once.")
            validate_phone(recipients[0].phone)
        return recipients


class RecipientOutput(Schema):
    name: str
    phone: str
    status: RequestStatus | Literal["skipped"]
    reason: SmsFailureReason | SkipReason | None = None
    request_id: UUID | None = None
    # Set if `reason` is recently_asked.
    cooldown_ends_at: datetime | None = None


class BatchOutput(Schema):
    id: UUID
    type: RequestType
    recipients: list[RecipientOutput]


class RequestOutput(Schema):
    id: UUID
    type: RequestType
    name: str
    phone: str
    delivery_channel: DeliveryChannel
    status: RequestStatus
    reason: SmsFailureReason | None
    can_remind: bool
    created_at: datetime


class RequestDetailOutput(RequestOutput):
    contact_id: UUID | None
    body: str
    link: str
    offer_snapshot: Offer | None
    sent_at: datetime | None
    reminded_at: datetime | None
    opened_at: datetime | None
    completed_at: datetime | None
    expires_at: datetime


class RequestRetryInput(Schema):
    phone: Phone


class CooldownOutput(Schema):
    phone: str
    type: RequestType
    ends_at: datetime
