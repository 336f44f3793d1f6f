from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import aliased

from saakh.errors import NotFoundError
from saakh.links import build_form_url
from saakh.models.request import DeliveryChannel, Request, RequestType
from saakh.models.sms import OutboundSms
from saakh.offers.schemas import Offer
from saakh.pagination import KeysetQuery, Page, PageParams
from saakh.requests.schemas import RequestDetailOutput, RequestOutput
from saakh.requests.status import (
    FAILURE_REASON,
    REQUEST_STATUS,
    REQUESTS_WITH_SMS,
    RequestStatus,
    build_arrival_condition,
)
from saakh.runtime import Reader

REMINDER_DELAY = timedelta(days=7)

ReminderSms = aliased(OutboundSms)

CAN_REMIND = and_(
    Request.delivery_channel == DeliveryChannel.SMS,
    REQUEST_STATUS.in_([RequestStatus.SENT.value, RequestStatus.OPENED.value]),
    Request.created_at + REMINDER_DELAY <= bindparam("now"),
    ReminderSms.id.is_(None),
)

SELECT_REQUESTS = (
    select(
        Request.id,
        Request.type,
        Request.recipient_name.label("name"),
        Request.recipient_phone.label("phone"),
        Request.delivery_channel,
        Request.created_at,
        REQUEST_STATUS.label("status"),
        FAILURE_REASON.label("reason"),
        CAN_REMIND.label("can_remind"),
    )
    .select_from(REQUESTS_WITH_SMS)
    # A reminder that definitely failed does not count as the request's one reminder.
    .outerjoin(
        ReminderSms,
        (ReminderSms.id == Request.reminder_sms_id)
        & build_arrival_condition(ReminderSms.failure_reason),
    )
    .where(Request.rep_id == bindparam("rep_id"))
)
SELECT_REQUEST_DETAIL = SELECT_REQUESTS.add_columns(
    Request.contact_id,
    Request.body,
    Request.token,
    Request.mode,
    Request.referral_amount,
    Request.sale_amount,
    Request.opened_at,
    Request.completed_at,
    Request.expires_at,
    OutboundSms.sent_at,
    ReminderSms.created_at.label("reminded_at"),
).where(Request.id == bindparam("request_id"))
REQUESTS_BY_AGE = KeysetQuery(RequestOutput, SELECT_REQUESTS, Request.created_at, Request.id)


async def list_requests(reader: Reader, rep_id: UUID, page: PageParams) -> Page[RequestOutput]:
    return await REQUESTS_BY_AGE.fetch_page(reader, page, rep_id=rep_id, now=reader.now)


async def get_request(reader: Reader, rep_id: UUID, request_id: UUID) -> RequestDetailOutput:
    parameters = {"rep_id": rep_id, "request_id": request_id, "now": reader.now}
    row = (await reader.execute(SELECT_REQUEST_DETAIL, parameters)).mappings().first()
    if row is None:
        raise NotFoundError
    link = build_form_url(reader.settings, row["token"])
    offer = Offer.model_validate(row) if row["type"] is RequestType.REFERRAL else None
    return RequestDetailOutput.model_validate({**row, "link": link, "offer_snapshot": offer})
