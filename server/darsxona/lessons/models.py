from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from darsxona.database import Base, CreationTime, PrimaryKey


class Lesson(Base):
    __tablename__ = "lessons"

    id: Mapped[PrimaryKey]
    course_id: Mapped[UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    title: Mapped[str]
    topics: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    body: Mapped[str | None]
    scheduled_at: Mapped[datetime | None] = mapped_column(index=True)
    updated_at: Mapped[CreationTime]
    # Incremented when title, topics, body or scheduled_at changes.
    version: Mapped[int] = mapped_column(default=1)
    # Incremented when one of the lesson's materials is added, renamed or deleted.
    materials_version: Mapped[int] = mapped_column(default=0)
