from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime

from saakh.models.referral import ReferralStatus
from saakh.models.request import DeliveryChannel
from saakh.offers.schemas import Offer
from saakh.payouts.schemas import PayoutOutput
from saakh.schemas import Schema
from saakh.validation.optional import Blankable
from saakh.validation.phone import Phone
from saakh.validation.text import PersonName, build_text_validator
from saakh.validation.upi import UpiId

MAX_NOTE_LENGTH = 500
MAX_REP_NOTE_LENGTH = 2000

Note = Annotated[str, build_text_validator(MAX_NOTE_LENGTH, is_multiline=True)]


class ReferralWarning(StrEnum):
    DUPLICATE = auto()
    SELF_REFERRED = auto()
    FORWARDED = auto()


class ReferralFields(Schema):
    lead_name: PersonName
    lead_phone: Phone
    note: Blankable[Note] = None
    referrer_upi: Blankable[UpiId] = None


class ReferralSubmission(ReferralFields):
    referrer_name: PersonName
    referrer_phone: Phone


class ManualReferralInput(ReferralFields):
    referrer_contact_id: UUID


class ReferralStatusInput(Schema):
    status: ReferralStatus


class RepNoteInput(Schema):
    rep_note: Annotated[str, build_text_validator(MAX_REP_NOTE_LENGTH, is_multiline=True)]


class FollowUpInput(Schema):
    follow_up_at: AwareDatetime | None


class FollowUpOutput(Schema):
    referral_id: UUID
    lead_name: str
    referrer_name: str
    follow_up_at: datetime


class ReferralOutput(Schema):
    id: UUID
    request_id: UUID | None
    referrer_contact_id: UUID | None
    referrer_name: str
    referrer_upi: str | None
    lead_name: str
    lead_phone: str
    note: str | None
    status: ReferralStatus
    created_at: datetime
    sold_at: datetime | None
    follow_up_at: datetime | None


class ReferralSummaryOutput(ReferralOutput):
    """A list row. Its amounts total the referral's payouts in paise; a failed one is due."""

    has_warning: bool
    due_amount: int
    processing_amount: int
    paid_amount: int


class SourceRequestOutput(Schema):
    recipient_name: str
    recipient_phone: str
    delivery_channel: DeliveryChannel
    created_at: datetime


class OriginalReferralOutput(Schema):
    id: UUID
    referrer_name: str
    created_at: datetime


class ReferralDetailOutput(ReferralOutput):
    """`original_referral` is the first referral of the same lead, if this one is a duplicate."""

    referrer_phone: str
    contacted_at: datetime | None
    rep_note: str
    offer_snapshot: Offer
    source_request: SourceRequestOutput | None
    warnings: list[ReferralWarning]
    original_referral: OriginalReferralOutput | None
    has_referrer_page: bool
    payouts: list[PayoutOutput]
