import pytest

from tests.support.api import get_error


def post_json_body(client, body):
    return client.post("/auth/request-code", data=body, content_type="application/json")


MALFORMED_JSON_BODIES = {
    "truncated": b'{"email":',
    "invalid UTF-8": b'{"email":"\xff"}',
    "NUL bytes": b"\x00\x00",
    "deep nesting": b"[" * 15_000,
    "integer of 5,000 digits": b'{"email":' + b"1" * 5_000 + b"}",
}


@pytest.mark.parametrize("body", MALFORMED_JSON_BODIES.values(), ids=MALFORMED_JSON_BODIES)
def test_malformed_json_is_400(client, body):
    assert get_error(post_json_body(client, body)) == (400, "bad_request")


@pytest.mark.parametrize("body", [b"", b"null", b"[]", b'"text"', b"{}"])
def test_json_without_the_required_fields_is_422(client, body):
    assert get_error(post_json_body(client, body)) == (422, "validation_failed")


def test_unknown_field_is_ignored(client):
    assert post_json_body(client, b'{"email":"a@example.com","locale":"en"}').status_code == 204


def test_json_body_over_16_kb_is_413(client):
    assert get_error(post_json_body(client, b"{}".ljust(16_001))) == (413, "payload_too_large")


def test_unknown_path_is_404(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


def test_unsupported_method_is_405(client):
    response = client.delete("/backup")

    assert get_error(response) == (405, "method_not_allowed")
    assert "PUT" in response.headers["Allow"]


def test_unhandled_exception_is_500_without_details(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    response = app.test_client().get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text


@pytest.mark.parametrize("path", ["/health", "/backup", "/privacy", "/missing"])
def test_response_is_not_cacheable(client, path):
    assert client.get(path).headers["Cache-Control"] == "no-store"
