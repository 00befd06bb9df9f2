"""Store each backup as its download."""

import gzip
from collections.abc import Iterator
from datetime import UTC
from typing import Any

import msgspec
import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("backups", sa.Column("download_gzip", sa.LargeBinary()))
    for backup in _iterate_backups():
        saved_at = backup.saved_at.astimezone(UTC).isoformat(timespec="milliseconds")
        download = {
            "revision": backup.revision,
            "savedAt": saved_at.replace("+00:00", "Z"),
            "snapshot": msgspec.Raw(gzip.decompress(backup.snapshot_gzip)),
            "logo": backup.logo,
        }
        op.get_bind().execute(
            sa.text("UPDATE backups SET download_gzip = :download_gzip WHERE user_id = :user_id"),
            {
                "user_id": backup.user_id,
                "download_gzip": gzip.compress(msgspec.json.encode(download), compresslevel=1),
            },
        )
    op.alter_column("backups", "download_gzip", nullable=False)
    op.drop_column("backups", "snapshot_gzip")
    op.drop_column("backups", "logo")


def downgrade() -> None:
    op.add_column("backups", sa.Column("snapshot_gzip", sa.LargeBinary()))
    op.add_column("backups", sa.Column("logo", sa.LargeBinary()))
    for backup in _iterate_backups():
        # Sliced instead of parsed, because msgspec rejects the lone surrogate escapes that a
        # snapshot may hold. Neither the receipt nor base64 can contain these separators.
        download = gzip.decompress(backup.download_gzip)
        snapshot_json, _, logo_json = download.partition(b'"snapshot":')[2].rpartition(b',"logo":')
        op.get_bind().execute(
            sa.text(
                "UPDATE backups SET snapshot_gzip = :snapshot_gzip, logo = :logo "
                "WHERE user_id = :user_id"
            ),
            {
                "user_id": backup.user_id,
                "snapshot_gzip": gzip.compress(snapshot_json, compresslevel=1),
                "logo": msgspec.json.decode(logo_json.removesuffix(b"}"), type=bytes | None),
            },
        )
    op.alter_column("backups", "snapshot_gzip", nullable=False)
    op.drop_column("backups", "download_gzip")


def _iterate_backups() -> Iterator[Any]:
    """Yield the rows of the backups table, holding one in memory at a time."""
    connection = op.get_bind()
    for user_id in connection.scalars(sa.text("SELECT user_id FROM backups")).all():
        yield connection.execute(
            sa.text("SELECT * FROM backups WHERE user_id = :user_id"), {"user_id": user_id}
        ).one()
