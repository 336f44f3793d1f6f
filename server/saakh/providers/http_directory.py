import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from typing import Generic, TypeVar
from uuid import UUID

import httpx
from pydantic import OnErrorOmit, ValidationError
from pydantic_settings import SettingsConfigDict

from saakh.models.company import CompanyLinkStatus
from saakh.providers.directory import (
    AwardDefinition,
    Company,
    DirectoryError,
    DirectoryResponseError,
    LinkRequest,
)
from saakh.providers.http_service import HttpServiceSettings, create_http_client
from saakh.schemas import Schema

ItemT = TypeVar("ItemT")


class DirectorySettings(HttpServiceSettings):
    model_config = SettingsConfigDict(env_prefix="DIRECTORY_")

    timeout_seconds: float = 5


class ListBody(Schema, Generic[ItemT]):
    # One unusable item, such as a rule with an unknown metric, must not hide the others.
    items: list[OnErrorOmit[ItemT]]


class LinkStatusBody(Schema):
    status: CompanyLinkStatus


class HttpDirectoryProvider:
    def __init__(self, client: httpx.AsyncClient, timeout_seconds: float) -> None:
        self._client = client
        self._timeout_seconds = timeout_seconds

    async def search_companies(self, query: str) -> list[Company]:
        async with self._translate_errors():
            response = await self._client.get("/companies", params={"q": query})
            return ListBody[Company].model_validate_json(response.raise_for_status().content).items

    async def find_company(self, company_id: str) -> Company | None:
        async with self._translate_errors():
            response = await self._client.get(f"/companies/{company_id}")
            if response.status_code == HTTPStatus.NOT_FOUND:
                return None
            return Company.model_validate_json(response.raise_for_status().content)

    async def submit_link_request(self, link_id: UUID, request: LinkRequest) -> CompanyLinkStatus:
        async with self._translate_errors():
            path = f"/link-requests/{link_id}"
            response = await self._client.put(path, json=request.model_dump())
            return LinkStatusBody.model_validate_json(response.raise_for_status().content).status

    async def withdraw_link_request(self, link_id: UUID) -> None:
        async with self._translate_errors():
            response = await self._client.delete(f"/link-requests/{link_id}")
            response.raise_for_status()

    async def list_award_rules(self) -> list[AwardDefinition]:
        async with self._translate_errors():
            response = await self._client.get("/award-rules")
            content = response.raise_for_status().content
            return ListBody[AwardDefinition].model_validate_json(content).items

    @asynccontextmanager
    async def _translate_errors(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(self._timeout_seconds):
                yield
        except httpx.HTTPStatusError as error:
            raise DirectoryResponseError(f"status_code={error.response.status_code}") from error
        except ValidationError as error:
            raise DirectoryResponseError(f"body is not a valid {error.title}") from error
        except (httpx.HTTPError, TimeoutError) as error:
            raise DirectoryError(f"error_type={type(error).__name__}") from error


def create_directory_provider(
    settings: DirectorySettings, transport: httpx.AsyncBaseTransport | None = None
) -> HttpDirectoryProvider | None:
    client = create_http_client(settings, transport)
    return HttpDirectoryProvider(client, settings.timeout_seconds) if client else None
