from dataclasses import replace

import pytest


@pytest.fixture
def providers(providers):
    return replace(providers, sms=None)


async def test_sms_batch_is_refused(post_batch):
    response = await post_batch()

    assert response.json()["code"] == "sms_not_configured"


@pytest.mark.parametrize("channel", ["share_sheet", "qr_code"])
async def test_request_delivered_by_the_rep_is_recorded_as_shared(send_request, channel):
    request = await send_request(deliveryChannel=channel)

    assert (request["status"], request["deliveryChannel"]) == ("shared", channel)


async def test_link_can_be_shared_with_a_number_that_cannot_be_texted(send_request):
    request = await send_request("+971 50 123 4567", deliveryChannel="share_sheet")

    assert request["status"] == "shared"


@pytest.mark.parametrize(
    ("phones", "expected"),
    [
        (["9876543210", "9876543211"], "Choose one person. Each link can be used only once."),
        (["98765"], "Enter one full phone number, like 98765 43210."),
    ],
)
async def test_sharing_needs_one_valid_recipient(post_batch, phones, expected):
    response = await post_batch(*phones, deliveryChannel="qr_code")

    assert response.json()["fieldErrors"] == {"recipients": expected}
