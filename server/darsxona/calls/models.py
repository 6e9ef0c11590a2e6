from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from darsxona.database import Base, CreationTime, PrimaryKey


class CallStatus(StrEnum):
    RINGING = "ringing"
    ACTIVE = "active"
    ENDED = "ended"
    MISSED = "missed"


class CallEndReason(StrEnum):
    HUNG_UP = "hung_up"
    CONNECTION_LOST = "connection_lost"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    TIMEOUT = "timeout"
    BUSY = "busy"


class Call(Base):
    """A call is open while `deadline_at` is not null: the ring or the heartbeat deadline."""

    __tablename__ = "calls"
    __table_args__ = (
        Index(
            "ix_calls_deadline_at", "deadline_at", postgresql_where=text("deadline_at IS NOT NULL")
        ),
    )

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), index=True
    )
    caller_id: Mapped[UUID]
    callee_id: Mapped[UUID]
    callee_session_id: Mapped[UUID | None]
    status: Mapped[CallStatus]
    end_reason: Mapped[CallEndReason | None]
    started_at: Mapped[CreationTime]
    answered_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    caller_seen_at: Mapped[CreationTime]
    callee_seen_at: Mapped[CreationTime]
    deadline_at: Mapped[datetime | None]

    @property
    def room_name(self) -> str:
        return f"call-{self.id}"

    @property
    def duration_sec(self) -> int | None:
        if self.answered_at is None or self.ended_at is None:
            return None
        return round((self.ended_at - self.answered_at).total_seconds())
