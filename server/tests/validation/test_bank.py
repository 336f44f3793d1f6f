import pytest
from hypothesis import given
from hypothesis import strategies as st

from saakh.validation.bank import normalize_account_number, normalize_ifsc, normalize_upi_reference


@pytest.mark.parametrize(
    ("normalize", "text", "expected"),
    [
        (normalize_account_number, "००१२३४५६७८९", "00123456789"),
        (normalize_ifsc, " hdfc 0001234 ", "HDFC0001234"),
        (normalize_ifsc, "SBINO001234", "SBIN0001234"),
        (normalize_upi_reference, "UTR: 4012 3456 7890", "401234567890"),
        (normalize_upi_reference, "UPI Ref No. \u202a401234567890\u202c", "401234567890"),
    ],
)
def test_typed_or_pasted_value_is_normalized(normalize, text, expected):
    assert normalize(text) == expected


@pytest.mark.parametrize(
    ("normalize", "text", "message"),
    [
        (normalize_account_number, "12345678", "9 to 18 digits"),
        (normalize_account_number, "XXXXXX7891", "9 to 18 digits"),
        (normalize_ifsc, "HDFC1001234", "like HDFC0001234"),
        (normalize_upi_reference, "4012345678901", "12 digits"),
        (normalize_upi_reference, "T2501091234567890123456", "12 digits"),
    ],
)
def test_invalid_value_is_refused_with_the_rule(normalize, text, message):
    with pytest.raises(ValueError, match=message):
        normalize(text)


@given(st.text("0123456789", min_size=9, max_size=18), st.sampled_from([" ", "-", "\u00a0"]))
def test_separators_do_not_change_an_account_number(digits, separator):
    assert normalize_account_number(separator.join(digits)) == digits
