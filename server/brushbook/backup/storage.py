"""Reading and replacing a user's backup."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from psycopg.errors import ForeignKeyViolation
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from brushbook.backup.download import encode_download
from brushbook.backup.models import Backup
from brushbook.backup.schemas import BackupReceiptSchema
from brushbook.errors import ApiError, ErrorCode, UnauthorizedError
from brushbook.extensions import db


@dataclass(frozen=True)
class BackupReceipt:
    revision: UUID
    saved_at: datetime


def load_backup(user_id: UUID) -> Backup:
    backup = db.session.get(Backup, user_id)
    if backup is None:
        raise ApiError(ErrorCode.BACKUP_NOT_FOUND, "The user has no backup.")
    return backup


def save_backup(
    user_id: UUID, snapshot_json: bytes, logo: bytes | None, base_revision: UUID | None
) -> BackupReceipt:
    """Store the backup, unless one exists whose revision is not `base_revision`.

    The comparison and the write are one statement, so one of two concurrent writers gets a 409.
    """
    receipt = BackupReceipt(revision=uuid4(), saved_at=datetime.now(UTC))
    insertion = insert(Backup).values(
        user_id=user_id,
        revision=receipt.revision,
        saved_at=receipt.saved_at,
        download_gzip=encode_download(BackupReceiptSchema().dump(receipt), snapshot_json, logo),
    )
    upsert = insertion.on_conflict_do_update(
        index_elements=[Backup.user_id],
        set_=insertion.excluded,
        where=Backup.revision == base_revision,
    )
    try:
        saved_revision = db.session.scalar(upsert.returning(Backup.revision))
    except IntegrityError as error:
        if isinstance(error.orig, ForeignKeyViolation):  # The user was deleted during the upload.
            raise UnauthorizedError from error
        raise
    db.session.commit()
    if saved_revision is None:
        raise ApiError(
            ErrorCode.REVISION_CONFLICT,
            f"A backup exists whose revision differs from baseRevision={base_revision}.",
        )
    return receipt
