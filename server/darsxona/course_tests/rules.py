"""The conditions under which a test may be saved, changed and published."""

from collections.abc import Iterator, Sequence
from datetime import datetime
from itertools import islice

from darsxona.course_tests.models import CourseTest, Question
from darsxona.errors import ConflictError, InvalidInputError

MAX_REPORTED_FIELD_COUNT = 100


def check_unlocked(course_test: CourseTest) -> None:
    if course_test.locked_at is not None:
        message = f"Test {course_test.id} has an attempt. It can only be closed or duplicated."
        raise ConflictError("test_locked", message)


def check_dates(opens_at: datetime | None, closes_at: datetime | None) -> None:
    if opens_at and closes_at and closes_at <= opens_at:
        raise InvalidInputError(
            "validation_failed",
            f"closesAt {closes_at.isoformat()} must be after opensAt {opens_at.isoformat()}.",
            fields={"closesAt": "not_after_opens_at"},
        )


def find_publication_errors(questions: Sequence[Question]) -> Iterator[tuple[str, str]]:
    """Yield `(field path, error code)` in question order."""
    if not questions:
        yield "questions", "no_questions"
    for index, question in enumerate(questions):
        if not question.text:
            yield f"questions.{index}.text", "empty_text"
        if not all(question.options):
            yield f"questions.{index}.options", "empty_option"
        if not question.correct:
            yield f"questions.{index}.correct", "no_correct_option"


def check_publishable(questions: Sequence[Question]) -> None:
    fields = dict(islice(find_publication_errors(questions), MAX_REPORTED_FIELD_COUNT))
    if fields:
        message = "; ".join(f"{path}: {code}" for path, code in fields.items())
        raise InvalidInputError("test_incomplete", message, fields=fields)
