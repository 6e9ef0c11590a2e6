from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from darsxona.api.pagination import Page
from darsxona.api.schemas import ClientId, RequestSchema, ResponseSchema, Text
from darsxona.courses.models import Audience, CourseStatus
from darsxona.media.urls import MediaUrl


class CourseRequest(RequestSchema):
    """In an update, an omitted field keeps its value."""

    title: Annotated[Text, Field(min_length=3, max_length=120)]
    description: Annotated[Text, Field(max_length=5000)] | None = None
    audience: Audience
    cover_media_id: UUID | None = None
    status: Literal["draft", "active"] = "active"


class CourseCreateRequest(CourseRequest):
    id: ClientId


class CourseResponse(ResponseSchema):
    id: UUID
    teacher_id: UUID
    title: str
    description: str | None
    audience: Audience
    cover_url: MediaUrl | None = Field(validation_alias="cover_media_id")
    status: CourseStatus
    invite_code: str
    created_at: datetime
    student_count: int
    lesson_count: int
    pending_review_count: int


class CoursePage(Page[CourseResponse]):
    pass
