"""The response of GET /backup. An upload encodes it, so that a download only reads it."""

import gzip

import msgspec
from flask import Response

# Level 4 takes twice the CPU time for 12% fewer bytes.
_GZIP_LEVEL = 1


def encode_download(
    receipt_fields: dict[str, str], snapshot_json: bytes, logo: bytes | None
) -> bytes:
    """Return the JSON body as one gzip member, since HTTP clients may ignore a second one."""
    body = msgspec.json.encode(
        {
            **receipt_fields,
            # Raw copies the validated JSON text into the output byte for byte.
            "snapshot": msgspec.Raw(snapshot_json),
            # msgspec encodes bytes as base64.
            "logo": logo,
        }
    )
    return gzip.compress(body, _GZIP_LEVEL)


def build_download_response(download_gzip: bytes, *, accepts_gzip: bool) -> Response:
    response = Response(
        download_gzip if accepts_gzip else gzip.decompress(download_gzip),
        mimetype="application/json",
    )
    response.vary.add("Accept-Encoding")
    if accepts_gzip:
        response.content_encoding = "gzip"
    return response
