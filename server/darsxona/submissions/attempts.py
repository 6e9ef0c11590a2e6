"""A student's attempt: start, save and submit.

Each request holds a shared lock on the test's row until it commits. Students therefore run in
parallel with each other, and never in parallel with an edit or Close.
"""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from darsxona.clock import get_current_time
from darsxona.course_tests.access import get_student_test
from darsxona.course_tests.models import CourseTest, CourseTestStatus
from darsxona.course_tests.phases import CourseTestPhase, get_phase
from darsxona.courses.access import build_student_filter
from darsxona.courses.models import Course, CourseStatus
from darsxona.errors import ConflictError, NotFoundError
from darsxona.extensions import db
from darsxona.submissions.deadlines import compute_deadline, is_expired
from darsxona.submissions.expiry import submit_open_attempts
from darsxona.submissions.models import Attempt, Submission
from darsxona.submissions.questions import list_questions, load_answer_key
from darsxona.submissions.recording import FinalAnswers, commit_submissions, insert_submissions
from darsxona.submissions.scoring import Answers, normalize_answers
from darsxona.submissions.student_schemas import (
    AttemptRequest,
    AttemptResponse,
    AttemptState,
    SubmissionReceipt,
    SubmissionRequest,
)

TEST_CONTEXT = (
    select(
        CourseTest.id,
        CourseTest.status,
        CourseTest.time_limit_min,
        CourseTest.opens_at,
        CourseTest.closes_at,
        CourseTest.locked_at,
        Course.id,
        Course.status,
        Course.teacher_id,
    )
    .join_from(CourseTest, Course)
    .where(
        CourseTest.id == bindparam("test_id"),
        CourseTest.status != CourseTestStatus.DRAFT,
        build_student_filter(bindparam("student_id")),
    )
    .with_for_update(of=CourseTest, read=True)
)
IS_OWN_ATTEMPT = (Attempt.test_id == bindparam("test_id")) & (
    Attempt.student_id == bindparam("student_id")
)
LOCK_ATTEMPT = select(Attempt).where(IS_OWN_ATTEMPT).with_for_update()
DELETE_ATTEMPT = (
    delete(Attempt.__table__)  # type: ignore[arg-type]
    .where(IS_OWN_ATTEMPT)
    .returning(Attempt.answers, Attempt.deadline_at)
)


@dataclass(frozen=True)
class AttemptedTest:
    id: UUID
    status: CourseTestStatus
    time_limit_min: int | None
    opens_at: datetime | None
    closes_at: datetime | None
    locked_at: datetime | None
    course_id: UUID
    course_status: CourseStatus
    teacher_id: UUID


def get_attempted_test(student_id: UUID, test_id: UUID) -> AttemptedTest:
    """Return the test under a shared row lock."""
    row = db.session.execute(TEST_CONTEXT, {"test_id": test_id, "student_id": student_id}).first()
    if row is None:
        raise NotFoundError("Test", test_id)
    course_test = AttemptedTest(*row)
    if course_test.course_status is CourseStatus.ARCHIVED:
        raise ConflictError("course_archived", f"Course {course_test.course_id} is read-only.")
    return course_test


def lock_questions(student_id: UUID, test_id: UUID) -> AttemptedTest:
    """Return the test, with `locked_at` set in this transaction if this is its first attempt."""
    course_test = get_attempted_test(student_id, test_id)
    if course_test.locked_at is not None:
        return course_test
    # Two transactions that both upgraded their shared lock would deadlock.
    db.session.rollback()
    test_row = get_student_test(student_id, test_id, lock=True)
    test_row.locked_at = test_row.locked_at or get_current_time()
    db.session.flush()
    return get_attempted_test(student_id, test_id)


def check_open(course_test: AttemptedTest) -> None:
    phase = get_phase(course_test)
    if phase is CourseTestPhase.SCHEDULED:
        raise ConflictError("test_not_open", f"Test {course_test.id} has not opened yet.")
    if phase is not CourseTestPhase.OPEN:
        raise ConflictError("test_closed", f"Test {course_test.id} is closed.")


def find_submission(student_id: UUID, test_id: UUID) -> Submission | None:
    return db.session.scalar(select(Submission).filter_by(test_id=test_id, student_id=student_id))


