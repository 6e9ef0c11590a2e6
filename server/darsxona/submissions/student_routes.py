from darsxona.api.blueprints import create_blueprint
from darsxona.api.pagination import PageQuery
from darsxona.api.schemas import IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.submissions import attempts, student_queries
from darsxona.submissions.student_schemas import (
    AttemptRequest,
    AttemptResponse,
    AttemptState,
    StudentSubmissionPage,
    StudentSubmissionResponse,
    StudentTestPage,
    SubmissionReceipt,
    SubmissionRequest,
)

blueprint = create_blueprint("student_tests", Role.STUDENT)


@blueprint.get("/student/courses/<uuid:id>/tests", responses={200: StudentTestPage})
def list_tests(path: IdPath, query: PageQuery) -> StudentTestPage:
    """List the course's published and closed tests, newest first."""
    return student_queries.list_student_tests(get_account().id, path.id, query)


@blueprint.post("/student/tests/<uuid:id>/attempt", responses={201: AttemptResponse})
def start_attempt(path: IdPath) -> tuple[AttemptResponse, int]:
    """Start the student's only attempt, or resume it with its deadline and saved answers."""
    return attempts.start_attempt(get_account().id, path.id), 201


@blueprint.put("/student/tests/<uuid:id>/attempt", responses={200: AttemptState})
def save_answers(path: IdPath, body: AttemptRequest) -> AttemptState:
    return attempts.save_answers(get_account().id, path.id, body)


@blueprint.post("/student/tests/<uuid:id>/submission", responses={201: SubmissionReceipt})
def submit_answers(path: IdPath, body: SubmissionRequest) -> tuple[SubmissionReceipt, int]:
    """Submit and score the attempt. A retry with the same answers returns the same submission."""
    return attempts.submit_answers(get_account().id, path.id, body), 201


@blueprint.get("/student/submissions", responses={200: StudentSubmissionPage})
def list_submissions(query: PageQuery) -> StudentSubmissionPage:
    """List the student's submissions with score, grade and comment, newest first."""
    return student_queries.list_student_submissions(get_account().id, query)


@blueprint.get("/student/submissions/<uuid:id>", responses={200: StudentSubmissionResponse})
def get_submission(path: IdPath) -> StudentSubmissionResponse:
    return student_queries.get_student_submission(get_account().id, path.id)
