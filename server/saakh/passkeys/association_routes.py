"""The files by which Android and iOS confirm that the app may use this domain's passkeys."""

from fastapi import APIRouter

from saakh.dependencies import RuntimeDep

ANDROID_RELATIONS = [
    "delegate_permission/common.handle_all_urls",
    "delegate_permission/common.get_login_creds",
]

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/assetlinks.json")
async def get_android_association(runtime: RuntimeDep) -> list[dict[str, object]]:
    settings = runtime.settings
    if not settings.android_certificate_fingerprints:
        return []
    target = {
        "namespace": "android_app",
        "package_name": settings.application_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ANDROID_RELATIONS, "target": target}]


@router.get("/apple-app-site-association")
async def get_apple_association(runtime: RuntimeDep) -> dict[str, object]:
    team_id, bundle_id = runtime.settings.apple_team_id, runtime.settings.application_id
    return {"webcredentials": {"apps": [f"{team_id}.{bundle_id}"] if team_id else []}}
