"""Issuing and verifying one-time sign-in codes."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from flask import current_app
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from brushbook.auth.mailer import send_code_email
from brushbook.auth.models import SignInCode
from brushbook.errors import ApiError, ErrorCode
from brushbook.expiry import purge_expired_rows
from brushbook.extensions import db
from brushbook.hashing import compute_hmac
from brushbook.rate_limits import RateLimit, consume_quota, refund_quota

CODE_DIGIT_COUNT = 8
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def issue_code(email: str, client_network: str) -> None:
    """Send a new code to `email`. A failed send uses no quota and keeps the previous code."""
    event_ids = consume_quota(_build_send_limits(email, client_network))
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}d}"
    try:
        send_code_email(email, code, CODE_LIFETIME)
    except ApiError:
        refund_quota(event_ids)
        raise
    _store_code(email, code)


def consume_code(email: str, code: str) -> None:
    """Delete the matching code in the open transaction, or count a failed attempt and raise."""
    # The row lock serializes concurrent attempts on one code.
    stored_code = db.session.scalar(
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.expires_at > datetime.now(UTC))
        .with_for_update()
    )
    invalid_code_error = ApiError(ErrorCode.INVALID_CODE, "The code is wrong, used or expired.")
    if stored_code is None:
        raise invalid_code_error
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"The code had {MAX_ATTEMPT_COUNT} failed attempts. Request a new code.",
        )
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(email, code)):
        stored_code.attempt_count += 1
        db.session.commit()
        raise invalid_code_error
    db.session.delete(stored_code)


def _build_send_limits(email: str, client_network: str) -> list[RateLimit]:
    config = current_app.config
    resend_interval = timedelta(seconds=config["CODE_RESEND_INTERVAL_SECONDS"])
    return [
        RateLimit(f"code-resend:{email}", max_count=1, window=resend_interval),
        RateLimit(f"code-email:{email}", config["CODE_SENDS_PER_EMAIL_PER_HOUR"]),
        RateLimit(f"code-client:{client_network}", config["CODE_SENDS_PER_CLIENT_PER_HOUR"]),
    ]


def _store_code(email: str, code: str) -> None:
    purge_expired_rows(SignInCode)
    values = {
        "code_hash": _hash_code(email, code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    db.session.commit()


def _hash_code(email: str, code: str) -> bytes:
    return compute_hmac(f"sign-in-code:{email}:{code}")
