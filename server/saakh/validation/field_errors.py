"""Turns pydantic's error details into messages for users."""

from collections.abc import Iterable, Mapping
from typing import Any


def describe_error(details: Mapping[str, Any]) -> str:
    if details["type"] == "missing":
        return "Fill this in."
    # Our validators raise ValueError with the user's message; pydantic would prefix it.
    if details["type"] == "value_error":
        return str(details["ctx"]["error"])
    return str(details["msg"])


def collect_field_errors(errors: Iterable[Mapping[str, Any]]) -> dict[str, str]:
    """Map each dotted field path, such as "offer.saleAmount", to its message."""
    return {".".join(map(str, details["loc"])): describe_error(details) for details in errors}
