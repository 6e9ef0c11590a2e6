from functools import partial

import pytest
from sqlalchemy import select, text

from darsxona.course_tests.models import CourseTest
from darsxona.extensions import db
from tests.clients import run_in_parallel
from tests.factories import create_student
from tests.submissions.attempt_client import AttemptClient


@pytest.fixture
def clients(course, course_test):
    return [AttemptClient(create_student(course), course_test) for _ in range(8)]


def test_parallel_submissions_of_one_student_yield_one_row(attempt_client):
    attempt_client.start()

    responses = run_in_parallel(*[partial(attempt_client.submit, [0, 2])] * 8)

    assert {response.json["id"] for response in responses} == {
        submission["id"] for submission in attempt_client.list_submissions()
    }
    assert len(attempt_client.list_submissions()) == 1


def test_parallel_starts_of_one_student_share_an_attempt(attempt_client):
    responses = run_in_parallel(*[attempt_client.start] * 8)

    assert len({response.json["startedAt"] for response in responses}) == 1


def test_parallel_first_attempts_all_start(clients):
    responses = run_in_parallel(*[client.start for client in clients])

    assert [response.status_code for response in responses] == [201] * len(clients)


def test_submission_does_not_wait_for_another_students_lock(attempt_client, course_test):
    attempt_client.start()
    # PostgreSQL ends this session, and so fails the test, if the request waits for its lock.
    db.session.execute(text("SET LOCAL idle_in_transaction_session_timeout = '20s'"))
    shared_lock = select(CourseTest.id).filter_by(id=course_test.id).with_for_update(read=True)
    db.session.execute(shared_lock)

    response = attempt_client.submit([0, 2])

    db.session.commit()
    assert response.status_code == 201


def test_close_racing_submissions_leaves_one_submission_each(clients, teacher_client, course_test):
    for client in clients:
        client.start()

    run_in_parallel(
        *[partial(client.submit, [0, 2]) for client in clients],
        lambda: teacher_client.post(f"/tests/{course_test.id}/close"),
    )

    assert [len(client.list_submissions()) for client in clients] == [1] * len(clients)


@pytest.mark.parametrize("repetition", range(10))
def test_edit_racing_the_first_attempt_never_changes_its_questions(
    attempt_client, teacher_client, course_test, repetition
):
    url = f"/tests/{course_test.id}"
    edit = {"title": "Edit", "questions": [{"text": "?", "options": ["a", "b"], "correct": [1]}]}

    attempt, _ = run_in_parallel(attempt_client.start, lambda: teacher_client.put(url, json=edit))

    stored_question = teacher_client.get(url).json["questions"][0]
    received_question = attempt.json["questions"][0]
    assert received_question.items() <= stored_question.items()
