"""Checks an uploaded snapshot and logo in bounded memory."""

import codecs
import itertools
import zlib
from datetime import datetime
from typing import Annotated

import msgspec

from brushbook.errors import ApiError, ErrorCode

MAX_SNAPSHOT_BYTES = 40_000_000
MAX_LOGO_BYTES = 5_000_000
MAX_COLLECTION_COUNT = 100

_CHUNK_BYTES = 1_000_000
_GZIP_WBITS = 16 + zlib.MAX_WBITS
_PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"
_JPEG_SIGNATURE = b"\xff\xd8\xff"


class _CollectionName:
    """A custom key type, which makes msgspec call its dec_hook once per collection."""


class _Record(msgspec.Struct, rename="camel", gc=False):
    id: str
    updated_at: datetime


class _Envelope(msgspec.Struct, rename="camel"):
    """msgspec checks the syntax of all other keys without allocating objects for them."""

    format_version: Annotated[int, msgspec.Meta(ge=1)]
    collections: dict[_CollectionName, list[_Record]]


def decode_snapshot(snapshot_gzip: bytes) -> bytes:
    """Return the decompressed bytes. Raise unless they are UTF-8 JSON with the envelope."""
    try:
        snapshot_json = _decompress_snapshot(snapshot_gzip)
        _validate_encoding(snapshot_json)
        _validate_envelope(snapshot_json)
    except zlib.error as error:
        raise ApiError(ErrorCode.INVALID_SNAPSHOT, "snapshot is not valid gzip.") from error
    except UnicodeDecodeError as error:
        raise ApiError(ErrorCode.INVALID_SNAPSHOT, "snapshot is not valid UTF-8.") from error
    except RecursionError as error:
        raise ApiError(ErrorCode.INVALID_SNAPSHOT, "snapshot is nested too deeply.") from error
    except msgspec.DecodeError as error:
        raise ApiError(ErrorCode.INVALID_SNAPSHOT, f"snapshot is invalid: {error}") from error
    return snapshot_json


def validate_logo(logo: bytes) -> None:
    if len(logo) > MAX_LOGO_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"logo exceeds {MAX_LOGO_BYTES} bytes.")
    if not logo.startswith((_PNG_SIGNATURE, _JPEG_SIGNATURE)):
        raise ApiError(ErrorCode.INVALID_LOGO, "logo is neither PNG nor JPEG.")


def _decompress_snapshot(snapshot_gzip: bytes) -> bytes:
    # Not the gzip module, which takes seconds or longer on a file of many tiny members.
    decompressor = zlib.decompressobj(wbits=_GZIP_WBITS)
    snapshot_json = decompressor.decompress(snapshot_gzip, max_length=MAX_SNAPSHOT_BYTES + 1)
    if len(snapshot_json) > MAX_SNAPSHOT_BYTES:
        raise ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"snapshot exceeds {MAX_SNAPSHOT_BYTES} bytes when decompressed.",
        )
    if not decompressor.eof or decompressor.unused_data:
        raise ApiError(ErrorCode.INVALID_SNAPSHOT, "snapshot is not one complete gzip member.")
    return snapshot_json


def _validate_encoding(snapshot_json: bytes) -> None:
    # msgspec does not check the encoding of the strings that it skips. Decoding in chunks avoids
    # a str of up to four times the size of snapshot_json.
    decoder = codecs.getincrementaldecoder("utf-8")()
    for offset in range(0, len(snapshot_json), _CHUNK_BYTES):
        decoder.decode(snapshot_json[offset : offset + _CHUNK_BYTES])


def _validate_envelope(snapshot_json: bytes) -> None:
    collection_counter = itertools.count(1)

    # msgspec applies max_length only after it has built a dict, so the hook counts instead.
    def count_collection(_type: type, _name: object) -> _CollectionName:
        if next(collection_counter) > MAX_COLLECTION_COUNT:
            raise ValueError(f"Expected at most {MAX_COLLECTION_COUNT} collections")
        return _CollectionName()

    # JSON.stringify writes half an emoji as a lone \udXXX escape, which is valid JSON that msgspec
    # rejects. The copy that is checked has ordinary \u0XXX escapes in their place.
    without_surrogates = snapshot_json.replace(rb"\ud", rb"\u0")
    msgspec.json.decode(without_surrogates, type=_Envelope, dec_hook=count_collection)
