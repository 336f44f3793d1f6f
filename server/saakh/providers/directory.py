"""The company review directory. docs/directory.md describes its HTTP contract."""

from typing import Annotated, Protocol
from uuid import UUID

from pydantic import Field

from saakh.models.award import AwardMetric
from saakh.models.company import CompanyLinkStatus
from saakh.schemas import Schema
from saakh.validation.text import build_text_validator

# An id becomes a path segment, and a URL becomes a link on a public page.
DirectoryId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,100}$")]
DirectoryUrl = Annotated[str, Field(pattern=r"^https?://[!-~]+$")]
DirectoryText = Annotated[str, build_text_validator(200)]


class DirectoryError(Exception):
    """The call failed. The base class means that the directory did not answer in time."""


class DirectoryResponseError(DirectoryError):
    """The directory answered with an error status, or with a body outside its contract."""


class Company(Schema):
    id: DirectoryId
    name: DirectoryText
    city: DirectoryText | None = None
    directory_review_url: DirectoryUrl
    map_review_url: DirectoryUrl | None = None


class LinkRequest(Schema):
    """What a company sees when it decides whether a rep works for it."""

    company_id: DirectoryId
    rep_name: str
    rep_title: str
    profile_url: str


class AwardDefinition(Schema):
    """An award that a rep earns when `metric` reaches `threshold`."""

    code: DirectoryId
    name: DirectoryText
    description: DirectoryText
    metric: AwardMetric
    threshold: int = Field(ge=1, le=9999)


class DirectoryProvider(Protocol):
    """Every method raises DirectoryError on failure, and is safe to call again."""

    async def search_companies(self, query: str) -> list[Company]: ...

    async def find_company(self, company_id: str) -> Company | None: ...

    async def submit_link_request(self, link_id: UUID, request: LinkRequest) -> CompanyLinkStatus:
        """Create or update the request named `link_id`, and return its current status."""

    async def withdraw_link_request(self, link_id: UUID) -> None:
        """End the request permanently: a later submission of `link_id` is rejected."""

    async def list_award_rules(self) -> list[AwardDefinition]: ...
