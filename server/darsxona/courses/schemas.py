from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from darsxona.api.pagination import Page
from darsxona.api.schemas import ClientId, RequestSchema, ResponseSchema, Text
from darsxona.courses.models import Audience, CourseStatus
from darsxona.institutions.schemas import InstitutionResponse
from darsxona.media.urls import MediaUrl
from darsxona.teachers.schemas import TeacherSummary


class CourseRequest(RequestSchema):
    """In an update, an omitted field keeps its value."""

    title: Annotated[Text, Field(min_length=3, max_length=120)]
    description: Annotated[Text, Field(max_length=5000)] | None = None
    audience: Audience
    cover_media_id: UUID | None = None
    status: Literal["draft", "active"] = "active"


class CourseCreateRequest(CourseRequest):
    id: ClientId


class CourseSummary(ResponseSchema):
    id: UUID
    teacher_id: UUID
    title: str
    description: str | None
    audience: Audience
    cover_media_id: UUID | None
    cover_url: MediaUrl | None = Field(validation_alias="cover_media_id")
    status: CourseStatus
    created_at: datetime
    lesson_count: int


class CourseResponse(CourseSummary):
    invite_code: str
    student_count: int
    pending_review_count: int


class CoursePage(Page[CourseResponse]):
    pass


class StudentCourseResponse(CourseSummary):
    """A course with status `archived` is read-only."""

    teacher: TeacherSummary
    institution: InstitutionResponse | None


class StudentCoursePage(Page[StudentCourseResponse]):
    pass
