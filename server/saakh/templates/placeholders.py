"""The two placeholders of a request's text. Other braces are plain text."""

import re
from typing import Annotated

from pydantic import AfterValidator

from saakh.formatting import get_first_name
from saakh.validation.text import SmsBody

LINK = "{link}"
FIRST_NAME = "{first_name}"

LINK_BEFORE_WORD = re.compile(r"\{link\}(?=[\w{])")
NAME_AT_LINE_START = re.compile(r"^\{first_name\}[ ,.:!-]*(.?)", re.MULTILINE)
NAME_WITH_SEPARATOR = re.compile(r",? *\{first_name\}(?=[,.!?।]|$)| ?\{first_name\}", re.MULTILINE)


def require_link_placeholder(body: str) -> str:
    if LINK not in body:
        raise ValueError("Add {link} to the message, so that they can open your form.")
    return body


TemplateBody = Annotated[SmsBody, AfterValidator(require_link_placeholder)]


def remove_name_placeholder(body: str) -> str:
    """Remove {first_name} together with the punctuation that it would leave dangling."""
    body = NAME_AT_LINE_START.sub(lambda match: match[1].upper(), body)
    return NAME_WITH_SEPARATOR.sub("", body)


def fill_placeholders(body: str, recipient_name: str, link: str) -> str:
    first_name = get_first_name(recipient_name)
    if not first_name:
        body = remove_name_placeholder(body)
    # A word that touched the link would become part of its token.
    body = LINK_BEFORE_WORD.sub(f"{LINK} ", body)
    # The name goes in last, so that a name that contains "{link}" stays literal.
    return body.replace(LINK, link).replace(FIRST_NAME, first_name)
