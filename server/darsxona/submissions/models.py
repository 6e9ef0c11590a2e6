from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from darsxona.database import Base, CreationTime, PrimaryKey


class SubmissionState(StrEnum):
    SUBMITTED = "submitted"
    REVIEWED = "reviewed"


class Submission(Base):
    __tablename__ = "submissions"
    __table_args__ = (
        UniqueConstraint("test_id", "student_id"),
        # Ratings and counts read only this index, since `answers` makes the table's rows wide.
        Index(None, "test_id", "state", postgresql_include=["student_id", "final_score", "grade"]),
        CheckConstraint("grade BETWEEN 1 AND 5", name="grade_range"),
        CheckConstraint("final_score >= 0", name="final_score_not_negative"),
    )

    id: Mapped[PrimaryKey]
    test_id: Mapped[UUID] = mapped_column(ForeignKey("course_tests.id", ondelete="CASCADE"))
    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("students.id", ondelete="CASCADE"), index=True
    )
    answers: Mapped[dict[str, list[int]]] = mapped_column(JSONB)
    auto_score: Mapped[Decimal]
    final_score: Mapped[Decimal]
    grade: Mapped[int | None]
    comment: Mapped[str | None]
    state: Mapped[SubmissionState] = mapped_column(default=SubmissionState.SUBMITTED)
    submitted_at: Mapped[CreationTime]


class Attempt(Base):
    """A test that a student has started and not submitted. Submitting deletes the row."""

    __tablename__ = "attempts"

    test_id: Mapped[UUID] = mapped_column(
        ForeignKey("course_tests.id", ondelete="CASCADE"), primary_key=True
    )
    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("students.id", ondelete="CASCADE"), primary_key=True
    )
    answers: Mapped[dict[str, list[int]]] = mapped_column(JSONB, default=dict)
    started_at: Mapped[CreationTime]
    deadline_at: Mapped[datetime | None] = mapped_column(index=True)
