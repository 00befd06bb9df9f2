"""A TCP relay in front of PostgreSQL. Stopping it simulates an outage of the database."""

import select
import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event, Thread

import psycopg
from sqlalchemy import make_url

_POLL_INTERVAL_SECONDS = 0.02


class _RelayHandler(BaseRequestHandler):
    def handle(self):
        with self.server.connect_upstream() as upstream, suppress(ConnectionError):
            peers = {self.request: upstream, upstream: self.request}
            while not self.server.stop_event.is_set():
                for source in select.select(peers, [], [], _POLL_INTERVAL_SECONDS)[0]:
                    if not (data := source.recv(65536)):
                        return
                    peers[source].sendall(data)


class _RelayServer(ThreadingTCPServer):
    allow_reuse_address = True

    def __init__(self, port, connect_upstream):
        super().__init__(("127.0.0.1", port), _RelayHandler)
        self.connect_upstream = connect_upstream
        self.stop_event = Event()


class PostgresRelay:
    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            self._upstream_host = connection.info.host
            self._upstream_port = connection.info.port
        self._direct_url = make_url(database_url).difference_update_query(["host", "port"])
        self._port = 0

    @property
    def database_url(self):
        url = self._direct_url.set(host="127.0.0.1", port=self._port)
        return url.render_as_string(hide_password=False)

    def start(self):
        """Listen on a free port, or on the previous one after `stop`."""
        self._server = _RelayServer(self._port, self._connect_upstream)
        self._port = self._server.server_address[1]
        Thread(target=self._server.serve_forever, args=[_POLL_INTERVAL_SECONDS]).start()

    def stop(self):
        """Close the listener and every relayed connection."""
        self._server.stop_event.set()
        self._server.shutdown()
        self._server.server_close()

    def _connect_upstream(self):
        if not self._upstream_host.startswith("/"):
            return socket.create_connection((self._upstream_host, self._upstream_port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(f"{self._upstream_host}/.s.PGSQL.{self._upstream_port}")
        return upstream
