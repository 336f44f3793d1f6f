"""UPI IDs. Banks keep adding handles, so no list of handles is checked."""

import re
from typing import Annotated

from pydantic import AfterValidator

from saakh.validation.text import normalize_identifier

MAX_UPI_ID_LENGTH = 100
# A handle has no dot, which tells a UPI ID from an e-mail address.
UPI_ID_PATTERN = re.compile(r"[a-z0-9._-]+@[a-z][a-z0-9]+")


def normalize_upi_id(text: str) -> str:
    upi_id = normalize_identifier(text).lower()
    if len(upi_id) > MAX_UPI_ID_LENGTH or not UPI_ID_PATTERN.fullmatch(upi_id):
        raise ValueError("Enter a UPI ID, like name@okaxis or 9876543210@ybl.")
    return upi_id


def mask_upi_id(upi_id: str) -> str:
    account_name, handle = upi_id.split("@")
    return f"{account_name[:2]}••••@{handle}"


UpiId = Annotated[str, AfterValidator(normalize_upi_id)]
