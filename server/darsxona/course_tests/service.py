"""Changes to tests. Each takes the test's row lock, as the first attempt does."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from darsxona.api.idempotency import insert_if_absent
from darsxona.course_tests.access import get_teacher_test
from darsxona.course_tests.models import CourseTest, CourseTestStatus, Question
from darsxona.course_tests.queries import get_test
from darsxona.course_tests.rules import check_dates, check_publishable, check_unlocked
from darsxona.course_tests.schemas import (
    CourseTestCreateRequest,
    CourseTestDuplicateQuery,
    CourseTestRequest,
    CourseTestResponse,
    QuestionRequest,
)
from darsxona.courses.access import get_teacher_course
from darsxona.errors import ConflictError
from darsxona.extensions import db
from darsxona.submissions.expiry import submit_open_attempts


def get_question_values(questions: Sequence[Question | QuestionRequest]) -> list[dict[str, Any]]:
    return [
        {field_name: getattr(question, field_name) for field_name in QuestionRequest.model_fields}
        for question in questions
    ]


def build_questions(
    test_id: UUID, questions: Sequence[Question | QuestionRequest]
) -> list[Question]:
    return [
        Question(test_id=test_id, position=position, **values)
        for position, values in enumerate(get_question_values(questions))
    ]


def insert_draft(
    test_id: UUID, course_id: UUID, title: str, source: CourseTest | CourseTestRequest
) -> None:
    """Insert a draft with the settings and questions of `source`, unless `test_id` exists."""
    is_inserted = insert_if_absent(
        CourseTest,
        test_id,
        course_id=course_id,
        title=title,
        time_limit_min=source.time_limit_min,
        opens_at=source.opens_at,
        closes_at=source.closes_at,
    )
    if is_inserted:
        db.session.add_all(build_questions(test_id, source.questions))


def create_test(
    teacher_id: UUID, course_id: UUID, body: CourseTestCreateRequest
) -> CourseTestResponse:
    get_teacher_course(teacher_id, course_id)
    check_dates(body.opens_at, body.closes_at)
    insert_draft(body.id, course_id, body.title, body)
    db.session.commit()
    return get_test(teacher_id, body.id)


def replace_questions(course_test: CourseTest, questions: Sequence[QuestionRequest]) -> None:
    """Changed questions get new IDs, so an answer to the previous version cannot be scored."""
    if get_question_values(questions) != get_question_values(course_test.questions):
        course_test.questions = build_questions(course_test.id, questions)


def update_test(teacher_id: UUID, test_id: UUID, body: CourseTestRequest) -> CourseTestResponse:
    course_test = get_teacher_test(teacher_id, test_id, lock=True)
    check_unlocked(course_test)
    settings = body.model_dump(exclude_unset=True, exclude={"questions"})
    check_dates(
        settings.get("opens_at", course_test.opens_at),
        settings.get("closes_at", course_test.closes_at),
    )
    for field_name, value in settings.items():
        setattr(course_test, field_name, value)
    if "questions" in body.model_fields_set:
        replace_questions(course_test, body.questions)
    if course_test.status is not CourseTestStatus.DRAFT:
        check_publishable(course_test.questions)
    db.session.commit()
    return get_test(teacher_id, test_id)


def delete_test(teacher_id: UUID, test_id: UUID) -> None:
    course_test = get_teacher_test(teacher_id, test_id, lock=True)
    check_unlocked(course_test)
    db.session.delete(course_test)
    db.session.commit()


def publish_test(teacher_id: UUID, test_id: UUID) -> CourseTestResponse:
    course_test = get_teacher_test(teacher_id, test_id, lock=True)
    if course_test.status is not CourseTestStatus.PUBLISHED:
        check_unlocked(course_test)
        check_publishable(course_test.questions)
        course_test.status = CourseTestStatus.PUBLISHED
    db.session.commit()
    return get_test(teacher_id, test_id)


def close_test(teacher_id: UUID, test_id: UUID) -> CourseTestResponse:
    course_test = get_teacher_test(teacher_id, test_id, lock=True)
    if course_test.status is CourseTestStatus.DRAFT:
        raise ConflictError("test_not_published", f"Test {test_id} is a draft.")
    course_test.status = CourseTestStatus.CLOSED
    submit_open_attempts(test_id)
    db.session.commit()
    return get_test(teacher_id, test_id)


def duplicate_test(
    teacher_id: UUID, test_id: UUID, query: CourseTestDuplicateQuery
) -> CourseTestResponse:
    source = get_teacher_test(teacher_id, test_id, lock=True)
    course = get_teacher_course(teacher_id, query.course_id or source.course_id)
    insert_draft(query.copy_id, course.id, query.title or source.title, source)
    db.session.commit()
    return get_test(teacher_id, query.copy_id)
