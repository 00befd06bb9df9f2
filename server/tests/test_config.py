import pytest

from brushbook.config import ConfigurationError, load_config

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://brushbook@db.example/brushbook",
    "SECRET_KEY": "s" * 32,
    "MAIL_SERVER": "smtp.example",
    "MAIL_DEFAULT_SENDER": "Brushbook <hello@brushbook.example>",
}


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_variable_is_named(name):
    with pytest.raises(ConfigurationError, match=name):
        load_config({**ENVIRONMENT, name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "s" * 31),
        ("DATABASE_URL", "sqlite:///brushbook.db"),
        ("DATABASE_URL", "postgresql://brushbook:p@ss:word@db.example/brushbook"),
        ("MAIL_PORT", "smtp"),
        ("MAIL_USE_TLS", "maybe"),
        ("UPLOADS_PER_USER_PER_HOUR", "-5"),
    ],
)
def test_invalid_variable_is_named_without_its_value(name, value):
    with pytest.raises(ConfigurationError, match=name) as error:
        load_config({**ENVIRONMENT, name: value})

    assert value not in str(error.value)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_uses_psycopg(scheme):
    config = load_config({**ENVIRONMENT, "DATABASE_URL": f"{scheme}://db.example/brushbook"})

    assert str(config["SQLALCHEMY_DATABASE_URI"]) == "postgresql+psycopg://db.example/brushbook"


def test_mail_uses_tls_by_default():
    assert load_config(ENVIRONMENT)["MAIL_USE_TLS"] is True
