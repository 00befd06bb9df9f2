"""Delivery of sign-in codes by SMTP."""

import smtplib
import ssl
from contextlib import closing, suppress
from datetime import timedelta

from flask import current_app
from flask_mail import Connection, Message

from brushbook.errors import ApiError, ErrorCode


class VerifiedConnection(Connection):
    """Adds a socket timeout and certificate verification, both of which Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        timeout = current_app.config["MAIL_TIMEOUT_SECONDS"]
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=timeout)
        try:
            if self.mail.use_tls:
                host.starttls(context=ssl.create_default_context())
            if self.mail.username and self.mail.password:
                host.login(self.mail.username, self.mail.password)
        except OSError:
            host.close()
            raise
        return host

    def __exit__(self, *_exception_info: object) -> None:
        # A failed QUIT does not undo a delivery, so it is not an error.
        if self.host is not None:
            with closing(self.host), suppress(OSError):
                self.host.quit()


def send_code_email(email: str, code: str, lifetime: timedelta) -> None:
    """Send `code` to `email`. Raise a 503 unless the SMTP server accepts the message."""
    message = Message(
        subject=f"{code} is your Brushbook sign-in code",
        recipients=[email],
        body=(
            f"Your Brushbook sign-in code is {code}\n\n"
            f"Enter it in the app within {lifetime // timedelta(minutes=1)} minutes. "
            "It works once.\n\n"
            "If you didn't ask for this code, you can ignore this e-mail.\n"
        ),
    )
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:  # The base class of SMTPException, SSLError and TimeoutError.
        # The exception's text is not logged, because an SMTP reply can quote the message.
        current_app.logger.error(
            "SMTP delivery failed: %s, smtp_code=%s",
            type(error).__name__,
            getattr(error, "smtp_code", None),
        )
        raise ApiError(
            ErrorCode.MAIL_UNAVAILABLE, "The SMTP server did not accept the message."
        ) from error
