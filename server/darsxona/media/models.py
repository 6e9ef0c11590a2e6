from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from darsxona.clock import get_current_time
from darsxona.database import Base, CreationTime, PrimaryKey


class MediaKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"
    AUDIO = "audio"
    DOCUMENT = "document"


class MediaState(StrEnum):
    """Only an image is ever `PROCESSING` or `FAILED`."""

    UPLOADING = "uploading"
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class Media(Base):
    """A stored file. `owner_id` is the teacher or student who uploaded it."""

    __tablename__ = "media"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(index=True)
    kind: Mapped[MediaKind]
    state: Mapped[MediaState] = mapped_column(default=MediaState.READY, index=True)
    file_name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[CreationTime]
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )
