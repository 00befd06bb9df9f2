"""gunicorn settings. gunicorn loads this file when it is started in this directory."""

import os

wsgi_app = "brushbook:create_app()"
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# At most SQLAlchemy's pool_size of 5, so that no request waits for a connection.
threads = 4
# The app abandons a request after 20 seconds, so a restart need not wait longer.
graceful_timeout = 20
control_socket_disable = True
accesslog = "-"
# Method, path, status, response bytes and milliseconds. No client address, header or query.
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(B)s %(M)sms"
