from decimal import Decimal
from uuid import uuid4

import pytest

from darsxona.course_tests.models import CourseTestStatus
from darsxona.courses.models import CourseStatus
from darsxona.enrollments.models import EnrollmentState
from tests.clients import connect_socket, get_received_payloads
from tests.factories import build_question, create_course_test, create_student, save_row
from tests.submissions.attempt_client import AttemptClient


def test_attempt_omits_the_correct_options(attempt_client):
    question = attempt_client.start().json["questions"][0]

    assert set(question) == {"id", "position", "text", "options", "multi", "points"}


def test_first_attempt_locks_the_test(attempt_client, teacher_client, course_test):
    attempt_client.start()

    assert teacher_client.get(f"/tests/{course_test.id}").json["isLocked"] is True


def test_submission_without_a_start_locks_the_test(attempt_client, teacher_client, course_test):
    attempt_client.submit([0])

    assert teacher_client.get(f"/tests/{course_test.id}").json["isLocked"] is True


def test_rejected_submission_does_not_lock_the_test(attempt_client, teacher_client, course_test):
    attempt_client.submit([7])

    assert teacher_client.get(f"/tests/{course_test.id}").json["isLocked"] is False


def test_second_start_returns_the_saved_answers(attempt_client):
    attempt_client.start()
    attempt_client.save([2, 0])

    assert list(attempt_client.start().json["answers"].values()) == [[0, 2]]


def test_saving_requires_a_started_attempt(attempt_client):
    assert attempt_client.save([0]).json["code"] == "attempt_not_started"


def test_final_score_defaults_to_the_auto_score(attempt_client):
    submission = attempt_client.submit([2, 0]).json

    assert (submission["autoScore"], submission["finalScore"]) == (2, 2)


def test_fifty_answers_of_sixteen_hundredths_score_exactly_eight(course, student):
    questions = [build_question(points=Decimal("0.16")) for _ in range(50)]
    client = AttemptClient(student, create_course_test(course, questions))

    assert client.submit(*[[0, 2]] * 50).json["autoScore"] == 8


def test_submission_without_answers_uses_the_saved_ones(attempt_client):
    attempt_client.start()
    attempt_client.save([0, 2])

    response = attempt_client.http.post(f"{attempt_client.url}/submission", json={})

    assert response.json["autoScore"] == 2


def test_retried_submission_returns_the_same_row(attempt_client):
    first_response = attempt_client.submit([0, 2])

    assert attempt_client.submit([2, 0]).json == first_response.json


def test_retry_succeeds_after_close(attempt_client, teacher_client, course_test):
    first_response = attempt_client.submit([0, 2])
    teacher_client.post(f"/tests/{course_test.id}/close")

    assert attempt_client.submit([0, 2]).json == first_response.json


def test_second_submission_with_other_answers_is_refused(attempt_client):
    attempt_client.submit([0])

    assert attempt_client.submit([0, 2]).json["code"] == "already_submitted"
    assert [item["autoScore"] for item in attempt_client.list_submissions()] == [0]


def test_submitted_test_cannot_be_started_again(attempt_client):
    attempt_client.submit([0])

    assert attempt_client.start().json["code"] == "already_submitted"


@pytest.mark.parametrize("method_name", ["save", "submit"])
@pytest.mark.parametrize("index", [-1, 3, 2**70, "0", True, 0.5])
def test_invalid_option_index_is_a_422(attempt_client, method_name, index):
    attempt_client.start()

    assert getattr(attempt_client, method_name)([index]).status_code == 422


def test_unknown_question_is_a_422_that_names_it(attempt_client):
    question_id = str(uuid4())

    response = attempt_client.http.post(
        f"{attempt_client.url}/submission", json={"answers": {question_id: [0]}}
    )

    assert response.status_code == 422
    assert response.json["fields"] == {f"answers.{question_id}": "unknown_question"}


def test_rejected_submission_keeps_the_attempt(attempt_client):
    attempt_client.start()
    attempt_client.save([1])
    attempt_client.submit([7])

    assert list(attempt_client.start().json["answers"].values()) == [[1]]


@pytest.mark.parametrize("method_name", ["start", "save", "submit"])
def test_draft_is_not_found(course, student, method_name):
    client = AttemptClient(student, create_course_test(course, status=CourseTestStatus.DRAFT))

    assert getattr(client, method_name)().status_code == 404


@pytest.mark.parametrize("method_name", ["start", "save", "submit"])
def test_removed_student_gets_404(course, course_test, method_name):
    client = AttemptClient(create_student(course, EnrollmentState.REMOVED), course_test)

    assert getattr(client, method_name)().status_code == 404


@pytest.mark.parametrize("method_name", ["start", "save", "submit"])
def test_archived_course_is_read_only(attempt_client, course, method_name):
    attempt_client.start()
    course.status = CourseStatus.ARCHIVED
    save_row(course)

    assert getattr(attempt_client, method_name)().json["code"] == "course_archived"


def test_submission_reaches_the_teachers_socket_once(attempt_client, teacher):
    socket = connect_socket(teacher)

    submission = attempt_client.submit([0]).json
    attempt_client.submit([0])

    payloads = get_received_payloads(socket, "submission:new")
    assert [payload["id"] for payload in payloads] == [submission["id"]]


def test_submission_notifies_the_teacher(attempt_client, teacher_client):
    attempt_client.submit([0])

    notifications = teacher_client.get("/notifications").json["items"]
    assert [notification["type"] for notification in notifications] == ["submission"]
