"""Links to social profiles, as people type them or copy them from a Share button."""

import re
from dataclasses import dataclass
from typing import Annotated
from urllib.parse import SplitResult, parse_qs, quote, unquote, urlsplit

from pydantic import AfterValidator

from saakh.validation.text import build_text_validator, normalize_identifier

MAX_LINK_LENGTH = 2000
URL_SCHEME = re.compile(r"[a-z][a-z0-9+-]*:", re.IGNORECASE)
INSTAGRAM_HANDLE = re.compile(r"@?([a-z0-9._]{1,30})", re.IGNORECASE)
FACEBOOK_ID_PATH = "/profile.php"


@dataclass(frozen=True)
class SocialNetwork:
    host_pattern: str
    # The first group is the profile's own path, without a trailing section such as "/about".
    path_pattern: str
    error_message: str


INSTAGRAM = SocialNetwork(
    host_pattern=r"(?:(?:www|m)\.)?instagram\.com",
    path_pattern=r"(/(?!(?:p|reels?|stories|explore|accounts)(?:/|$))\w[\w.]{0,29})(?:/.*)?",
    error_message="Enter your Instagram handle or profile link, like @priya.solar.",
)
FACEBOOK = SocialNetwork(
    host_pattern=r"(?:(?:www|m|web|[a-z]{2}-[a-z]{2})\.)?(?:facebook|fb)\.com",
    path_pattern=(
        r"(/profile\.php|/share/\w{2,}|/people/[^/]+/\w+|/p/[^/]+"
        r"|/(?!(?:share|groups|events|watch|reel|login|\w+\.php)(?:/|$))\w[\w.-]+)(?:/.*)?"
    ),
    error_message="Enter your Facebook profile link, like facebook.com/priya.solar.",
)
LINKEDIN = SocialNetwork(
    host_pattern=r"(?:(?:www|m|[a-z]{2})\.)?linkedin\.com",
    path_pattern=r"(?:/mwlite)?(/in/[^/\s.]+)(?:/.*)?",
    error_message="Enter your LinkedIn profile link, like linkedin.com/in/priya.",
)


def parse_profile_url(text: str, network: SocialNetwork) -> SplitResult:
    """Return the HTTPS URL of the profile that `text` links to, with its query string intact."""
    try:
        url = urlsplit(text if URL_SCHEME.match(text) else f"https://{text}")
    except ValueError as error:
        raise ValueError(network.error_message) from error
    # Matching netloc, not hostname, also refuses credentials and ports.
    host = url.netloc.lower()
    is_on_network = url.scheme in {"http", "https"} and re.fullmatch(network.host_pattern, host)
    path_match = re.fullmatch(network.path_pattern, unquote(url.path))
    if not is_on_network or not path_match:
        raise ValueError(network.error_message)
    return SplitResult("https", host, quote(path_match[1]), url.query, "")


def normalize_instagram_url(raw_text: str) -> str:
    text = normalize_identifier(raw_text)
    handle_match = INSTAGRAM_HANDLE.fullmatch(text)
    if handle_match and not re.fullmatch(INSTAGRAM.host_pattern, text.lower()):
        text = f"www.instagram.com/{handle_match[1]}"
    return parse_profile_url(text, INSTAGRAM)._replace(query="").geturl()


def normalize_facebook_url(raw_text: str) -> str:
    url = parse_profile_url(normalize_identifier(raw_text), FACEBOOK)
    if url.path != FACEBOOK_ID_PATH:
        return url._replace(query="").geturl()
    profile_id = parse_qs(url.query).get("id", [""])[0]
    if not re.fullmatch("[0-9]+", profile_id):
        raise ValueError(FACEBOOK.error_message)
    return url._replace(query=f"id={profile_id}").geturl()


def normalize_linkedin_url(raw_text: str) -> str:
    return parse_profile_url(normalize_identifier(raw_text), LINKEDIN)._replace(query="").geturl()


LinkText = Annotated[str, build_text_validator(MAX_LINK_LENGTH)]
InstagramUrl = Annotated[LinkText, AfterValidator(normalize_instagram_url)]
FacebookUrl = Annotated[LinkText, AfterValidator(normalize_facebook_url)]
LinkedinUrl = Annotated[LinkText, AfterValidator(normalize_linkedin_url)]
