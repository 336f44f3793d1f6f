from datetime import datetime
from typing import Annotated
from uuid import UUID

from saakh.models.request import RequestType
from saakh.schemas import Schema
from saakh.templates.placeholders import TemplateBody
from saakh.validation.text import build_text_validator

MAX_TITLE_LENGTH = 60

TemplateTitle = Annotated[
    str, build_text_validator(MAX_TITLE_LENGTH, empty_message="Give the template a name.")
]


class TemplateInput(Schema):
    type: RequestType
    title: TemplateTitle
    body: TemplateBody


class TemplateOutput(Schema):
    id: UUID
    type: RequestType
    title: str
    body: str
    updated_at: datetime
