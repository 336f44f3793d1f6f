from datetime import date, datetime, time, timedelta
from uuid import UUID

from saakh.formatting import INDIA_TIME_ZONE, PAISE_PER_RUPEE
from saakh.insights.queries import SELECT_FUNNEL, SELECT_MONTHS, SELECT_TOP_REFERRERS, SELECT_TOTALS
from saakh.insights.schemas import InsightsOutput, MonthOutput
from saakh.runtime import Reader


def list_month_starts(now: datetime, month_count: int) -> list[date]:
    """Return the first day of each of the last `month_count` months (IST), oldest first."""
    month_starts = [now.astimezone(INDIA_TIME_ZONE).date().replace(day=1)]
    while len(month_starts) < month_count:
        month_starts.insert(0, (month_starts[0] - timedelta(days=1)).replace(day=1))
    return month_starts


def compute_amount_per_sale(amount: int, sale_count: int) -> int | None:
    """Return paise, rounded to a whole rupee, or None if there is no sale."""
    if sale_count == 0:
        return None
    return round(amount / sale_count / PAISE_PER_RUPEE) * PAISE_PER_RUPEE


async def compute_insights(reader: Reader, rep_id: UUID, month_count: int) -> InsightsOutput:
    month_starts = list_month_starts(reader.now, month_count)
    since = datetime.combine(month_starts[0], time.min, INDIA_TIME_ZONE)
    parameters = {"rep_id": rep_id, "since": since}

    totals = (await reader.execute(SELECT_TOTALS, parameters)).one()
    months = {row.start_date: row for row in await reader.execute(SELECT_MONTHS, parameters)}
    return InsightsOutput(
        **totals._asdict(),
        reward_amount_per_sale=compute_amount_per_sale(totals.reward_amount, totals.sale_count),
        funnel=(await reader.execute(SELECT_FUNNEL, parameters)).one(),
        months=[
            months.get(
                start_date, MonthOutput(start_date=start_date, referral_count=0, sale_count=0)
            )
            for start_date in month_starts
        ],
        top_referrers=(await reader.execute(SELECT_TOP_REFERRERS, parameters)).all(),
    )
