import asyncio
from enum import StrEnum, auto
from uuid import UUID

from dev.fakes.directory_data import AWARD_RULES, COMPANIES
from dev.fakes.store import FakeStore
from saakh.models.company import CompanyLinkStatus
from saakh.providers.directory import (
    AwardDefinition,
    Company,
    DirectoryError,
    DirectoryResponseError,
    LinkRequest,
)

TIMEOUT_SECONDS = 5


class DirectoryBehavior(StrEnum):
    RESPOND = auto()
    REFUSE = auto()
    TIME_OUT = auto()


class FakeDirectoryProvider:
    def __init__(self, store: FakeStore) -> None:
        self._store = store
        self._requests_key = store.build_key("link_requests")

    async def search_companies(self, query: str) -> list[Company]:
        await self._apply_behavior()
        return [
            company
            for company in COMPANIES.values()
            if query.casefold() in f"{company.name} {company.city}".casefold()
        ]

    async def find_company(self, company_id: str) -> Company | None:
        await self._apply_behavior()
        return COMPANIES.get(company_id)

    async def submit_link_request(self, link_id: UUID, request: LinkRequest) -> CompanyLinkStatus:
        await self._apply_behavior()
        if request.company_id not in COMPANIES:
            return CompanyLinkStatus.REJECTED
        status = await self.get_link_status(link_id)
        if status is not CompanyLinkStatus.REJECTED:
            content = request.model_dump_json()
            await self._store.redis.hset(self._requests_key, str(link_id), content)
        return status

    async def withdraw_link_request(self, link_id: UUID) -> None:
        await self._apply_behavior()
        await self.set_link_status(link_id, CompanyLinkStatus.REJECTED)

    async def list_award_rules(self) -> list[AwardDefinition]:
        await self._apply_behavior()
        return AWARD_RULES

    async def list_link_requests(self) -> dict[UUID, LinkRequest]:
        """Return the pending and connected requests, by link id."""
        records = await self._store.redis.hgetall(self._requests_key)
        return {
            UUID(str(link_id)): LinkRequest.model_validate_json(content)
            for link_id, content in records.items()
        }

    async def get_link_status(self, link_id: UUID) -> CompanyLinkStatus:
        status = await self._store.get_value(f"link_status:{link_id}", CompanyLinkStatus.PENDING)
        return CompanyLinkStatus(status)

    async def set_link_status(self, link_id: UUID, status: CompanyLinkStatus) -> None:
        await self._store.set_value(f"link_status:{link_id}", status)
        if status is CompanyLinkStatus.REJECTED:
            await self._store.redis.hdel(self._requests_key, str(link_id))

    async def get_behavior(self) -> DirectoryBehavior:
        behavior = await self._store.get_value("directory_behavior", DirectoryBehavior.RESPOND)
        return DirectoryBehavior(behavior)

    async def set_behavior(self, behavior: DirectoryBehavior) -> None:
        await self._store.set_value("directory_behavior", behavior)

    async def _apply_behavior(self) -> None:
        behavior = await self.get_behavior()
        if behavior is DirectoryBehavior.TIME_OUT:
            await asyncio.sleep(TIMEOUT_SECONDS)
            raise DirectoryError(f"behavior={behavior}")
        if behavior is DirectoryBehavior.REFUSE:
            raise DirectoryResponseError(f"behavior={behavior}")
