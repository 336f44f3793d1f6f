import pytest

from saakh.formatting import format_rupees, get_first_name


def test_rupees_use_indian_grouping():
    assert format_rupees(10_000_000) == "₹1,00,000"


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Anita Kulkarni", "Anita"),
        ("Dr. Meera Iyer", "Meera"),
        ("Smt.Asha Rao", "Asha"),
        ("श्री राहुल शर्मा", "राहुल"),
        ("K. S. Ramesh", "Ramesh"),
        ("A. K.", "AK"),
        ("=1+1", "=1+1"),
        ("+91 98765 43210", ""),
        ("Mr.", ""),
        ("", ""),
    ],
)
def test_first_name_skips_honorifics_initials_and_numbers(name, expected):
    assert get_first_name(name) == expected
