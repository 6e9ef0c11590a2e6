from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from darsxona.database import Base, CreationTime, PrimaryKey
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


class InvitedContact(Base):
    """A phone contact that the teacher sent the code to. It is deleted when that phone joins."""

    __tablename__ = "invited_contacts"
    __table_args__ = (UniqueConstraint("course_id", "phone"),)

    id: Mapped[PrimaryKey]
    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id", ondelete="CASCADE"))
    name: Mapped[str]
    phone: Mapped[str]
    invited_at: Mapped[CreationTime]
