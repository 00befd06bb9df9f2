from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import delete

from brushbook import create_app
from brushbook.extensions import db
from dev.server.environment import build_environment
from dev.server.postgres import create_temporary_database
from dev.server.processes import migrate_database
from dev.server.smtp_stub import SmtpStub
from tests.support.api import sign_in_user


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("brushbook_test") as url:
        migrate_database(build_environment(url, smtp_port=1))
        yield url


@pytest.fixture
def smtp():
    stub = SmtpStub()
    stub.start()
    yield stub
    stub.stop()


@pytest.fixture
def environment(database_url, smtp):
    return build_environment(database_url, smtp.port)


@pytest.fixture
def build_app(environment):
    """Return a factory of applications, which takes variables to override."""
    apps = []

    def build_configured_app(**overrides):
        apps.append(create_app({**environment, **overrides}))
        return apps[-1]

    with build_configured_app().app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(delete(table))
        db.session.commit()

    yield build_configured_app

    for app in apps:
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(build_app):
    return build_app()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def clock():
    with time_machine.travel(datetime(2027, 3, 10, 9, 0, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def auth_headers(client, smtp):
    return sign_in_user(client, smtp)
