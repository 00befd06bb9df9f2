"""Creates and migrates the development database, then replaces this process with gunicorn."""

import argparse
import os
import sys

import psycopg

from dev.server.environment import build_environment
from dev.server.postgres import ensure_database
from dev.server.processes import GUNICORN_COMMAND, SERVER_DIRECTORY, migrate_database


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--api-port", type=int, required=True)
    parser.add_argument("--smtp-port", type=int, required=True)
    arguments = parser.parse_args()

    database_name = os.environ.get("BRUSHBOOK_DATABASE_NAME") or "brushbook_dev"
    try:
        database_url = ensure_database(database_name)
    except psycopg.Error as error:
        sys.exit(
            f"The server was not started: PostgreSQL did not provide the database {database_name}."
            f"\n{error}\n"
            "Start PostgreSQL, or set POSTGRES_URL to a server and a role that may create "
            "databases, for example postgresql://user:password@127.0.0.1:5432/postgres.\n"
            "The app runs without the server, except for sign-in, backup and restore."
        )

    environment = build_environment(database_url, arguments.smtp_port)
    migrate_database(environment)
    os.chdir(SERVER_DIRECTORY)
    command = [*GUNICORN_COMMAND, "--bind", f"127.0.0.1:{arguments.api_port}", "--reload"]
    os.execve(command[0], command, {**os.environ, "WEB_CONCURRENCY": "1", **environment})


if __name__ == "__main__":
    main()
