"""Adding, listing and removing a signed-in rep's passkeys."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from webauthn import generate_registration_options, verify_registration_response
from webauthn.helpers import options_to_json_dict, parse_registration_credential_json
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from saakh.auth.reps import lock_rep
from saakh.errors import NotFoundError
from saakh.models.passkey import Passkey
from saakh.pagination import KeysetQuery, Page, PageParams
from saakh.passkeys import ceremonies
from saakh.passkeys.errors import DuplicatePasskeyError
from saakh.passkeys.schemas import PasskeyOutput, WebAuthnJson
from saakh.runtime import Reader, Transaction

DEFAULT_NAME = "Passkey"
# The AAGUID identifies the password manager. It is not attested, so it serves only as a label.
NAMES_BY_AAGUID = {
    "53414d53-554e-4700-0000-000000000000": "Samsung Pass",
    "bada5566-a7aa-401f-bd96-45619a55120d": "1Password",
    "d548826e-79b4-db40-a3d8-11116f7e8349": "Bitwarden",
    "ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4": "Google Password Manager",
    "fbfc3007-154e-4ecc-8c0b-6e020557d7bd": "iCloud Keychain",
}

OUTPUT_COLUMNS = (Passkey.id, Passkey.name, Passkey.created_at, Passkey.last_used_at)
PASSKEYS_BY_DATE = KeysetQuery(
    PasskeyOutput,
    select(*OUTPUT_COLUMNS).where(Passkey.rep_id == bindparam("rep_id")),
    Passkey.created_at,
    Passkey.id,
)


async def create_registration_options(transaction: Transaction, rep_id: UUID) -> WebAuthnJson:
    rep = await lock_rep(transaction, rep_id)
    result = await transaction.execute(
        select(Passkey.credential_id).where(Passkey.rep_id == rep_id)
    )
    options = generate_registration_options(
        rp_id=transaction.settings.passkey_rp_id,
        rp_name="Saakh",
        user_id=rep.auth_id.bytes,
        user_name=rep.email,
        user_display_name=rep.name,
        challenge=await ceremonies.issue_challenge(transaction, rep_id),
        timeout=ceremonies.CEREMONY_TIMEOUT_MILLISECONDS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=credential_id) for credential_id in result.scalars()
        ],
    )
    return options_to_json_dict(options)


async def register_passkey(
    transaction: Transaction, rep_id: UUID, credential_json: WebAuthnJson
) -> PasskeyOutput:
    with ceremonies.translate_webauthn_errors():
        credential = parse_registration_credential_json(credential_json)
        challenge = await ceremonies.consume_challenge(
            transaction, credential.response.client_data_json, rep_id
        )
        verification = verify_registration_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=transaction.settings.passkey_rp_id,
            expected_origin=ceremonies.list_expected_origins(transaction.settings),
            require_user_verification=True,
        )
    result = await transaction.execute(
        insert(Passkey)
        .values(
            rep_id=rep_id,
            name=NAMES_BY_AAGUID.get(verification.aaguid, DEFAULT_NAME),
            credential_id=verification.credential_id,
            public_key=verification.credential_public_key,
            sign_count=verification.sign_count,
            created_at=transaction.now,
        )
        .on_conflict_do_nothing()
        .returning(*OUTPUT_COLUMNS)
    )
    row = result.first()
    if row is None:
        raise DuplicatePasskeyError
    return PasskeyOutput.model_validate(row)


async def list_passkeys(reader: Reader, rep_id: UUID, page: PageParams) -> Page[PasskeyOutput]:
    return await PASSKEYS_BY_DATE.fetch_page(reader, page, rep_id=rep_id)


async def delete_passkey(transaction: Transaction, rep_id: UUID, passkey_id: UUID) -> None:
    result = await transaction.execute(
        delete(Passkey).where(Passkey.id == passkey_id, Passkey.rep_id == rep_id)
    )
    if result.rowcount == 0:
        raise NotFoundError
