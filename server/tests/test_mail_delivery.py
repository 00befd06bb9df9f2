import logging
import socket
import ssl
from datetime import timedelta

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from dev.server.smtp_stub import SmtpStub
from tests.support.api import get_error, post_code_request, put_backup, request_code, verify_code


def authenticate_sender(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"sender", b"password"), handled=False)


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def trusted_authority(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield


@pytest.fixture
def tls_client(build_app, certificate_authority):
    """A client of an application that sends through an SMTP stub with STARTTLS and login."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    stub = SmtpStub(tls_context, authenticate_sender)
    stub.start()
    yield build_app(
        MAIL_PORT=str(stub.port),
        MAIL_USE_TLS="true",
        MAIL_USERNAME="sender",
        MAIL_PASSWORD="password",
    ).test_client()
    stub.stop()


def test_request_is_503_while_smtp_is_down(client, smtp):
    smtp.stop()

    assert get_error(post_code_request(client)) == (503, "mail_unavailable")


def test_request_is_503_when_smtp_rejects_the_message(client, smtp):
    smtp.is_rejecting = True

    assert get_error(post_code_request(client)) == (503, "mail_unavailable")


def test_request_is_503_when_smtp_never_answers(build_app):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        app = build_app(MAIL_PORT=str(listener.getsockname()[1]), MAIL_TIMEOUT_SECONDS="0.1")

        assert get_error(post_code_request(app.test_client())) == (503, "mail_unavailable")


def test_code_is_valid_when_smtp_disconnects_after_accepting_it(client, smtp):
    smtp.is_disconnecting_on_quit = True

    assert verify_code(client, request_code(client, smtp)).status_code == 200


def test_failed_sends_use_no_quota(client, smtp):
    smtp.stop()
    for _ in range(5):
        post_code_request(client)
    smtp.start()

    assert post_code_request(client).status_code == 204


def test_failed_send_keeps_the_previous_code(client, smtp, clock):
    code = request_code(client, smtp)
    clock.shift(timedelta(minutes=2))
    smtp.is_rejecting = True
    post_code_request(client)

    assert verify_code(client, code).status_code == 200


@pytest.mark.usefixtures("trusted_authority")
def test_message_is_sent_over_starttls_with_login(tls_client):
    assert post_code_request(tls_client).status_code == 204


def test_untrusted_certificate_is_refused(tls_client, caplog):
    assert post_code_request(tls_client).status_code == 503
    assert "SSLCertVerificationError" in caplog.text


def test_message_is_not_sent_in_plain_text_when_tls_is_required(build_app, smtp):
    response = post_code_request(build_app(MAIL_USE_TLS="true").test_client())

    assert response.status_code == 503
    assert smtp.messages == []


def test_code_token_and_snapshot_are_not_logged_in_debug_mode(
    build_app, smtp, caplog, capsys, monkeypatch
):
    monkeypatch.setenv("FLASK_DEBUG", "1")
    client = build_app().test_client()
    caplog.set_level(logging.DEBUG, logger="brushbook")

    code = request_code(client, smtp)
    token = verify_code(client, code).json["token"]
    put_backup(client, {"Authorization": f"Bearer {token}"})

    output = caplog.text + "".join(capsys.readouterr())
    assert [secret for secret in (code, token, "document-1") if secret in output] == []
