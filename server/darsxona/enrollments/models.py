from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from darsxona.database import Base, CreationTime
from darsxona.students.models import Student


class EnrollmentState(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class Enrollment(Base):
    __tablename__ = "enrollments"

    course_id: Mapped[UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), primary_key=True
    )
    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("students.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    state: Mapped[EnrollmentState] = mapped_column(default=EnrollmentState.ACTIVE)
    joined_at: Mapped[CreationTime]

    student: Mapped[Student] = relationship()
