from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from darsxona.database import Base, CreationTime, PrimaryKey
from darsxona.media.models import Media


class MaterialKind(StrEnum):
    TEXTBOOK = "textbook"
    FILE = "file"
    VIDEO_UPLOAD = "video_upload"
    VIDEO_LINK = "video_link"


class Material(Base):
    __tablename__ = "materials"
    __table_args__ = (CheckConstraint("(link_url IS NULL) <> (media_id IS NULL)", name="source"),)

    id: Mapped[PrimaryKey]
    course_id: Mapped[UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )
    lesson_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("lessons.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[MaterialKind]
    title: Mapped[str]
    link_url: Mapped[str | None]
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
    created_at: Mapped[CreationTime]

    media: Mapped[Media | None] = relationship(lazy="joined")
