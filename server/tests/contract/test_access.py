"""The access matrix: every route and socket event, as every kind of account."""

import pytest
from sqlalchemy import update

from darsxona.enrollments.models import Enrollment, EnrollmentState
from darsxona.extensions import db, socketio
from tests.contract.openapi import normalize_route
from tests.contract.operations import OPERATIONS, get_operation_name
from tests.contract.policies import ACTORS, ANY_ACCOUNT, ANY_STUDENT, ANY_TEACHER, OK
from tests.contract.scenario import list_row_ids
from tests.contract.sending import build_request, connect_account, dump_database, send_request
from tests.factories import create_course, create_student, create_teacher

OWN_DATA_READS = [
    operation
    for operation in OPERATIONS
    if operation.name.startswith("GET ")
    and operation.policy in (ANY_ACCOUNT, ANY_STUDENT, ANY_TEACHER)
]


@pytest.fixture
def send_as(scenario, placeholders):
    """Send an operation as an actor. Returns the outcome, and whether any row changed."""
    other_teacher = create_teacher()
    accounts = {
        "anonymous": None,
        "other_teacher": other_teacher,
        "unrelated_student": create_student(create_course(other_teacher)),
        "classmate": scenario.classmate,
        "removed_student": scenario.student,
        "student": scenario.student,
        "teacher": scenario.teacher,
    }

    def send_operation(actor, operation):
        state = EnrollmentState.REMOVED if actor == "removed_student" else EnrollmentState.ACTIVE
        db.session.execute(
            update(Enrollment).filter_by(student_id=scenario.student.id).values(state=state)
        )
        db.session.commit()
        client = connect_account(operation, accounts[actor])
        initial_rows = dump_database()
        outcome = send_request(client, operation, build_request(operation, placeholders))
        return outcome, dump_database() != initial_rows

    return send_operation


def test_matrix_lists_every_route_and_event(app):
    routes = {
        normalize_route(f"{method} {rule.rule}")
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }
    events = set(socketio.server.handlers["/"]) - {"connect", "disconnect"}

    assert {normalize_route(operation.name) for operation in OPERATIONS} == routes | events


@pytest.mark.parametrize("operation", OPERATIONS, ids=get_operation_name)
def test_operation_follows_its_policy(send_as, operation):
    codes = {}
    for actor in ACTORS:
        outcome, has_changed_rows = send_as(actor, operation)
        is_refused_write = outcome.code != OK and has_changed_rows
        codes[actor] = f"{outcome.code} after a write" if is_refused_write else outcome.code

    assert codes == operation.policy


@pytest.mark.parametrize("actor", ["other_teacher", "unrelated_student"])
def test_reads_of_own_data_disclose_no_foreign_row(send_as, scenario, actor):
    responses = "".join(send_as(actor, operation)[0].text for operation in OWN_DATA_READS)

    assert [name for name, row_id in list_row_ids(scenario).items() if row_id in responses] == []


def test_removed_student_reads_no_row_of_the_course(send_as, scenario):
    responses = "".join(
        send_as("removed_student", operation)[0].text for operation in OWN_DATA_READS
    )

    disclosed_rows = {
        name for name, row_id in list_row_ids(scenario).items() if row_id in responses
    }
    assert disclosed_rows == {"student", "teacher", "conversation", "message", "document"}
