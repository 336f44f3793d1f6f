import pytest

HYBRID = {"mode": "hybrid", "referralAmount": 50_000, "saleAmount": 200_000}


async def test_default_offer_has_no_reward(client):
    response = await client.get("/payout-settings")

    assert response.json() == {"mode": "on_referral", "referralAmount": 0, "saleAmount": 0}


async def test_saved_offer_is_returned(client):
    await client.put("/payout-settings", json=HYBRID)

    assert (await client.get("/payout-settings")).json() == HYBRID


@pytest.mark.parametrize(
    ("amount", "expected_message"),
    [
        (49_950, "Enter whole rupees, without paise."),
        (-500, "Enter an amount from ₹0 to ₹1,00,000."),
        (10_000_100, "Enter an amount from ₹0 to ₹1,00,000."),
        (0, "To pay for both the referral and the sale, enter more than ₹0."),
    ],
)
async def test_invalid_hybrid_amount_is_refused_with_its_reason(client, amount, expected_message):
    response = await client.put("/payout-settings", json={**HYBRID, "saleAmount": amount})

    assert response.json()["fieldErrors"] == {"saleAmount": expected_message}
