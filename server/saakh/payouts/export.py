"""A financial year's paid payouts as CSV."""

import csv
from io import StringIO
from uuid import UUID

from saakh.formatting import INDIA_TIME_ZONE, PAISE_PER_RUPEE
from saakh.models.payout import PaymentMethod, Payout
from saakh.payouts.financial_years import IS_PAID_IN_YEAR, get_year_bounds
from saakh.payouts.queries import SELECT_PAYOUTS
from saakh.runtime import AnyRow, Reader

COLUMN_NAMES = ("Date", "Paid to", "UPI ID", "Amount (INR)", "For", "Lead", "Paid by", "Reference")
METHOD_LABELS = {
    PaymentMethod.PROVIDER: "Saakh",
    PaymentMethod.UPI_APP: "UPI app",
    PaymentMethod.CASH: "Cash",
}
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")

SELECT_YEAR_PAYOUTS = SELECT_PAYOUTS.where(IS_PAID_IN_YEAR).order_by(Payout.paid_at, Payout.id)


async def export_payouts(reader: Reader, rep_id: UUID, start_year: int) -> bytes:
    parameters = {"rep_id": rep_id, **get_year_bounds(start_year)}
    payouts = await reader.execute(SELECT_YEAR_PAYOUTS, parameters)

    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(COLUMN_NAMES)
    writer.writerows(build_row(payout) for payout in payouts)
    # Without the byte order mark, Excel decodes the file as ANSI and corrupts Devanagari.
    return output.getvalue().encode("utf-8-sig")


def build_row(payout: AnyRow) -> list[str | int]:
    paid_upi = None if payout.method is PaymentMethod.CASH else payout.payee_upi
    return [
        payout.paid_at.astimezone(INDIA_TIME_ZONE).date().isoformat(),
        escape_formula(payout.payee_name),
        escape_formula(paid_upi or ""),
        payout.amount // PAISE_PER_RUPEE,
        payout.kind.capitalize(),
        escape_formula(payout.lead_name),
        METHOD_LABELS[payout.method],
        # Spreadsheets show 12 bare digits as 1.23E+11 and drop their leading zeros.
        f"Ref {payout.provider_ref}" if payout.provider_ref else "",
    ]


def escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text
