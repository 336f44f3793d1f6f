from datetime import datetime
from typing import Any
from uuid import UUID

from saakh.schemas import Schema

# Options and credentials in WebAuthn's own JSON encoding, which py_webauthn builds and validates.
WebAuthnJson = dict[str, Any]


class PasskeyOutput(Schema):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None
