"""The teacher's invite templates."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from darsxona.api.idempotency import insert_if_absent
from darsxona.api.pagination import PageQuery, fetch_page
from darsxona.errors import NotFoundError
from darsxona.extensions import db
from darsxona.invites.defaults import DEFAULT_TEMPLATES
from darsxona.invites.models import DefaultTemplateMarker, InviteTemplate
from darsxona.invites.schemas import (
    InviteTemplateCreateRequest,
    InviteTemplatePage,
    InviteTemplateRequest,
)
from darsxona.locales import Locale
from darsxona.teachers.service import get_teacher


def add_default_templates(teacher_id: UUID) -> None:
    """Add the defaults as the teacher's oldest templates, those in their language first."""
    teacher = get_teacher(teacher_id)
    locales = sorted(Locale, key=lambda locale: locale != teacher.locale)
    defaults = [template for locale in locales for template in DEFAULT_TEMPLATES[locale]]
    db.session.add_all(
        InviteTemplate(
            teacher_id=teacher_id,
            created_at=teacher.created_at - timedelta(seconds=len(defaults) - index),
            **template.model_dump(),
        )
        for index, template in enumerate(defaults)
    )
    db.session.commit()


def list_templates(teacher_id: UUID, query: PageQuery) -> InviteTemplatePage:
    if insert_if_absent(DefaultTemplateMarker, teacher_id):
        add_default_templates(teacher_id)
    statement = select(*InviteTemplate.__table__.columns).filter_by(teacher_id=teacher_id)
    rows, next_cursor = fetch_page(statement, [InviteTemplate.created_at, InviteTemplate.id], query)
    return InviteTemplatePage.model_validate({"items": rows, "next_cursor": next_cursor})


def lock_template(teacher_id: UUID, template_id: UUID) -> InviteTemplate:
    statement = select(InviteTemplate).filter_by(id=template_id, teacher_id=teacher_id)
    template = db.session.scalar(statement.with_for_update())
    if template is None:
        raise NotFoundError("Invite template", template_id)
    return template


def update_template(
    teacher_id: UUID, template_id: UUID, body: InviteTemplateRequest
) -> InviteTemplate:
    template = lock_template(teacher_id, template_id)
    template.name, template.body, template.is_promo = body.name, body.body, body.is_promo
    db.session.commit()
    return template


def create_template(teacher_id: UUID, body: InviteTemplateCreateRequest) -> InviteTemplate:
    """A retry under the same `id` stores the retry's values, which the teacher may have edited."""
    values = body.model_dump(exclude={"id"})
    insert_if_absent(InviteTemplate, body.id, teacher_id=teacher_id, **values)
    return update_template(teacher_id, body.id, body)


def delete_template(teacher_id: UUID, template_id: UUID) -> None:
    db.session.delete(lock_template(teacher_id, template_id))
    db.session.commit()
