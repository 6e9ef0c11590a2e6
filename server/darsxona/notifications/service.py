"""The teacher's list of notifications."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select, update

from darsxona.api.pagination import PageQuery, fetch_page
from darsxona.courses.models import Course, CourseStatus
from darsxona.errors import NotFoundError
from darsxona.extensions import db
from darsxona.notifications.events import notifications_changed_event
from darsxona.notifications.models import Notification
from darsxona.notifications.rendering import render_notification
from darsxona.notifications.schemas import NotificationPage, UnreadNotificationCount
from darsxona.teachers.models import Teacher


def build_visibility_filter(teacher_id: UUID) -> ColumnElement[bool]:
    """Match the teacher's entries, except those of a deleted course."""
    has_deleted_course = exists().where(
        Course.id == Notification.course_id, Course.status == CourseStatus.ARCHIVED
    )
    return and_(Notification.teacher_id == teacher_id, ~has_deleted_course)


def list_notifications(teacher_id: UUID, query: PageQuery) -> NotificationPage:
    statement = select(*Notification.__table__.columns, Teacher.locale).where(
        Teacher.id == Notification.teacher_id, build_visibility_filter(teacher_id)
    )
    rows, next_cursor = fetch_page(
        statement, [Notification.created_at, Notification.id], query, descending=True
    )
    return NotificationPage(items=list(map(render_notification, rows)), next_cursor=next_cursor)


def count_unread(teacher_id: UUID) -> UnreadNotificationCount:
    statement = select(func.count()).where(build_visibility_filter(teacher_id), ~Notification.read)
    return UnreadNotificationCount(unread_count=db.session.scalars(statement).one())


def publish_unread_count(teacher_id: UUID) -> None:
    notifications_changed_event.publish(teacher_id, count_unread(teacher_id))


def mark_matching_read(teacher_id: UUID, *conditions: ColumnElement[bool]) -> bool:
    """Mark the teacher's entries that match `conditions`, and return whether there were any."""
    statement = (
        update(Notification)
        .where(Notification.teacher_id == teacher_id, *conditions)
        .values(read=True)
        .returning(Notification.id)
    )
    has_matches = db.session.scalar(statement) is not None
    db.session.commit()
    if has_matches:
        publish_unread_count(teacher_id)
    return has_matches


def mark_read(teacher_id: UUID, notification_id: UUID) -> None:
    if not mark_matching_read(teacher_id, Notification.id == notification_id):
        raise NotFoundError("Notification", notification_id)


def mark_all_read(teacher_id: UUID) -> None:
    mark_matching_read(teacher_id, ~Notification.read)


def mark_subject_read(teacher_id: UUID, subject_id: UUID) -> None:
    """Mark the entries of one conversation, test or lesson as read, and commit."""
    mark_matching_read(teacher_id, Notification.subject_id == subject_id, ~Notification.read)
