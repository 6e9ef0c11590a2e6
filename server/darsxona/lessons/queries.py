"""Reads of plans and lessons, shared by the teacher's and the student's routes."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from darsxona.api.pagination import PageQuery, fetch_page
from darsxona.courses.models import Course
from darsxona.errors import NotFoundError
from darsxona.extensions import db
from darsxona.lessons.models import Lesson
from darsxona.lessons.schemas import LessonPage, LessonResponse
from darsxona.materials.models import Material, MaterialKind
from darsxona.materials.queries import fetch_lesson_materials

IS_VIDEO = Material.kind.in_([MaterialKind.VIDEO_UPLOAD, MaterialKind.VIDEO_LINK])
MATERIAL_COUNT = select(func.count()).where(Material.lesson_id == Lesson.id)
LESSON_SUMMARIES = select(
    *(column for column in Lesson.__table__.columns if column.name != "body"),
    MATERIAL_COUNT.where(IS_VIDEO).label("video_count"),
    MATERIAL_COUNT.where(~IS_VIDEO).label("file_count"),
)


def fetch_plan(course: Course, query: PageQuery) -> LessonPage:
    statement = LESSON_SUMMARIES.where(Lesson.course_id == course.id)
    rows, next_cursor = fetch_page(statement, [Lesson.position, Lesson.id], query)
    return LessonPage.model_validate({"items": rows, "next_cursor": next_cursor})


def fetch_lesson(lesson_id: UUID, course_filter: ColumnElement[bool]) -> LessonResponse:
    statement = (
        LESSON_SUMMARIES.add_columns(Lesson.body)
        .join_from(Lesson, Course)
        .where(Lesson.id == lesson_id, course_filter)
    )
    row = db.session.execute(statement).first()
    if row is None:
        raise NotFoundError("Lesson", lesson_id)
    materials = fetch_lesson_materials(lesson_id)
    return LessonResponse.model_validate({**row._asdict(), "materials": materials})
