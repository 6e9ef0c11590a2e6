"""Another account's ID in the body or the query of an otherwise permitted request."""

from dataclasses import dataclass, field

import pytest

from tests.contract.openapi import list_request_fields
from tests.contract.operations import OPERATIONS
from tests.contract.policies import OK
from tests.contract.scenario import create_scenario, list_row_ids
from tests.contract.sending import (
    build_request,
    connect_account,
    dump_database,
    get_permitted_account,
    send_request,
    set_field,
)


@dataclass(frozen=True)
class IdField:
    """The field at `path` receives the ID of the foreign scenario's `row_name`."""

    operation_name: str
    path: tuple
    row_name: str
    expected_code: str = "not_found"
    other_values: dict = field(default_factory=dict)


ID_FIELDS = [
    IdField("PUT /me", ("body", "avatarMediaId"), "image"),
    IdField("PUT /me", ("body", "institutionId"), "course"),
    IdField("POST /me/verification", ("body", "mediaId"), "image"),
    IdField("PUT /student/me", ("body", "avatarMediaId"), "student_image"),
    IdField("POST /courses", ("body", "id"), "course"),
    IdField("POST /courses", ("body", "coverMediaId"), "image"),
    IdField("PUT /courses/$course", ("body", "coverMediaId"), "image"),
    IdField("POST /courses/$course/lessons", ("body", "id"), "lesson"),
    IdField(
        "PUT /courses/$course/lesson-order",
        ("body", "lessonIds", 0),
        "lesson",
        "stale_lesson_order",
    ),
    # A request that repeats the current order succeeds whatever the client saw before.
    IdField("PUT /courses/$course/lesson-order", ("body", "previousLessonIds", 0), "lesson", OK),
    IdField("GET /courses/$course/materials", ("query", "lessonId"), "lesson", OK),
    IdField("GET /student/courses/$course/materials", ("query", "lessonId"), "lesson", OK),
    IdField("POST /courses/$course/materials", ("body", "id"), "material"),
    IdField("POST /courses/$course/materials", ("body", "lessonId"), "lesson"),
    IdField("POST /courses/$course/materials", ("body", "mediaId"), "document"),
    IdField("POST /lessons/$lesson/duplicate", ("body", "copyId"), "lesson"),
    IdField("POST /lessons/$lesson/duplicate", ("body", "courseId"), "course"),
    IdField("POST /uploads", ("body", "id"), "upload"),
    IdField("POST /invite-templates", ("body", "id"), "template"),
    IdField("POST /courses/$course/tests", ("body", "id"), "draft_test"),
    IdField("POST /tests/$open_test/duplicate", ("query", "copyId"), "draft_test"),
    IdField("POST /tests/$open_test/duplicate", ("query", "courseId"), "course"),
    IdField("POST /support-tickets", ("body", "id"), "ticket"),
    IdField("POST /conversations", ("body", "studentId"), "student"),
    IdField("POST /conversations", ("body", "courseId"), "course"),
    IdField("POST /conversations", ("body", "teacherId"), "teacher"),
    IdField("message:send", ("body", "id"), "message", "id_conflict"),
    IdField("message:send", ("body", "conversationId"), "conversation"),
    IdField("message:send", ("body", "mediaId"), "student_image", other_values={"kind": "file"}),
    IdField("conversation:read", ("body", "conversationId"), "conversation"),
    IdField("call:start", ("body", "id"), "ended_call"),
    IdField("call:start", ("body", "conversationId"), "conversation"),
    IdField("call:answer", ("body", "callId"), "active_call"),
    IdField("call:heartbeat", ("body", "callId"), "active_call"),
    IdField("call:signal", ("body", "callId"), "active_call"),
    IdField("call:end", ("body", "callId"), "active_call"),
]


def find_operation(id_field):
    """Of several operations with one name, prefer the one whose body has the field."""
    matches = [operation for operation in OPERATIONS if operation.name == id_field.operation_name]
    return next((match for match in matches if id_field.path[1] in (match.body or {})), matches[-1])


def test_every_id_field_is_listed():
    documented_fields = {
        (operation.name, path)
        for operation in OPERATIONS
        for path, schema in list_request_fields(operation.name)
        if schema.get("format") == "uuid" and path[0] != "path"
    }

    assert {(entry.operation_name, entry.path) for entry in ID_FIELDS} == documented_fields


@pytest.mark.parametrize(
    "id_field", ID_FIELDS, ids=lambda entry: f"{entry.operation_name} {entry.path[1]}"
)
def test_foreign_id_has_no_effect(scenario, placeholders, id_field):
    foreign_ids = list_row_ids(create_scenario())
    operation = find_operation(id_field)
    request = build_request(operation, placeholders)
    set_field(request, id_field.path, foreign_ids.pop(id_field.row_name))
    for name, value in id_field.other_values.items():
        set_field(request, ("body", name), value)
    client = connect_account(operation, get_permitted_account(operation, scenario))
    initial_rows = dump_database()

    outcome = send_request(client, operation, request)

    assert outcome.code == id_field.expected_code
    assert [name for name, row_id in foreign_ids.items() if row_id in outcome.text] == []
    assert dump_database() == initial_rows


@pytest.mark.parametrize(
    "operation",
    [operation for operation in OPERATIONS if "/students/$student" in operation.name],
    ids=lambda operation: operation.name,
)
def test_foreign_student_in_own_course_is_not_found(scenario, placeholders, operation):
    foreign_student_id = create_scenario().student.id
    request = build_request(operation, placeholders | {"student": foreign_student_id})

    outcome = send_request(connect_account(operation, scenario.teacher), operation, request)

    assert outcome.code == "not_found"
