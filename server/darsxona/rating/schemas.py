from uuid import UUID

from darsxona.api.schemas import Points, ResponseSchema
from darsxona.students.schemas import StudentSummary
from darsxona.submissions.schemas import SubmissionScore


class RatingRow(ResponseSchema):
    """`averageGrade` ignores submissions without a grade, and is null if all lack one."""

    student: StudentSummary
    total_points: Points
    average_grade: Points | None
    rank: int


class DistributionBucket(ResponseSchema):
    """The totals from `minPoints` up to `maxPoints`, which only the last bucket includes."""

    min_points: int
    max_points: int
    student_count: int


class RatingResponse(ResponseSchema):
    """Every active student, by rank."""

    items: list[RatingRow]
    distribution: list[DistributionBucket]


class StudentTestResult(ResponseSchema):
    test_id: UUID
    title: str
    max_score: Points
    submission: SubmissionScore | None


class StudentResultsResponse(RatingRow):
    """`items` has the course's published and closed tests, oldest first."""

    student_count: int
    items: list[StudentTestResult]
