from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from darsxona.courses.invite_codes import generate_invite_code
from darsxona.database import Base, CreationTime, PrimaryKey
from darsxona.teachers.models import Teacher


class Audience(StrEnum):
    CLASS = "class"
    GROUP = "group"
    INDIVIDUAL = "individual"


class CourseStatus(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    ARCHIVED = "archived"


class Course(Base):
    __tablename__ = "courses"

    id: Mapped[PrimaryKey]
    teacher_id: Mapped[UUID] = mapped_column(
        ForeignKey("teachers.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    description: Mapped[str | None]
    audience: Mapped[Audience]
    cover_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
    status: Mapped[CourseStatus] = mapped_column(default=CourseStatus.ACTIVE)
    invite_code: Mapped[str] = mapped_column(unique=True, default=generate_invite_code)
    created_at: Mapped[CreationTime]

    teacher: Mapped[Teacher] = relationship()
