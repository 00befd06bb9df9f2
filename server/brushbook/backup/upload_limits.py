"""Size and rate limits of PUT /backup, applied before its body is parsed."""

from collections.abc import Callable
from contextlib import suppress
from functools import wraps

from flask import Response, current_app, request
from werkzeug.exceptions import ClientDisconnected, RequestEntityTooLarge

from brushbook.auth.sessions import get_current_user_id
from brushbook.rate_limits import RateLimit, consume_quota

MAX_UPLOAD_BYTES = 20_000_000
_READ_BYTES = 65_536


def increase_body_size_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES


def consume_upload_quota(view: Callable[[], Response]) -> Callable[[], Response]:
    """Count every call of `view`, a rejected upload too, against the user's hourly limit."""

    @wraps(view)
    def call_view() -> Response:
        max_count = current_app.config["UPLOADS_PER_USER_PER_HOUR"]
        consume_quota([RateLimit(f"upload:{get_current_user_id()}", max_count)])
        return view()

    return call_view


def discard_unread_body(response: Response) -> Response:
    """Read the rest of a rejected upload, up to MAX_UPLOAD_BYTES.

    Otherwise a client that is still sending gets a connection reset instead of the 401 or 429.
    """
    with suppress(ClientDisconnected, RequestEntityTooLarge):
        while request.stream.read(_READ_BYTES):
            pass
    return response
