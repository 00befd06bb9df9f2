from flask import request
from flask_jwt_extended import jwt_required

from brushbook.auth.accounts import Credentials, delete_user, sign_in_user
from brushbook.auth.client_network import get_client_network
from brushbook.auth.codes import issue_code
from brushbook.auth.schemas import CodeRequestSchema, SessionSchema, VerifyRequestSchema
from brushbook.auth.sessions import BEARER_SECURITY, get_current_user_id, revoke_current_session
from brushbook.blueprint import ApiBlueprint
from brushbook.errors import ErrorCode

blueprint = ApiBlueprint("auth", __name__, description="Sign-in and accounts")


@blueprint.post("/auth/request-code")
@blueprint.doc(operationId="requestCode")
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
@blueprint.document_errors(
    ErrorCode.VALIDATION_FAILED, ErrorCode.RATE_LIMITED, ErrorCode.MAIL_UNAVAILABLE
)
def request_code(email: str) -> None:
    """E-mail a sign-in code. The response is the same for known and unknown addresses."""
    issue_code(email, get_client_network(request.remote_addr))


@blueprint.post("/auth/verify")
@blueprint.doc(operationId="verifyCode")
@blueprint.arguments(VerifyRequestSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
@blueprint.document_errors(
    ErrorCode.INVALID_CODE, ErrorCode.VALIDATION_FAILED, ErrorCode.TOO_MANY_ATTEMPTS
)
def verify_code(email: str, code: str) -> Credentials:
    """Exchange a sign-in code for a bearer token."""
    return sign_in_user(email, code)


@blueprint.post("/auth/signout")
@blueprint.doc(operationId="signOut", security=BEARER_SECURITY)
@jwt_required()
@blueprint.response(204)
@blueprint.document_errors(ErrorCode.UNAUTHORIZED)
def sign_out_session() -> None:
    """Revoke the bearer token of this request."""
    revoke_current_session()


@blueprint.delete("/account")
@blueprint.doc(operationId="deleteAccount", security=BEARER_SECURITY)
@jwt_required()
@blueprint.response(204)
@blueprint.document_errors(ErrorCode.UNAUTHORIZED)
def delete_account() -> None:
    """Delete the user, the backup and every token."""
    delete_user(get_current_user_id())
