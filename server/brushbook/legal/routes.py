from flask import Response, make_response, render_template

from brushbook.auth.sessions import SESSION_IDLE_TIMEOUT
from brushbook.blueprint import ApiBlueprint

blueprint = ApiBlueprint(
    "legal", __name__, template_folder="templates", description="Pages for the app stores"
)


@blueprint.get("/privacy")
@blueprint.doc(operationId="getPrivacyPolicy")
@blueprint.response(200, {"type": "string"}, content_type="text/html")
def get_privacy_policy() -> Response:
    """Show what is stored and how to have it deleted."""
    return make_response(render_template("privacy.html", idle_days=SESSION_IDLE_TIMEOUT.days))


@blueprint.get("/terms")
@blueprint.doc(operationId="getTermsOfUse")
@blueprint.response(200, {"type": "string"}, content_type="text/html")
def get_terms_of_use() -> Response:
    """Show the terms of use and of the subscription."""
    return make_response(render_template("terms.html"))
