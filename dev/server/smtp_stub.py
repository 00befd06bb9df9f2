"""An SMTP server on loopback that records messages, for the server's tests and benchmark."""

import email
import email.policy
import re
import socket
import ssl
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, AuthenticatorType, Envelope, Session


class SmtpStub:
    def __init__(
        self,
        tls_context: ssl.SSLContext | None = None,
        authenticator: AuthenticatorType | None = None,
    ) -> None:
        self.messages: list[EmailMessage] = []
        self.is_rejecting = False
        self.is_disconnecting_on_quit = False
        self.port = 0
        self._tls_context = tls_context
        self._authenticator = authenticator
        self._controller: Controller | None = None

    def start(self) -> None:
        """Listen on a free port, or on the previous one after `stop`."""
        with socket.create_server(("127.0.0.1", self.port)) as probe:
            self.port = probe.getsockname()[1]
        self._controller = Controller(
            self,
            hostname="127.0.0.1",
            port=self.port,
            server_hostname="localhost",
            tls_context=self._tls_context,
            authenticator=self._authenticator,
            auth_required=self._authenticator is not None,
        )
        self._controller.start()

    def stop(self) -> None:
        if self._controller is not None:
            self._controller.stop()
            self._controller = None

    def read_latest_code(self, recipient: str) -> str:
        subjects = [message["Subject"] for message in self.messages if message["To"] == recipient]
        codes: list[str] = re.findall(r"\b\d{8}\b", " ".join(subjects))
        return codes[-1]

    async def handle_DATA(  # noqa: N802 (aiosmtpd defines the name)
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        if self.is_rejecting:
            return "451 Requested action aborted"
        content = envelope.original_content or b""
        self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        return "250 OK"

    async def handle_QUIT(  # noqa: N802 (aiosmtpd defines the name)
        self, server: SMTP, _session: Session, _envelope: Envelope
    ) -> str:
        if self.is_disconnecting_on_quit and server.transport is not None:
            server.transport.close()
        return "221 Bye"
