import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from saakh.templates.placeholders import fill_placeholders

URL = "https://saakh.example/form?token=abc"

body_fragments = st.lists(st.sampled_from(["{first_name}", "{", "}", ",", " ", "a", "\n"])).map(
    "".join
)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Anita Kulkarni", "Anita"),
        ("Dr. Vikram Rao", "Vikram"),
        ("श्रीमती सुनीता शर्मा", "सुनीता"),
        ("{link}", "{link}"),
        ("<b>Asha</b>", "<b>Asha</b>"),
        ("=1+1", "=1+1"),
    ],
)
def test_first_name_is_inserted_as_literal_text(name, expected):
    assert fill_placeholders("Hi {first_name}, {link}", name, URL) == f"Hi {expected}, {URL}"


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("Hi {first_name},", "Hi,"),
        ("Namaste {first_name} ji", "Namaste ji"),
        ("Thank you, {first_name}!", "Thank you!"),
        ("Hello, {first_name}, how are you?", "Hello, how are you?"),
        ("{first_name}, could you help?", "Could you help?"),
    ],
)
def test_placeholder_disappears_for_a_nameless_recipient(body, expected):
    assert fill_placeholders(body, "", URL) == expected


def test_other_braces_are_plain_text():
    assert (
        fill_placeholders("{0} {name} {{link}} {", "Anita", URL) == f"{{0}} {{name}} {{{URL}}} {{"
    )


@given(prefix=body_fragments, suffix=body_fragments, name=st.sampled_from(["", "Anita"]))
def test_token_is_never_joined_to_the_following_word(prefix, suffix, name):
    text = fill_placeholders(f"{prefix}{{link}}{suffix}", name, URL)

    assert re.search(rf"{re.escape(URL)}(?!\w)", text)
