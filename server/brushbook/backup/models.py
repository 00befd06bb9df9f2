from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from brushbook.auth.models import User
from brushbook.models import Base


class Backup(Base):
    __tablename__ = "backups"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    revision: Mapped[UUID]
    saved_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    # The body of GET /backup, which holds the snapshot and the logo.
    download_gzip: Mapped[bytes]
