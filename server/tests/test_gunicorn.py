"""Behavior that depends on real sockets, which Flask's test client does not have."""

from contextlib import closing
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest

from dev.server.processes import run_gunicorn
from tests.support.api import PNG_LOGO, build_snapshot, compress_json

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


@pytest.fixture
def connection(environment):
    with (
        run_gunicorn({**environment, "WEB_CONCURRENCY": "1"}) as base_url,
        closing(HTTPConnection(urlsplit(base_url).netloc, timeout=20)) as http_connection,
    ):
        yield http_connection


def build_multipart_body(logo_size):
    return b"\r\n".join(
        [
            b"--boundary",
            b'Content-Disposition: form-data; name="snapshot"; filename="snapshot.json.gz"\r\n',
            compress_json(build_snapshot()),
            b"--boundary",
            b'Content-Disposition: form-data; name="logo"; filename="logo.png"\r\n',
            PNG_LOGO.ljust(logo_size),
            b"--boundary--",
        ]
    )


def put_body(connection, headers, body):
    connection.request("PUT", "/backup", body, {**headers, **MULTIPART_HEADERS})
    return connection.getresponse().status


def test_chunked_upload_is_accepted(connection, auth_headers):
    chunks = iter([build_multipart_body(logo_size=4_000_000)])

    assert put_body(connection, auth_headers, chunks) == 200


def test_chunked_upload_over_20_mb_is_413(connection, auth_headers):
    chunks = iter([build_multipart_body(logo_size=20_000_000)])

    assert put_body(connection, auth_headers, chunks) == 413


def test_large_upload_with_a_bad_token_gets_401_and_no_connection_reset(connection):
    body = build_multipart_body(logo_size=15_000_000)

    assert put_body(connection, {"Authorization": "Bearer revoked"}, body) == 401
