"""The API's single error shape, and the handlers that produce it."""

from collections.abc import Mapping
from enum import StrEnum

from flask import Flask, Response, current_app, jsonify
from marshmallow import Schema, fields
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    INVALID_CODE = "invalid_code"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    BACKUP_NOT_FOUND = "backup_not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    REVISION_CONFLICT = "revision_conflict"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    VALIDATION_FAILED = "validation_failed"
    INVALID_SNAPSHOT = "invalid_snapshot"
    INVALID_LOGO = "invalid_logo"
    RATE_LIMITED = "rate_limited"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    INTERNAL_ERROR = "internal_error"
    DATABASE_UNAVAILABLE = "database_unavailable"
    MAIL_UNAVAILABLE = "mail_unavailable"


STATUS_BY_ERROR_CODE = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.BACKUP_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.REVISION_CONFLICT: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.INVALID_SNAPSHOT: 422,
    ErrorCode.INVALID_LOGO: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.TOO_MANY_ATTEMPTS: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
}

# The codes of errors that Flask and Werkzeug raise. Any other is BAD_REQUEST.
_FRAMEWORK_ERROR_CODES: dict[int | None, ErrorCode] = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    500: ErrorCode.INTERNAL_ERROR,
}


class ErrorResponseSchema(Schema):
    code = fields.Enum(ErrorCode, by_value=fields.String, required=True)
    message = fields.String(required=True, metadata={"description": "For developers."})


class ApiError(Exception):
    """An error that is returned to the client with the HTTP status of `code`."""

    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers or {}


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.UNAUTHORIZED,
            "The bearer token is missing, invalid, expired or revoked.",
            headers={"WWW-Authenticate": "Bearer"},
        )


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_error)
    app.register_error_handler(HTTPException, _handle_http_error)
    for database_error in (exc.OperationalError, exc.InterfaceError, exc.TimeoutError):
        app.register_error_handler(database_error, _handle_database_error)


def render_error(error: ApiError) -> Response:
    response = jsonify(ErrorResponseSchema().dump(error))
    response.status_code = STATUS_BY_ERROR_CODE[error.code]
    response.headers.update(error.headers)
    return response


def _handle_http_error(error: HTTPException) -> Response:
    code = _FRAMEWORK_ERROR_CODES.get(error.code, ErrorCode.BAD_REQUEST)
    headers = {name: value for name, value in error.get_headers() if name != "Content-Type"}
    return render_error(ApiError(code, error.description or error.name, headers))


def _handle_database_error(error: exc.SQLAlchemyError) -> Response:
    current_app.logger.error("PostgreSQL is unavailable: %s", error)
    return render_error(ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable."))
