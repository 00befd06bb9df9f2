import pytest

from tests.support.api import get_error, post_code_request, put_backup, verify_code
from tests.support.postgres_relay import PostgresRelay

REQUESTS = {
    "health": lambda client, _: client.get("/health"),
    "request code": lambda client, _: post_code_request(client, "other@example.com"),
    "verify code": lambda client, _: verify_code(client, "12345678"),
    "sign out": lambda client, headers: client.post("/auth/signout", headers=headers),
    "put backup": put_backup,
    "get backup": lambda client, headers: client.get("/backup", headers=headers),
    "delete account": lambda client, headers: client.delete("/account", headers=headers),
}


@pytest.fixture
def relay(database_url):
    postgres_relay = PostgresRelay(database_url)
    postgres_relay.start()
    yield postgres_relay
    postgres_relay.stop()


@pytest.fixture
def app(build_app, relay):
    return build_app(DATABASE_URL=relay.database_url)


@pytest.mark.parametrize("send_request", REQUESTS.values(), ids=REQUESTS)
def test_request_is_503_while_postgresql_is_down(client, auth_headers, relay, send_request):
    relay.stop()

    assert get_error(send_request(client, auth_headers)) == (503, "database_unavailable")


def test_server_recovers_after_an_outage(client, auth_headers, relay):
    relay.stop()
    put_backup(client, auth_headers)
    relay.start()

    assert put_backup(client, auth_headers).status_code == 200


def test_first_request_after_a_postgresql_restart_succeeds(client, auth_headers, relay):
    relay.stop()
    relay.start()

    assert put_backup(client, auth_headers).status_code == 200


def test_server_starts_while_postgresql_is_down(build_app, relay):
    relay.stop()
    client = build_app(DATABASE_URL=relay.database_url).test_client()
    relay.start()

    assert client.get("/health").json == {"status": "ok"}
