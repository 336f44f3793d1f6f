"""SQL expressions that derive a request's status from its timestamps and its latest text.

Select them from REQUESTS_WITH_SMS. REQUEST_STATUS needs the bound parameter `now`.
"""

from enum import StrEnum, auto

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, case, func, outerjoin

from saakh.models.request import DeliveryChannel, Request
from saakh.models.sms import OutboundSms, SmsFailureReason, SmsStatus


class RequestStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    SHARED = auto()
    OPENED = auto()
    COMPLETED = auto()
    EXPIRED = auto()
    FAILED = auto()


REQUESTS_WITH_SMS = outerjoin(Request, OutboundSms, Request.sms_id == OutboundSms.id)

# An opened link proves that the text arrived, whatever the gateway reported.
FAILURE_REASON = case(
    (
        Request.opened_at.is_(None) & Request.completed_at.is_(None),
        func.coalesce(Request.failure_reason, OutboundSms.failure_reason),
    )
)

REQUEST_STATUS = case(
    (Request.completed_at.is_not(None), RequestStatus.COMPLETED.value),
    (FAILURE_REASON.is_not(None), RequestStatus.FAILED.value),
    (Request.expires_at <= bindparam("now"), RequestStatus.EXPIRED.value),
    (Request.opened_at.is_not(None), RequestStatus.OPENED.value),
    (Request.delivery_channel != DeliveryChannel.SMS, RequestStatus.SHARED.value),
    (OutboundSms.status == SmsStatus.QUEUED, RequestStatus.QUEUED.value),
    else_=RequestStatus.SENT.value,
)


def build_arrival_condition(
    failure_reason: SQLColumnExpression[SmsFailureReason | None],
) -> ColumnElement[bool]:
    """Match the texts that arrived or may have: all but the definite failures."""
    return failure_reason.is_(None) | (failure_reason == SmsFailureReason.UNKNOWN_RESULT)
