from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Integer, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from darsxona.database import Base, CreationTime, PrimaryKey


class CourseTestStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    CLOSED = "closed"


class Question(Base):
    __tablename__ = "questions"
    __table_args__ = (CheckConstraint("points > 0", name="points_positive"),)

    id: Mapped[PrimaryKey]
    test_id: Mapped[UUID] = mapped_column(
        ForeignKey("course_tests.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    text: Mapped[str]
    options: Mapped[list[str]] = mapped_column(ARRAY(Text))
    correct: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    multi: Mapped[bool]
    points: Mapped[Decimal]


class CourseTest(Base):
    """The first attempt sets `locked_at`. It and every edit take a lock on this row."""

    __tablename__ = "course_tests"
    __table_args__ = (CheckConstraint("closes_at > opens_at", name="closes_after_opens"),)

    id: Mapped[PrimaryKey]
    course_id: Mapped[UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    time_limit_min: Mapped[int | None]
    opens_at: Mapped[datetime | None]
    closes_at: Mapped[datetime | None] = mapped_column(index=True)
    status: Mapped[CourseTestStatus] = mapped_column(default=CourseTestStatus.DRAFT)
    locked_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    questions: Mapped[list[Question]] = relationship(
        order_by=Question.position, cascade="all, delete-orphan", passive_deletes=True
    )
