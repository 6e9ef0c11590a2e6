from datetime import datetime, timedelta

import pytest
import time_machine

from darsxona.clock import get_current_time
from darsxona.submissions.tasks import sweep_expired_attempts
from tests.clients import connect_socket, get_received_payloads
from tests.factories import build_question, create_course_test
from tests.submissions.attempt_client import AttemptClient

CORRECT = [0, 2]


@pytest.fixture
def create_attempt_client(course, student, advance_time):
    def create(**values):
        questions = [build_question() for _ in range(5)]
        return AttemptClient(student, create_course_test(course, questions, **values))

    return create


@pytest.fixture
def timed_client(create_attempt_client):
    """A started 10-minute attempt with 3 of 5 correct answers saved, worth 6 points."""
    client = create_attempt_client(time_limit_min=10)
    client.start()
    client.save(*[CORRECT] * 3)
    return client


def list_scores(client):
    return [submission["autoScore"] for submission in client.list_submissions()]


@pytest.mark.parametrize("method_name", ["start", "submit"])
def test_scheduled_test_is_refused(create_attempt_client, method_name):
    client = create_attempt_client(opens_at=get_current_time() + timedelta(seconds=1))

    assert getattr(client, method_name)().json["code"] == "test_not_open"


@pytest.mark.parametrize("method_name", ["start", "submit"])
def test_new_attempt_gets_no_grace_period(create_attempt_client, method_name):
    client = create_attempt_client(closes_at=get_current_time())

    assert getattr(client, method_name)().json["code"] == "test_closed"


@pytest.mark.parametrize(("utc_time", "expected_status"), [("10:59:59", 201), ("11:00:00", 409)])
def test_closing_at_16_in_tashkent_takes_effect_at_11_utc(
    course, student, utc_time, expected_status
):
    closes_at = datetime.fromisoformat("2030-01-14T16:00:00+05:00")
    with time_machine.travel(datetime.fromisoformat(f"2030-01-14T{utc_time}Z"), tick=False):
        client = AttemptClient(student, create_course_test(course, closes_at=closes_at))

        assert client.start().status_code == expected_status


def test_deadline_is_capped_by_the_closing_time(create_attempt_client):
    closes_at = get_current_time() + timedelta(minutes=3)
    client = create_attempt_client(time_limit_min=10, closes_at=closes_at)

    assert datetime.fromisoformat(client.start().json["deadlineAt"]) == closes_at


def test_resuming_keeps_the_deadline(timed_client, advance_time):
    deadline_at = timed_client.start().json["deadlineAt"]
    advance_time(minutes=5)

    assert timed_client.start().json["deadlineAt"] == deadline_at


def test_submission_within_the_grace_period_is_scored(timed_client, advance_time):
    advance_time(minutes=10, seconds=60)

    assert timed_client.submit(*[CORRECT] * 5).json["autoScore"] == 10


def test_grace_period_applies_to_the_closing_time(create_attempt_client, advance_time):
    client = create_attempt_client(closes_at=get_current_time() + timedelta(minutes=3))
    client.start()
    advance_time(minutes=3, seconds=59)

    assert client.submit(CORRECT).json["autoScore"] == 2


@pytest.mark.parametrize("method_name", ["save", "submit"])
def test_late_answers_are_refused_and_saved_ones_scored(timed_client, advance_time, method_name):
    advance_time(minutes=10, seconds=61)

    response = getattr(timed_client, method_name)(*[CORRECT] * 5)

    assert response.json["code"] == "attempt_expired"
    assert list_scores(timed_client) == [6]


def test_sweep_scores_the_three_saved_answers(timed_client, advance_time):
    advance_time(minutes=10, seconds=61)

    sweep_expired_attempts()

    assert list_scores(timed_client) == [6]


def test_sweep_skips_an_attempt_in_its_grace_period(timed_client, advance_time):
    advance_time(minutes=10, seconds=60)

    sweep_expired_attempts()

    assert list_scores(timed_client) == []


def test_expired_attempt_is_dated_at_its_deadline(timed_client, advance_time):
    deadline_at = timed_client.start().json["deadlineAt"]
    advance_time(hours=3)

    sweep_expired_attempts()

    assert timed_client.list_submissions()[0]["submittedAt"] == deadline_at


def test_repeated_sweep_announces_a_submission_once(timed_client, teacher, advance_time):
    socket = connect_socket(teacher)
    advance_time(hours=1)

    sweep_expired_attempts()
    sweep_expired_attempts()

    assert len(get_received_payloads(socket, "submission:new")) == 1


def test_close_scores_the_saved_answers(attempt_client, teacher_client, course_test):
    attempt_client.start()
    attempt_client.save(CORRECT)

    teacher_client.post(f"/tests/{course_test.id}/close")

    assert list_scores(attempt_client) == [2]
