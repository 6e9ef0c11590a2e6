from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from darsxona.database import Base, CreationTime, PrimaryKey
from darsxona.teachers.models import Teacher


class SupportTicket(Base):
    """`next_attempt_at` is when the ticket's e-mail is due, and null once it was sent."""

    __tablename__ = "support_tickets"

    id: Mapped[PrimaryKey]
    teacher_id: Mapped[UUID] = mapped_column(
        ForeignKey("teachers.id", ondelete="CASCADE"), index=True
    )
    subject: Mapped[str]
    text: Mapped[str]
    device_model: Mapped[str]
    operating_system: Mapped[str]
    app_version: Mapped[str]
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[CreationTime]

    teacher: Mapped[Teacher] = relationship()
