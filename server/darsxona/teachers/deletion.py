"""Deletion of a teacher's account."""

from uuid import UUID

from sqlalchemy import delete, select

from darsxona.auth.models import AuthSession, Role, SignInChallenge
from darsxona.chat.models import Conversation, Message
from darsxona.extensions import db
from darsxona.media.deletion import delete_account_media, delete_media
from darsxona.realtime.connections import disconnect_account_sockets
from darsxona.teachers.models import Teacher
from darsxona.teachers.service import get_teacher
from darsxona.verification.models import IdentityDocument


def delete_account(teacher_id: UUID) -> None:
    """Erase the teacher. Foreign keys cascade to everything that belongs to them."""
    teacher = get_teacher(teacher_id)
    document_id = db.session.scalar(
        select(IdentityDocument.media_id).filter_by(teacher_id=teacher_id)
    )
    received_media_ids = db.session.scalars(
        select(Message.media_id)
        .join(Conversation)
        .where(Conversation.teacher_id == teacher_id, Message.sender_id != teacher_id)
        .distinct()
    ).all()
    db.session.execute(
        delete(SignInChallenge).where(
            SignInChallenge.role == Role.TEACHER,
            SignInChallenge.contact.in_([teacher.email, teacher.phone]),
        )
    )
    db.session.execute(delete(AuthSession).filter_by(account_id=teacher_id))
    db.session.execute(delete(Teacher).filter_by(id=teacher_id))
    db.session.commit()
    disconnect_account_sockets(teacher_id)
    delete_media(document_id, *received_media_ids)
    delete_account_media(teacher_id)
