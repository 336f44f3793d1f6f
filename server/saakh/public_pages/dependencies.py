"""Reads the slug, token and form fields of a page request."""

import re
from typing import Annotated

from fastapi import Depends, Request

from saakh.errors import NotFoundError
from saakh.links import TOKEN_ALPHABET, TOKEN_LENGTH

# Messaging apps can include the punctuation that follows a link in the link.
TOKEN_PATTERN = re.compile(rf"([{TOKEN_ALPHABET}]{{{TOKEN_LENGTH}}})\W*")
SLUG_PATTERN = re.compile(r"([a-z0-9-]++)\W*")


def extract_identifier(pattern: re.Pattern[str], text: str) -> str:
    match = pattern.fullmatch(text)
    if match is None:
        raise NotFoundError
    return match[1]


async def get_token(token: str = "") -> str:
    return extract_identifier(TOKEN_PATTERN, token)


async def get_slug(slug: str) -> str:
    return extract_identifier(SLUG_PATTERN, slug.lower())


async def read_form_fields(request: Request) -> dict[str, str]:
    async with request.form(max_files=0) as form:
        return {name: str(value) for name, value in form.items()}


TokenDep = Annotated[str, Depends(get_token)]
SlugDep = Annotated[str, Depends(get_slug)]
FormFieldsDep = Annotated[dict[str, str], Depends(read_form_fields)]
