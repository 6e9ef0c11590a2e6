"""A course's rating, computed from the submissions on every request."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select

from darsxona.course_tests.models import CourseTest, CourseTestStatus
from darsxona.course_tests.queries import MAX_SCORE
from darsxona.courses.access import get_teacher_course
from darsxona.enrollments.models import Enrollment, EnrollmentState
from darsxona.errors import NotFoundError
from darsxona.extensions import db
from darsxona.rating.ranking import compute_distribution, compute_ranks
from darsxona.rating.schemas import RatingResponse, StudentResultsResponse
from darsxona.students.models import Student
from darsxona.submissions.models import Submission

STUDENT_SCORES = (
    select(
        Submission.student_id,
        func.sum(Submission.final_score).label("total_points"),
        func.round(func.avg(Submission.grade), 2).label("average_grade"),
    )
    .join(CourseTest)
    .where(CourseTest.course_id == bindparam("course_id"))
    .group_by(Submission.student_id)
    .cte()
    # With stale statistics, an inlined aggregate is evaluated once per student.
    .prefix_with("MATERIALIZED")
)
TOTAL_POINTS = func.coalesce(STUDENT_SCORES.c.total_points, Decimal(0))
STUDENT_TOTALS = (
    select(
        TOTAL_POINTS,
        STUDENT_SCORES.c.average_grade,
        Student.id,
        Student.full_name,
        Student.avatar_media_id,
    )
    .join_from(Enrollment, Student)
    .outerjoin(STUDENT_SCORES, STUDENT_SCORES.c.student_id == Student.id)
    .where(
        Enrollment.course_id == bindparam("course_id"), Enrollment.state == EnrollmentState.ACTIVE
    )
    .order_by(TOTAL_POINTS.desc(), Student.full_name, Student.id)
)


def rank_students(course_id: UUID) -> list[dict[str, Any]]:
    """Return the fields of a `RatingRow` for each active student, by rank."""
    rows = db.session.execute(STUDENT_TOTALS, {"course_id": course_id}).all()
    ranks = compute_ranks(row[0] for row in rows)
    return [
        {
            "student": {"id": student_id, "full_name": full_name, "avatar_media_id": avatar_id},
            "total_points": total_points,
            "average_grade": average_grade,
            "rank": ranks[total_points],
        }
        for total_points, average_grade, student_id, full_name, avatar_id in rows
    ]


def compute_rating(course_id: UUID) -> RatingResponse:
    items = rank_students(course_id)
    distribution = compute_distribution([item["total_points"] for item in items])
    return RatingResponse.model_validate({"items": items, "distribution": distribution})


def get_rating(teacher_id: UUID, course_id: UUID) -> RatingResponse:
    return compute_rating(get_teacher_course(teacher_id, course_id).id)


def list_rated_tests(course_id: UUID) -> Sequence[Row[*tuple[Any, ...]]]:
    """Return `id`, `title` and `max_score` of the tests that are not drafts, oldest first."""
    statement = (
        select(CourseTest.id, CourseTest.title, MAX_SCORE.label("max_score"))
        .where(CourseTest.course_id == course_id, CourseTest.status != CourseTestStatus.DRAFT)
        .order_by(CourseTest.created_at, CourseTest.id)
    )
    return db.session.execute(statement).all()


def get_student_results(
    teacher_id: UUID, course_id: UUID, student_id: UUID
) -> StudentResultsResponse:
    rating_rows = rank_students(get_teacher_course(teacher_id, course_id).id)
    rating_row = next((row for row in rating_rows if row["student"]["id"] == student_id), None)
    if rating_row is None:
        raise NotFoundError("Student", student_id)
    statement = (
        select(Submission)
        .join(CourseTest)
        .where(CourseTest.course_id == course_id, Submission.student_id == student_id)
    )
    submissions = {submission.test_id: submission for submission in db.session.scalars(statement)}
    items = [
        {
            "test_id": test_id,
            "title": title,
            "max_score": max_score,
            "submission": submissions.get(test_id),
        }
        for test_id, title, max_score in list_rated_tests(course_id)
    ]
    return StudentResultsResponse.model_validate(
        {**rating_row, "student_count": len(rating_rows), "items": items}
    )
