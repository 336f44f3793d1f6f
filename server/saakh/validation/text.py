"""Free-text fields. Lengths count code points, after CRLF becomes LF."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator

MAX_NAME_LENGTH = 80
MAX_SMS_LENGTH = 480

# PostgreSQL stores neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
LINE_BREAK = re.compile(r"\r\n?")


def reject_unstorable_text(text: str) -> str:
    if UNSTORABLE_CHARACTER.search(text):
        raise ValueError("This has a hidden character that we can't save. Type it again.")
    return text


def normalize_identifier(text: str) -> str:
    """Return a typed or pasted number or address with ASCII digits and no invisible characters."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", reject_unstorable_text(text))
        if unicodedata.category(character) != "Cf"
    ).strip()


def build_text_validator(
    max_length: int, *, empty_message: str | None = None, is_multiline: bool = False
) -> AfterValidator:
    """Trim and limit a text field. The field is required if `empty_message` is set."""

    def validate_text(raw_text: str) -> str:
        text = LINE_BREAK.sub("\n", reject_unstorable_text(raw_text)).strip()
        if not is_multiline:
            text = " ".join(text.split())
        if len(text) > max_length:
            raise ValueError(f"Use at most {max_length} characters. This has {len(text)}.")
        if empty_message and not normalize_identifier(text):
            raise ValueError(empty_message)
        return text

    return AfterValidator(validate_text)


PersonName = Annotated[str, build_text_validator(MAX_NAME_LENGTH, empty_message="Enter a name.")]
SearchText = Annotated[str, build_text_validator(100)]
SmsBody = Annotated[
    str, build_text_validator(MAX_SMS_LENGTH, empty_message="Write a message.", is_multiline=True)
]
