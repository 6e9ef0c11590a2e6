"""The number of SQL statements of every list route is independent of its number of rows."""

import json

import pytest

from darsxona.enrollments.models import Enrollment
from darsxona.extensions import db
from tests.chat.factories import create_conversation
from tests.contract import scenario as factories
from tests.contract.openapi import is_list_route
from tests.contract.operations import OPERATIONS, get_operation_name
from tests.contract.sending import (
    build_request,
    connect_account,
    get_permitted_account,
    send_request,
)
from tests.factories import (
    build_question,
    create_course,
    create_course_test,
    create_lesson,
    create_media,
    create_student,
    create_submission,
    create_teacher,
)

LIST_OPERATIONS = [operation for operation in OPERATIONS if is_list_route(operation.name)]


def extend_every_list(scenario):
    teacher, course = scenario.teacher, scenario.course
    student = create_student(course, avatar_media_id=create_media(teacher).id)
    factories.create_message(create_conversation(teacher, student), create_media(student))
    factories.create_message(scenario.conversation, create_media(teacher))
    factories.create_material(create_lesson(course, position=1), create_media(teacher))
    factories.create_invited_contact(course, "+998907654321")
    factories.create_template(teacher)
    factories.create_notification(teacher)
    create_course(teacher, cover_media_id=create_media(teacher).id)
    create_submission(scenario.submitted_test, student)
    create_submission(create_course_test(course), scenario.student)
    scenario.submitted_test.questions.append(build_question(position=1))
    other_teacher = create_teacher(institution_id=factories.create_institution().id)
    db.session.add(
        Enrollment(course_id=create_course(other_teacher).id, student_id=scenario.student.id)
    )
    factories.create_message(
        create_conversation(other_teacher, scenario.student), create_media(other_teacher)
    )


@pytest.mark.parametrize("operation", LIST_OPERATIONS, ids=get_operation_name)
def test_query_count_does_not_grow_with_rows(scenario, placeholders, count_queries, operation):
    client = connect_account(operation, get_permitted_account(operation, scenario))
    request = build_request(operation, placeholders)

    def count_items():
        return len(json.loads(send_request(client, operation, request).text)["items"])

    initial_item_count = count_items()
    initial_query_count = count_queries(count_items)

    extend_every_list(scenario)

    assert count_items() > initial_item_count
    assert count_queries(count_items) == initial_query_count
