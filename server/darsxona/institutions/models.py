from datetime import datetime

from sqlalchemy.orm import Mapped

from darsxona.database import Base, PrimaryKey


class Institution(Base):
    __tablename__ = "institutions"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    city: Mapped[str | None]
    color: Mapped[str | None]
    archived_at: Mapped[datetime | None]
