from datetime import datetime
from uuid import UUID

from saakh.models.contact import ContactSource
from saakh.schemas import Schema
from saakh.validation.email import Email
from saakh.validation.optional import Blankable
from saakh.validation.phone import Phone
from saakh.validation.text import PersonName


class ContactInput(Schema):
    name: PersonName
    phone: Phone
    email: Blankable[Email] = None


class ContactOutput(Schema):
    id: UUID
    name: str
    phone: str
    email: str | None
    source: ContactSource
    created_at: datetime
