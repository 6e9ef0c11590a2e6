"""The teacher's review of a submission."""

from uuid import UUID

from sqlalchemy import update

from darsxona.course_tests.models import CourseTest
from darsxona.courses.access import build_teacher_filter
from darsxona.courses.models import Course
from darsxona.enrollments.models import Enrollment
from darsxona.errors import NotFoundError
from darsxona.extensions import db
from darsxona.submissions.events import reviewed_submission_event
from darsxona.submissions.models import Submission, SubmissionState
from darsxona.submissions.results import IS_ACTIVE, SCORE_COLUMNS
from darsxona.submissions.schemas import ReviewRequest, SubmissionScore

REVIEW_SUBMISSION = (
    update(Submission.__table__)  # type: ignore[arg-type]
    .where(
        CourseTest.id == Submission.test_id,
        Course.id == CourseTest.course_id,
        Enrollment.course_id == Course.id,
        Enrollment.student_id == Submission.student_id,
    )
    .values(state=SubmissionState.REVIEWED)
    .returning(*SCORE_COLUMNS, IS_ACTIVE.label("is_student_active"))
)


def review_submission(
    teacher_id: UUID, submission_id: UUID, body: ReviewRequest
) -> SubmissionScore:
    values = body.model_dump(exclude_unset=True)
    if "final_score" in values and body.final_score is None:
        values["final_score"] = Submission.auto_score
    if body.comment == "":
        values["comment"] = None
    statement = REVIEW_SUBMISSION.where(
        Submission.id == submission_id, build_teacher_filter(teacher_id)
    )
    row = db.session.execute(statement.values(values)).first()
    if row is None:
        raise NotFoundError("Submission", submission_id)
    db.session.commit()
    submission = SubmissionScore.model_validate(row)
    if row.is_student_active:
        reviewed_submission_event.publish(submission.student_id, submission)
    return submission
