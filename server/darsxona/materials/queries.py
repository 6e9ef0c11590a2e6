"""Reads of materials. Callers check access to the course or lesson first."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from darsxona.api.pagination import fetch_page
from darsxona.extensions import db
from darsxona.materials.models import Material
from darsxona.materials.schemas import MaterialPage, MaterialQuery, MaterialResponse
from darsxona.media.models import Media
from darsxona.media.urls import build_media_url

MATERIALS_WITH_FILES = select(
    *Material.__table__.columns, Media.file_name, Media.content_type, Media.size_bytes
).outerjoin_from(Material, Media)


def build_material_response(row: Row[*tuple[Any, ...]]) -> MaterialResponse:
    url = row.link_url or build_media_url(row.media_id)
    return MaterialResponse.model_validate({**row._asdict(), "url": url})


def fetch_material(material_id: UUID) -> MaterialResponse:
    statement = MATERIALS_WITH_FILES.where(Material.id == material_id)
    return build_material_response(db.session.execute(statement).one())


def fetch_course_materials(course_id: UUID, query: MaterialQuery) -> MaterialPage:
    statement = MATERIALS_WITH_FILES.where(Material.course_id == course_id)
    if query.lesson_id:
        statement = statement.where(Material.lesson_id == query.lesson_id)
    rows, next_cursor = fetch_page(statement, [Material.created_at, Material.id], query)
    return MaterialPage(
        items=[build_material_response(row) for row in rows], next_cursor=next_cursor
    )


def fetch_lesson_materials(lesson_id: UUID) -> list[MaterialResponse]:
    statement = MATERIALS_WITH_FILES.where(Material.lesson_id == lesson_id)
    rows = db.session.execute(statement.order_by(Material.created_at, Material.id))
    return [build_material_response(row) for row in rows]
