from uuid import UUID

from pydantic import Field

from darsxona.api.schemas import RequestSchema, ResponseSchema
from darsxona.locales import Locale
from darsxona.media.urls import MediaUrl
from darsxona.teachers.schemas import ProfileText


class StudentSummary(ResponseSchema):
    """What a teacher sees of a student."""

    id: UUID
    full_name: str
    avatar_url: MediaUrl | None = Field(validation_alias="avatar_media_id")


class StudentProfileResponse(StudentSummary):
    phone: str | None
    email: str | None
    locale: Locale


class StudentProfileRequest(RequestSchema):
    """An omitted field keeps its value. The defaults are never stored."""

    full_name: ProfileText = Field(default_factory=str)
    locale: Locale = Field(default_factory=lambda: Locale.UZ)
    avatar_media_id: UUID | None = None
