"""Base classes of the errors that the API reports. Features subclass them, one per rule."""

from http import HTTPStatus


class ApiError(Exception):
    """`code` is for programs. `message` is shown to the user, beside `field` if that is set."""

    status_code: int
    code: str
    message: str
    field: str | None = None

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        super().__init__(self.code)


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "We couldn't find that. It may have been deleted."


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "Saakh is having trouble right now. Try again in a minute."
