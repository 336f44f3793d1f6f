from typing import Annotated
from uuid import UUID

from saakh.schemas import Schema
from saakh.validation.optional import Blankable
from saakh.validation.phone import Phone
from saakh.validation.social import FacebookUrl, InstagramUrl, LinkedinUrl
from saakh.validation.text import PersonName, build_text_validator

MAX_TITLE_LENGTH = 80
MAX_BIO_LENGTH = 500


class ProfileInput(Schema):
    name: PersonName
    title: Annotated[str, build_text_validator(MAX_TITLE_LENGTH)] = ""
    bio: Annotated[str, build_text_validator(MAX_BIO_LENGTH, is_multiline=True)] = ""
    instagram_url: Blankable[InstagramUrl] = None
    facebook_url: Blankable[FacebookUrl] = None
    linkedin_url: Blankable[LinkedinUrl] = None
    public_phone: Blankable[Phone] = None


class ProfileOutput(Schema):
    """Until the profile is first saved, `name` is empty and `publicUrl` is null."""

    id: UUID
    email: str
    name: str
    title: str
    bio: str
    photo_url: str | None
    instagram_url: str | None
    facebook_url: str | None
    linkedin_url: str | None
    public_phone: str | None
    public_url: str | None
    company_name: str | None