def build_already_submitted_error(test_id: UUID) -> ConflictError:
    return ConflictError("already_submitted", f"Test {test_id} was already submitted.")


def build_expired_error(test_id: UUID) -> ConflictError:
    message = f"The attempt at test {test_id} expired, and its saved answers were submitted."
    return ConflictError("attempt_expired", message)


def lock_running_attempt(student_id: UUID, course_test: AttemptedTest) -> Attempt | None:
    """Return the student's attempt, or None before its start. Raises once it has ended."""
    attempt = db.session.scalar(LOCK_ATTEMPT, {"test_id": course_test.id, "student_id": student_id})
    if find_submission(student_id, course_test.id):
        raise build_already_submitted_error(course_test.id)
    if attempt and is_expired(attempt.deadline_at):
        submissions = submit_open_attempts(course_test.id, Attempt.student_id == student_id)
        commit_submissions(course_test.teacher_id, course_test.course_id, submissions)
        raise build_expired_error(course_test.id)
    return attempt


def describe_attempt(attempt: Attempt) -> AttemptState:
    return AttemptState(
        test_id=attempt.test_id,
        started_at=attempt.started_at,
        deadline_at=attempt.deadline_at,
        server_time=get_current_time(),
        answers=attempt.answers,
    )


def insert_attempt(student_id: UUID, course_test: AttemptedTest) -> Attempt:
    check_open(course_test)
    now = get_current_time()
    deadline_at = compute_deadline(now, course_test.time_limit_min, course_test.closes_at)
    key = {"test_id": course_test.id, "student_id": student_id}
    db.session.execute(
        insert(Attempt)
        .values(**key, started_at=now, deadline_at=deadline_at)
        .on_conflict_do_nothing()
    )
    return db.session.scalars(LOCK_ATTEMPT, key).one()


def start_attempt(student_id: UUID, test_id: UUID) -> AttemptResponse:
    course_test = lock_questions(student_id, test_id)
    attempt = lock_running_attempt(student_id, course_test) or insert_attempt(
        student_id, course_test
    )
    db.session.commit()
    return AttemptResponse.model_validate(
        {**dict(describe_attempt(attempt)), "questions": list_questions(test_id)}
    )


def save_answers(student_id: UUID, test_id: UUID, body: AttemptRequest) -> AttemptState:
    attempt = lock_running_attempt(student_id, get_attempted_test(student_id, test_id))
    if attempt is None:
        raise ConflictError("attempt_not_started", f"Test {test_id} has no started attempt.")
    attempt.answers = normalize_answers(load_answer_key(test_id), body.answers)
    db.session.commit()
    return describe_attempt(attempt)


def confirm_retry(submission: Submission, answers: Answers | None) -> SubmissionReceipt:
    """Return `submission` if `answers` repeats it. Different answers were not recorded."""
    if answers is not None and answers != submission.answers:
        raise build_already_submitted_error(submission.test_id)
    return SubmissionReceipt.model_validate(submission)


def submit_answers(student_id: UUID, test_id: UUID, body: SubmissionRequest) -> SubmissionReceipt:
    """Submit the student's attempt. Without a started attempt, the test must be open."""
    course_test = lock_questions(student_id, test_id)
    answer_key = load_answer_key(test_id)
    answers = None if body.answers is None else normalize_answers(answer_key, body.answers)
    key = {"test_id": test_id, "student_id": student_id}
    attempt = db.session.execute(DELETE_ATTEMPT, key).first()
    if attempt is None:
        if existing_submission := find_submission(student_id, test_id):
            return confirm_retry(existing_submission, answers)
        check_open(course_test)

    if attempt and is_expired(attempt.deadline_at):
        final_answers = FinalAnswers(attempt.answers, attempt.deadline_at)
    elif attempt and answers is None:
        final_answers = FinalAnswers(attempt.answers, get_current_time())
    else:
        final_answers = FinalAnswers(answers or {}, get_current_time())
    submissions = insert_submissions(test_id, answer_key, {student_id: final_answers})
    commit_submissions(course_test.teacher_id, course_test.course_id, submissions)

    if not submissions:
        parallel_submission = db.session.scalars(select(Submission).filter_by(**key)).one()
        return confirm_retry(parallel_submission, answers)
    if answers not in (None, final_answers.answers):
        raise build_expired_error(test_id)
    return submissions[0]
