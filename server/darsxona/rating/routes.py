from flask import Response, send_file

from darsxona.api.blueprints import create_blueprint
from darsxona.api.schemas import BINARY_SCHEMA, IdPath
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.enrollments.schemas import EnrollmentPath
from darsxona.rating import export, service
from darsxona.rating.schemas import RatingResponse, StudentResultsResponse

WORKBOOK_RESPONSE = {
    "description": "The rating, with a column per test and headers in the teacher's language.",
    "content": {export.XLSX_CONTENT_TYPE: {"schema": BINARY_SCHEMA}},
}

blueprint = create_blueprint("rating", Role.TEACHER)


@blueprint.get("/courses/<uuid:id>/rating", responses={200: RatingResponse})
def get_rating(path: IdPath) -> RatingResponse:
    return service.get_rating(get_account().id, path.id)


@blueprint.get("/courses/<uuid:id>/rating.xlsx", responses={200: WORKBOOK_RESPONSE})
def export_rating(path: IdPath) -> Response:
    content = export.export_rating(get_account().id, path.id)
    return send_file(
        content, export.XLSX_CONTENT_TYPE, as_attachment=True, download_name="rating.xlsx"
    )


@blueprint.get(
    "/courses/<uuid:id>/students/<uuid:studentId>/results", responses={200: StudentResultsResponse}
)
def get_student_results(path: EnrollmentPath) -> StudentResultsResponse:
    """Return an active student's rating row and result in each test."""
    return service.get_student_results(get_account().id, path.id, path.student_id)
