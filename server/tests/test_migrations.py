import gzip
from uuid import uuid4

import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from brushbook.backup.storage import load_backup
from brushbook.extensions import db
from dev.server.postgres import create_temporary_database
from tests.support.api import PNG_LOGO

SNAPSHOT_JSON = r'{"formatVersion": 1, "collections": {}, "extra": ["Zoë \ud83c", 1.10]}'.encode()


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


def insert_0001_backup(logo):
    """Store a user and a backup in the tables of revision 0001, and return the user's id."""
    user_id = uuid4()
    with db.engine.begin() as connection:
        connection.execute(
            text("INSERT INTO users (id, email) VALUES (:user_id, :email)"),
            {"user_id": user_id, "email": f"{user_id}@example.com"},
        )
        connection.execute(
            text(
                "INSERT INTO backups (user_id, revision, saved_at, snapshot_gzip, logo) VALUES "
                "(:user_id, '3f2b8c1e-5a47-4d90-b6e3-7c1d2e9f0a58', "
                "'2027-03-10 10:00:00.123456+01', :snapshot_gzip, :logo)"
            ),
            {"user_id": user_id, "snapshot_gzip": gzip.compress(SNAPSHOT_JSON), "logo": logo},
        )
    return user_id


def read_download(user_id):
    return gzip.decompress(load_backup(user_id).download_gzip)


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


def test_upgrade_from_0001_keeps_the_download_of_each_backup():
    flask_migrate.upgrade(revision="0001")
    user_ids = [insert_0001_backup(logo) for logo in (PNG_LOGO, None)]

    flask_migrate.upgrade()

    expected_prefix = (
        b'{"revision":"3f2b8c1e-5a47-4d90-b6e3-7c1d2e9f0a58","savedAt":"2027-03-10T09:00:00.123Z",'
        b'"snapshot":' + SNAPSHOT_JSON
    )
    assert [read_download(user_id) for user_id in user_ids] == [
        expected_prefix + b',"logo":"iVBORw0KGgpsb2dv"}',
        expected_prefix + b',"logo":null}',
    ]


@pytest.mark.parametrize("logo", [PNG_LOGO, None])
def test_downgrade_to_0001_restores_snapshot_and_logo(logo):
    flask_migrate.upgrade(revision="0001")
    insert_0001_backup(logo)
    flask_migrate.upgrade()

    flask_migrate.downgrade(revision="0001")

    row = db.session.execute(text("SELECT snapshot_gzip, logo FROM backups")).one()
    assert (gzip.decompress(row.snapshot_gzip), row.logo) == (SNAPSHOT_JSON, logo)
