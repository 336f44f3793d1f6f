from datetime import datetime
from uuid import UUID

from saakh.models.company import CompanyLinkStatus
from saakh.providers.directory import DirectoryId
from saakh.schemas import Schema


class CompanyOutput(Schema):
    id: str
    name: str
    city: str | None


class CompanySearchOutput(Schema):
    items: list[CompanyOutput]


class CompanyLinkInput(Schema):
    company_id: DirectoryId


class CompanyLinkOutput(Schema):
    id: UUID
    company_id: str
    company_name: str
    company_city: str | None
    status: CompanyLinkStatus
    requested_at: datetime
    decided_at: datetime | None
