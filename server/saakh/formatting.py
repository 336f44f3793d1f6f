"""Names, amounts and dates as people in India write them."""

import re
from zoneinfo import ZoneInfo

from babel.numbers import format_decimal

INDIA_TIME_ZONE = ZoneInfo("Asia/Kolkata")
PAISE_PER_RUPEE = 100
NUMBER_FRAGMENT = re.compile(r"[\d()+-]+")
HONORIFICS = frozenset(
    {"adv", "ca", "capt", "col", "dr", "er", "kumari", "miss", "mr", "mrs", "ms", "prof"}
    | {"shri", "shrimati", "smt", "sri", "डॉ", "श्री", "श्रीमती"}
)


def format_rupees(amount: int, symbol: str = "₹") -> str:
    """Format `amount`, in paise. Texts pass symbol="Rs ", because ₹ is outside GSM-7."""
    return symbol + format_decimal(amount // PAISE_PER_RUPEE, locale="en_IN")


def split_name(name: str) -> list[str]:
    """Return the words of `name` that are not an honorific or a number."""
    return [
        word
        for word in name.replace(".", " ").replace(",", " ").split()
        if word.casefold() not in HONORIFICS and not NUMBER_FRAGMENT.fullmatch(word)
    ]


def get_first_name(name: str) -> str:
    """Return the first word of `name` that is not an honorific, initial or number, or ""."""
    words = split_name(name)
    return next((word for word in words if len(word) > 1), "".join(words))
