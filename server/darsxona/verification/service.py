"""Identity confirmation: the teacher submits a document photo, and the operator decides."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update

from darsxona.clock import get_current_time
from darsxona.errors import ConflictError, NotFoundError
from darsxona.extensions import db
from darsxona.media.access import get_owned_media
from darsxona.media.deletion import build_unreferenced_filters, delete_media
from darsxona.media.models import Media, MediaKind
from darsxona.notifications.recording import record_verification_notification
from darsxona.notifications.storage import push_notifications
from darsxona.teachers.models import Teacher, VerificationStatus
from darsxona.verification.models import IdentityDocument

# No account has this ID, so nobody can request a URL of its media or attach it to anything.
OPERATOR_ID = UUID(int=0)


def lock_teacher(teacher_id: UUID) -> Teacher:
    statement = select(Teacher).filter_by(id=teacher_id).with_for_update(of=Teacher, key_share=True)
    teacher = db.session.scalar(statement)
    if teacher is None:
        raise NotFoundError("Teacher", teacher_id)
    return teacher


def transfer_to_operator(teacher_id: UUID, media_id: UUID) -> None:
    get_owned_media(teacher_id, media_id, MediaKind.IMAGE)
    statement = (
        update(Media)
        .where(Media.id == media_id, *build_unreferenced_filters())
        .values(owner_id=OPERATOR_ID)
        .returning(Media.id)
    )
    if db.session.scalar(statement) is None:
        message = f"Media {media_id} is visible to others as a photo, cover, material or message."
        raise ConflictError("media_in_use", message)


def submit_document(teacher_id: UUID, media_id: UUID) -> Teacher:
    teacher = lock_teacher(teacher_id)
    document = db.session.get(IdentityDocument, teacher_id)
    if document and document.media_id == media_id:
        return teacher
    if teacher.verification in (VerificationStatus.PENDING, VerificationStatus.VERIFIED):
        message = f"verification is {teacher.verification}; expected none or rejected."
        raise ConflictError("verification_already_submitted", message)
    transfer_to_operator(teacher_id, media_id)
    db.session.add(IdentityDocument(teacher_id=teacher_id, media_id=media_id))
    teacher.verification = VerificationStatus.PENDING
    teacher.verification_submitted_at = get_current_time()
    teacher.verification_rejection_reason = None
    db.session.commit()
    return teacher


def list_pending_teachers() -> Sequence[Teacher]:
    statement = select(Teacher).join(IdentityDocument).order_by(Teacher.verification_submitted_at)
    return db.session.scalars(statement).all()


def get_pending_document(teacher_id: UUID) -> IdentityDocument:
    document = db.session.get(IdentityDocument, teacher_id)
    if document is None:
        raise NotFoundError("A pending document of teacher", teacher_id)
    return document


def record_decision(teacher_id: UUID, rejection_reason: str | None) -> Teacher:
    """Approve the document, or reject it if there is a `rejection_reason`. Deletes the photo."""
    teacher = lock_teacher(teacher_id)
    document = get_pending_document(teacher_id)
    teacher.verification = (
        VerificationStatus.REJECTED if rejection_reason else VerificationStatus.VERIFIED
    )
    teacher.verification_rejection_reason = rejection_reason
    db.session.delete(document)
    notifications = record_verification_notification(teacher)
    db.session.commit()
    push_notifications(notifications)
    delete_media(document.media_id)
    return teacher
