from typing import Annotated

from pydantic import Field

from darsxona.api.schemas import RequestSchema, ResponseSchema
from darsxona.question_imports.limits import MAX_SOURCE_BYTES
from darsxona.question_imports.parsed import ImportProblemCode


class QuestionImportRequest(RequestSchema):
    # A text of more bytes is refused with status 413.
    text: Annotated[str, Field(json_schema_extra={"maxLength": MAX_SOURCE_BYTES})]


class ImportedQuestion(ResponseSchema):
    """A question as it was read, which may break the limits of a saved question."""

    line: int
    text: str
    options: list[str]
    correct: list[int]
    multi: bool


class ImportProblem(ResponseSchema):
    """`questionIndex` is null for a line that belongs to no question."""

    line: int
    code: ImportProblemCode
    question_index: int | None
    excerpt: str


class QuestionImportResponse(ResponseSchema):
    """`omittedLineCount` counts the unrecognised lines beyond those that `problems` lists."""

    questions: list[ImportedQuestion]
    problems: list[ImportProblem]
    omitted_line_count: int
