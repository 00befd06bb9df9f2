from datetime import timedelta

import pytest

from brushbook.auth.client_network import get_client_network
from brushbook.auth.models import SignInCode
from brushbook.rate_limits import RateLimitEvent
from tests.support.api import get_error, post_code_request, request_code, sign_in_user
from tests.support.concurrency import send_concurrently
from tests.support.database import count_rows


def test_code_arrives_by_smtp(client, smtp):
    code = request_code(client, smtp)

    [message] = smtp.messages
    assert message["From"] == "Brushbook <sign-in@brushbook.example>"
    assert message["To"] == "painter@example.com"
    assert f"Your Brushbook sign-in code is {code}" in message.get_content()


def test_known_and_unknown_addresses_get_the_same_response(client, smtp, clock):
    sign_in_user(client, smtp, "known@example.com")
    clock.shift(timedelta(minutes=2))

    known = post_code_request(client, "known@example.com")
    unknown = post_code_request(client, "unknown@example.com")

    assert (known.status_code, known.data) == (204, b"")
    assert (unknown.status_code, unknown.data) == (204, b"")


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [
        ("  Painter@Example.COM\n", "painter@example.com"),
        ("o'neil+jobs@mail.example.com", "o'neil+jobs@mail.example.com"),
    ],
)
def test_address_is_trimmed_and_lower_cased(client, smtp, email, expected_recipient):
    post_code_request(client, email)

    assert smtp.messages[0]["To"] == expected_recipient


@pytest.mark.parametrize(
    "email",
    [
        "",
        "painter",
        "painter@example",
        "painter@localhost",
        "painter@[127.0.0.1]",
        "a@example.com,b@example.com",
        "painter@example.com\r\nBcc: other@example.com",
        "pain\x00ter@example.com",
        "pain\ud83dter@example.com",
        "peintré@example.com",
        '"a,b"@example.com',
        "=?utf-8?q?a=0ab?=@example.com",
        pytest.param("a" * 250 + "@example.com", id="too-long"),
        None,
        42,
        ["painter@example.com"],
    ],
)
def test_invalid_address_is_rejected(client, smtp, email):
    response = post_code_request(client, email)

    assert get_error(response) == (422, "validation_failed")
    assert smtp.messages == []


def test_resend_within_60_seconds_is_rate_limited(client, clock):
    post_code_request(client)
    clock.shift(timedelta(seconds=45))

    response = post_code_request(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "15"


def test_rate_limited_request_does_not_extend_the_interval(client, clock):
    post_code_request(client)
    clock.shift(timedelta(seconds=59))
    post_code_request(client)
    clock.shift(timedelta(seconds=1))

    assert post_code_request(client).status_code == 204


def test_sixth_send_in_an_hour_waits_for_the_first_to_expire(client, smtp, clock):
    for _ in range(5):
        request_code(client, smtp)
        clock.shift(timedelta(minutes=2))

    response = post_code_request(client)

    assert response.status_code == 429
    assert response.headers["Retry-After"] == "3000"


def test_client_is_limited_to_100_sends_an_hour(client):
    statuses = [post_code_request(client, f"p{n}@example.com").status_code for n in range(101)]

    assert statuses == [204] * 100 + [429]


def test_resend_interval_can_be_disabled(build_app):
    client = build_app(CODE_RESEND_INTERVAL_SECONDS="0").test_client()

    assert [post_code_request(client).status_code for _ in range(2)] == [204, 204]


def test_20_parallel_requests_send_one_message(app, smtp):
    responses = send_concurrently(app, 20, lambda client, _: post_code_request(client))

    assert sorted(response.status_code for response in responses) == [204] + [429] * 19
    assert len(smtp.messages) == 1


@pytest.mark.parametrize(("proxy_count", "expected_status"), [("0", 429), ("1", 204)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    build_app, proxy_count, expected_status
):
    app = build_app(TRUSTED_PROXY_COUNT=proxy_count, CODE_SENDS_PER_CLIENT_PER_HOUR="1")
    client = app.test_client()
    post_code_request(client, "a@example.com", headers={"X-Forwarded-For": "192.0.2.1"})

    response = post_code_request(client, "b@example.com", headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("remote_address", "expected_network"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
        ("", "unknown"),
    ],
)
def test_client_is_identified_by_ipv4_address_or_ipv6_prefix(remote_address, expected_network):
    assert get_client_network(remote_address) == expected_network


def test_expired_codes_and_rate_limit_events_are_purged(app, client, clock):
    post_code_request(client, "first@example.com")
    clock.shift(timedelta(hours=2))

    post_code_request(client, "second@example.com")

    assert count_rows(app, SignInCode) == 1
    assert count_rows(app, RateLimitEvent) == 3
