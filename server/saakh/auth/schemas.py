import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from saakh.schemas import Schema
from saakh.validation.email import Email
from saakh.validation.text import normalize_identifier


def normalize_code(text: str) -> str:
    code = re.sub(r"[\s-]", "", normalize_identifier(text))
    if not re.fullmatch(r"[0-9]{6}", code):
        raise ValueError("Enter the 6 digits from the e-mail.")
    return code


class SignInStartInput(Schema):
    email: Email


class SignInCodeInput(Schema):
    email: Email
    code: Annotated[str, AfterValidator(normalize_code)]


class SessionOutput(Schema):
    token: str
    rep_id: UUID
