from flask import request
from pydantic import ValidationError

from darsxona.api.blueprints import create_blueprint
from darsxona.api.schemas import MULTIPART_CONTENT
from darsxona.auth.models import Role
from darsxona.auth.sessions import get_account
from darsxona.errors import convert_validation_error
from darsxona.extensions import limiter
from darsxona.question_imports import service
from darsxona.question_imports.limits import MAX_SOURCE_BYTES, check_source_size
from darsxona.question_imports.schemas import QuestionImportRequest, QuestionImportResponse

IMPORT_RATE_LIMIT = "120 per minute"
# JSON escapes a Cyrillic letter of two bytes as six.
MAX_REQUEST_BYTES = 3 * MAX_SOURCE_BYTES
REQUEST_BODY = {
    "required": True,
    "content": {
        "application/json": {"schema": QuestionImportRequest.model_json_schema()},
        **MULTIPART_CONTENT,
    },
}

blueprint = create_blueprint("question_imports", Role.TEACHER)


def read_pasted_text() -> str:
    try:
        text = QuestionImportRequest.model_validate_json(request.get_data()).text
    except ValidationError as error:
        raise convert_validation_error(error) from error
    check_source_size(len(text.encode()))
    return text


@blueprint.post(
    "/question-imports", request_body=REQUEST_BODY, responses={200: QuestionImportResponse}
)
def import_questions() -> QuestionImportResponse:
    """Parse pasted text, or a .txt or .docx file, of at most 5 MB. Nothing is stored."""
    request.max_content_length = MAX_REQUEST_BYTES
    with limiter.limit(IMPORT_RATE_LIMIT, key_func=lambda: str(get_account().id)):
        if "file" in request.files:
            file = request.files["file"]
            return service.import_file(file.filename or "", file.read())
        return service.import_text(read_pasted_text())
