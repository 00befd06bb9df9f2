"""Creates the databases of development, tests and benchmarks on the server at POSTGRES_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

# Without host and user, libpq connects to the local socket as the operating system's user.
POSTGRES_URL = os.environ.get("POSTGRES_URL") or "postgresql:///postgres"


def ensure_database(database_name: str) -> str:
    """Create the database if it is absent, and return its URL."""
    with _connect_to_server() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
    return make_url(POSTGRES_URL).set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    database_name = f"{name_prefix}_{uuid4().hex[:12]}"
    database_url = ensure_database(database_name)
    try:
        yield database_url
    finally:
        with _connect_to_server() as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(database_name))
            )


def _connect_to_server() -> psycopg.Connection:
    return psycopg.connect(POSTGRES_URL, autocommit=True, connect_timeout=5)
