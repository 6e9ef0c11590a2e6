"""Schemas of the teacher's routes."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictInt

from darsxona.api.pagination import Page
from darsxona.api.schemas import Points, PointsInput, RequestSchema, ResponseSchema, Text
from darsxona.course_tests.schemas import CourseTestSummary, QuestionResponse
from darsxona.students.schemas import StudentSummary
from darsxona.submissions.models import SubmissionState


class SubmissionScore(ResponseSchema):
    id: UUID
    test_id: UUID
    student_id: UUID
    auto_score: Points
    final_score: Points
    grade: int | None
    comment: str | None
    state: SubmissionState
    submitted_at: datetime


class SubmissionSummary(SubmissionScore):
    """A removed student's submission is kept, and is left out of all counts and averages."""

    student: StudentSummary
    is_student_removed: bool


class SubmissionPage(Page[SubmissionSummary]):
    pass


class AnsweredQuestion(QuestionResponse):
    selected: list[int]
    score: Points


class SubmissionResponse(SubmissionSummary):
    course_id: UUID
    test_title: str
    max_score: Points
    answers: dict[str, list[int]]
    questions: list[AnsweredQuestion]


class ReviewRequest(RequestSchema):
    """An omitted field keeps its value. A null `finalScore` resets it to `autoScore`."""

    final_score: PointsInput | None = None
    grade: Annotated[StrictInt, Field(ge=1, le=5)] | None = None
    comment: Annotated[Text, Field(max_length=2000)] | None = None


class MissingStudent(StudentSummary):
    has_open_attempt: bool


class CourseTestResults(ResponseSchema):
    """All figures cover active students only. `averageScore` averages `finalScore`."""

    test: CourseTestSummary
    student_count: int
    average_score: Points | None
    missing_students: list[MissingStudent]


class QuestionStats(QuestionResponse):
    """`pickCounts` has, per option, the number of submissions that selected it."""

    correct_count: int
    pick_counts: list[int]


class QuestionStatsResponse(ResponseSchema):
    submission_count: int
    items: list[QuestionStats]
