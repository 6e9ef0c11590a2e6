"""Owner-scoped course lookups, which every course-level feature starts from."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, select

from darsxona.courses.models import Course, CourseStatus
from darsxona.enrollments.models import Enrollment, EnrollmentState
from darsxona.errors import NotFoundError
from darsxona.extensions import db


def build_teacher_filter(teacher_id: UUID) -> ColumnElement[bool]:
    """Match the courses that a teacher owns and has not deleted."""
    return and_(Course.teacher_id == teacher_id, Course.status != CourseStatus.ARCHIVED)


def build_student_filter(student_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Match the courses that a student may read. An archived one is read-only."""
    is_enrolled = (
        select(Enrollment.course_id)
        .filter_by(course_id=Course.id, student_id=student_id, state=EnrollmentState.ACTIVE)
        .correlate(Course)
        .exists()
    )
    return and_(Course.status != CourseStatus.DRAFT, is_enrolled)


def find_course(course_id: UUID, access_filter: ColumnElement[bool], *, lock: bool) -> Course:
    statement = select(Course).where(Course.id == course_id, access_filter)
    course = db.session.scalar(statement.with_for_update(key_share=True) if lock else statement)
    if course is None:
        raise NotFoundError("Course", course_id)
    return course


def get_teacher_course(teacher_id: UUID, course_id: UUID, *, lock: bool = False) -> Course:
    return find_course(course_id, build_teacher_filter(teacher_id), lock=lock)


def get_student_course(student_id: UUID, course_id: UUID) -> Course:
    return find_course(course_id, build_student_filter(student_id), lock=False)
