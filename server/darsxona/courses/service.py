"""The teacher's courses."""

from uuid import UUID

from sqlalchemy import and_, delete, func, select

from darsxona.api.idempotency import insert_if_absent
from darsxona.api.pagination import PageQuery, fetch_page
from darsxona.course_tests.models import CourseTest
from darsxona.courses.access import build_teacher_filter, get_teacher_course
from darsxona.courses.models import Course, CourseStatus
from darsxona.courses.schemas import (
    CourseCreateRequest,
    CoursePage,
    CourseRequest,
    CourseResponse,
)
from darsxona.enrollments.models import Enrollment, EnrollmentState, InvitedContact
from darsxona.errors import ConflictError, NotFoundError
from darsxona.extensions import db
from darsxona.lessons.models import Lesson
from darsxona.media.access import get_owned_media
from darsxona.media.models import MediaKind
from darsxona.submissions.models import Submission, SubmissionState
from darsxona.teachers.service import get_teacher

IS_ACTIVE_MEMBER = and_(
    Enrollment.course_id == Course.id, Enrollment.state == EnrollmentState.ACTIVE
)
LESSON_COUNT = select(func.count()).where(Lesson.course_id == Course.id).label("lesson_count")
COURSES_WITH_COUNTS = select(
    *Course.__table__.columns,
    select(func.count()).where(IS_ACTIVE_MEMBER).label("student_count"),
    LESSON_COUNT,
    select(func.count())
    .where(
        CourseTest.course_id == Course.id,
        Submission.test_id == CourseTest.id,
        Submission.state == SubmissionState.SUBMITTED,
        Enrollment.student_id == Submission.student_id,
        IS_ACTIVE_MEMBER,
    )
    .label("pending_review_count"),
)


def list_courses(teacher_id: UUID, query: PageQuery) -> CoursePage:
    statement = COURSES_WITH_COUNTS.where(build_teacher_filter(teacher_id))
    rows, next_cursor = fetch_page(
        statement, [Course.created_at, Course.id], query, descending=True
    )
    return CoursePage.model_validate({"items": rows, "next_cursor": next_cursor})


def get_course(teacher_id: UUID, course_id: UUID) -> CourseResponse:
    statement = COURSES_WITH_COUNTS.where(build_teacher_filter(teacher_id), Course.id == course_id)
    row = db.session.execute(statement).first()
    if row is None:
        raise NotFoundError("Course", course_id)
    return CourseResponse.model_validate(row)


def check_cover(teacher_id: UUID, body: CourseRequest) -> None:
    if body.cover_media_id:
        get_owned_media(teacher_id, body.cover_media_id, MediaKind.IMAGE)


def create_course(teacher_id: UUID, body: CourseCreateRequest) -> CourseResponse:
    if not get_teacher(teacher_id).is_profile_complete:
        raise ConflictError("profile_incomplete", "Set fullName and specialty first.")
    check_cover(teacher_id, body)
    values = body.model_dump(exclude={"id"})
    if not insert_if_absent(Course, body.id, teacher_id=teacher_id, **values):
        # A retry after a lost response may carry values that were edited in between.
        return update_course(teacher_id, body.id, body)
    db.session.commit()
    return get_course(teacher_id, body.id)


def update_course(teacher_id: UUID, course_id: UUID, body: CourseRequest) -> CourseResponse:
    course = get_teacher_course(teacher_id, course_id, lock=True)
    check_cover(teacher_id, body)
    for field_name, value in body.model_dump(exclude_unset=True).items():
        setattr(course, field_name, value)
    db.session.commit()
    return get_course(teacher_id, course_id)


def archive_course(teacher_id: UUID, course_id: UUID) -> None:
    get_teacher_course(teacher_id, course_id, lock=True).status = CourseStatus.ARCHIVED
    # The contacts can no longer join, and the teacher can no longer cancel their invitations.
    db.session.execute(delete(InvitedContact).filter_by(course_id=course_id))
    db.session.commit()
