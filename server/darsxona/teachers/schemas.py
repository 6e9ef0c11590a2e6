from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from darsxona.api.schemas import RequestSchema, ResponseSchema, Text
from darsxona.institutions.schemas import InstitutionResponse
from darsxona.locales import Locale
from darsxona.media.urls import MediaUrl
from darsxona.teachers.models import VerificationStatus

ProfileText = Annotated[Text, Field(min_length=1, max_length=120)]


class ProfileRequest(RequestSchema):
    """An omitted field keeps its value. The defaults are never stored."""

    full_name: ProfileText = Field(default_factory=str)
    specialty: ProfileText = Field(default_factory=str)
    bio: Annotated[Text, Field(max_length=1000)] | None = None
    institution_id: UUID | None = None
    locale: Locale = Field(default_factory=lambda: Locale.UZ)
    avatar_media_id: UUID | None = None
    notify_messages: bool = Field(default_factory=bool)
    notify_reminders: bool = Field(default_factory=bool)
    notify_submissions: bool = Field(default_factory=bool)
    notify_system: bool = Field(default_factory=bool)


class TeacherSummary(ResponseSchema):
    """What a student sees of a teacher."""

    id: UUID
    full_name: str
    specialty: str
    avatar_url: MediaUrl | None = Field(validation_alias="avatar_media_id")


class ProfileResponse(TeacherSummary):
    phone: str | None
    email: str | None
    bio: str | None
    institution_id: UUID | None
    institution: InstitutionResponse | None
    locale: Locale
    is_profile_complete: bool
    verification: VerificationStatus
    verification_submitted_at: datetime | None
    verification_rejection_reason: str | None
    notify_messages: bool
    notify_reminders: bool
    notify_submissions: bool
    notify_system: bool
    created_at: datetime
