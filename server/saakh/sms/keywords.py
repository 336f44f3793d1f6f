"""Recognizes texts that opt a phone out of, or back in to, all texts."""

import re
from enum import Enum, auto

from saakh.validation.text import normalize_identifier

# \w omits Devanagari vowel signs, so the script's range is added, up to its punctuation.
WORD = re.compile(r"(?:[^\W_]|[\u0900-\u0963])+")
POLITE_WORDS = frozenset(
    {"please", "pls", "plz", "kindly", "thanks", "thank", "you", "thankyou", "thx", "sorry"}
    | {"hi", "hello", "sir", "madam", "mam", "ji", "now", "कृपया", "धन्यवाद", "जी"}
)
# Keywords are written without spaces, so that "opt out", "opt-out" and "optout" are one entry.
STOP_KEYWORDS = frozenset(
    {"stop", "stopall", "unsubscribe", "optout", "cancel", "end", "quit"}
    | {"bandkaro", "बंद", "बंदकरो", "बंदकरें", "स्टॉप"}
)
START_KEYWORDS = frozenset({"start", "unstop", "subscribe", "optin"})


class Keyword(Enum):
    STOP = auto()
    START = auto()


def parse_keyword(body: str) -> Keyword | None:
    """Return the keyword if `body` holds nothing else but punctuation and polite words."""
    words = WORD.findall(normalize_identifier(body).casefold())
    # dict.fromkeys drops repetitions, as in "STOP STOP".
    text = "".join(word for word in dict.fromkeys(words) if word not in POLITE_WORDS)
    if text in STOP_KEYWORDS:
        return Keyword.STOP
    if text in START_KEYWORDS:
        return Keyword.START
    return None
