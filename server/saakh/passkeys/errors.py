"""Passkey refusals. None has status 401, which would sign the rep out of the app."""

from saakh.errors import ConflictError, InvalidInputError


class InvalidPasskeyError(InvalidInputError):
    code = "invalid_passkey"
    message = "We couldn't check that passkey. Try again."


class ExpiredChallengeError(InvalidInputError):
    code = "expired_challenge"
    message = "That took too long. Try your passkey again."


class UnknownPasskeyError(InvalidInputError):
    code = "unknown_passkey"
    message = "That passkey was removed from Saakh. Sign in with a code instead."


class DuplicatePasskeyError(ConflictError):
    code = "duplicate_passkey"
    message = "That passkey is already saved."
