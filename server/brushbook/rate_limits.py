"""Sliding-window rate limits, counted atomically in PostgreSQL."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, cast, delete, func, select
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.errors import ApiError, ErrorCode
from brushbook.expiry import purge_expired_rows
from brushbook.extensions import db
from brushbook.hashing import compute_hmac
from brushbook.models import ExpiringModel


class RateLimitEvent(ExpiringModel):
    __tablename__ = "rate_limit_events"

    key_hash: Mapped[bytes] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` events under `key` within any `window`."""

    key: str
    max_count: int
    window: timedelta = timedelta(hours=1)

    @property
    def key_hash(self) -> bytes:
        return compute_hmac(f"rate-limit:{self.key}")


def consume_quota(limits: Sequence[RateLimit]) -> list[UUID]:
    """Record one event for every limit and return their ids, or record none and raise a 429."""
    purge_expired_rows(RateLimitEvent)
    # A fixed lock order prevents deadlocks between requests that share several keys.
    for lock_id in sorted(int.from_bytes(limit.key_hash[:8], signed=True) for limit in limits):
        db.session.execute(select(func.pg_advisory_xact_lock(cast(lock_id, BigInteger))))

    now = datetime.now(UTC)
    retry_after_seconds = max(_get_retry_after_seconds(limit, now) for limit in limits)
    if retry_after_seconds > 0:
        db.session.rollback()
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"Rate limit exceeded. Retry after {retry_after_seconds} seconds.",
            headers={"Retry-After": str(retry_after_seconds)},
        )

    events = [
        RateLimitEvent(id=uuid4(), key_hash=limit.key_hash, expires_at=now + limit.window)
        for limit in limits
    ]
    event_ids = [event.id for event in events]
    db.session.add_all(events)
    db.session.commit()
    return event_ids


def refund_quota(event_ids: Sequence[UUID]) -> None:
    """Undo the `consume_quota` call that returned `event_ids`."""
    db.session.execute(delete(RateLimitEvent).where(RateLimitEvent.id.in_(event_ids)))
    db.session.commit()


def _get_retry_after_seconds(limit: RateLimit, now: datetime) -> int:
    # The limit is reached while its max_count-th newest event is unexpired.
    blocked_until = db.session.scalar(
        select(RateLimitEvent.expires_at)
        .where(RateLimitEvent.key_hash == limit.key_hash, RateLimitEvent.expires_at > now)
        .order_by(RateLimitEvent.expires_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    return 0 if blocked_until is None else math.ceil((blocked_until - now).total_seconds())
