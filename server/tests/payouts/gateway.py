"""A server for the HTTP contract in docs/payouts.md, backed by the fake provider."""

from uuid import UUID

from fastapi import FastAPI, HTTPException

from saakh.providers.payout import TransferRequest


def parse_idempotency_key(key):
    payout_hex, _, attempt_number = key.partition("_")
    return UUID(payout_hex), int(attempt_number or 1)


def create_gateway(fake):
    gateway = FastAPI()
    gateway.post("/funding-accounts")(fake.link_funding_account)
    gateway.get("/funding-accounts/{funding_account_id}")(fake.get_funding_account)

    @gateway.put("/transfers/{key}")
    async def submit_transfer(key: str, body: TransferRequest):
        return await fake.submit_payout(*parse_idempotency_key(key), body)

    @gateway.get("/transfers/{key}")
    async def get_transfer(key: str):
        result = await fake.get_payout_status(*parse_idempotency_key(key))
        if result is None:
            raise HTTPException(404)
        return result

    return gateway
