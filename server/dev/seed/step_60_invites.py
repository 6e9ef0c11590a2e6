"""Invited contacts, a removed student and notifications."""

from datetime import timedelta

from sqlalchemy import select, update

from darsxona.chat.models import Conversation, Message
from darsxona.clock import get_current_time
from darsxona.enrollments.models import Enrollment, EnrollmentState, InvitedContact
from darsxona.extensions import db
from darsxona.notifications.models import Notification
from darsxona.notifications.recording import (
    record_broadcast,
    record_message_notification,
    record_submission_notification,
)
from darsxona.notifications.schemas import NotificationResponse
from darsxona.students.models import Student
from darsxona.submissions.models import Submission, SubmissionState
from dev.seed import lookups

INVITED_CONTACTS = [
    (lookups.ALGEBRA_TITLE, "Nodira Abdullayeva", "+998935550142"),
    (lookups.ALGEBRA_TITLE, "Sanjar Qosimov", "+998975550178"),
    (lookups.PHYSICS_TITLE, "Вероника Пак", "+998945550116"),
]
REMOVED_STUDENTS = [
    (lookups.ALGEBRA_TITLE, "Farrux Rasulov", "removed01@example.com"),
    (lookups.PHYSICS_TITLE, "Марат Исхаков", "removed02@example.com"),
]


def update_entries(notifications: list[NotificationResponse], **values: object) -> None:
    entry_ids = [notification.id for notification in notifications]
    db.session.execute(update(Notification).where(Notification.id.in_(entry_ids)).values(**values))


def seed_message_notifications() -> None:
    unread_messages = (
        select(Conversation, Message)
        .join(Message)
        .where(
            Message.sequence > Conversation.teacher_read_sequence,
            Message.sender_id == Conversation.student_id,
        )
        .order_by(Message.sequence)
    )
    for conversation, message in db.session.execute(unread_messages).all():
        entries = record_message_notification(
            conversation.teacher_id, message.sender_id, conversation.id, message.kind, message.text
        )
        update_entries(entries, created_at=message.sent_at)


def seed_submission_notifications() -> None:
    unreviewed_submissions = (
        select(Submission)
        .where(Submission.state == SubmissionState.SUBMITTED)
        .order_by(Submission.submitted_at)
    )
    for submission in db.session.scalars(unreviewed_submissions).all():
        entries = record_submission_notification(submission.test_id, submission.student_id)
        update_entries(entries, created_at=submission.submitted_at)


def seed_broadcast() -> None:
    entries = record_broadcast(
        title_uz="Savollarni fayldan yuklang",
        body_uz="Endi test savollarini HEMIS yoki oddiy matnli fayldan yuklash mumkin.",
        title_ru="Импорт вопросов из файла",
        body_ru="Теперь вопросы теста можно загрузить из HEMIS или обычного текстового файла.",
    )
    update_entries(entries, created_at=get_current_time() - timedelta(days=3), read=True)


def seed() -> None:
    for title, name, phone in INVITED_CONTACTS:
        course_id = lookups.get_seed_course(title).id
        db.session.add(InvitedContact(course_id=course_id, name=name, phone=phone))
    for title, name, email in REMOVED_STUDENTS:
        course = lookups.get_seed_course(title)
        db.session.add(
            Enrollment(
                course_id=course.id,
                student=Student(email=email, full_name=name),
                state=EnrollmentState.REMOVED,
                joined_at=course.created_at,
            )
        )
    seed_message_notifications()
    seed_submission_notifications()
    seed_broadcast()
