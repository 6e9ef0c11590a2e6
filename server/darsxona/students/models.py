from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from darsxona.database import Base, CreationTime, PrimaryKey
from darsxona.locales import Locale


class Student(Base):
    __tablename__ = "students"

    id: Mapped[PrimaryKey]
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    full_name: Mapped[str] = mapped_column(default="")
    locale: Mapped[Locale] = mapped_column(default=Locale.UZ)
    avatar_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
    created_at: Mapped[CreationTime]
