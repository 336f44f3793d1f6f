import pytest
from hypothesis import given
from hypothesis import strategies as st

from saakh.validation.text import build_text_validator

validate_bio = build_text_validator(500, is_multiline=True).func
validate_name = build_text_validator(80, empty_message="Enter a name.").func


def test_length_counts_code_points_after_crlf_becomes_lf():
    assert len(validate_bio("a" * 498 + "\r\n😀")) == 500


def test_text_over_the_limit_is_refused_with_its_length():
    with pytest.raises(ValueError, match=r"at most 500 characters\. This has 501"):
        validate_bio("a" * 501)


def test_single_line_text_collapses_whitespace():
    assert validate_name(" Anita \r\n Kulkarni ") == "Anita Kulkarni"


def test_required_text_of_invisible_characters_is_refused():
    with pytest.raises(ValueError, match="Enter a name"):
        validate_name("\u200b \u200e")


@given(st.text(st.characters(codec="utf-8", exclude_characters="\x00"), max_size=500))
def test_validation_is_idempotent(text):
    assert validate_bio(validate_bio(text)) == validate_bio(text)
