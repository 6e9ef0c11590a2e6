"""Read models of tests."""

from uuid import UUID

from sqlalchemy import func, select

from darsxona.api.pagination import PageQuery, fetch_page
from darsxona.course_tests.models import CourseTest, Question
from darsxona.course_tests.schemas import CourseTestPage, CourseTestResponse
from darsxona.courses.access import build_teacher_filter, get_teacher_course
from darsxona.courses.models import Course
from darsxona.enrollments.models import Enrollment, EnrollmentState
from darsxona.errors import NotFoundError
from darsxona.extensions import db
from darsxona.submissions.models import Submission, SubmissionState

QUESTION_COUNT = select(func.count()).where(Question.test_id == CourseTest.id)
MAX_SCORE = select(func.coalesce(func.sum(Question.points), 0)).where(
    Question.test_id == CourseTest.id
)
SUBMISSION_COUNT = select(func.count()).where(
    Submission.test_id == CourseTest.id,
    Enrollment.course_id == CourseTest.course_id,
    Enrollment.student_id == Submission.student_id,
    Enrollment.state == EnrollmentState.ACTIVE,
)
TESTS_WITH_COUNTS = select(
    *CourseTest.__table__.columns,
    CourseTest.locked_at.is_not(None).label("is_locked"),
    QUESTION_COUNT.label("question_count"),
    MAX_SCORE.label("max_score"),
    SUBMISSION_COUNT.label("submission_count"),
    SUBMISSION_COUNT.where(Submission.state == SubmissionState.SUBMITTED).label(
        "pending_review_count"
    ),
)


def list_tests(teacher_id: UUID, course_id: UUID, query: PageQuery) -> CourseTestPage:
    get_teacher_course(teacher_id, course_id)
    rows, next_cursor = fetch_page(
        TESTS_WITH_COUNTS.where(CourseTest.course_id == course_id),
        [CourseTest.created_at, CourseTest.id],
        query,
        descending=True,
    )
    return CourseTestPage.model_validate({"items": rows, "next_cursor": next_cursor})


def get_test(teacher_id: UUID, test_id: UUID) -> CourseTestResponse:
    statement = TESTS_WITH_COUNTS.where(
        CourseTest.id == test_id,
        Course.id == CourseTest.course_id,
        build_teacher_filter(teacher_id),
    )
    summary = db.session.execute(statement).mappings().first()
    if summary is None:
        raise NotFoundError("Test", test_id)
    questions = db.session.execute(
        select(Question.__table__).where(Question.test_id == test_id).order_by(Question.position)
    )
    return CourseTestResponse.model_validate({**summary, "questions": questions.all()})
