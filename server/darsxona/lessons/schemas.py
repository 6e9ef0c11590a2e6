from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from darsxona.api.pagination import Page
from darsxona.api.schemas import (
    ClientId,
    NonNegativeInt32,
    RequestSchema,
    ResponseSchema,
    Text,
    Timestamp,
)
from darsxona.materials.schemas import MaterialResponse

MAX_LESSON_COUNT = 1000

LessonIds = Annotated[list[UUID], Field(max_length=MAX_LESSON_COUNT)]
Topic = Annotated[Text, Field(max_length=200)]


class LessonContent(RequestSchema):
    title: Annotated[Text, Field(min_length=1, max_length=200)]
    topics: list[Topic] = Field(default_factory=list, max_length=30)
    body: Annotated[Text, Field(max_length=100_000)] | None = None
    scheduled_at: Timestamp | None = None

    @field_validator("topics")
    @classmethod
    def remove_blank_topics(cls, topics: list[str]) -> list[str]:
        return [topic for topic in topics if topic]

    @field_validator("body")
    @classmethod
    def replace_blank_body(cls, body: str | None) -> str | None:
        return body or None


class LessonCreateRequest(LessonContent):
    id: ClientId


class LessonDuplicateRequest(RequestSchema):
    copy_id: ClientId
    course_id: UUID


class LessonUpdateRequest(LessonContent):
    """`version` is the version that the edit started from. An omitted field keeps its value."""

    version: NonNegativeInt32


class LessonOrderRequest(RequestSchema):
    """`lessonIds` lists every lesson of the course once.

    `previousLessonIds` is the order that the client saw. With it, a reordering by another device
    is a conflict too.
    """

    lesson_ids: LessonIds
    previous_lesson_ids: LessonIds | None = None

    @field_validator("lesson_ids")
    @classmethod
    def check_unique(cls, lesson_ids: list[UUID]) -> list[UUID]:
        if len(set(lesson_ids)) != len(lesson_ids):
            raise PydanticCustomError("duplicate_items", "List contains an ID more than once")
        return lesson_ids


class LessonSummary(ResponseSchema):
    """A row of the plan. `position` starts at 0.

    A saved copy is current while both `version` and `materialsVersion` match.
    """

    id: UUID
    course_id: UUID
    position: int
    title: str
    topics: list[str]
    scheduled_at: datetime | None
    updated_at: datetime
    version: int
    materials_version: int
    video_count: int
    file_count: int


class LessonResponse(LessonSummary):
    body: str | None
    materials: list[MaterialResponse]


class LessonPage(Page[LessonSummary]):
    pass
