"""Creating, signing in to and deleting accounts."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from brushbook.auth.codes import consume_code
from brushbook.auth.models import SignInCode, User, UserSession
from brushbook.auth.sessions import create_session
from brushbook.expiry import purge_expired_rows
from brushbook.extensions import db


@dataclass(frozen=True)
class Credentials:
    token: str
    user_id: UUID


def sign_in_user(email: str, code: str) -> Credentials:
    """Exchange `code` for a token in one transaction, creating the user at the first sign-in."""
    purge_expired_rows(UserSession)
    consume_code(email, code)
    # DO UPDATE, because DO NOTHING returns no row for an existing user.
    user_id = db.session.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    ).one()
    token = create_session(user_id)
    db.session.commit()
    return Credentials(token, user_id)


def delete_user(user_id: UUID) -> None:
    """Delete the user and any pending code. Sessions and backup follow by ON DELETE CASCADE."""
    # The code is locked before the user, in the same order as in sign_in_user.
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    db.session.execute(delete(SignInCode).where(SignInCode.email == email))
    db.session.execute(delete(User).where(User.id == user_id))
    db.session.commit()
