import pytest
from pydantic import ValidationError

from dev.settings import DevSettings

FINGERPRINT = ":".join(["AB"] * 32)
ANDROID_PATH = "/.well-known/assetlinks.json"
APPLE_PATH = "/.well-known/apple-app-site-association"


async def test_android_file_delegates_sign_in_to_the_signed_app(anonymous_client, settings):
    settings.android_certificate_fingerprints = [FINGERPRINT]

    [statement] = (await anonymous_client.get(ANDROID_PATH)).json()

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.saakh.app",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


async def test_apple_file_names_the_app_with_its_team(anonymous_client, settings):
    settings.apple_team_id = "A1B2C3D4E5"

    response = await anonymous_client.get(APPLE_PATH)

    assert response.json() == {"webcredentials": {"apps": ["A1B2C3D4E5.com.saakh.app"]}}


@pytest.mark.parametrize(
    ("path", "expected"), [(ANDROID_PATH, []), (APPLE_PATH, {"webcredentials": {"apps": []}})]
)
async def test_unconfigured_platform_names_no_app(anonymous_client, path, expected):
    assert (await anonymous_client.get(path)).json() == expected


def test_sha1_fingerprint_is_refused_at_start_up():
    with pytest.raises(ValidationError, match="android_certificate_fingerprints"):
        DevSettings(android_certificate_fingerprints=":".join(["AB"] * 20))
