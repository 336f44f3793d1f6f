import pytest
from hypothesis import given
from hypothesis import strategies as st

from saakh.validation.phone import can_receive_sms, normalize_phone

MOBILE = "+919876543210"
ZERO_BY_SCRIPT = {"latin": "0", "devanagari": "०", "bengali": "০", "gujarati": "૦"}
SEPARATORS = ["", " ", "-", ".", "\u2013", "\u00a0", "\u202f", "\u200c", "\u200e", "\u202a"]


@given(
    national_number=st.integers(9_000_000_000, 9_999_999_999).map(str),
    prefix=st.sampled_from(["", "0", "91", "+91", "+ 91 ", "0091 ", "(+91) ", "+91 (0) ", "Mob: "]),
    separator=st.sampled_from(SEPARATORS),
    script=st.sampled_from(sorted(ZERO_BY_SCRIPT)),
)
def test_formatting_never_changes_the_result(national_number, prefix, separator, script):
    digits = "".join(chr(ord(ZERO_BY_SCRIPT[script]) + int(digit)) for digit in national_number)

    phone = normalize_phone(prefix + digits[:5] + separator + digits[5:])

    assert phone == f"+91{national_number}"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("98765 43210", MOBILE),
        ("\u202d098765 43210\u202c", MOBILE),
        ("919123456789", "+919123456789"),
        ("020 2345 6789 ext. 12", "+912023456789"),
        ("00971501234567", "+971501234567"),
        ("+44 (0)7400 123456", "+447400123456"),
    ],
)
def test_number_is_normalized_to_e164(text, expected):
    assert normalize_phone(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "",
        "112",
        "2345 6789",
        "**21*9876543210#",
        "VM-ABCXYZ",
        "98765 432101",
        "0000000000",
        "9.19877E+11",
        "9876543210, 8123456789",
        "+9876543210",
    ],
)
def test_text_that_is_not_one_valid_number_is_refused(text):
    assert normalize_phone(text) is None


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        (MOBILE, True),
        ("+12015550123", True),
        ("+918023456789", False),
        ("+9118001234567", False),
        ("+911600123456", False),
    ],
)
def test_only_mobile_numbers_can_receive_sms(phone, expected):
    assert can_receive_sms(phone) is expected
