from uuid import UUID

from flask import Response, request
from flask_jwt_extended import jwt_required
from werkzeug.datastructures import FileStorage

from brushbook.auth.sessions import BEARER_SECURITY, get_current_user_id
from brushbook.backup.download import build_download_response
from brushbook.backup.schemas import BackupReceiptSchema, BackupSchema, BackupUploadSchema
from brushbook.backup.storage import BackupReceipt, load_backup, save_backup
from brushbook.backup.upload_limits import (
    consume_upload_quota,
    discard_unread_body,
    increase_body_size_limit,
)
from brushbook.backup.validation import decode_snapshot, validate_logo
from brushbook.blueprint import ApiBlueprint
from brushbook.errors import ErrorCode

blueprint = ApiBlueprint("backup", __name__, description="Backup and restore")
blueprint.before_request(increase_body_size_limit)
blueprint.after_request(discard_unread_body)


@blueprint.put("/backup")
@blueprint.doc(operationId="putBackup", security=BEARER_SECURITY)
@jwt_required()
@consume_upload_quota
@blueprint.arguments(BackupUploadSchema, location="files", as_kwargs=True)
@blueprint.response(200, BackupReceiptSchema)
@blueprint.document_errors(
    ErrorCode.UNAUTHORIZED,
    ErrorCode.REVISION_CONFLICT,
    ErrorCode.PAYLOAD_TOO_LARGE,
    ErrorCode.VALIDATION_FAILED,
    ErrorCode.INVALID_SNAPSHOT,
    ErrorCode.INVALID_LOGO,
    ErrorCode.RATE_LIMITED,
)
def put_backup(
    snapshot: FileStorage, logo: FileStorage | None = None, base_revision: UUID | None = None
) -> BackupReceipt:
    """Replace the snapshot and the logo, unless a backup exists under another revision."""
    logo_bytes = None if logo is None else logo.read()
    if logo_bytes is not None:
        validate_logo(logo_bytes)
    snapshot_json = decode_snapshot(snapshot.read())
    return save_backup(get_current_user_id(), snapshot_json, logo_bytes, base_revision)


@blueprint.get("/backup")
@blueprint.doc(operationId="getBackup", security=BEARER_SECURITY)
@jwt_required()
@blueprint.response(200, BackupSchema)
@blueprint.document_errors(ErrorCode.UNAUTHORIZED, ErrorCode.BACKUP_NOT_FOUND)
def get_backup() -> Response:
    """Return the snapshot exactly as it was uploaded, with its revision and logo."""
    backup = load_backup(get_current_user_id())
    accepts_gzip = request.accept_encodings["gzip"] > 0
    return build_download_response(backup.download_gzip, accepts_gzip=accepts_gzip)
