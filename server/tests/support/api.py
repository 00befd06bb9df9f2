"""Requests that several test modules make."""

import gzip
import io
import json

EMAIL = "painter@example.com"
PNG_LOGO = b"\x89PNG\r\n\x1a\nlogo"


def post_code_request(client, email=EMAIL, **request_options):
    return client.post("/auth/request-code", json={"email": email}, **request_options)


def request_code(client, smtp, email=EMAIL):
    assert post_code_request(client, email).status_code == 204
    return smtp.read_latest_code(email)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return "11111111" if code == "00000000" else "00000000"


def sign_in_user(client, smtp, email=EMAIL):
    """Return the headers of a new session."""
    response = verify_code(client, request_code(client, smtp, email), email)
    return {"Authorization": f"Bearer {response.json['token']}"}


def build_snapshot(document_id="document-1"):
    return {
        "formatVersion": 1,
        "collections": {
            "documents": [{"id": document_id, "updatedAt": "2027-03-10T09:00:00.000Z"}]
        },
        "termsTexts": [],
    }


def compress_json(value):
    return gzip.compress(json.dumps(value).encode())


def put_backup(client, headers, snapshot_gzip=None, logo=None, base_revision=None):
    if snapshot_gzip is None:
        snapshot_gzip = compress_json(build_snapshot())
    data = {"snapshot": (io.BytesIO(snapshot_gzip), "snapshot.json.gz")}
    if logo is not None:
        data["logo"] = (io.BytesIO(logo), "logo")
    if base_revision is not None:
        data["baseRevision"] = base_revision
    return client.put("/backup", headers=headers, data=data)


def get_error(response):
    return response.status_code, response.json["code"]
