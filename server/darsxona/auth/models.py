from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from darsxona.database import Base, PrimaryKey


class Role(StrEnum):
    TEACHER = "teacher"
    STUDENT = "student"


class AuthSession(Base):
    """A token is valid while the row with its `jti` exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    role: Mapped[Role]
    account_id: Mapped[UUID] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class SignInChallenge(Base):
    """The current code of a contact and its count of wrong guesses, which outlives the code."""

    __tablename__ = "sign_in_challenges"
    __table_args__ = (UniqueConstraint("contact", "role"),)

    id: Mapped[PrimaryKey]
    contact: Mapped[str]
    role: Mapped[Role]
    code_hash: Mapped[str | None]
    requested_at: Mapped[datetime | None]
    delivery_failed: Mapped[bool] = mapped_column(default=False)
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
