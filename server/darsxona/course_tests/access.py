"""Owner-scoped test lookups."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from darsxona.course_tests.models import CourseTest, CourseTestStatus
from darsxona.courses.access import build_student_filter, build_teacher_filter
from darsxona.courses.models import Course
from darsxona.errors import NotFoundError
from darsxona.extensions import db


def find_test(test_id: UUID, access_filter: ColumnElement[bool], *, lock: bool) -> CourseTest:
    """`lock` takes the row lock that serialises edits, Close and the first attempt."""
    statement = select(CourseTest).join(Course).where(CourseTest.id == test_id, access_filter)
    if lock:
        statement = statement.with_for_update(of=CourseTest, key_share=True).execution_options(
            populate_existing=True
        )
    course_test = db.session.scalar(statement)
    if course_test is None:
        raise NotFoundError("Test", test_id)
    return course_test


def get_teacher_test(teacher_id: UUID, test_id: UUID, *, lock: bool = False) -> CourseTest:
    return find_test(test_id, build_teacher_filter(teacher_id), lock=lock)


def get_student_test(student_id: UUID, test_id: UUID, *, lock: bool = False) -> CourseTest:
    is_visible = and_(build_student_filter(student_id), CourseTest.status != CourseTestStatus.DRAFT)
    return find_test(test_id, is_visible, lock=lock)
