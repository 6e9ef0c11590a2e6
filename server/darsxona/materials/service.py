"""Textbooks, files and videos of a course.

Every write locks the course first, as plan changes do, so that the two cannot deadlock.
"""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select, update

from darsxona.api.idempotency import insert_if_absent
from darsxona.clock import get_current_time
from darsxona.courses.access import build_teacher_filter, get_student_course, get_teacher_course
from darsxona.courses.models import Course
from darsxona.errors import NotFoundError
from darsxona.extensions import db
from darsxona.lessons.models import Lesson
from darsxona.materials.models import Material, MaterialKind
from darsxona.materials.queries import fetch_course_materials, fetch_material
from darsxona.materials.schemas import (
    MAX_TITLE_LENGTH,
    MaterialCreateRequest,
    MaterialPage,
    MaterialQuery,
    MaterialResponse,
    MaterialShareLinkResponse,
)
from darsxona.media.access import get_owned_media
from darsxona.media.deletion import delete_media
from darsxona.media.models import MediaKind
from darsxona.media.urls import build_expiring_media_url

SHARE_LINK_LIFETIME = timedelta(days=7)


def list_materials(teacher_id: UUID, course_id: UUID, query: MaterialQuery) -> MaterialPage:
    return fetch_course_materials(get_teacher_course(teacher_id, course_id).id, query)


def list_student_materials(student_id: UUID, course_id: UUID, query: MaterialQuery) -> MaterialPage:
    return fetch_course_materials(get_student_course(student_id, course_id).id, query)


def get_teacher_material(teacher_id: UUID, material_id: UUID, *, lock: bool = False) -> Material:
    statement = (
        select(Material)
        .join(Course, Course.id == Material.course_id)
        .where(Material.id == material_id, build_teacher_filter(teacher_id))
    )
    if lock:
        statement = statement.with_for_update(of=[Course, Material], key_share=True)
    material = db.session.scalar(statement)
    if material is None:
        raise NotFoundError("Material", material_id)
    return material


def get_material(teacher_id: UUID, material_id: UUID) -> MaterialResponse:
    return fetch_material(get_teacher_material(teacher_id, material_id).id)


def increment_materials_version(course_id: UUID, lesson_id: UUID | None) -> None:
    """Mark saved copies of the lesson as outdated. Raise if it is not in `course_id`."""
    if lesson_id is None:
        return
    statement = (
        update(Lesson)
        .filter_by(id=lesson_id, course_id=course_id)
        .values(materials_version=Lesson.materials_version + 1)
        .returning(Lesson.id)
    )
    if db.session.scalar(statement) is None:
        raise NotFoundError("Lesson", lesson_id)


def build_source_values(teacher_id: UUID, body: MaterialCreateRequest) -> dict[str, Any]:
    """Return the columns that describe the material's file or link."""
    if body.url:
        host = body.url.unicode_host() or ""
        return {"link_url": str(body.url), "title": body.title or host[:MAX_TITLE_LENGTH]}
    assert body.media_id is not None
    expected_kind = MediaKind.VIDEO if body.kind is MaterialKind.VIDEO_UPLOAD else None
    media = get_owned_media(teacher_id, body.media_id, expected_kind)
    return {"media_id": media.id, "title": body.title or media.file_name[:MAX_TITLE_LENGTH]}


def create_material(
    teacher_id: UUID, course_id: UUID, body: MaterialCreateRequest
) -> MaterialResponse:
    get_teacher_course(teacher_id, course_id, lock=True)
    source_values = build_source_values(teacher_id, body)
    increment_materials_version(course_id, body.lesson_id)
    insert_if_absent(
        Material,
        body.id,
        course_id=course_id,
        lesson_id=body.lesson_id,
        kind=body.kind,
        **source_values,
    )
    response = get_material(teacher_id, body.id)
    db.session.commit()
    return response


def rename_material(teacher_id: UUID, material_id: UUID, title: str) -> MaterialResponse:
    material = get_teacher_material(teacher_id, material_id, lock=True)
    material.title = title
    increment_materials_version(material.course_id, material.lesson_id)
    db.session.flush()
    response = fetch_material(material_id)
    db.session.commit()
    return response


def delete_material(teacher_id: UUID, material_id: UUID) -> None:
    material = get_teacher_material(teacher_id, material_id, lock=True)
    increment_materials_version(material.course_id, material.lesson_id)
    db.session.delete(material)
    delete_media(material.media_id)


def create_share_link(teacher_id: UUID, material_id: UUID) -> MaterialShareLinkResponse:
    material = get_material(teacher_id, material_id)
    if material.media_id is None:
        return MaterialShareLinkResponse(url=material.url, expires_at=None)
    expires_at = get_current_time().replace(microsecond=0) + SHARE_LINK_LIFETIME
    url = build_expiring_media_url(material.media_id, int(expires_at.timestamp()))
    return MaterialShareLinkResponse(url=url, expires_at=expires_at)
