from darsxona.api.blueprints import create_blueprint
from darsxona.api.pagination import PageQuery
from darsxona.api.schemas import IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.submissions import results, review
from darsxona.submissions.schemas import (
    CourseTestResults,
    QuestionStatsResponse,
    ReviewRequest,
    SubmissionPage,
    SubmissionResponse,
    SubmissionScore,
)

blueprint = create_blueprint("submissions", Role.TEACHER)


@blueprint.get("/tests/<uuid:id>/results", responses={200: CourseTestResults})
def get_results(path: IdPath) -> CourseTestResults:
    """Return the test's counts and average, and the students who have not submitted."""
    return results.get_results(get_account().id, path.id)


@blueprint.get("/tests/<uuid:id>/question-stats", responses={200: QuestionStatsResponse})
def get_question_stats(path: IdPath) -> QuestionStatsResponse:
    return results.get_question_stats(get_account().id, path.id)


@blueprint.get("/tests/<uuid:id>/submissions", responses={200: SubmissionPage})
def list_submissions(path: IdPath, query: PageQuery) -> SubmissionPage:
    """List the test's submissions, oldest first."""
    return results.list_submissions(get_account().id, path.id, query)


@blueprint.get("/submissions/<uuid:id>", responses={200: SubmissionResponse})
def get_submission(path: IdPath) -> SubmissionResponse:
    return results.get_submission(get_account().id, path.id)


@blueprint.put("/submissions/<uuid:id>/review", responses={200: SubmissionScore})
def review_submission(path: IdPath, body: ReviewRequest) -> SubmissionScore:
    """Set the final score, grade and comment, and mark the submission as reviewed."""
    return review.review_submission(get_account().id, path.id, body)
