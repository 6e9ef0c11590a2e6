"""Stores scored submissions and announces them to the teacher."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from darsxona.extensions import db
from darsxona.notifications.recording import record_submission_notification
from darsxona.notifications.storage import push_notifications
from darsxona.submissions.events import NewSubmissionEvent, new_submission_event
from darsxona.submissions.models import Submission
from darsxona.submissions.scoring import AnswerKey, Answers, score_answers
from darsxona.submissions.student_schemas import SubmissionReceipt

INSERT_SUBMISSION = (
    insert(Submission.__table__)  # type: ignore[arg-type]
    .on_conflict_do_nothing(index_elements=["test_id", "student_id"])
    .returning(*Submission.__table__.columns)
)


@dataclass(frozen=True)
class FinalAnswers:
    answers: Answers
    submitted_at: datetime


def insert_submissions(
    test_id: UUID, answer_key: AnswerKey, answers_by_student: Mapping[UUID, FinalAnswers]
) -> list[SubmissionReceipt]:
    """Score and insert the answers, and return the new rows. An existing submission is kept."""
    values = []
    for student_id, final_answers in answers_by_student.items():
        score = score_answers(answer_key, final_answers.answers)
        values.append(
            {
                "test_id": test_id,
                "student_id": student_id,
                "answers": final_answers.answers,
                "auto_score": score,
                "final_score": score,
                "submitted_at": final_answers.submitted_at,
            }
        )
    rows = db.session.execute(INSERT_SUBMISSION, values).all() if values else []
    return [SubmissionReceipt.model_validate(row) for row in rows]


def commit_submissions(
    teacher_id: UUID, course_id: UUID, submissions: list[SubmissionReceipt]
) -> None:
    """Commit the transaction that inserted `submissions`, and inform the teacher of each."""
    notifications = []
    for submission in submissions:
        # A test has one entry, which counts its submissions. Only the last state is pushed.
        notifications = record_submission_notification(submission.test_id, submission.student_id)
    db.session.commit()
    push_notifications(notifications)
    for submission in submissions:
        new_submission_event.publish(
            teacher_id,
            NewSubmissionEvent(
                id=submission.id,
                test_id=submission.test_id,
                course_id=course_id,
                student_id=submission.student_id,
            ),
        )
