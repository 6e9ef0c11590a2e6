from datetime import timedelta

import pytest

from darsxona.clock import get_current_time
from darsxona.course_tests.models import CourseTestStatus
from darsxona.enrollments.models import EnrollmentState
from darsxona.submissions.models import SubmissionState
from tests.factories import build_question, create_course_test, create_student, create_submission


def create_draft(course, questions=None):
    return create_course_test(course, questions, status=CourseTestStatus.DRAFT)


def test_published_draft_is_open(teacher_client, course):
    response = teacher_client.post(f"/tests/{create_draft(course).id}/publish")

    assert (response.json["status"], response.json["phase"]) == ("published", "open")


def test_publishing_needs_a_question(teacher_client, course):
    response = teacher_client.post(f"/tests/{create_draft(course, []).id}/publish")

    assert (response.status_code, response.json["fields"]) == (422, {"questions": "no_questions"})


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("text", "", "empty_text"),
        ("options", ["1", "", "3"], "empty_option"),
        ("correct", [], "no_correct_option"),
    ],
)
def test_publishing_names_the_faulty_question(
    teacher_client, course, field_name, value, expected_code
):
    draft = create_draft(course, [build_question(), build_question(**{field_name: value})])

    response = teacher_client.post(f"/tests/{draft.id}/publish")

    assert response.json["fields"] == {f"questions.1.{field_name}": expected_code}


def test_retried_publishing_succeeds_after_the_first_attempt(teacher_client, course):
    course_test = create_course_test(course, locked_at=get_current_time())

    assert teacher_client.post(f"/tests/{course_test.id}/publish").status_code == 200


def test_closed_test_without_attempts_can_be_reopened(teacher_client, course):
    course_test = create_course_test(course, status=CourseTestStatus.CLOSED)

    assert teacher_client.post(f"/tests/{course_test.id}/publish").json["phase"] == "open"


def test_closed_locked_test_cannot_be_reopened(teacher_client, course):
    course_test = create_course_test(
        course, status=CourseTestStatus.CLOSED, locked_at=get_current_time()
    )

    assert teacher_client.post(f"/tests/{course_test.id}/publish").json["code"] == "test_locked"


def test_locked_test_can_be_closed(teacher_client, course):
    course_test = create_course_test(course, locked_at=get_current_time())

    assert teacher_client.post(f"/tests/{course_test.id}/close").json["status"] == "closed"


def test_draft_cannot_be_closed(teacher_client, course):
    assert teacher_client.post(f"/tests/{create_draft(course).id}/close").status_code == 409


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_phase"),
    [(9, "scheduled"), (10, "open"), (19, "open"), (20, "closed")],
)
def test_phase_follows_the_dates(
    advance_time, teacher_client, course, elapsed_minutes, expected_phase
):
    now = get_current_time()
    course_test = create_course_test(
        course, opens_at=now + timedelta(minutes=10), closes_at=now + timedelta(minutes=20)
    )

    advance_time(minutes=elapsed_minutes)

    assert teacher_client.get(f"/tests/{course_test.id}").json["phase"] == expected_phase


def test_list_counts_the_submissions_of_active_students(teacher_client, course):
    course_test = create_course_test(course)
    create_submission(course_test, create_student(course))
    create_submission(course_test, create_student(course), state=SubmissionState.REVIEWED)
    create_submission(course_test, create_student(course, EnrollmentState.REMOVED))

    [item] = teacher_client.get(f"/courses/{course.id}/tests").json["items"]

    assert (item["submissionCount"], item["pendingReviewCount"]) == (2, 1)


def test_list_query_count_is_independent_of_the_test_count(teacher_client, course, count_queries):
    url = f"/courses/{course.id}/tests"
    create_course_test(course)
    expected = count_queries(lambda: teacher_client.get(url))
    for _ in range(5):
        create_course_test(course)

    assert count_queries(lambda: teacher_client.get(url)) == expected
