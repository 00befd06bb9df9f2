"""Bearer tokens. A token is valid while its row in the sessions table is unexpired."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from flask import Response
from flask_jwt_extended import create_access_token, get_jwt, get_jwt_identity
from sqlalchemy import delete, update

from brushbook.auth.models import UserSession
from brushbook.errors import UnauthorizedError, render_error
from brushbook.extensions import db, jwt

SESSION_IDLE_TIMEOUT = timedelta(days=90)
BEARER_SECURITY: list[dict[str, list[str]]] = [{"bearerAuth": []}]


def create_session(user_id: UUID) -> str:
    """Add a session for `user_id` to the open transaction and return its token."""
    session = UserSession(
        id=uuid4(), user_id=user_id, expires_at=datetime.now(UTC) + SESSION_IDLE_TIMEOUT
    )
    db.session.add(session)
    token: str = create_access_token(str(user_id), additional_claims={"jti": str(session.id)})
    return token


def revoke_current_session() -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == UUID(get_jwt()["jti"])))
    db.session.commit()


def get_current_user_id() -> UUID:
    return UUID(get_jwt_identity())


def _extend_session(session_id: UUID) -> bool:
    """Restart the idle timeout. Return False if the session is revoked or expired."""
    now = datetime.now(UTC)
    extended_id = db.session.scalar(
        update(UserSession)
        .where(UserSession.id == session_id, UserSession.expires_at > now)
        .values(expires_at=now + SESSION_IDLE_TIMEOUT)
        .returning(UserSession.id)
    )
    db.session.commit()
    return extended_id is not None


@jwt.token_in_blocklist_loader
def _is_token_revoked(_header: dict[str, str], claims: dict[str, str]) -> bool:
    return not _extend_session(UUID(claims["jti"]))


@jwt.unauthorized_loader
@jwt.invalid_token_loader
@jwt.expired_token_loader
@jwt.revoked_token_loader
def _reject_token(*_details: object) -> Response:
    return render_error(UnauthorizedError())
