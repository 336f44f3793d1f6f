import pytest

from saakh.public_pages.filters import get_initials, get_short_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("priya s. deshmukh", "PD"),
        ("Dr. Meera", "M"),
        ("श्रीमती राधा कुलकर्णी", "रक"),
        ("98765 43210", ""),
    ],
)
def test_initials_are_those_of_the_first_and_last_name(name, expected):
    assert get_initials(name) == expected


def test_name_without_a_first_name_is_shown_whole():
    assert get_short_name("Kumari") == "Kumari"
