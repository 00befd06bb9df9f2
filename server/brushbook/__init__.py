"""The Brushbook server: sign-in, backup and restore."""

import os
from collections.abc import Mapping

from flask import Flask, Response
from werkzeug.middleware.proxy_fix import ProxyFix

from brushbook.api import register_api
from brushbook.config import load_config
from brushbook.errors import register_error_handlers
from brushbook.extensions import db, jwt, mail, migrate


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    """Build the application from the variables in `environment`."""
    app = Flask(__name__, static_folder=None)
    app.config.from_mapping(load_config(environment))
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=app.config["TRUSTED_PROXY_COUNT"], x_proto=0
    )

    db.init_app(app)
    migrate.init_app(app, db)
    jwt.init_app(app)
    mail.init_app(app)

    register_api(app)
    # After the extensions, so that these handlers replace the ones that they register.
    register_error_handlers(app)
    app.after_request(_add_security_headers)
    return app


def _add_security_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
