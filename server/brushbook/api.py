"""Assembles the blueprints into the API."""

from flask import Flask
from flask_smorest import Api

from brushbook.auth.routes import blueprint as auth_blueprint
from brushbook.backup.routes import blueprint as backup_blueprint
from brushbook.errors import ErrorResponseSchema
from brushbook.health.routes import blueprint as health_blueprint
from brushbook.legal.routes import blueprint as legal_blueprint


class BrushbookApi(Api):
    ERROR_SCHEMA = ErrorResponseSchema


def register_api(app: Flask) -> BrushbookApi:
    """Register every route on `app`. The returned object holds the OpenAPI document."""
    api = BrushbookApi(
        app, spec_kwargs={"title": "Brushbook API", "version": "1", "openapi_version": "3.1.0"}
    )
    api.spec.components.security_scheme(
        "bearerAuth", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    for blueprint in (auth_blueprint, backup_blueprint, health_blueprint, legal_blueprint):
        api.register_blueprint(blueprint)
    return api
