import string

import pytest
from hypothesis import given, strategies

from saakh.sms.keywords import POLITE_WORDS, STOP_KEYWORDS, Keyword, parse_keyword

stop_keywords = strategies.sampled_from(sorted(STOP_KEYWORDS))
polite_words = strategies.lists(strategies.sampled_from(sorted(POLITE_WORDS)))
separators = strategies.text(string.punctuation + string.whitespace + "।🙏", min_size=1)


@pytest.mark.parametrize(
    "body",
    [" stop! ", "Stop pls", "Unsubscribe", "opt out", "STOP STOP", "ＳＴＯＰ", "कृपया बंद करें।"],
)
def test_text_with_only_an_opt_out_keyword_is_stop(body):
    assert parse_keyword(body) is Keyword.STOP


@pytest.mark.parametrize("body", ["START", "start, please", "Unstop"])
def test_text_with_only_an_opt_in_keyword_is_start(body):
    assert parse_keyword(body) is Keyword.START


@pytest.mark.parametrize(
    "body",
    [
        "Our gate is opposite the bus stop",
        "Cancel Friday, come Sunday",
        "Stop by at 5",
        "When can you start?",
        "दुकान बंद है",
        "Thanks!",
        "",
    ],
)
def test_ordinary_text_has_no_keyword(body):
    assert parse_keyword(body) is None


@given(polite_words, stop_keywords, polite_words, separators)
def test_case_punctuation_and_polite_words_never_hide_stop(prefix, keyword, suffix, separator):
    assert parse_keyword(separator.join([*prefix, keyword.upper(), *suffix])) is Keyword.STOP
