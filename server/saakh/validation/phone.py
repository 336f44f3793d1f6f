"""Phone numbers as people in India save them."""

from functools import lru_cache
from typing import Annotated

import phonenumbers
from phonenumbers import PhoneNumber, PhoneNumberFormat, PhoneNumberType
from pydantic import AfterValidator

from saakh.validation.text import normalize_identifier

DEFAULT_REGION = "IN"
# The 1600 series is for banks' service calls, although libphonenumber types it as mobile.
SERVICE_SERIES_PREFIX = "+911600"
SMS_NUMBER_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}


# Parsing is the costly step, and a batch checks each of its numbers three times.
@lru_cache(maxsize=256)
def parse_phone(text: str) -> PhoneNumber:
    return phonenumbers.parse(text, DEFAULT_REGION)


def normalize_phone(text: str) -> str | None:
    """Return `text` in E.164, or None unless it is exactly one valid number."""
    try:
        number = parse_phone(normalize_identifier(text))
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def can_receive_sms(phone: str) -> bool:
    number_type = phonenumbers.number_type(parse_phone(phone))
    return number_type in SMS_NUMBER_TYPES and not phone.startswith(SERVICE_SERIES_PREFIX)


def get_phone_region(phone: str) -> str | None:
    return phonenumbers.region_code_for_number(parse_phone(phone))


def format_phone(phone: str) -> str:
    return phonenumbers.format_number(parse_phone(phone), PhoneNumberFormat.INTERNATIONAL)


def validate_phone(text: str) -> str:
    phone = normalize_phone(text)
    if phone is None:
        raise ValueError("Enter one full phone number, like 98765 43210.")
    return phone


Phone = Annotated[str, AfterValidator(validate_phone)]
