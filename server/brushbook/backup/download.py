"""Builds the response of GET /backup without parsing the snapshot."""

import gzip

import msgspec
from flask import Response

from brushbook.backup.models import Backup
from brushbook.backup.schemas import BackupReceiptSchema

_GZIP_LEVEL = 4


def build_download_response(backup: Backup, *, accepts_gzip: bool) -> Response:
    body = msgspec.json.encode(
        {
            **BackupReceiptSchema().dump(backup),
            # Raw copies the JSON text, validated at upload, into the output byte for byte.
            "snapshot": msgspec.Raw(gzip.decompress(backup.snapshot_gzip)),
            # msgspec encodes bytes as base64.
            "logo": backup.logo,
        }
    )
    response = Response(
        gzip.compress(body, _GZIP_LEVEL) if accepts_gzip else body, mimetype="application/json"
    )
    response.vary.add("Accept-Encoding")
    if accepts_gzip:
        response.content_encoding = "gzip"
    return response
