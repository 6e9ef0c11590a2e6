"""What a teacher reads of a test's submissions."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, and_, exists, func, select, true

from darsxona.api.pagination import PageQuery, fetch_page
from darsxona.course_tests.access import get_teacher_test
from darsxona.course_tests.models import CourseTest
from darsxona.course_tests.queries import MAX_SCORE, SUBMISSION_COUNT, TESTS_WITH_COUNTS
from darsxona.courses.access import build_teacher_filter
from darsxona.courses.models import Course
from darsxona.enrollments.models import Enrollment, EnrollmentState
from darsxona.errors import NotFoundError
from darsxona.extensions import db
from darsxona.students.models import Student
from darsxona.submissions.models import Attempt, Submission
from darsxona.submissions.questions import list_answered_questions, list_questions
from darsxona.submissions.schemas import (
    CourseTestResults,
    QuestionStats,
    QuestionStatsResponse,
    SubmissionPage,
    SubmissionResponse,
    SubmissionScore,
)
from darsxona.submissions.scoring import is_selection_correct

IS_ACTIVE = Enrollment.state == EnrollmentState.ACTIVE
SCORE_COLUMNS = [Submission.__table__.columns[name] for name in SubmissionScore.model_fields]
SUBMISSIONS_WITH_STUDENTS = (
    select(
        *SCORE_COLUMNS,
        Student.full_name,
        Student.avatar_media_id,
        (~IS_ACTIVE).label("is_student_removed"),
    )
    .join_from(Submission, Student)
    .join(CourseTest, CourseTest.id == Submission.test_id)
    .join(
        Enrollment,
        and_(Enrollment.course_id == CourseTest.course_id, Enrollment.student_id == Student.id),
    )
)


def nest_student(row: RowMapping) -> dict[str, Any]:
    student = {
        "id": row["student_id"],
        "full_name": row["full_name"],
        "avatar_media_id": row["avatar_media_id"],
    }
    return {**row, "student": student}


def list_submissions(teacher_id: UUID, test_id: UUID, query: PageQuery) -> SubmissionPage:
    get_teacher_test(teacher_id, test_id)
    rows, next_cursor = fetch_page(
        SUBMISSIONS_WITH_STUDENTS.where(Submission.test_id == test_id),
        [Submission.submitted_at, Submission.id],
        query,
    )
    items = [nest_student(row._mapping) for row in rows]
    return SubmissionPage.model_validate({"items": items, "next_cursor": next_cursor})


def get_submission(teacher_id: UUID, submission_id: UUID) -> SubmissionResponse:
    statement = (
        SUBMISSIONS_WITH_STUDENTS.add_columns(
            Submission.answers,
            CourseTest.course_id,
            CourseTest.title.label("test_title"),
            MAX_SCORE.label("max_score"),
        )
        .join(Course, Course.id == CourseTest.course_id)
        .where(Submission.id == submission_id, build_teacher_filter(teacher_id))
    )
    row = db.session.execute(statement).mappings().first()
    if row is None:
        raise NotFoundError("Submission", submission_id)
    questions = list_answered_questions(row["test_id"], row["answers"])
    return SubmissionResponse.model_validate({**nest_student(row), "questions": questions})


def get_results(teacher_id: UUID, test_id: UUID) -> CourseTestResults:
    course_id = get_teacher_test(teacher_id, test_id).course_id
    average_score = SUBMISSION_COUNT.with_only_columns(
        func.round(func.avg(Submission.final_score), 2)
    )
    summary = db.session.execute(
        TESTS_WITH_COUNTS.add_columns(
            average_score.label("average_score"),
            select(func.count())
            .where(Enrollment.course_id == course_id, IS_ACTIVE)
            .label("student_count"),
        ).where(CourseTest.id == test_id)
    ).first()
    if summary is None:
        raise NotFoundError("Test", test_id)
    has_submission = exists().where(
        Submission.test_id == test_id, Submission.student_id == Student.id
    )
    has_attempt = exists().where(Attempt.test_id == test_id, Attempt.student_id == Student.id)
    missing_students = db.session.execute(
        select(
            Student.id,
            Student.full_name,
            Student.avatar_media_id,
            has_attempt.label("has_open_attempt"),
        )
        .join(Enrollment)
        .where(Enrollment.course_id == course_id, IS_ACTIVE, ~has_submission)
        .order_by(Student.full_name, Student.id)
    )
    return CourseTestResults.model_validate(
        {
            "test": summary,
            "student_count": summary.student_count,
            "average_score": summary.average_score,
            "missing_students": missing_students.mappings().all(),
        }
    )


def compute_question_stats(
    question: RowMapping, selection_counts: list[tuple[list[int], int]]
) -> QuestionStats:
    correct_count = 0
    pick_counts = [0] * len(question["options"])
    for selected, count in selection_counts:
        if is_selection_correct(selected, question["correct"]):
            correct_count += count
        for index in selected:
            pick_counts[index] += count
    return QuestionStats.model_validate(
        {**question, "correct_count": correct_count, "pick_counts": pick_counts}
    )


def get_question_stats(teacher_id: UUID, test_id: UUID) -> QuestionStatsResponse:
    course_id = get_teacher_test(teacher_id, test_id).course_id
    submissions = (
        select(Submission.answers)
        .join(Enrollment, Enrollment.student_id == Submission.student_id)
        .where(Submission.test_id == test_id, Enrollment.course_id == course_id, IS_ACTIVE)
        .cte()
    )
    answer = func.jsonb_each(submissions.c.answers).table_valued("key", "value").lateral()
    # One statement, so that a new submission cannot be in one count and missing from the other.
    submission_count = select(func.count()).select_from(submissions).correlate(None)
    rows = db.session.execute(
        select(answer.c.key, answer.c.value, func.count(), submission_count.scalar_subquery())
        .select_from(submissions)
        .outerjoin(answer, true())
        .group_by(answer.c.key, answer.c.value)
    ).all()
    selection_counts = defaultdict(list)
    for question_id, selected, count, _ in rows:
        selection_counts[question_id].append((selected, count))
    return QuestionStatsResponse(
        submission_count=rows[0][-1] if rows else 0,
        items=[
            compute_question_stats(question, selection_counts[str(question["id"])])
            for question in list_questions(test_id)
        ],
    )
