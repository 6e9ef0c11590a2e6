"""Stores notifications, in one SQL statement per event, and pushes them."""

from collections.abc import Iterable
from itertools import chain
from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    SQLColumnExpression,
    bindparam,
    case,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import insert

from darsxona.clock import get_current_time
from darsxona.extensions import db
from darsxona.notifications.models import Notification, NotificationKind
from darsxona.notifications.rendering import render_notification
from darsxona.notifications.schemas import NotificationResponse
from darsxona.push.events import PushMessage, push_event
from darsxona.teachers.models import Teacher

AnySelect = Select[*tuple[Any, ...]]

TOGGLES = {
    NotificationKind.MESSAGE: Teacher.notify_messages,
    NotificationKind.SUBMISSION: Teacher.notify_submissions,
    NotificationKind.LESSON_REMINDER: Teacher.notify_reminders,
    NotificationKind.TEST_REMINDER: Teacher.notify_reminders,
    NotificationKind.VERIFICATION: Teacher.notify_system,
    NotificationKind.BROADCAST: Teacher.notify_system,
}


def build_parameters(**values: SQLColumnExpression[Any] | str) -> ColumnElement[Any]:
    return func.jsonb_build_object(*chain.from_iterable(values.items()))


def build_insert_statement(
    kind: NotificationKind,
    *conditions: ColumnElement[bool],
    update_existing: bool = False,
    **columns: SQLColumnExpression[Any],
) -> AnySelect:
    """Notify each teacher who matches `conditions` and has `kind` turned on.

    `columns` maps column names of `Notification` to values. If the subject already has an entry,
    `update_existing` counts the event in it and makes it unread; otherwise the event is dropped.
    """
    values = {
        "id": func.gen_random_uuid(),
        "teacher_id": Teacher.id,
        "kind": literal(kind.value),
        "created_at": bindparam("now", type_=DateTime(timezone=True)),
        **columns,
    }
    source = select(*values.values()).where(TOGGLES[kind], *conditions)
    statement = insert(Notification).from_select(list(values), source)
    unique_columns = ["teacher_id", "subject_id", "kind"]
    if update_existing:
        statement = statement.on_conflict_do_update(
            index_elements=unique_columns,
            set_={
                "parameters": statement.excluded.parameters,
                "created_at": statement.excluded.created_at,
                "event_count": case((Notification.read, 1), else_=Notification.event_count + 1),
                "read": False,
            },
        )
    else:
        statement = statement.on_conflict_do_nothing(index_elements=unique_columns)
    stored = statement.returning(*Notification.__table__.columns).cte("stored")
    return select(stored, Teacher.locale).where(Teacher.id == stored.c.teacher_id)


def store_notifications(statement: AnySelect, **arguments: object) -> list[NotificationResponse]:
    """Execute a result of `build_insert_statement` in the current transaction."""
    rows = db.session.execute(statement, {"now": get_current_time(), **arguments})
    return [render_notification(row) for row in rows]


def push_notifications(notifications: Iterable[NotificationResponse]) -> None:
    """Call after the commit that stored `notifications`."""
    for notification in notifications:
        push_event.publish(notification.teacher_id, PushMessage.model_validate(notification))
