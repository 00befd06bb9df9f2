"""Runs the server's own commands, `flask db upgrade` and gunicorn, as child processes."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path

import requests

SERVER_DIRECTORY = Path(__file__).parents[2] / "server"
GUNICORN_COMMAND = [sys.executable, "-m", "gunicorn"]
_STARTUP_TIMEOUT_SECONDS = 60


def migrate_database(environment: Mapping[str, str]) -> None:
    subprocess.run(
        [sys.executable, "-m", "flask", "--app", "brushbook", "db", "upgrade"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        check=True,
    )


@contextmanager
def run_gunicorn(environment: Mapping[str, str]) -> Iterator[str]:
    """Serve on a free loopback port, yield the base URL once it answers, then stop."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [*GUNICORN_COMMAND, "--bind", f"fd://{listener.fileno()}", "--log-level", "warning"],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            pass_fds=[listener.fileno()],
            stdout=subprocess.DEVNULL,
        )
    try:
        # The socket already listens, so this request waits until a worker has started.
        requests.get(f"{base_url}/health", timeout=_STARTUP_TIMEOUT_SECONDS).raise_for_status()
        yield base_url
    finally:
        process.terminate()
        process.wait()
