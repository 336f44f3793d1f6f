from http import HTTPStatus

from saakh.errors import ApiError, InvalidInputError, RateLimitError, ServiceUnavailableError


class UnauthenticatedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"
    message = "Please sign in again."


class IncorrectCodeError(InvalidInputError):
    code = "incorrect_code"
    message = "That code isn't right. Check the latest e-mail from Saakh."
    field = "code"


class ExpiredCodeError(InvalidInputError):
    code = "expired_code"
    message = "That code no longer works. Ask for a new one."
    field = "code"


class CodeLimitError(RateLimitError):
    code = "code_limit"
    message = "Too many codes were asked for. Try again in an hour, or use a passkey."


class SignInLockedError(RateLimitError):
    code = "sign_in_locked"
    message = "Too many wrong codes. Try again tomorrow, or use a passkey."


class CodeDeliveryError(ServiceUnavailableError):
    code = "email_unavailable"
    message = "We couldn't send the e-mail. Check the address, or try again in a minute."
