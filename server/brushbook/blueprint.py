"""The blueprint class of the API: request parsing and OpenAPI documentation of errors."""

from collections.abc import Callable
from typing import NoReturn, TypeVar

from flask import Request
from flask_smorest import Blueprint
from marshmallow import EXCLUDE, Schema, ValidationError
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest

from brushbook.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode, ErrorResponseSchema

View = TypeVar("View", bound=Callable[..., object])

_RETRY_AFTER_HEADER = {
    "Retry-After": {"description": "Seconds, with rate_limited.", "schema": {"type": "integer"}}
}


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> object:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            # json.loads raises these for deep nesting and for integers of over 4,300 digits.
            raise BadRequest("The request body is not valid JSON.") from error

    def load_files(self, req: Request, schema: Schema) -> object:
        """Return text fields with the files, so that one schema describes a multipart body."""
        return {**req.form.to_dict(), **req.files.to_dict()}

    def handle_error(self, error: ValidationError, *_args: object, **_kwargs: object) -> NoReturn:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"Invalid request body: {error.messages}")


class ApiBlueprint(Blueprint):
    # Unknown fields are ignored, so that a newer app works against an older server.
    ARGUMENTS_PARSER = RequestParser(unknown=EXCLUDE)

    def document_errors(self, *codes: ErrorCode) -> Callable[[View], View]:
        """Add a response to the OpenAPI document for each HTTP status among `codes`."""

        def decorate_view(view: View) -> View:
            for status in sorted({STATUS_BY_ERROR_CODE[code] for code in codes}):
                view = self.alt_response(
                    status,
                    schema=ErrorResponseSchema,
                    description=", ".join(
                        code for code in codes if STATUS_BY_ERROR_CODE[code] == status
                    ),
                    headers=_RETRY_AFTER_HEADER
                    if status == 429 and ErrorCode.RATE_LIMITED in codes
                    else None,
                )(view)
            return view

        return decorate_view
