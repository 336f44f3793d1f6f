from typing import Annotated

from pydantic import AfterValidator
from pydantic.networks import validate_email

from saakh.validation.text import normalize_identifier


def normalize_email(text: str) -> str:
    try:
        _, address = validate_email(normalize_identifier(text))
    except ValueError as error:
        raise ValueError("Enter an e-mail address, like priya@example.com.") from error
    return address.lower()


Email = Annotated[str, AfterValidator(normalize_email)]
