from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, StrictBool

from saakh.schemas import Schema
from saakh.validation.text import PersonName, build_text_validator

RATINGS = (5, 4, 3, 2, 1)
MAX_TEXT_LENGTH = 1000


def parse_rating(value: object) -> int:
    for rating in RATINGS:
        if str(rating) == str(value):
            return rating
    raise ValueError("Choose from 1 to 5 stars.")


class EndorsementSubmission(BaseModel):
    """The fields of the public endorsement form."""

    rating: Annotated[int, BeforeValidator(parse_rating)]
    text: Annotated[
        str,
        build_text_validator(
            MAX_TEXT_LENGTH, empty_message="Write a few words.", is_multiline=True
        ),
    ]
    author_name: PersonName


class VisibilityInput(Schema):
    visible: StrictBool


class PublicEndorsement(Schema):
    author_name: str
    rating: int
    text: str
    created_at: datetime


class EndorsementOutput(PublicEndorsement):
    id: UUID
    request_id: UUID
    visible: bool
    company_review_prompted: bool


class RatingCount(Schema):
    rating: int
    count: int


class RatingSummary(Schema):
    """Covers visible endorsements. `average` is null if there are none."""

    count: int
    average: float | None
    breakdown: list[RatingCount]
