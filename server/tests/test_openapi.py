from brushbook.errors import STATUS_BY_ERROR_CODE, ErrorCode
from brushbook.openapi import OPENAPI_PATH, render_openapi_document


def test_openapi_file_matches_the_code():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document(), (
        "openapi.json is stale. Run `npm run api:generate`."
    )


def test_every_error_code_has_a_status():
    assert set(STATUS_BY_ERROR_CODE) == set(ErrorCode)
