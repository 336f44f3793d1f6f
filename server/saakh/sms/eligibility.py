"""Which numbers may be texted, and how many texts a rep has left."""

from collections.abc import Collection
from datetime import datetime, time
from uuid import UUID

from sqlalchemy import bindparam, func, select

from saakh.formatting import INDIA_TIME_ZONE
from saakh.hashing import compute_hmac
from saakh.models.sms import OptOut, OutboundSms, SmsFailureReason
from saakh.runtime import Reader
from saakh.validation.phone import can_receive_sms, get_phone_region

SELECT_OPT_OUTS = select(OptOut.phone_hmac).where(OptOut.phone_hmac.in_(bindparam("phone_hmacs")))
COUNT_SMS_SINCE = select(func.count()).where(
    OutboundSms.rep_id == bindparam("rep_id"), OutboundSms.created_at >= bindparam("since")
)


async def find_opted_out_phones(reader: Reader, phones: Collection[str]) -> set[str]:
    phones_by_hmac = {compute_hmac(reader.settings, phone): phone for phone in phones}
    result = await reader.execute(SELECT_OPT_OUTS, {"phone_hmacs": list(phones_by_hmac)})
    return {phones_by_hmac[phone_hmac] for phone_hmac in result.scalars()}


async def find_sms_refusals(reader: Reader, phones: Collection[str]) -> dict[str, SmsFailureReason]:
    """Map each E.164 number of `phones` that must not be texted to the reason."""
    opted_out_phones = await find_opted_out_phones(reader, phones)
    refusals = {}
    for phone in phones:
        if not can_receive_sms(phone):
            refusals[phone] = SmsFailureReason.NOT_MOBILE
        elif get_phone_region(phone) not in reader.settings.sms_allowed_regions:
            refusals[phone] = SmsFailureReason.REGION_NOT_ALLOWED
        elif phone in opted_out_phones:
            refusals[phone] = SmsFailureReason.OPTED_OUT
    return refusals


async def count_remaining_sms(reader: Reader, rep_id: UUID) -> int:
    """Return how many more texts the rep may send today (IST). Hold lock_rep to rely on it."""
    day_start = datetime.combine(reader.now.astimezone(INDIA_TIME_ZONE), time.min, INDIA_TIME_ZONE)
    result = await reader.execute(COUNT_SMS_SINCE, {"rep_id": rep_id, "since": day_start})
    sms_count: int = result.scalar_one()
    return max(reader.settings.sms_daily_limit - sms_count, 0)
