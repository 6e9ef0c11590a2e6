from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, SmallInteger, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from darsxona.database import Base, CreationTime, PrimaryKey
from darsxona.media.models import Media


class MessageKind(StrEnum):
    TEXT = "text"
    VOICE = "voice"
    FILE = "file"
    CALL = "call"


class CallOutcome(StrEnum):
    COMPLETED = "completed"
    MISSED = "missed"
    DECLINED = "declined"
    BUSY = "busy"


# The callee took part in a completed or declined call, so its log line is never unread.
UNREAD_CALL_OUTCOMES = (CallOutcome.MISSED, CallOutcome.BUSY)


class Conversation(Base):
    """The one conversation of a teacher and a student, whichever courses they share."""

    __tablename__ = "conversations"
    __table_args__ = (UniqueConstraint("teacher_id", "student_id"),)

    id: Mapped[PrimaryKey]
    teacher_id: Mapped[UUID] = mapped_column(ForeignKey("teachers.id", ondelete="CASCADE"))
    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("students.id", ondelete="CASCADE"), index=True
    )
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[CreationTime]
    teacher_read_sequence: Mapped[int] = mapped_column(default=0)
    student_read_sequence: Mapped[int] = mapped_column(default=0)

    def get_peer_id(self, account_id: UUID) -> UUID:
        return self.student_id if account_id == self.teacher_id else self.teacher_id


class Message(Base):
    """`sequence` numbers a conversation's messages from 1 in commit order, without gaps."""

    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("conversation_id", "sequence"),)

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sequence: Mapped[int]
    sender_id: Mapped[UUID]
    kind: Mapped[MessageKind]
    text: Mapped[str | None]
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
    duration_sec: Mapped[int | None]
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    call_outcome: Mapped[CallOutcome | None]
    sent_at: Mapped[datetime]

    media: Mapped[Media | None] = relationship()
