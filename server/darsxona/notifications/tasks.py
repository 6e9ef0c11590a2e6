"""Reminders and retention."""

from datetime import timedelta

from sqlalchemy import ColumnElement, delete, exists, true

from darsxona.clock import get_current_time
from darsxona.course_tests.models import CourseTest, CourseTestStatus
from darsxona.courses.models import Course, CourseStatus
from darsxona.extensions import db
from darsxona.jobs import celery
from darsxona.lessons.models import Lesson
from darsxona.notifications.models import Notification, NotificationKind
from darsxona.notifications.service import publish_unread_count
from darsxona.notifications.storage import (
    build_insert_statement,
    build_parameters,
    push_notifications,
    store_notifications,
)
from darsxona.teachers.models import Teacher

REMINDER_LEAD_TIME = timedelta(hours=1)
NOTIFICATION_RETENTION = timedelta(days=90)


def sweep_reminders(
    kind: NotificationKind, subject: type[Lesson | CourseTest], is_relevant: ColumnElement[bool]
) -> None:
    """Withdraw the reminders of rescheduled or deleted subjects, then send those that are due."""
    now = get_current_time()
    due_at = Lesson.scheduled_at if subject is Lesson else CourseTest.closes_at
    is_current = exists().where(
        subject.id == Notification.subject_id, due_at == Notification.due_at
    )
    withdrawal = delete(Notification).where(
        Notification.due_at.is_not(None), Notification.kind == kind, ~is_current
    )
    affected_teacher_ids = set(db.session.scalars(withdrawal.returning(Notification.teacher_id)))
    reminders = store_notifications(
        build_insert_statement(
            kind,
            is_relevant,
            due_at > now,
            due_at <= now + REMINDER_LEAD_TIME,
            Course.id == subject.course_id,
            Course.status != CourseStatus.ARCHIVED,
            Teacher.id == Course.teacher_id,
            subject_id=subject.id,
            course_id=Course.id,
            due_at=due_at,
            parameters=build_parameters(title=subject.title, course=Course.title),
        )
    )
    db.session.commit()
    push_notifications(reminders)
    for teacher_id in affected_teacher_ids:
        publish_unread_count(teacher_id)


@celery.task
def send_reminders() -> None:
    sweep_reminders(NotificationKind.LESSON_REMINDER, Lesson, true())
    is_published = CourseTest.status == CourseTestStatus.PUBLISHED
    sweep_reminders(NotificationKind.TEST_REMINDER, CourseTest, is_published)


@celery.task
def delete_old_notifications() -> None:
    cutoff_time = get_current_time() - NOTIFICATION_RETENTION
    db.session.execute(delete(Notification).where(Notification.created_at < cutoff_time))
    db.session.commit()


celery.add_periodic_task(30, send_reminders.s())
celery.add_periodic_task(3600, delete_old_notifications.s())
