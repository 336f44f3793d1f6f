import re
from functools import cache
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, or_, select, true

from saakh.models.payout import PAYABLE_STATUSES, Payout, PayoutStatus
from saakh.models.referral import IS_OPEN, Referral, ReferralStatus
from saakh.pagination import KeysetQuery, Page, PageParams
from saakh.referrals.schemas import ReferralOutput, ReferralSummaryOutput
from saakh.runtime import Reader
from saakh.validation.text import normalize_identifier

StatusFilter = ReferralStatus | Literal["open"] | None

PHONE_PUNCTUATION = re.compile(r"[\s()+-]")


def sum_payouts(*statuses: PayoutStatus) -> ColumnElement[int]:
    # Unlike in_(), equalities need no rendering step at each execution.
    has_status = or_(*(Payout.status == status for status in statuses))
    return func.coalesce(func.sum(Payout.amount).filter(has_status), 0)


PAYOUT_TOTALS = (
    select(
        sum_payouts(*PAYABLE_STATUSES).label("due_amount"),
        sum_payouts(PayoutStatus.PROCESSING).label("processing_amount"),
        sum_payouts(PayoutStatus.PAID).label("paid_amount"),
    )
    .where(Payout.referral_id == Referral.id)
    .lateral()
)
HAS_WARNING = or_(Referral.is_duplicate, Referral.is_self_referred, Referral.is_forwarded)
SELECT_SUMMARIES = (
    select(
        *(getattr(Referral, field_name) for field_name in ReferralOutput.model_fields),
        HAS_WARNING.label("has_warning"),
        PAYOUT_TOTALS,
    )
    .join_from(Referral, PAYOUT_TOTALS, true())
    .where(Referral.rep_id == bindparam("rep_id"))
)

# A search term has no line break, so it cannot match across two columns.
SEARCHABLE_TEXT = func.concat_ws(
    "\n", Referral.lead_name, Referral.lead_phone, Referral.referrer_name, Referral.referrer_phone
)
# Unlike LIKE, strpos has no wildcards to escape.
MATCHES_SEARCH = func.strpos(func.lower(SEARCHABLE_TEXT), func.lower(bindparam("search_term"))) > 0


async def list_referrals(
    reader: Reader, rep_id: UUID, page: PageParams, status: StatusFilter, search_text: str
) -> Page[ReferralSummaryOutput]:
    search_term = normalize_search_term(search_text)
    query = build_list_query(status, has_search_term=bool(search_term))
    return await query.fetch_page(reader, page, rep_id=rep_id, search_term=search_term)


def normalize_search_term(search_text: str) -> str:
    """Reduce a full or partial phone number to the digits that its E.164 form contains."""
    digits = PHONE_PUNCTUATION.sub("", normalize_identifier(search_text))
    return digits.lstrip("0") if digits.isdecimal() else search_text


@cache
def build_list_query(
    status: StatusFilter, *, has_search_term: bool
) -> KeysetQuery[ReferralSummaryOutput]:
    statement = SELECT_SUMMARIES
    if status == "open":
        statement = statement.where(IS_OPEN)
    elif status:
        statement = statement.where(Referral.status == status)
    if has_search_term:
        statement = statement.where(MATCHES_SEARCH)
    return KeysetQuery(ReferralSummaryOutput, statement, Referral.created_at, Referral.id)
