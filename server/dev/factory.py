"""Inserts rows directly, with valid defaults. Keyword arguments override any column."""

from uuid import uuid4

from sqlalchemy import insert

from saakh.links import generate_token
from saakh.models.base import Base
from saakh.models.contact import Contact, ContactSource
from saakh.models.endorsement import Endorsement
from saakh.models.payout import Payout, PayoutKind
from saakh.models.referral import Referral
from saakh.models.referrer_page import REFERRER_PAGE_LIFETIME, ReferrerPage
from saakh.models.rep import Rep
from saakh.models.request import REQUEST_LIFETIME, DeliveryChannel, Request, RequestType
from saakh.models.sms import OutboundSms, SmsStatus
from saakh.runtime import AnyRow, Runtime

REP_NAME = "Priya Deshmukh"
CUSTOMER_NAME = "Farhan Shaikh"
CUSTOMER_PHONE = "+919123456789"
LEAD_NAME = "Sana Nair"
LEAD_PHONE = "+919988776655"


class Factory:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime

    async def insert_row(self, model: type[Base], /, **values: object) -> AnyRow:
        async with self._runtime.begin() as transaction:
            if hasattr(model, "created_at"):
                values.setdefault("created_at", transaction.now)
            return (await transaction.execute(insert(model).values(values).returning(model))).one()

    async def create_rep(self, **values: object) -> AnyRow:
        slug = f"priya-{uuid4().hex[:8]}"
        defaults = {"email": f"{slug}@example.com", "slug": slug, "name": REP_NAME}
        return await self.insert_row(Rep, **defaults | values)

    async def create_contact(self, rep: AnyRow, **values: object) -> AnyRow:
        defaults = {"name": CUSTOMER_NAME, "phone": CUSTOMER_PHONE, "source": ContactSource.MANUAL}
        return await self.insert_row(Contact, rep_id=rep.id, **defaults | values)

    async def create_sms(self, rep: AnyRow, **values: object) -> AnyRow:
        defaults = {"sender": "SAAKH", "recipient": CUSTOMER_PHONE, "body": "Hello"}
        return await self.insert_row(OutboundSms, rep_id=rep.id, **defaults | values)

    async def create_request(self, rep: AnyRow, **values: object) -> AnyRow:
        if "sms_id" not in values:
            sms = await self.create_sms(rep, status=SmsStatus.SENT, sent_at=self._runtime.now)
            values["sms_id"] = sms.id
        defaults = {
            "recipient_name": CUSTOMER_NAME,
            "recipient_phone": CUSTOMER_PHONE,
            "type": RequestType.ENDORSEMENT,
            "body": "Hello",
            "token": generate_token(),
            "delivery_channel": DeliveryChannel.SMS,
            "expires_at": self._runtime.now + REQUEST_LIFETIME,
        }
        return await self.insert_row(Request, rep_id=rep.id, **defaults | values)

    async def create_endorsement(self, rep: AnyRow, **values: object) -> AnyRow:
        if "request_id" not in values:
            request = await self.create_request(rep, completed_at=self._runtime.now)
            values["request_id"] = request.id
        defaults = {"author_name": CUSTOMER_NAME, "rating": 5, "text": "Clear quote, no surprises."}
        return await self.insert_row(Endorsement, rep_id=rep.id, **defaults | values)

    async def create_referrer_page(self, rep: AnyRow, **values: object) -> AnyRow:
        expires_at = self._runtime.now + REFERRER_PAGE_LIFETIME
        defaults = {"token": generate_token(), "expires_at": expires_at}
        return await self.insert_row(ReferrerPage, rep_id=rep.id, **defaults | values)

    async def create_referral(self, rep: AnyRow, **values: object) -> AnyRow:
        defaults = {
            "referrer_name": CUSTOMER_NAME,
            "referrer_phone": CUSTOMER_PHONE,
            "referrer_upi": "farhan@okbank",
            "lead_name": LEAD_NAME,
            "lead_phone": LEAD_PHONE,
        }
        return await self.insert_row(Referral, rep_id=rep.id, **defaults | values)

    async def create_payout(self, referral: AnyRow, **values: object) -> AnyRow:
        defaults = {
            "rep_id": referral.rep_id,
            "kind": PayoutKind.REFERRAL,
            "amount": 50_000,
            "payer_name": REP_NAME,
            "payee_name": referral.referrer_name,
            "payee_upi": referral.referrer_upi,
        }
        return await self.insert_row(Payout, referral_id=referral.id, **defaults | values)
