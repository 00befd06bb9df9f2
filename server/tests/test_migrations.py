import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from brushbook.extensions import db
from dev.server.postgres import create_temporary_database


@pytest.fixture(autouse=True)
def empty_database(build_app):
    with (
        create_temporary_database("brushbook_test") as database_url,
        build_app(DATABASE_URL=database_url).app_context(),
    ):
        yield


def get_differences_from_models():
    with db.engine.connect() as connection:
        return compare_metadata(MigrationContext.configure(connection), db.metadata)


def test_upgrade_from_empty_matches_the_models():
    flask_migrate.upgrade()

    assert get_differences_from_models() == []


def test_downgrade_removes_every_table():
    flask_migrate.upgrade()

    flask_migrate.downgrade(revision="base")

    assert inspect(db.engine).get_table_names() == ["alembic_version"]


def test_upgrade_works_again_after_a_downgrade():
    flask_migrate.upgrade()
    flask_migrate.downgrade(revision="base")

    flask_migrate.upgrade()

    assert get_differences_from_models() == []
