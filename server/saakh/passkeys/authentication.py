"""Sign-in with a passkey."""

from sqlalchemy import select, update
from webauthn import generate_authentication_options, verify_authentication_response
from webauthn.helpers import options_to_json_dict, parse_authentication_credential_json
from webauthn.helpers.structs import UserVerificationRequirement

from saakh.auth.schemas import SessionOutput
from saakh.auth.sessions import create_session
from saakh.models.passkey import Passkey
from saakh.passkeys import ceremonies
from saakh.passkeys.errors import UnknownPasskeyError
from saakh.passkeys.schemas import WebAuthnJson
from saakh.runtime import AnyRow, Transaction


async def create_authentication_options(transaction: Transaction) -> WebAuthnJson:
    """The options list no credentials, so they do not reveal whether an account exists."""
    options = generate_authentication_options(
        rp_id=transaction.settings.passkey_rp_id,
        challenge=await ceremonies.issue_challenge(transaction, rep_id=None),
        timeout=ceremonies.CEREMONY_TIMEOUT_MILLISECONDS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return options_to_json_dict(options)


async def authenticate_passkey(
    transaction: Transaction, credential_json: WebAuthnJson
) -> SessionOutput:
    with ceremonies.translate_webauthn_errors():
        credential = parse_authentication_credential_json(credential_json)
        challenge = await ceremonies.consume_challenge(
            transaction, credential.response.client_data_json, rep_id=None
        )
        passkey = await lock_passkey(transaction, credential.raw_id)
        verification = verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=transaction.settings.passkey_rp_id,
            expected_origin=ceremonies.list_expected_origins(transaction.settings),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    await transaction.execute(
        update(Passkey)
        .where(Passkey.id == passkey.id)
        .values(sign_count=verification.new_sign_count, last_used_at=transaction.now)
    )
    # The signature does not cover userHandle, so the rep comes from the stored credential.
    return await create_session(transaction, passkey.rep_id)


async def lock_passkey(transaction: Transaction, credential_id: bytes) -> AnyRow:
    # FOR UPDATE keeps two concurrent assertions from passing against the same sign_count.
    result = await transaction.execute(
        select(Passkey).where(Passkey.credential_id == credential_id).with_for_update()
    )
    passkey = result.first()
    if passkey is None:
        raise UnknownPasskeyError
    return passkey
