"""Removal of expired rows."""

from datetime import UTC, datetime

from sqlalchemy import delete, select

from brushbook.extensions import db
from brushbook.models import ExpiringModel


def purge_expired_rows(model: type[ExpiringModel]) -> None:
    """Delete the expired rows of `model` and commit.

    Locked rows are skipped, so concurrent purges neither block nor deadlock.
    """
    expired_ids = (
        select(model.id)
        .where(model.expires_at <= datetime.now(UTC))
        .with_for_update(skip_locked=True)
    )
    db.session.execute(delete(model).where(model.id.in_(expired_ids)))
    db.session.commit()
