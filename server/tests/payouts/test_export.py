import codecs
import csv
from datetime import UTC, datetime
from io import StringIO

import pytest

EXPORT_PATH = "/financial-years/2025/payouts.csv"


@pytest.fixture
def add_paid_payout(factory, rep):
    async def add_paid_payout(owner=rep, lead_name="Sana Nair", **values):
        referral = await factory.create_referral(owner, lead_name=lead_name)
        defaults = {"method": "upi_app", "paid_at": datetime(2025, 6, 1, tzinfo=UTC)}
        await factory.create_payout(referral, status="paid", **defaults | values)

    return add_paid_payout


async def export_rows(client):
    response = await client.get(EXPORT_PATH)
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"))))


async def test_row_describes_the_payment(client, add_paid_payout):
    await add_paid_payout(amount=10_000_000, provider_ref="001234567890")

    assert await export_rows(client) == [
        {
            "Date": "2025-06-01",
            "Paid to": "Farhan Shaikh",
            "UPI ID": "farhan@okbank",
            "Amount (INR)": "100000",
            "For": "Referral",
            "Lead": "Sana Nair",
            "Paid by": "UPI app",
            "Reference": "Ref 001234567890",
        }
    ]


async def test_file_starts_with_a_byte_order_mark(client):
    assert (await client.get(EXPORT_PATH)).content.startswith(codecs.BOM_UTF8)


async def test_year_runs_from_april_to_march_in_ist(client, add_paid_payout):
    for year in (2025, 2026):
        await add_paid_payout(paid_at=datetime(year, 3, 31, 18, 29, 59, tzinfo=UTC))
        await add_paid_payout(paid_at=datetime(year, 3, 31, 18, 30, tzinfo=UTC))

    assert [row["Date"] for row in await export_rows(client)] == ["2025-04-01", "2026-03-31"]


@pytest.mark.parametrize("name", ["अनिता कुलकर्णी", 'D\'Souza, "Tony"', "<b>Asha</b>", "{link}"])
async def test_name_is_exported_intact(client, add_paid_payout, name):
    await add_paid_payout(payee_name=name)

    assert (await export_rows(client))[0]["Paid to"] == name


@pytest.mark.parametrize("text", ["=1+1", "+1+1", "-1@ybl", "@SUM(A1)"])
async def test_formula_is_exported_as_text(client, add_paid_payout, text):
    await add_paid_payout(payee_name=text, payee_upi=text, lead_name=text)

    [row] = await export_rows(client)

    assert {row["Paid to"], row["UPI ID"], row["Lead"]} == {f"'{text}"}


async def test_cash_payment_names_no_upi_id(client, add_paid_payout):
    await add_paid_payout(method="cash")

    assert (await export_rows(client))[0]["UPI ID"] == ""


async def test_another_reps_payouts_are_omitted(client, add_paid_payout, other_rep):
    await add_paid_payout(other_rep)

    assert await export_rows(client) == []
