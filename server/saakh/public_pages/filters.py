"""Jinja filters."""

import re
from datetime import datetime

from saakh.formatting import INDIA_TIME_ZONE, format_rupees, get_first_name, split_name
from saakh.validation.upi import mask_upi_id

# The order matches the app's Avatar, so that a name has one tint in both.
AVATAR_TINTS = ("violet", "blue", "green", "amber", "teal")
LETTER = re.compile(r"[^\W\d_]")


def format_date(timestamp: datetime) -> str:
    local_time = timestamp.astimezone(INDIA_TIME_ZONE)
    return f"{local_time.day} {local_time:%b %Y}"


def get_short_name(name: str) -> str:
    return get_first_name(name) or name


def get_initials(name: str) -> str:
    letters = [match[0] for word in split_name(name) if (match := LETTER.search(word))]
    return "".join(letters[:1] + letters[1:][-1:]).upper()


def get_avatar_tint(name: str) -> str:
    return AVATAR_TINTS[sum(map(ord, name)) % len(AVATAR_TINTS)]


FILTERS = {
    "avatar_tint": get_avatar_tint,
    "date": format_date,
    "initials": get_initials,
    "mask_upi_id": mask_upi_id,
    "rupees": format_rupees,
    "short_name": get_short_name,
}
