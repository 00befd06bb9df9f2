import re

from marshmallow import Schema, fields, validate

# Excludes what cannot be put into an SMTP command and a header unchanged: quoted local parts,
# control and non-ASCII characters, address literals and RFC 2047 encoded words.
_PLAIN_ADDRESS_PATTERN = r"^(?!.*=\?)[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$"


def _normalize_email(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


def _remove_non_digits(value: str) -> str:
    return re.sub(r"[^0-9]", "", value)


class CodeRequestSchema(Schema):
    email = fields.Email(
        required=True,
        pre_load=_normalize_email,
        validate=validate.And(
            validate.Length(max=254),
            validate.Regexp(_PLAIN_ADDRESS_PATTERN, error="Must be an unquoted ASCII address."),
        ),
        metadata={"description": "Trimmed and lower-cased by the server."},
    )


class VerifyRequestSchema(CodeRequestSchema):
    code = fields.String(
        required=True,
        post_load=_remove_non_digits,
        metadata={"description": "The 8 digits from the e-mail. Other characters are ignored."},
    )


class SessionSchema(Schema):
    token = fields.String(required=True)
    user_id = fields.UUID(required=True, data_key="userId")
