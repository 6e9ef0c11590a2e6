from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from darsxona.database import Base, CreationTime, PrimaryKey
from darsxona.institutions.models import Institution
from darsxona.locales import Locale


class VerificationStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class Teacher(Base):
    __tablename__ = "teachers"

    id: Mapped[PrimaryKey]
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    full_name: Mapped[str] = mapped_column(default="")
    specialty: Mapped[str] = mapped_column(default="")
    bio: Mapped[str | None]
    institution_id: Mapped[UUID | None] = mapped_column(ForeignKey("institutions.id"))
    locale: Mapped[Locale] = mapped_column(default=Locale.UZ)
    avatar_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
    verification: Mapped[VerificationStatus] = mapped_column(default=VerificationStatus.NONE)
    verification_submitted_at: Mapped[datetime | None]
    verification_rejection_reason: Mapped[str | None]
    notify_messages: Mapped[bool] = mapped_column(default=True)
    notify_reminders: Mapped[bool] = mapped_column(default=True)
    notify_submissions: Mapped[bool] = mapped_column(default=True)
    notify_system: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]

    institution: Mapped[Institution | None] = relationship(lazy="joined")

    @property
    def is_profile_complete(self) -> bool:
        return bool(self.full_name and self.specialty)
