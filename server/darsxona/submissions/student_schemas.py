"""Schemas of the student's routes."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from darsxona.api.pagination import Page
from darsxona.api.schemas import Points, RequestSchema, ResponseSchema
from darsxona.course_tests.schemas import MAX_QUESTION_COUNT, CourseTestOverview, OptionIndexes
from darsxona.submissions.schemas import AnsweredQuestion, SubmissionScore

AnswersInput = Annotated[dict[UUID, OptionIndexes], Field(max_length=MAX_QUESTION_COUNT)]


class AttemptRequest(RequestSchema):
    """`answers` maps a question ID to option indexes, and replaces the saved answers."""

    answers: AnswersInput


class SubmissionRequest(RequestSchema):
    """Without `answers`, the attempt's saved answers are submitted."""

    answers: AnswersInput | None = None


class StudentQuestion(ResponseSchema):
    """A question without its correct options."""

    id: UUID
    position: int
    text: str
    options: list[str]
    multi: bool
    points: Points


class AttemptState(ResponseSchema):
    """The remaining time is `deadlineAt` minus `serverTime`."""

    test_id: UUID
    started_at: datetime
    deadline_at: datetime | None
    server_time: datetime
    answers: dict[str, list[int]]


class AttemptResponse(AttemptState):
    questions: list[StudentQuestion]


class StudentTest(CourseTestOverview):
    has_open_attempt: bool
    submission: SubmissionScore | None


class StudentTestPage(Page[StudentTest]):
    pass


class SubmissionReceipt(SubmissionScore):
    answers: dict[str, list[int]]


class StudentSubmission(SubmissionScore):
    course_id: UUID
    test_title: str
    max_score: Points


class StudentSubmissionPage(Page[StudentSubmission]):
    pass


class StudentSubmissionResponse(StudentSubmission):
    """`questions` discloses the correct options, so it is null while anyone can still submit."""

    answers: dict[str, list[int]]
    questions: list[AnsweredQuestion] | None
