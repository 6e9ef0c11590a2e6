"""Changes to a course's plan. A change of positions holds the course's row lock."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, cast, delete, func, select, update

from darsxona.api.idempotency import insert_if_absent
from darsxona.clock import get_current_time
from darsxona.courses.access import build_teacher_filter, get_teacher_course
from darsxona.courses.models import Course
from darsxona.errors import ConflictError, NotFoundError
from darsxona.extensions import db
from darsxona.lessons.models import Lesson
from darsxona.lessons.queries import fetch_lesson
from darsxona.lessons.schemas import (
    MAX_LESSON_COUNT,
    LessonCreateRequest,
    LessonDuplicateRequest,
    LessonOrderRequest,
    LessonResponse,
    LessonUpdateRequest,
)
from darsxona.materials.models import Material
from darsxona.media.deletion import delete_media


def get_lesson(teacher_id: UUID, lesson_id: UUID) -> LessonResponse:
    return fetch_lesson(lesson_id, build_teacher_filter(teacher_id))


def lock_lesson(teacher_id: UUID, lesson_id: UUID) -> Lesson:
    """Lock the lesson's course, then the lesson."""
    lesson = db.session.scalar(
        select(Lesson)
        .join(Course)
        .where(Lesson.id == lesson_id, build_teacher_filter(teacher_id))
        .with_for_update(of=[Course, Lesson], key_share=True)
    )
    if lesson is None:
        raise NotFoundError("Lesson", lesson_id)
    return lesson


def list_lesson_ids(course_id: UUID) -> list[UUID]:
    statement = select(Lesson.id).filter_by(course_id=course_id)
    return list(db.session.scalars(statement.order_by(Lesson.position, Lesson.id)))


def apply_content(lesson: Lesson, values: dict[str, Any], base_version: int | None) -> None:
    """Store `values` if they were edited from the current version.

    Values that are already stored are no conflict, so that a retried request succeeds.
    """
    if all(getattr(lesson, name) == value for name, value in values.items()):
        return
    if lesson.version != base_version:
        message = f"Lesson {lesson.id} has other content, at version {lesson.version}."
        raise ConflictError("lesson_conflict", message)
    for name, value in values.items():
        setattr(lesson, name, value)
    lesson.version += 1
    lesson.updated_at = get_current_time()


def append_lesson(
    teacher_id: UUID, course_id: UUID, lesson_id: UUID, values: dict[str, Any]
) -> bool:
    """Append a lesson unless `lesson_id` exists, and return whether it was inserted."""
    get_teacher_course(teacher_id, course_id, lock=True)
    position = len(list_lesson_ids(course_id))
    is_inserted = insert_if_absent(
        Lesson, lesson_id, course_id=course_id, position=position, **values
    )
    if is_inserted and position >= MAX_LESSON_COUNT:
        db.session.rollback()
        message = f"A course holds at most {MAX_LESSON_COUNT} lessons."
        raise ConflictError("too_many_lessons", message)
    return is_inserted


def create_lesson(teacher_id: UUID, course_id: UUID, body: LessonCreateRequest) -> LessonResponse:
    values = body.model_dump(exclude={"id"})
    if not append_lesson(teacher_id, course_id, body.id, values):
        apply_content(lock_lesson(teacher_id, body.id), values, base_version=None)
    db.session.commit()
    return get_lesson(teacher_id, body.id)


def duplicate_lesson(
    teacher_id: UUID, lesson_id: UUID, body: LessonDuplicateRequest
) -> LessonResponse:
    source = get_lesson(teacher_id, lesson_id)
    values = {"title": source.title, "topics": source.topics, "body": source.body}
    if append_lesson(teacher_id, body.course_id, body.copy_id, values):
        # The shared lock keeps the materials' media from being deleted before the commit.
        materials = db.session.execute(
            select(
                Material.kind,
                Material.title,
                Material.link_url,
                Material.media_id,
                Material.created_at,
            )
            .filter_by(lesson_id=lesson_id)
            .with_for_update(read=True)
        )
        db.session.add_all(
            Material(course_id=body.course_id, lesson_id=body.copy_id, **material_values)
            for material_values in materials.mappings()
        )
    db.session.commit()
    return get_lesson(teacher_id, body.copy_id)


def update_lesson(teacher_id: UUID, lesson_id: UUID, body: LessonUpdateRequest) -> LessonResponse:
    values = body.model_dump(exclude={"version"}, exclude_unset=True)
    apply_content(lock_lesson(teacher_id, lesson_id), values, body.version)
    db.session.flush()
    # Read before the commit, so that the response cannot carry another device's later version.
    response = get_lesson(teacher_id, lesson_id)
    db.session.commit()
    return response


def store_positions(course_id: UUID, lesson_ids: list[UUID]) -> None:
    position = func.array_position(cast(lesson_ids, ARRAY(Uuid)), Lesson.id) - 1
    db.session.execute(
        update(Lesson)
        .where(Lesson.course_id == course_id, Lesson.position != position)
        .values(position=position),
        execution_options={"synchronize_session": False},
    )


def delete_lesson(teacher_id: UUID, lesson_id: UUID) -> None:
    course_id = lock_lesson(teacher_id, lesson_id).course_id
    media_ids = db.session.scalars(select(Material.media_id).filter_by(lesson_id=lesson_id)).all()
    db.session.execute(delete(Lesson).filter_by(id=lesson_id))
    store_positions(course_id, list_lesson_ids(course_id))
    delete_media(*media_ids)


def reorder_lessons(teacher_id: UUID, course_id: UUID, body: LessonOrderRequest) -> None:
    get_teacher_course(teacher_id, course_id, lock=True)
    current_ids = list_lesson_ids(course_id)
    if set(current_ids) != set(body.lesson_ids):
        raise ConflictError("stale_lesson_order", "lessonIds differs from the course's lessons.")
    is_retry = current_ids == body.lesson_ids
    if not is_retry and body.previous_lesson_ids not in (None, current_ids):
        raise ConflictError("stale_lesson_order", "previousLessonIds is not the current order.")
    store_positions(course_id, body.lesson_ids)
    db.session.commit()
