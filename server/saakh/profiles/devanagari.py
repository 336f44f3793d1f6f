"""Prepares Devanagari names for slugify, which alone turns "संजय शर्मा" into "snjy-shrmaa"."""

import re
import unicodedata

NUKTA = "\N{DEVANAGARI SIGN NUKTA}"
CONSONANT = f"[क-ह]{NUKTA}?"
VOWEL = "[aअ-औ\N{DEVANAGARI VOWEL SIGN AA}-\N{DEVANAGARI VOWEL SIGN AU}]"
NASAL = "[\N{DEVANAGARI SIGN CANDRABINDU}\N{DEVANAGARI SIGN ANUSVARA}]"

# A consonant with no vowel sign is followed by "a", except at the end of a word.
BARE_CONSONANT = re.compile(f"({CONSONANT})(?=[अ-ह]|{NASAL})")
# Hindi and Marathi also drop that "a" between two open syllables: Deshmukh, not Deshamukh.
SILENT_VOWEL = re.compile(f"({VOWEL}{CONSONANT})a(?={CONSONANT}{VOWEL})")
LABIAL_NASAL = re.compile(f"{NASAL}(?=[प-म])")

# The usual Latin spellings in names, where those of slugify differ.
SPELLINGS = {
    "सिंह": "singh",
    "ज्ञ": "gy",
    **dict.fromkeys("आा", "a"),
    **dict.fromkeys("ईी", "i"),
    **dict.fromkeys("ऊू", "u"),
    **dict.fromkeys("ऋृ", "ri"),
    **dict.fromkeys("ऑॉ", "o"),
    "च": "ch",
    "छ": "chh",
    "ट": "t",
    "ठ": "th",
    "ड": "d",
    "ढ": "dh",
    "ण": "n",
    "ष": "sh",
    "ळ": "l",
    f"ज{NUKTA}": "z",
    f"फ{NUKTA}": "f",
    NUKTA: "",
}


def respell_devanagari(name: str) -> str:
    """Return `name` in a mix of scripts that slugify transliterates as it is pronounced."""
    text = BARE_CONSONANT.sub(r"\1a", unicodedata.normalize("NFD", name))
    text = LABIAL_NASAL.sub("m", SILENT_VOWEL.sub(r"\1", text))
    for letters, spelling in SPELLINGS.items():
        text = text.replace(letters, spelling)
    return text
