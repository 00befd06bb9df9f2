from marshmallow import Schema, fields, validate
from sqlalchemy import select

from brushbook.blueprint import ApiBlueprint
from brushbook.errors import ErrorCode
from brushbook.extensions import db

blueprint = ApiBlueprint("health", __name__, description="Monitoring")


class HealthSchema(Schema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))


@blueprint.get("/health")
@blueprint.doc(operationId="getHealth")
@blueprint.response(200, HealthSchema)
@blueprint.document_errors(ErrorCode.DATABASE_UNAVAILABLE)
def get_health() -> dict[str, str]:
    """Report whether the database answers."""
    db.session.execute(select(1))
    return {"status": "ok"}
