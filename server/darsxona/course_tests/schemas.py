from datetime import datetime
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    Field,
    StrictInt,
    ValidationInfo,
    computed_field,
    field_validator,
    model_validator,
)
from pydantic_core import PydanticCustomError

from darsxona.api.pagination import Page
from darsxona.api.schemas import (
    ClientId,
    Points,
    PointsInput,
    QuerySchema,
    RequestSchema,
    ResponseSchema,
    Text,
    Timestamp,
)
from darsxona.course_tests.models import CourseTestStatus
from darsxona.course_tests.phases import CourseTestPhase, get_phase

MAX_QUESTION_COUNT = 1000
MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 8
MAX_QUESTION_LENGTH = 4000
MAX_OPTION_LENGTH = 1000
MAX_QUESTION_POINTS = 1000

# The range is checked against each question's options, with the error code `unknown_option`.
OptionIndex = Annotated[
    StrictInt, Field(json_schema_extra={"minimum": 0, "maximum": MAX_OPTION_COUNT - 1})
]
OptionIndexes = Annotated[list[OptionIndex], Field(max_length=MAX_OPTION_COUNT)]
Title = Annotated[Text, Field(min_length=1, max_length=200)]


class QuestionRequest(RequestSchema):
    """In a draft, `text`, an option and `correct` may be empty.

    `multi` is always true for a question with several correct options.
    """

    text: Annotated[Text, Field(max_length=MAX_QUESTION_LENGTH)]
    options: Annotated[
        list[Annotated[Text, Field(max_length=MAX_OPTION_LENGTH)]],
        Field(min_length=MIN_OPTION_COUNT, max_length=MAX_OPTION_COUNT),
    ]
    correct: OptionIndexes = Field([])
    multi: bool = False
    points: PointsInput = Decimal(1)

    @field_validator("correct")
    @classmethod
    def normalize_correct(cls, correct: list[int], info: ValidationInfo) -> list[int]:
        options = info.data.get("options")
        if options and not all(0 <= index < len(options) for index in correct):
            raise PydanticCustomError("unknown_option", "An index is outside options")
        return sorted(set(correct))

    @field_validator("points")
    @classmethod
    def check_points(cls, points: Decimal) -> Decimal:
        if not 0 < points <= MAX_QUESTION_POINTS:
            raise PydanticCustomError(
                "out_of_range",
                "Expected more than 0 and at most {limit}",
                {"limit": MAX_QUESTION_POINTS},
            )
        return points

    @model_validator(mode="after")
    def derive_multi(self) -> Self:
        self.multi = self.multi or len(self.correct) > 1
        return self


class CourseTestRequest(RequestSchema):
    """In an update, an omitted field keeps its value."""

    title: Title
    time_limit_min: Annotated[StrictInt, Field(ge=1, le=1440)] | None = None
    opens_at: Timestamp | None = None
    closes_at: Timestamp | None = None
    questions: Annotated[list[QuestionRequest], Field(max_length=MAX_QUESTION_COUNT)] = Field([])


class CourseTestCreateRequest(CourseTestRequest):
    id: ClientId


class CourseTestDuplicateQuery(QuerySchema):
    copy_id: ClientId
    course_id: UUID | None = None
    title: Title | None = None


class QuestionResponse(ResponseSchema):
    """The teacher's view of a question. It discloses `correct`."""

    id: UUID
    test_id: UUID
    position: int
    text: str
    options: list[str]
    correct: list[int]
    multi: bool
    points: Points


class CourseTestOverview(ResponseSchema):
    """The fields of a test that both its teacher and its students read."""

    id: UUID
    course_id: UUID
    title: str
    time_limit_min: int | None
    opens_at: datetime | None
    closes_at: datetime | None
    status: CourseTestStatus
    question_count: int
    max_score: Points

    @computed_field  # type: ignore[prop-decorator]
    @property
    def phase(self) -> CourseTestPhase:
        return get_phase(self)


class CourseTestSummary(CourseTestOverview):
    """The submission counts cover active students only."""

    is_locked: bool
    created_at: datetime
    submission_count: int
    pending_review_count: int


class CourseTestResponse(CourseTestSummary):
    questions: list[QuestionResponse]


class CourseTestPage(Page[CourseTestSummary]):
    pass
