import gzip
import io
import tracemalloc
import zlib

import pytest

from tests.support.api import PNG_LOGO, build_snapshot, compress_json, get_error, put_backup

VALID_GZIP = compress_json(build_snapshot())


def compress_with_extra_key(value_json):
    return gzip.compress(b'{"formatVersion":1,"collections":{},"extra":' + value_json + b"}", 1)


def put_backup_with_peak_memory(client, headers, snapshot_gzip):
    tracemalloc.start()
    try:
        return put_backup(client, headers, snapshot_gzip), tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()


INVALID_SNAPSHOTS = {
    "empty": b"",
    "not gzip": b'{"formatVersion":1,"collections":{}}',
    "truncated gzip": VALID_GZIP[:-10],
    "wrong checksum": VALID_GZIP[:-8] + bytes(4) + VALID_GZIP[-4:],
    "corrupt deflate stream": VALID_GZIP[:10] + b"\xff" * 50,
    "bytes after gzip": VALID_GZIP + b"trailing",
    "900,000 gzip members": VALID_GZIP + gzip.compress(b"") * 900_000,
    "byte order mark": gzip.compress(b'\xef\xbb\xbf{"formatVersion":1,"collections":{}}'),
    "truncated JSON": gzip.compress(b'{"formatVersion":1,"collections":{'),
    "text after JSON": gzip.compress(b'{"formatVersion":1,"collections":{}},"revision":"x"'),
    "invalid UTF-8": compress_with_extra_key(b'"\xff"'),
    "unescaped NUL": compress_with_extra_key(b'"\x00"'),
    "invalid escape": compress_with_extra_key(rb'"\udzzz"'),
    "NaN": compress_with_extra_key(b"NaN"),
    "deep nesting": compress_with_extra_key(b"[" * 1_000_000 + b"]" * 1_000_000),
}


@pytest.mark.parametrize("snapshot_gzip", INVALID_SNAPSHOTS.values(), ids=INVALID_SNAPSHOTS)
def test_malformed_snapshot_is_422(client, auth_headers, snapshot_gzip):
    assert get_error(put_backup(client, auth_headers, snapshot_gzip)) == (422, "invalid_snapshot")


@pytest.mark.parametrize(
    "snapshot",
    [
        [],
        {"collections": {}},
        {"formatVersion": 0, "collections": {}},
        {"formatVersion": "1", "collections": {}},
        {"formatVersion": True, "collections": {}},
        {"formatVersion": 1},
        {"formatVersion": 1, "collections": []},
        {"formatVersion": 1, "collections": {"documents": {}}},
        {"formatVersion": 1, "collections": {"documents": [None]}},
        {"formatVersion": 1, "collections": {"documents": [{"id": "a"}]}},
        {"formatVersion": 1, "collections": {"documents": [{"id": "a", "updatedAt": "today"}]}},
        {"formatVersion": 1, "collections": {"documents": [{"updatedAt": "2027-03-10T09:00:00Z"}]}},
    ],
)
def test_invalid_envelope_is_422(client, auth_headers, snapshot):
    response = put_backup(client, auth_headers, compress_json(snapshot))

    assert get_error(response) == (422, "invalid_snapshot")


@pytest.mark.parametrize(("collection_count", "expected_status"), [(100, 200), (101, 422)])
def test_snapshot_holds_at_most_100_collections(
    client, auth_headers, collection_count, expected_status
):
    snapshot = {"formatVersion": 1, "collections": {str(n): [] for n in range(collection_count)}}

    assert put_backup(client, auth_headers, compress_json(snapshot)).status_code == expected_status


@pytest.mark.parametrize(("size", "expected_status"), [(40_000_000, 200), (40_000_001, 413)])
def test_decompressed_size_is_limited_to_40_mb(client, auth_headers, size, expected_status):
    snapshot_gzip = gzip.compress(b'{"formatVersion":1,"collections":{}}'.ljust(size), 1)

    assert put_backup(client, auth_headers, snapshot_gzip).status_code == expected_status


def test_gzip_bomb_of_400_mb_is_rejected_in_bounded_memory(client, auth_headers):
    compressor = zlib.compressobj(level=1, wbits=31)
    chunks = [compressor.compress(bytes(10_000_000)) for _ in range(40)]
    gzip_bomb = b"".join(chunks) + compressor.flush()

    response, peak_bytes = put_backup_with_peak_memory(client, auth_headers, gzip_bomb)

    assert get_error(response) == (413, "payload_too_large")
    assert peak_bytes < 100_000_000


def test_millions_of_json_values_are_checked_in_bounded_memory(client, auth_headers):
    snapshot_gzip = compress_with_extra_key(b"[" + b"{}," * 13_000_000 + b"{}]")

    response, peak_bytes = put_backup_with_peak_memory(client, auth_headers, snapshot_gzip)

    assert response.status_code == 200
    assert peak_bytes < 100_000_000


def test_upload_over_20_mb_is_413(client, auth_headers):
    response = put_backup(client, auth_headers, bytes(20_000_001))

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(("size", "expected_status"), [(5_000_000, 200), (5_000_001, 413)])
def test_logo_is_limited_to_5_mb(client, auth_headers, size, expected_status):
    response = put_backup(client, auth_headers, logo=PNG_LOGO.ljust(size))

    assert response.status_code == expected_status


def test_jpeg_logo_is_accepted(client, auth_headers):
    assert put_backup(client, auth_headers, logo=b"\xff\xd8\xff\xe0logo").status_code == 200


@pytest.mark.parametrize("logo", [b"", b"GIF89a", b"<svg/>"])
def test_logo_of_another_format_is_422(client, auth_headers, logo):
    assert get_error(put_backup(client, auth_headers, logo=logo)) == (422, "invalid_logo")


def test_rejected_upload_keeps_the_stored_backup(client, auth_headers):
    revision = put_backup(client, auth_headers, logo=PNG_LOGO).json["revision"]
    expected_backup = client.get("/backup", headers=auth_headers).json

    put_backup(client, auth_headers, b"corrupt", base_revision=revision)

    assert client.get("/backup", headers=auth_headers).json == expected_backup


@pytest.mark.parametrize("base_revision", ["", "latest", "\x00"])
def test_base_revision_must_be_a_uuid(client, auth_headers, base_revision):
    response = put_backup(client, auth_headers, base_revision=base_revision)

    assert get_error(response) == (422, "validation_failed")


def test_logo_in_a_text_field_is_422(client, auth_headers):
    data = {"snapshot": (io.BytesIO(VALID_GZIP), "snapshot.json.gz"), "logo": "iVBORw0KGgo="}

    response = client.put("/backup", headers=auth_headers, data=data)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("content_type", "body"),
    [
        ("application/json", b"{}"),
        ("multipart/form-data", b"no boundary"),
        ("multipart/form-data; boundary=b", b"--b--\r\n"),
        ("multipart/form-data; boundary=b", b"--b\r\n\r\nno headers\r\n--b--\r\n"),
        (
            "multipart/form-data; boundary=b",
            b'--b\r\nContent-Disposition: form-data; name="snapshot"; filename="s"\r\n\r\ntrunc',
        ),
    ],
)
def test_body_without_a_complete_snapshot_part_is_422(client, auth_headers, content_type, body):
    response = client.put("/backup", headers=auth_headers, content_type=content_type, data=body)

    assert get_error(response) == (422, "validation_failed")
