from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from darsxona.database import Base, CreationTime, PrimaryKey


class InviteTemplate(Base):
    __tablename__ = "invite_templates"

    id: Mapped[PrimaryKey]
    teacher_id: Mapped[UUID] = mapped_column(
        ForeignKey("teachers.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    body: Mapped[str]
    is_promo: Mapped[bool]
    created_at: Mapped[CreationTime]


class DefaultTemplateMarker(Base):
    """Records that a teacher received the default templates, so that deleted ones stay deleted."""

    __tablename__ = "default_template_markers"

    id: Mapped[UUID] = mapped_column(
        ForeignKey("teachers.id", ondelete="CASCADE"), primary_key=True
    )
