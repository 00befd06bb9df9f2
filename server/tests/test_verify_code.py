from datetime import timedelta

import pytest
from sqlalchemy import select

from brushbook.auth.models import SignInCode
from brushbook.extensions import db
from tests.support.api import build_wrong_code, get_error, request_code, verify_code
from tests.support.concurrency import send_concurrently


def test_correct_code_returns_token_and_user_id(client, smtp):
    response = verify_code(client, request_code(client, smtp))

    assert response.status_code == 200
    assert sorted(response.json) == ["token", "userId"]


def test_second_sign_in_returns_the_same_user_id(client, smtp, clock):
    first = verify_code(client, request_code(client, smtp))
    clock.shift(timedelta(minutes=2))

    second = verify_code(client, request_code(client, smtp), email=" PAINTER@example.com")

    assert second.json["userId"] == first.json["userId"]


def test_pasted_code_may_contain_separators(client, smtp):
    code = request_code(client, smtp)

    assert verify_code(client, f" {code[:4]}-{code[4:]}\n").status_code == 200


def test_wrong_code_is_rejected(client, smtp):
    code = request_code(client, smtp)

    assert get_error(verify_code(client, build_wrong_code(code))) == (400, "invalid_code")


@pytest.mark.parametrize("code", ["", "123", "\x00", "\ud83d"])
def test_malformed_code_is_rejected_as_wrong(client, smtp, code):
    request_code(client, smtp)

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


def test_code_of_another_address_is_rejected(client, smtp):
    code = request_code(client, smtp, "other@example.com")

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


def test_used_code_is_rejected(client, smtp):
    code = request_code(client, smtp)
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_10_minutes(client, smtp, clock, age_seconds, expected_status):
    code = request_code(client, smtp)
    clock.shift(timedelta(seconds=age_seconds))

    assert verify_code(client, code).status_code == expected_status


def test_new_code_invalidates_the_previous_one(client, smtp, clock):
    previous_code = request_code(client, smtp)
    clock.shift(timedelta(minutes=2))
    request_code(client, smtp)

    assert verify_code(client, previous_code).status_code == 400


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 429)])
def test_code_allows_five_attempts(client, smtp, failure_count, expected_status):
    code = request_code(client, smtp)
    for _ in range(failure_count):
        verify_code(client, build_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_new_code_resets_the_attempt_count(client, smtp, clock):
    wrong_code = build_wrong_code(request_code(client, smtp))
    for _ in range(5):
        verify_code(client, wrong_code)
    clock.shift(timedelta(minutes=2))

    assert verify_code(client, request_code(client, smtp)).status_code == 200


def test_20_parallel_wrong_codes_count_as_five_attempts(app, client, smtp):
    wrong_code = build_wrong_code(request_code(client, smtp))

    responses = send_concurrently(app, 20, lambda client, _: verify_code(client, wrong_code))

    expected_errors = [(400, "invalid_code")] * 5 + [(429, "too_many_attempts")] * 15
    assert sorted(map(get_error, responses)) == expected_errors


def test_parallel_verifications_of_one_code_create_one_session(app, client, smtp):
    code = request_code(client, smtp)

    responses = send_concurrently(app, 10, lambda client, _: verify_code(client, code))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 9


def test_code_is_not_stored_in_plain_text(app, client, smtp):
    code = request_code(client, smtp)

    with app.app_context():
        code_hash = db.session.scalars(select(SignInCode.code_hash)).one()

    assert code.encode() not in code_hash


def test_stored_hash_depends_on_the_secret_key(build_app, client, smtp):
    code = request_code(client, smtp)
    other_client = build_app(SECRET_KEY="x" * 32).test_client()

    assert verify_code(other_client, code).status_code == 400
