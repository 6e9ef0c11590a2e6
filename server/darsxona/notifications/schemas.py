from datetime import datetime
from typing import Literal
from uuid import UUID

from darsxona.api.pagination import Page
from darsxona.api.schemas import ResponseSchema

NotificationType = Literal["message", "reminder", "submission", "system"]


class NotificationResponse(ResponseSchema):
    """`title` and `body` are in the teacher's current language. `data` equals that of the push.

    `data` has `notificationId`, `kind`, and those of `conversationId`, `studentId`, `courseId`,
    `lessonId` and `testId` that identify the subject.
    """

    id: UUID
    teacher_id: UUID
    type: NotificationType
    title: str
    body: str
    data: dict[str, str]
    event_count: int
    due_at: datetime | None
    read: bool
    created_at: datetime


class NotificationPage(Page[NotificationResponse]):
    pass


class UnreadNotificationCount(ResponseSchema):
    unread_count: int
