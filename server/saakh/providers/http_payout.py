import asyncio
from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

import httpx
from pydantic import ValidationError
from pydantic_settings import SettingsConfigDict

from saakh.providers.http_service import HttpServiceSettings, create_http_client
from saakh.providers.payout import (
    FundingAccount,
    FundingAccountRequest,
    PayoutProviderError,
    TransferRequest,
    TransferResult,
    build_idempotency_key,
)
from saakh.schemas import Schema

# Shorter than both the app's request timeout and an attempt's lease.
TIMEOUT_SECONDS = 10

BodyT = TypeVar("BodyT", bound=Schema)


class PayoutGatewaySettings(HttpServiceSettings):
    model_config = SettingsConfigDict(env_prefix="PAYOUT_GATEWAY_")


class HttpPayoutProvider:
    def __init__(self, client: httpx.AsyncClient) -> None:
        self._client = client

    async def submit_payout(
        self, payout_id: UUID, attempt_number: int, request: TransferRequest
    ) -> TransferResult:
        path = f"/transfers/{build_idempotency_key(payout_id, attempt_number)}"
        return parse_response(TransferResult, await self._send_request("PUT", path, request))

    async def get_payout_status(
        self, payout_id: UUID, attempt_number: int
    ) -> TransferResult | None:
        path = f"/transfers/{build_idempotency_key(payout_id, attempt_number)}"
        response = await self._send_request("GET", path)
        if response.status_code == HTTPStatus.NOT_FOUND:
            return None
        return parse_response(TransferResult, response)

    async def link_funding_account(self, request: FundingAccountRequest) -> FundingAccount:
        response = await self._send_request("POST", "/funding-accounts", request)
        return parse_response(FundingAccount, response)

    async def get_funding_account(self, funding_account_id: str) -> FundingAccount:
        response = await self._send_request("GET", f"/funding-accounts/{funding_account_id}")
        return parse_response(FundingAccount, response)

    async def _send_request(
        self, method: str, path: str, body: Schema | None = None
    ) -> httpx.Response:
        json_body = body.model_dump(mode="json", exclude_none=True) if body else None
        try:
            async with asyncio.timeout(TIMEOUT_SECONDS):
                return await self._client.request(method, path, json=json_body, timeout=None)
        except (httpx.HTTPError, TimeoutError) as error:
            raise PayoutProviderError(f"error_type={type(error).__name__}") from error


def parse_response(body_type: type[BodyT], response: httpx.Response) -> BodyT:
    # Even a 4xx is no confirmed failure: an earlier call with the same key may have succeeded.
    if not response.is_success:
        raise PayoutProviderError(f"status_code={response.status_code}")
    try:
        return body_type.model_validate_json(response.content)
    except ValidationError as error:
        raise PayoutProviderError(f"response body is not a {body_type.__name__}") from error


def create_payout_provider(
    settings: PayoutGatewaySettings, transport: httpx.AsyncBaseTransport | None = None
) -> HttpPayoutProvider | None:
    client = create_http_client(settings, transport)
    return HttpPayoutProvider(client) if client else None
