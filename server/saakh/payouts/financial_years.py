"""India's financial year runs from April to March, IST. It is named here by its start year."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Integer, bindparam, case, cast, extract, func, select

from saakh.formatting import INDIA_TIME_ZONE
from saakh.models.payout import Payout, PayoutStatus
from saakh.payouts.schemas import FinancialYearOutput
from saakh.runtime import Reader

START_MONTH = 4

IS_PAID = Payout.status == PayoutStatus.PAID
IS_PAID_IN_YEAR = (
    IS_PAID & (Payout.paid_at >= bindparam("year_start")) & (Payout.paid_at < bindparam("year_end"))
)

LOCAL_PAID_AT = func.timezone(INDIA_TIME_ZONE.key, Payout.paid_at)
CALENDAR_YEAR = cast(extract("year", LOCAL_PAID_AT), Integer)
START_YEAR = case(
    (extract("month", LOCAL_PAID_AT) >= START_MONTH, CALENDAR_YEAR), else_=CALENDAR_YEAR - 1
).label("start_year")
SELECT_YEAR_TOTALS = (
    select(
        START_YEAR, func.sum(Payout.amount).label("paid_amount"), func.count().label("paid_count")
    )
    .where(Payout.rep_id == bindparam("rep_id"), IS_PAID)
    .group_by("start_year")
    .order_by(START_YEAR.desc())
)


def get_financial_year(timestamp: datetime) -> int:
    local_time = timestamp.astimezone(INDIA_TIME_ZONE)
    return local_time.year if local_time.month >= START_MONTH else local_time.year - 1


def get_year_bounds(start_year: int) -> dict[str, datetime]:
    """Return the parameters of IS_PAID_IN_YEAR."""
    year_start = datetime(start_year, START_MONTH, 1, tzinfo=INDIA_TIME_ZONE)
    return {"year_start": year_start, "year_end": year_start.replace(year=start_year + 1)}


async def list_financial_years(reader: Reader, rep_id: UUID) -> list[FinancialYearOutput]:
    """Return the totals of each financial year with a paid payout, latest first."""
    rows = await reader.execute(SELECT_YEAR_TOTALS, {"rep_id": rep_id})
    return [FinancialYearOutput.model_validate(row) for row in rows]
