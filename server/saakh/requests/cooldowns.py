"""The rule that a number gets one request of each type in 7 days."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select

from saakh.models.request import DeliveryChannel, Request, RequestType
from saakh.requests.schemas import CooldownOutput
from saakh.requests.status import FAILURE_REASON, REQUESTS_WITH_SMS, build_arrival_condition
from saakh.runtime import Reader

COOLDOWN_DURATION = timedelta(days=7)

SELECT_COOLDOWNS = (
    select(
        Request.recipient_phone.label("phone"),
        Request.type,
        (func.max(Request.created_at) + COOLDOWN_DURATION).label("ends_at"),
    )
    .select_from(REQUESTS_WITH_SMS)
    .where(
        Request.rep_id == bindparam("rep_id"),
        Request.created_at > bindparam("since"),
        Request.delivery_channel != DeliveryChannel.REFERRER_PAGE,
        build_arrival_condition(FAILURE_REASON),
    )
    .group_by(Request.recipient_phone, Request.type)
)
SELECT_COOLDOWNS_OF_PHONES = SELECT_COOLDOWNS.where(
    Request.type == bindparam("type"),
    Request.recipient_phone.in_(bindparam("phones")),
    Request.id.is_distinct_from(bindparam("excluded_request_id")),
)


async def list_cooldowns(reader: Reader, rep_id: UUID) -> list[CooldownOutput]:
    parameters = {"rep_id": rep_id, "since": reader.now - COOLDOWN_DURATION}
    result = await reader.execute(SELECT_COOLDOWNS, parameters)
    return [CooldownOutput.model_validate(row) for row in result]


async def find_cooldown_ends(
    reader: Reader,
    rep_id: UUID,
    request_type: RequestType,
    phones: Collection[str],
    excluded_request_id: UUID | None = None,
) -> dict[str, datetime]:
    """Map each of `phones` that is in a cooldown to its end. Hold lock_rep to rely on it."""
    parameters = {
        "rep_id": rep_id,
        "since": reader.now - COOLDOWN_DURATION,
        "type": request_type,
        "phones": list(phones),
        "excluded_request_id": excluded_request_id,
    }
    result = await reader.execute(SELECT_COOLDOWNS_OF_PHONES, parameters)
    return {row.phone: row.ends_at for row in result}
