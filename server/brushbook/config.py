"""Translates environment variables into Flask configuration."""

from collections.abc import Mapping
from email.utils import parseaddr

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MAX_JSON_BODY_BYTES = 16_000


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


def _validate_database_url(database_url: str) -> None:
    if not database_url.startswith(("postgresql://", "postgres://", "postgresql+psycopg://")):
        raise ValidationError("Must start with postgresql://.")
    try:
        make_url(database_url)
    except (ArgumentError, ValueError):
        # The exception's text is omitted, because it can quote a part of the password.
        raise ValidationError("Must have a numeric port and a percent-encoded password.") from None


class EnvironmentSchema(Schema):
    DATABASE_URL = fields.String(required=True, validate=_validate_database_url)
    SECRET_KEY = fields.String(required=True, validate=validate.Length(min=32))
    MAIL_SERVER = fields.String(required=True)
    MAIL_PORT = fields.Integer(load_default=587, validate=validate.Range(1, 65535))
    MAIL_USE_TLS = fields.Boolean(load_default=True)
    MAIL_USERNAME = fields.String()
    MAIL_PASSWORD = fields.String()
    MAIL_DEFAULT_SENDER = fields.String(
        required=True, validate=validate.Regexp(r".+@.+", error="Must contain an e-mail address.")
    )
    MAIL_TIMEOUT_SECONDS = fields.Float(load_default=5, validate=validate.Range(min=0.1))
    SUPPORT_EMAIL = fields.Email()
    TRUSTED_PROXY_COUNT = fields.Integer(load_default=0, validate=validate.Range(min=0))
    CODE_RESEND_INTERVAL_SECONDS = fields.Integer(load_default=60, validate=validate.Range(min=0))
    CODE_SENDS_PER_EMAIL_PER_HOUR = fields.Integer(load_default=5, validate=validate.Range(min=1))
    CODE_SENDS_PER_CLIENT_PER_HOUR = fields.Integer(
        load_default=100, validate=validate.Range(min=1)
    )
    UPLOADS_PER_USER_PER_HOUR = fields.Integer(load_default=30, validate=validate.Range(min=1))


def load_config(environment: Mapping[str, str]) -> dict[str, object]:
    """Return the Flask configuration. An empty variable counts as unset."""
    variables = {name: value for name, value in environment.items() if value}
    try:
        settings = EnvironmentSchema().load(variables, unknown=EXCLUDE)
    except ValidationError as error:
        raise ConfigurationError(f"Invalid environment variables: {error.messages}") from None

    database_url = make_url(settings["DATABASE_URL"]).set(drivername="postgresql+psycopg")
    return {
        "SUPPORT_EMAIL": parseaddr(settings["MAIL_DEFAULT_SENDER"])[1],
        **settings,
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        # A token expires through its row in the sessions table, not through an `exp` claim.
        "JWT_ACCESS_TOKEN_EXPIRES": False,
        # Without leeway, a host whose clock is slightly behind would reject a new token.
        "JWT_DECODE_LEEWAY": 60,
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            # Keeps snapshots and e-mail addresses out of logged exceptions.
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "tcp_user_timeout": 10_000},
        },
    }
