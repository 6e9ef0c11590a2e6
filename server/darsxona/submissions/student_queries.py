"""What a student reads of tests and submissions."""

from uuid import UUID

from sqlalchemy import and_, exists, select
from sqlalchemy.orm import aliased

from darsxona.api.pagination import PageQuery, fetch_page
from darsxona.course_tests.models import CourseTest, CourseTestStatus
from darsxona.course_tests.queries import MAX_SCORE, QUESTION_COUNT
from darsxona.courses.access import build_student_filter, get_student_course
from darsxona.courses.models import Course
from darsxona.errors import NotFoundError
from darsxona.extensions import db
from darsxona.submissions.deadlines import is_expired
from darsxona.submissions.models import Attempt, Submission
from darsxona.submissions.questions import list_answered_questions
from darsxona.submissions.student_schemas import (
    StudentSubmissionPage,
    StudentSubmissionResponse,
    StudentTestPage,
)

SUBMISSIONS_WITH_TESTS = (
    select(
        *Submission.__table__.columns,
        CourseTest.course_id,
        CourseTest.title.label("test_title"),
        MAX_SCORE.label("max_score"),
    )
    .join_from(Submission, CourseTest)
    .join(Course)
)


def list_student_tests(student_id: UUID, course_id: UUID, query: PageQuery) -> StudentTestPage:
    get_student_course(student_id, course_id)
    submission = aliased(Submission, name="submission")
    has_open_attempt = exists().where(
        Attempt.test_id == CourseTest.id, Attempt.student_id == student_id
    )
    statement = (
        select(
            *CourseTest.__table__.columns,
            QUESTION_COUNT.label("question_count"),
            MAX_SCORE.label("max_score"),
            and_(has_open_attempt, submission.id.is_(None)).label("has_open_attempt"),
            submission,
        )
        .outerjoin_from(
            CourseTest,
            submission,
            and_(submission.test_id == CourseTest.id, submission.student_id == student_id),
        )
        .where(CourseTest.course_id == course_id, CourseTest.status != CourseTestStatus.DRAFT)
    )
    rows, next_cursor = fetch_page(
        statement, [CourseTest.created_at, CourseTest.id], query, descending=True
    )
    return StudentTestPage.model_validate({"items": rows, "next_cursor": next_cursor})


def list_student_submissions(student_id: UUID, query: PageQuery) -> StudentSubmissionPage:
    statement = SUBMISSIONS_WITH_TESTS.where(
        Submission.student_id == student_id, build_student_filter(student_id)
    )
    rows, next_cursor = fetch_page(
        statement, [Submission.submitted_at, Submission.id], query, descending=True
    )
    return StudentSubmissionPage.model_validate({"items": rows, "next_cursor": next_cursor})


def get_student_submission(student_id: UUID, submission_id: UUID) -> StudentSubmissionResponse:
    statement = SUBMISSIONS_WITH_TESTS.add_columns(CourseTest.status, CourseTest.closes_at).where(
        Submission.id == submission_id,
        Submission.student_id == student_id,
        build_student_filter(student_id),
    )
    row = db.session.execute(statement).mappings().first()
    if row is None:
        raise NotFoundError("Submission", submission_id)
    is_finished = row["status"] is CourseTestStatus.CLOSED or is_expired(row["closes_at"])
    questions = list_answered_questions(row["test_id"], row["answers"]) if is_finished else None
    return StudentSubmissionResponse.model_validate({**row, "questions": questions})
