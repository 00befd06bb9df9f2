from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.models import Base, ExpiringModel


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)


class SignInCode(ExpiringModel):
    """The latest code sent to an address. The user is created when it is verified."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int]


class UserSession(ExpiringModel):
    """A signed-in device. `id` is the `jti` claim of its token."""

    __tablename__ = "sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
