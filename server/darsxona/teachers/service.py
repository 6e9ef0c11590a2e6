"""The teacher's profile."""

from uuid import UUID

from darsxona.errors import NotFoundError
from darsxona.extensions import db
from darsxona.institutions.models import Institution
from darsxona.media.access import get_owned_media
from darsxona.media.models import MediaKind
from darsxona.teachers.models import Teacher
from darsxona.teachers.schemas import ProfileRequest


def get_teacher(teacher_id: UUID) -> Teacher:
    teacher = db.session.get(Teacher, teacher_id)
    if teacher is None:
        raise NotFoundError("Teacher", teacher_id)
    return teacher


def update_profile(teacher_id: UUID, body: ProfileRequest) -> Teacher:
    teacher = get_teacher(teacher_id)
    if body.institution_id and body.institution_id != teacher.institution_id:
        institution = db.session.get(Institution, body.institution_id)
        if institution is None or institution.archived_at:
            raise NotFoundError("Institution", body.institution_id)
    if body.avatar_media_id:
        get_owned_media(teacher_id, body.avatar_media_id, MediaKind.IMAGE)
    for field_name, value in body.model_dump(exclude_unset=True).items():
        setattr(teacher, field_name, value)
    db.session.commit()
    db.session.expire(teacher, ["institution"])
    return teacher
