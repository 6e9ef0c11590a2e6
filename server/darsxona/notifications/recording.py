"""The events that notify teachers.

Each function adds to the caller's transaction and returns the entries for `push_notifications`.
Call it last before the commit: it locks the subject's entry until then.
"""

from uuid import UUID, uuid4

from sqlalchemy import Text, Uuid, bindparam, literal, select

from darsxona.course_tests.models import CourseTest
from darsxona.courses.models import Course
from darsxona.notifications.models import NotificationKind
from darsxona.notifications.schemas import NotificationResponse
from darsxona.notifications.storage import (
    build_insert_statement,
    build_parameters,
    store_notifications,
)
from darsxona.students.models import Student
from darsxona.teachers.models import Teacher

MESSAGE_PREVIEW_LENGTH = 200

STUDENT_NAME = select(Student.full_name).where(Student.id == bindparam("student")).scalar_subquery()
SUBMISSION_INSERT = build_insert_statement(
    NotificationKind.SUBMISSION,
    CourseTest.id == bindparam("test"),
    Course.id == CourseTest.course_id,
    Teacher.id == Course.teacher_id,
    update_existing=True,
    subject_id=CourseTest.id,
    course_id=Course.id,
    parameters=build_parameters(student=STUDENT_NAME, test=CourseTest.title, course=Course.title),
)
MESSAGE_INSERT = build_insert_statement(
    NotificationKind.MESSAGE,
    Teacher.id == bindparam("teacher"),
    update_existing=True,
    subject_id=bindparam("conversation", type_=Uuid),
    parameters=build_parameters(
        student=STUDENT_NAME,
        student_id=bindparam("student", type_=Uuid),
        variant=bindparam("message_kind", type_=Text),
        text=bindparam("preview", type_=Text),
    ),
)


def record_submission_notification(test_id: UUID, student_id: UUID) -> list[NotificationResponse]:
    return store_notifications(SUBMISSION_INSERT, test=test_id, student=student_id)


def record_message_notification(
    teacher_id: UUID, student_id: UUID, conversation_id: UUID, message_kind: str, text: str | None
) -> list[NotificationResponse]:
    """Record a student's message. `message_kind` is text, voice, file, or call for a missed one."""
    return store_notifications(
        MESSAGE_INSERT,
        teacher=teacher_id,
        student=student_id,
        conversation=conversation_id,
        message_kind=str(message_kind),
        preview=" ".join((text or "").split())[:MESSAGE_PREVIEW_LENGTH],
    )


def record_verification_notification(teacher: Teacher) -> list[NotificationResponse]:
    """Record the decision that `teacher.verification` holds."""
    statement = build_insert_statement(
        NotificationKind.VERIFICATION,
        Teacher.id == teacher.id,
        subject_id=literal(uuid4()),
        parameters=build_parameters(
            variant=teacher.verification.value, reason=teacher.verification_rejection_reason or ""
        ),
    )
    return store_notifications(statement)


def record_broadcast(
    *, title_uz: str, body_uz: str, title_ru: str, body_ru: str
) -> list[NotificationResponse]:
    statement = build_insert_statement(
        NotificationKind.BROADCAST,
        subject_id=literal(uuid4()),
        parameters=build_parameters(
            title_uz=title_uz, body_uz=body_uz, title_ru=title_ru, body_ru=body_ru
        ),
    )
    return store_notifications(statement)
