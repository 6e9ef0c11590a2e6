"""The student's profile."""

from uuid import UUID

from darsxona.extensions import db
from darsxona.media.access import get_owned_media
from darsxona.media.models import MediaKind
from darsxona.students.models import Student
from darsxona.students.schemas import StudentProfileRequest


def get_student(student_id: UUID) -> Student:
    return db.session.get_one(Student, student_id)


def update_student_profile(student_id: UUID, body: StudentProfileRequest) -> Student:
    student = get_student(student_id)
    if body.avatar_media_id:
        get_owned_media(student_id, body.avatar_media_id, MediaKind.IMAGE)
    for field_name, value in body.model_dump(exclude_unset=True).items():
        setattr(student, field_name, value)
    db.session.commit()
    return student
