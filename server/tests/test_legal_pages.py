import pytest


@pytest.mark.parametrize(
    ("path", "expected_heading"),
    [("/privacy", "<h1>Privacy policy</h1>"), ("/terms", "<h1>Terms of use</h1>")],
)
def test_page_is_public_html(client, path, expected_heading):
    response = client.get(path)

    assert response.mimetype == "text/html"
    assert expected_heading in response.text


def test_contact_address_defaults_to_the_sender(client):
    assert 'href="mailto:sign-in@brushbook.example"' in client.get("/privacy").text


def test_contact_address_is_configurable(build_app):
    client = build_app(SUPPORT_EMAIL="help@brushbook.example").test_client()

    assert 'href="mailto:help@brushbook.example"' in client.get("/privacy").text
