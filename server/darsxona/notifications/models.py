from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from darsxona.database import Base, CreationTime, PrimaryKey


class NotificationKind(StrEnum):
    MESSAGE = "message"
    SUBMISSION = "submission"
    LESSON_REMINDER = "lesson_reminder"
    TEST_REMINDER = "test_reminder"
    VERIFICATION = "verification"
    BROADCAST = "broadcast"


class Notification(Base):
    """One entry per teacher, kind and subject. Its text is rendered from `parameters` on read.

    `event_count` is the number of events since the entry was last read, and `created_at` is the
    time of the latest one. `due_at` is the time that a reminder announces.
    """

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("teacher_id", "subject_id", "kind"),
        Index(None, "teacher_id", "created_at"),
    )

    id: Mapped[PrimaryKey]
    teacher_id: Mapped[UUID] = mapped_column(ForeignKey("teachers.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    subject_id: Mapped[UUID]
    course_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )
    parameters: Mapped[dict[str, str]] = mapped_column(JSONB)
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    event_count: Mapped[int] = mapped_column(server_default="1")
    read: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[CreationTime]
