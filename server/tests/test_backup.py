import gzip
import json
import zlib
from datetime import timedelta
from uuid import uuid4

import pytest

from brushbook.backup.storage import save_backup
from brushbook.errors import UnauthorizedError
from tests.support.api import (
    PNG_LOGO,
    build_snapshot,
    compress_json,
    get_error,
    put_backup,
    sign_in_user,
)
from tests.support.concurrency import send_concurrently


def put_document(client, headers, document_id, **options):
    return put_backup(client, headers, compress_json(build_snapshot(document_id)), **options)


def get_document_id(client, headers):
    snapshot = client.get("/backup", headers=headers).json["snapshot"]
    return snapshot["collections"]["documents"][0]["id"]


def test_get_without_a_backup_is_404(client, auth_headers):
    assert get_error(client.get("/backup", headers=auth_headers)) == (404, "backup_not_found")


def test_get_returns_what_was_put(client, clock, auth_headers):
    receipt = put_backup(client, auth_headers, logo=PNG_LOGO).json

    response = client.get("/backup", headers=auth_headers)

    assert receipt["savedAt"] == "2027-03-10T09:00:00.000Z"
    assert response.json == {**receipt, "snapshot": build_snapshot(), "logo": "iVBORw0KGgpsb2dv"}


@pytest.mark.parametrize(
    "value_json",
    [
        '"Müller 🎨 <b>"',
        r'"NUL \u0000"',
        r'"half an emoji \ud83c"',
        r'"C:\\udir"',
        "[1.10, 1e400, 123456789012345678901234567890]",
    ],
)
def test_snapshot_is_returned_byte_for_byte(client, auth_headers, value_json):
    snapshot_json = f'{{"extra": {value_json}, "formatVersion": 7, "collections": {{}}}}'.encode()
    put_backup(client, auth_headers, gzip.compress(snapshot_json))

    assert b'"snapshot":' + snapshot_json in client.get("/backup", headers=auth_headers).data


def test_get_is_compressed_for_a_client_that_accepts_gzip(client, auth_headers):
    put_backup(client, auth_headers)

    response = client.get("/backup", headers={**auth_headers, "Accept-Encoding": "br, gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.data))["snapshot"] == build_snapshot()


def test_compressed_download_is_one_gzip_member(client, auth_headers):
    put_backup(client, auth_headers, logo=PNG_LOGO)
    response = client.get("/backup", headers={**auth_headers, "Accept-Encoding": "gzip"})
    decompressor = zlib.decompressobj(wbits=31)

    decompressor.decompress(response.data)

    assert (decompressor.eof, decompressor.unused_data) == (True, b"")


def test_put_on_the_current_revision_replaces_the_backup(client, auth_headers):
    revision = put_document(client, auth_headers, "old").json["revision"]

    response = put_document(client, auth_headers, "new", base_revision=revision)

    assert response.json["revision"] != revision
    assert get_document_id(client, auth_headers) == "new"


def test_put_without_a_logo_removes_the_stored_logo(client, auth_headers):
    revision = put_backup(client, auth_headers, logo=PNG_LOGO).json["revision"]

    put_backup(client, auth_headers, base_revision=revision)

    assert client.get("/backup", headers=auth_headers).json["logo"] is None


def test_empty_second_phone_leaves_the_backup_intact(client, smtp, clock, auth_headers):
    put_backup(client, auth_headers, logo=PNG_LOGO)
    expected_backup = client.get("/backup", headers=auth_headers).json
    clock.shift(timedelta(minutes=2))
    second_headers = sign_in_user(client, smtp)

    response = put_backup(
        client, second_headers, compress_json({"formatVersion": 1, "collections": {}})
    )

    assert get_error(response) == (409, "revision_conflict")
    assert client.get("/backup", headers=second_headers).json == expected_backup


def test_put_on_a_stale_revision_is_409(client, auth_headers):
    stale_revision = put_document(client, auth_headers, "first").json["revision"]
    put_document(client, auth_headers, "second", base_revision=stale_revision)

    response = put_document(client, auth_headers, "third", base_revision=stale_revision)

    assert response.status_code == 409
    assert get_document_id(client, auth_headers) == "second"


def test_base_revision_is_ignored_when_no_backup_exists(client, auth_headers):
    assert put_backup(client, auth_headers, base_revision=str(uuid4())).status_code == 200


@pytest.mark.parametrize("has_backup", [False, True])
@pytest.mark.parametrize("writer_count", [2, 10])
def test_only_one_concurrent_upload_succeeds(app, client, auth_headers, writer_count, has_backup):
    revision = put_backup(client, auth_headers).json["revision"] if has_backup else None

    def put_indexed_document(client, index):
        return put_document(client, auth_headers, str(index), base_revision=revision).status_code

    statuses = send_concurrently(app, writer_count, put_indexed_document)

    assert sorted(statuses) == [200] + [409] * (writer_count - 1)
    assert get_document_id(client, auth_headers) == str(statuses.index(200))


def test_user_cannot_read_the_backup_of_another(client, smtp, auth_headers):
    put_backup(client, auth_headers)
    other_headers = sign_in_user(client, smtp, "other@example.com")

    assert client.get("/backup", headers=other_headers).status_code == 404


def test_user_cannot_replace_the_backup_of_another(client, smtp, auth_headers):
    revision = put_document(client, auth_headers, "own").json["revision"]
    other_headers = sign_in_user(client, smtp, "other@example.com")

    put_document(client, other_headers, "other", base_revision=revision)

    assert get_document_id(client, auth_headers) == "own"


def test_upload_of_a_user_deleted_meanwhile_is_unauthorized(app):
    with app.app_context(), pytest.raises(UnauthorizedError):
        save_backup(uuid4(), json.dumps(build_snapshot()).encode(), logo=None, base_revision=None)


def test_31st_upload_in_an_hour_is_rate_limited(client, clock, auth_headers):
    revision = None
    for _ in range(30):
        revision = put_backup(client, auth_headers, base_revision=revision).json["revision"]

    response = put_backup(client, auth_headers, base_revision=revision)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "3600"


def test_upload_limit_is_per_user(build_app, smtp):
    client = build_app(UPLOADS_PER_USER_PER_HOUR="1").test_client()
    put_backup(client, sign_in_user(client, smtp, "first@example.com"))

    response = put_backup(client, sign_in_user(client, smtp, "second@example.com"))

    assert response.status_code == 200
