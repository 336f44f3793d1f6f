"""Renders every error as `{code, message, fieldErrors}`, or as HTML on a public page."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from starlette.exceptions import HTTPException

from saakh.errors import ApiError, InvalidInputError, ServiceUnavailableError
from saakh.public_pages.error_pages import is_page_request, render_error_page
from saakh.schemas import Schema
from saakh.validation.field_errors import collect_field_errors

logger = structlog.get_logger()


class ErrorBody(Schema):
    code: str
    message: str
    field_errors: dict[str, str]


def build_error_response(
    request: Request, body: ErrorBody, status_code: int, headers: Mapping[str, str] | None = None
) -> Response:
    if is_page_request(request):
        return render_error_page(request, status_code, body.message)
    return JSONResponse(body.model_dump(), status_code, headers)


async def handle_api_error(request: Request, error: ApiError) -> Response:
    field_errors = {error.field: error.message} if error.field else {}
    body = ErrorBody(code=error.code, message=error.message, field_errors=field_errors)
    return build_error_response(request, body, error.status_code)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    # The first element of each location is its source: "body", "query" or "path".
    field_errors = collect_field_errors(
        {**details, "loc": details["loc"][1:]} for details in error.errors()
    )
    message = next(iter(field_errors.values()))
    body = ErrorBody(code=InvalidInputError.code, message=message, field_errors=field_errors)
    return build_error_response(request, body, InvalidInputError.status_code)


async def handle_http_error(request: Request, error: HTTPException) -> Response:
    code = HTTPStatus(error.status_code).name.lower()
    body = ErrorBody(code=code, message=error.detail, field_errors={})
    return build_error_response(request, body, error.status_code, error.headers)


async def handle_database_outage(request: Request, error: Exception) -> Response:
    logger.error("database_unavailable", error_type=type(error).__name__)
    return await handle_api_error(request, ServiceUnavailableError())


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    # Starlette raises `error` again after this response, so the server still logs it.
    message = ServiceUnavailableError.message
    return await handle_http_error(
        request, HTTPException(HTTPStatus.INTERNAL_SERVER_ERROR, message)
    )


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(InterfaceError)(handle_database_outage)
    app.exception_handler(OperationalError)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
