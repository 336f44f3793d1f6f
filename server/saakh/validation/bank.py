"""Indian bank account numbers, IFSC codes and UPI references."""

import re
from typing import Annotated

from pydantic import AfterValidator

from saakh.validation.text import normalize_identifier

SEPARATOR = re.compile(r"[\s-]")
ACCOUNT_NUMBER_PATTERN = re.compile(r"[0-9]{9,18}")
# The fifth character is always a zero, which people often type as the letter O.
IFSC_PATTERN = re.compile(r"(?P<bank>[A-Z]{4})[0O](?P<branch>[A-Z0-9]{6})")
UPI_REFERENCE_PATTERN = re.compile(r"[A-Z.:#]*(?P<digits>[0-9]{12})")


def normalize_code(text: str) -> str:
    return SEPARATOR.sub("", normalize_identifier(text)).upper()


def normalize_account_number(text: str) -> str:
    account_number = normalize_code(text)
    if not ACCOUNT_NUMBER_PATTERN.fullmatch(account_number):
        raise ValueError("Enter an account number of 9 to 18 digits.")
    return account_number


def normalize_ifsc(text: str) -> str:
    match = IFSC_PATTERN.fullmatch(normalize_code(text))
    if match is None:
        raise ValueError("Enter an 11-character IFSC, like HDFC0001234.")
    return f"{match['bank']}0{match['branch']}"


def normalize_upi_reference(text: str) -> str:
    """Return the 12 digits of `text`, which may start with a label such as "UTR:"."""
    match = UPI_REFERENCE_PATTERN.fullmatch(normalize_code(text))
    if match is None:
        raise ValueError("A UPI reference has 12 digits. Check it, or leave it empty.")
    return match["digits"]


AccountNumber = Annotated[str, AfterValidator(normalize_account_number)]
Ifsc = Annotated[str, AfterValidator(normalize_ifsc)]
UpiReference = Annotated[str, AfterValidator(normalize_upi_reference)]
