"""The courses that a student is enrolled in."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased

from darsxona.api.pagination import PageQuery, fetch_page
from darsxona.courses.access import build_student_filter
from darsxona.courses.models import Course
from darsxona.courses.schemas import StudentCoursePage, StudentCourseResponse
from darsxona.courses.service import LESSON_COUNT
from darsxona.errors import NotFoundError
from darsxona.extensions import db
from darsxona.institutions.models import Institution
from darsxona.teachers.models import Teacher

# The alias names are the response's field names.
TEACHER = aliased(Teacher, name="teacher")
INSTITUTION = aliased(Institution, name="institution")
COURSES_WITH_BRANDING = (
    select(*Course.__table__.columns, LESSON_COUNT, TEACHER, INSTITUTION)
    .select_from(Course)
    .join(TEACHER, TEACHER.id == Course.teacher_id)
    .outerjoin(INSTITUTION, INSTITUTION.id == TEACHER.institution_id)
)


def list_student_courses(student_id: UUID, query: PageQuery) -> StudentCoursePage:
    statement = COURSES_WITH_BRANDING.where(build_student_filter(student_id))
    rows, next_cursor = fetch_page(
        statement, [Course.created_at, Course.id], query, descending=True
    )
    return StudentCoursePage.model_validate({"items": rows, "next_cursor": next_cursor})


def get_student_course_details(student_id: UUID, course_id: UUID) -> StudentCourseResponse:
    statement = COURSES_WITH_BRANDING.where(
        build_student_filter(student_id), Course.id == course_id
    )
    row = db.session.execute(statement).first()
    if row is None:
        raise NotFoundError("Course", course_id)
    return StudentCourseResponse.model_validate(row)
