from datetime import UTC, datetime

from flask_smorest.fields import Upload
from marshmallow import INCLUDE, Schema, ValidationError, fields, validate
from werkzeug.datastructures import FileStorage


class UtcDateTime(fields.DateTime):
    """Serializes like JavaScript's `Date.toISOString`: UTC, milliseconds and a Z."""

    def _serialize(self, value: datetime | None, *_args: object, **_kwargs: object) -> str | None:
        if value is None:
            return None
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _require_file_part(value: object) -> None:
    if not isinstance(value, FileStorage):
        raise ValidationError("Must be a file part, with a filename.")


class BackupUploadSchema(Schema):
    snapshot = Upload(
        required=True,
        validate=_require_file_part,
        metadata={"description": "A Snapshot as UTF-8 JSON, compressed with gzip."},
    )
    logo = Upload(
        validate=_require_file_part,
        metadata={"description": "PNG or JPEG. When absent, the stored logo is removed."},
    )
    base_revision = fields.UUID(
        data_key="baseRevision",
        metadata={"description": "The revision that this upload replaces. Absent at first."},
    )


class BackupReceiptSchema(Schema):
    revision = fields.UUID(required=True)
    saved_at = UtcDateTime(required=True, data_key="savedAt")


# The schemas below only document GET /backup. A snapshot is too large to load into marshmallow:
# validation.py checks it and download.py serializes it.


class SnapshotRecordSchema(Schema):
    class Meta:
        unknown = INCLUDE

    id = fields.String(required=True)
    updated_at = fields.DateTime(required=True, data_key="updatedAt")


class SnapshotSchema(Schema):
    class Meta:
        unknown = INCLUDE

    format_version = fields.Integer(
        required=True, data_key="formatVersion", validate=validate.Range(min=1)
    )
    collections = fields.Dict(
        keys=fields.String(), values=fields.List(fields.Nested(SnapshotRecordSchema)), required=True
    )


class BackupSchema(BackupReceiptSchema):
    snapshot = fields.Nested(SnapshotSchema, required=True)
    logo = fields.String(required=True, allow_none=True, metadata={"description": "Base64."})
