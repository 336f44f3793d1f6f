"""A rep's main job, from sign-in to paying a referrer, against a running API and worker."""

import json
import re
from typing import Protocol
from uuid import uuid4

from websockets import connect

from dev.factory import CUSTOMER_NAME, CUSTOMER_PHONE, LEAD_NAME, LEAD_PHONE, REP_NAME
from dev.polling import wait_until
from tests.messages.helpers import FIRST_NUMBER
from tests.pages import ENDORSEMENT_FIELDS, REFERRAL_FIELDS

REP_EMAIL = "priya@example.com"
REP_UPI_ID = "priya@okaxis"
REPLY_BODY = "Come on Sunday"
OFFER = {"mode": "hybrid", "referralAmount": 50_000, "saleAmount": 200_000}
# Parts that look the same in a URL, in JSON and in a database error.
PERSONAL_VALUES = [
    *(phone.removeprefix("+91") for phone in (CUSTOMER_PHONE, LEAD_PHONE)),
    *(name.split()[0] for name in (REP_NAME, CUSTOMER_NAME, LEAD_NAME)),
    "okaxis",
    "okbank",
    "Sunday",
]


class Inboxes(Protocol):
    """The mailboxes and phones of the people in the flow."""

    async def list_email_bodies(self, recipient): ...

    async def list_sms_bodies(self, recipient): ...

    async def deliver_sms(self, sender, recipient, body): ...


class MainFlow:
    def __init__(self, client, inboxes: Inboxes):
        self._client = client
        self._inboxes = inboxes
        self._secret_patterns = [re.escape(value) for value in PERSONAL_VALUES]

    async def run_steps(self):
        """Return the detail of the sold and paid referral."""
        await self._sign_in()
        await self._send_request("PUT", "/profile", json={"name": REP_NAME})
        await self._send_request("PUT", "/payout-settings", json=OFFER)
        await self._send_request("PUT", "/payout-account", json={"upiId": REP_UPI_ID})
        await self._request_and_submit_form("endorsement", ENDORSEMENT_FIELDS)
        await self._request_and_submit_form("referral", REFERRAL_FIELDS)

        [referral] = (await self._get_json(f"/referrals?q={LEAD_NAME}"))["items"]
        referral_path = f"/referrals/{referral['id']}"
        await self._exchange_messages(f"{referral_path}/messages")
        await self._send_request("PUT", f"{referral_path}/status", json={"status": "sold"})
        await self._pay_referrer(referral_path)
        return await self._get_json(referral_path)

    def find_leaking_lines(self, log):
        """Return the lines of `log` that hold a credential or personal value of this flow."""
        pattern = re.compile("|".join(self._secret_patterns), re.IGNORECASE)
        return [line for line in log.splitlines() if pattern.search(line)]

    async def _sign_in(self):
        await self._send_request("POST", "/auth/start", json={"email": REP_EMAIL})
        [email_body] = await self._inboxes.list_email_bodies(REP_EMAIL)
        credentials = {"email": REP_EMAIL, "code": re.search(r"\d{6}", email_body)[0]}
        token = (await self._send_request("POST", "/auth/code", json=credentials)).json()["token"]
        self._client.headers["Authorization"] = f"Bearer {token}"
        # Libraries abbreviate a long value to its two ends.
        self._secret_patterns += [rf"\b{credentials['code']}\b", re.escape(token[-12:])]

        socket_url = self._client.base_url.copy_with(scheme="ws", path="/events")
        async with connect(str(socket_url), proxy=None) as socket:
            await socket.send(json.dumps({"token": token}))
            await socket.recv()

    async def _request_and_submit_form(self, request_type, fields):
        batch = {
            "id": str(uuid4()),
            "type": request_type,
            "body": f"Your {request_type}: {{link}}",
            "recipients": [{"name": CUSTOMER_NAME, "phone": CUSTOMER_PHONE}],
        }
        await self._send_request("POST", "/request-batches", json=batch)
        link = (await self._wait_for_sms(CUSTOMER_PHONE, f"Your {request_type}")).split()[-1]
        await self._send_request("GET", link)
        response = await self._send_request("POST", link, data=fields, follow_redirects=True)
        self._secret_patterns += re.findall(r"token=(\w+)", f"{link} {response.url}")

    async def _exchange_messages(self, messages_path):
        async def has_reply():
            messages = (await self._get_json(messages_path))["items"]
            return any(message["body"] == REPLY_BODY for message in messages)

        message = {"id": str(uuid4()), "body": "When can I visit?"}
        await self._send_request("POST", messages_path, json=message)
        await self._wait_for_sms(LEAD_PHONE, message["body"])
        await self._inboxes.deliver_sms(LEAD_PHONE, FIRST_NUMBER, REPLY_BODY)
        await wait_until(has_reply)

    async def _pay_referrer(self, referral_path):
        for payout in (await self._get_json(referral_path))["payouts"]:
            await self._send_request("POST", f"/payouts/{payout['id']}/pay")
            await self._wait_for_sms(CUSTOMER_PHONE, f"Rs {payout['amount'] // 100:,}")

    async def _wait_for_sms(self, recipient, text):
        async def find_body():
            bodies = await self._inboxes.list_sms_bodies(recipient)
            return next((body for body in bodies if text in body), None)

        return await wait_until(find_body)

    async def _get_json(self, url):
        return (await self._send_request("GET", url)).json()

    async def _send_request(self, method, url, **options):
        return (await self._client.request(method, url, **options)).raise_for_status()
