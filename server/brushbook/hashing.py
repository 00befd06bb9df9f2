"""Keyed hashing for values that are compared but must not be stored."""

import hmac

from flask import current_app


def compute_hmac(message: str) -> bytes:
    """Return the HMAC-SHA256 of `message` under SECRET_KEY."""
    return hmac.digest(current_app.config["SECRET_KEY"].encode(), message.encode(), "sha256")
