from datetime import timedelta

import jwt
import pytest

from brushbook.auth.models import SignInCode, User, UserSession
from brushbook.backup.models import Backup
from tests.support.api import get_error, put_backup, request_code, sign_in_user
from tests.support.database import count_rows


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/backup"), ("PUT", "/backup"), ("POST", "/auth/signout"), ("DELETE", "/account")],
)
def test_protected_route_requires_a_token(client, method, path):
    response = client.open(path, method=method)

    assert get_error(response) == (401, "unauthorized")
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize(
    "authorization", ["", "Bearer", "Bearer a", "Bearer a.b.c", "Bearer a b", "Basic a", "Bearer é"]
)
def test_malformed_token_is_401(client, authorization):
    response = client.get("/backup", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_token_without_the_server_signature_is_401(client, auth_headers, key, algorithm):
    token = auth_headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"}

    assert get_error(client.get("/backup", headers=headers)) == (401, "unauthorized")


def test_signed_out_token_is_401(client, auth_headers):
    assert client.post("/auth/signout", headers=auth_headers).status_code == 204

    assert get_error(client.get("/backup", headers=auth_headers)) == (401, "unauthorized")


def test_sign_out_keeps_other_sessions(client, smtp, clock, auth_headers):
    clock.shift(timedelta(minutes=2))
    second_headers = sign_in_user(client, smtp)

    client.post("/auth/signout", headers=auth_headers)

    assert put_backup(client, second_headers).status_code == 200


def test_token_expires_after_90_days_unused(client, clock, auth_headers):
    clock.shift(timedelta(days=90))

    assert put_backup(client, auth_headers).status_code == 401


def test_use_of_a_token_restarts_its_idle_timeout(client, clock, auth_headers):
    clock.shift(timedelta(days=89))
    client.get("/backup", headers=auth_headers)
    clock.shift(timedelta(days=89))

    assert put_backup(client, auth_headers).status_code == 200


def test_expired_sessions_are_purged(app, client, smtp, clock):
    sign_in_user(client, smtp, "first@example.com")
    clock.shift(timedelta(days=91))

    sign_in_user(client, smtp, "second@example.com")

    assert count_rows(app, UserSession) == 1


def test_delete_account_removes_all_rows_of_the_user(app, client, smtp, clock, auth_headers):
    put_backup(client, auth_headers)
    clock.shift(timedelta(minutes=2))
    request_code(client, smtp)

    response = client.delete("/account", headers=auth_headers)

    assert response.status_code == 204
    assert [count_rows(app, model) for model in (User, UserSession, SignInCode, Backup)] == [0] * 4


def test_delete_account_revokes_the_tokens_of_other_devices(client, smtp, clock, auth_headers):
    clock.shift(timedelta(minutes=2))
    second_headers = sign_in_user(client, smtp)

    client.delete("/account", headers=auth_headers)

    assert client.get("/backup", headers=second_headers).status_code == 401


def test_delete_account_keeps_other_users(client, smtp, auth_headers):
    other_headers = sign_in_user(client, smtp, "other@example.com")
    put_backup(client, other_headers)

    client.delete("/account", headers=auth_headers)

    assert client.get("/backup", headers=other_headers).status_code == 200
