"""Submits the saved answers of attempts that end by expiry or by Close."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from darsxona.clock import get_current_time
from darsxona.course_tests.models import CourseTest
from darsxona.courses.models import Course
from darsxona.extensions import db
from darsxona.submissions.deadlines import get_expiry_cutoff
from darsxona.submissions.models import Attempt
from darsxona.submissions.questions import load_answer_key
from darsxona.submissions.recording import FinalAnswers, commit_submissions, insert_submissions
from darsxona.submissions.student_schemas import SubmissionReceipt


def submit_open_attempts(
    test_id: UUID, *conditions: ColumnElement[bool]
) -> list[SubmissionReceipt]:
    """Submit the test's attempts that match `conditions`, without committing.

    The caller holds a lock on the test's row.
    """
    attempts = db.session.execute(
        delete(Attempt)
        .where(Attempt.test_id == test_id, *conditions)
        .returning(Attempt.student_id, Attempt.answers, Attempt.deadline_at)
    )
    now = get_current_time()
    answers_by_student = {
        student_id: FinalAnswers(answers, min(now, deadline_at or now))
        for student_id, answers, deadline_at in attempts
    }
    return insert_submissions(test_id, load_answer_key(test_id), answers_by_student)


def submit_expired_attempts() -> None:
    """Submit every expired attempt, in one transaction per test."""
    has_expired = Attempt.deadline_at < get_expiry_cutoff()
    for test_id in db.session.scalars(select(Attempt.test_id).where(has_expired).distinct()).all():
        course = db.session.scalar(
            select(Course)
            .join(CourseTest)
            .where(CourseTest.id == test_id)
            .with_for_update(of=CourseTest, read=True)
        )
        if course is not None:
            submissions = submit_open_attempts(test_id, has_expired)
            commit_submissions(course.teacher_id, course.id, submissions)
