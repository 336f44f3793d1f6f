from typing import Annotated, TypeVar

from pydantic import BeforeValidator

ValueT = TypeVar("ValueT")


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


# Blankable[Phone] is a Phone, or None for a field that the user left empty.
Blankable = Annotated[ValueT | None, BeforeValidator(convert_blank_to_none)]
