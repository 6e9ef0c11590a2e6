from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from darsxona.database import Base
from darsxona.media.models import Media


class IdentityDocument(Base):
    """The photo of a teacher whose verification is pending."""

    __tablename__ = "identity_documents"

    teacher_id: Mapped[UUID] = mapped_column(
        ForeignKey("teachers.id", ondelete="CASCADE"), primary_key=True
    )
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), unique=True)

    media: Mapped[Media] = relationship()
