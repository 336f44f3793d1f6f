"""A software WebAuthn authenticator that holds one passkey."""

import json
import secrets
from dataclasses import dataclass, field
from hashlib import sha256
from uuid import UUID

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

from saakh.passkeys.schemas import WebAuthnJson

USER_PRESENT, USER_VERIFIED, HAS_CREDENTIAL_DATA = 0x01, 0x04, 0x40


@dataclass
class FakeAuthenticator:
    origin: str = "https://localhost"
    aaguid: str = "00000000-0000-0000-0000-000000000000"
    is_user_verified: bool = True
    # Constant unless a caller changes it, as with a synced passkey.
    sign_count: int = 0
    credential_id: bytes = field(default_factory=secrets.token_bytes)
    private_key: ec.EllipticCurvePrivateKey = field(
        default_factory=lambda: ec.generate_private_key(ec.SECP256R1())
    )

    def create_credential(self, options: WebAuthnJson) -> WebAuthnJson:
        point = self.private_key.public_key().public_numbers()
        # A COSE key of type EC2, for algorithm ES256, on curve P-256.
        public_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        authenticator_data = (
            self._build_authenticator_data(options["rp"]["id"], HAS_CREDENTIAL_DATA)
            + UUID(self.aaguid).bytes
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(public_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def create_assertion(self, options: WebAuthnJson) -> WebAuthnJson:
        client_data = self._build_client_data("webauthn.get", options)
        authenticator_data = self._build_authenticator_data(options["rpId"])
        signed_bytes = authenticator_data + sha256(client_data).digest()
        return self._build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_bytes, ec.ECDSA(hashes.SHA256())),
        )

    def _build_client_data(self, ceremony_type: str, options: WebAuthnJson) -> bytes:
        fields = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(fields).encode()

    def _build_authenticator_data(self, rp_id: str, extra_flags: int = 0) -> bytes:
        flags = USER_PRESENT | (USER_VERIFIED if self.is_user_verified else 0) | extra_flags
        return sha256(rp_id.encode()).digest() + flags.to_bytes() + self.sign_count.to_bytes(4)

    def _build_credential(self, **response: bytes) -> WebAuthnJson:
        credential_id = bytes_to_base64url(self.credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }
