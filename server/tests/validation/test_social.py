import pytest
from hypothesis import given
from hypothesis import strategies as st

from saakh.validation.social import (
    normalize_facebook_url,
    normalize_instagram_url,
    normalize_linkedin_url,
)

INSTAGRAM_URL = "https://www.instagram.com/sample.rep"
NETWORKS = [
    (normalize_instagram_url, "instagram.com/"),
    (normalize_facebook_url, "facebook.com/"),
    (normalize_linkedin_url, "linkedin.com/in/"),
]


@pytest.mark.parametrize(
    "text",
    [
        "@sample.rep",
        "sample.rep",
        " \u200e@sample.rep ",
        "www.instagram.com/sample.rep/",
        "Http://WWW.Instagram.com/sample.rep",
        "https://www.instagram.com/sample.rep?igsh=abc",
        "https://www.instagram.com/sample.rep/profilecard/?igsh=abc",
    ],
)
def test_instagram_handle_or_link_becomes_the_profile_url(text):
    assert normalize_instagram_url(text) == INSTAGRAM_URL


@pytest.mark.parametrize(
    "text",
    ["instagram.com", "@", "sample rep", "instagram.com/p/Cx1", "https://facebook.com/sample.rep"],
)
def test_text_that_names_no_instagram_profile_is_refused(text):
    with pytest.raises(ValueError, match="Instagram"):
        normalize_instagram_url(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("facebook.com/sample.rep/about", "https://facebook.com/sample.rep"),
        ("m.facebook.com/sample.rep?ref=bookmarks", "https://m.facebook.com/sample.rep"),
        (
            "https://www.facebook.com/profile.php?id=1000&mibextid=abc",
            "https://www.facebook.com/profile.php?id=1000",
        ),
        ("facebook.com/share/1AbCd/?mibextid=abc", "https://facebook.com/share/1AbCd"),
        ("facebook.com/people/Sample-Rep/1000/", "https://facebook.com/people/Sample-Rep/1000"),
    ],
)
def test_facebook_link_keeps_only_what_names_the_profile(text, expected):
    assert normalize_facebook_url(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "facebook.com",
        "facebook.com/profile.php",
        "facebook.com/groups/1000",
        "facebook.com/share/p/1AbCd",
        "facebook.com/l.php?u=https://example.org",
    ],
)
def test_text_that_names_no_facebook_profile_is_refused(text):
    with pytest.raises(ValueError, match="Facebook"):
        normalize_facebook_url(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("in.linkedin.com/in/sample-rep?utm_source=share", "https://in.linkedin.com/in/sample-rep"),
        ("http://www.linkedin.com/in/sample-rep/", "https://www.linkedin.com/in/sample-rep"),
        ("linkedin.com/mwlite/in/sample-rep", "https://linkedin.com/in/sample-rep"),
        ("linkedin.com/in/ओम", "https://linkedin.com/in/%E0%A4%93%E0%A4%AE"),
    ],
)
def test_linkedin_link_keeps_only_what_names_the_profile(text, expected):
    assert normalize_linkedin_url(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "javascript:alert(1)",
        "javascript://linkedin.com/in/x",
        "https://linkedin.com.example.org/in/x",
        "https://notlinkedin.com/in/x",
        "https://linkedin.com@example.org/in/x",
        "https://[linkedin.com/in/x",
        "linkedin.com/company/sample",
    ],
)
def test_text_that_names_no_linkedin_profile_is_refused(text):
    with pytest.raises(ValueError, match="LinkedIn"):
        normalize_linkedin_url(text)


@pytest.mark.parametrize(("normalize_url", "prefix"), NETWORKS)
@given(suffix=st.text("ab./?#@:%\\ ओ", max_size=12))
def test_text_after_the_profile_path_is_dropped(normalize_url, prefix, suffix):
    assert normalize_url(f"{prefix}sample/{suffix}") == f"https://{prefix}sample"


@pytest.mark.parametrize(("normalize_url", "prefix"), NETWORKS)
@given(username=st.text("abc123_ओम", min_size=2, max_size=20))
def test_saving_a_normalized_url_again_changes_nothing(normalize_url, prefix, username):
    url = normalize_url(prefix + username)

    assert normalize_url(url) == url
