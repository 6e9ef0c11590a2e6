from datetime import timedelta

import pytest

from darsxona.clock import get_current_time
from darsxona.course_tests.models import CourseTestStatus
from darsxona.courses.models import CourseStatus
from tests.factories import create_course_test, create_student, create_submission, save_row


@pytest.fixture
def list_tests(student_client, course):
    return lambda: student_client.get(f"/student/courses/{course.id}/tests").json["items"]


@pytest.fixture
def get_questions(student_client):
    return lambda submission: student_client.get(f"/student/submissions/{submission.id}").json[
        "questions"
    ]


def test_list_omits_drafts(list_tests, course, course_test):
    create_course_test(course, status=CourseTestStatus.DRAFT)

    assert [item["id"] for item in list_tests()] == [str(course_test.id)]


def test_list_marks_an_open_attempt(list_tests, attempt_client):
    attempt_client.start()

    assert list_tests()[0]["hasOpenAttempt"] is True


def test_list_embeds_only_the_students_own_submission(list_tests, course, course_test, student):
    create_submission(course_test, create_student(course), 1)
    create_submission(course_test, student, 2)

    assert [item["submission"]["finalScore"] for item in list_tests()] == [2]


def test_archived_course_stays_readable(list_tests, course, course_test):
    course.status = CourseStatus.ARCHIVED
    save_row(course)

    assert len(list_tests()) == 1


def test_student_receives_score_grade_and_comment(attempt_client, teacher_client):
    review = {"finalScore": 1.5, "grade": 4, "comment": "Ishoralarni tekshir"}
    submission_id = attempt_client.submit([0]).json["id"]
    teacher_client.put(f"/submissions/{submission_id}/review", json=review)

    assert review.items() <= attempt_client.list_submissions()[0].items()


def test_correct_options_are_withheld_while_the_test_is_open(get_questions, course_test, student):
    assert get_questions(create_submission(course_test, student)) is None


def test_correct_options_are_withheld_during_the_grace_period(get_questions, course, student):
    course_test = create_course_test(course, closes_at=get_current_time() - timedelta(seconds=5))

    assert get_questions(create_submission(course_test, student)) is None


def test_correct_options_are_disclosed_after_close(get_questions, course, student):
    course_test = create_course_test(course, status=CourseTestStatus.CLOSED)

    assert get_questions(create_submission(course_test, student))[0]["correct"] == [0, 2]


def test_classmates_submission_is_not_found(student_client, course, course_test):
    submission = create_submission(course_test, create_student(course))

    assert student_client.get(f"/student/submissions/{submission.id}").status_code == 404


@pytest.mark.parametrize("path", ["/student/courses/{course_id}/tests", "/student/submissions"])
def test_query_count_does_not_grow_with_rows(student_client, course, student, count_queries, path):
    url = path.format(course_id=course.id)
    initial_count = count_queries(lambda: student_client.get(url))
    for _ in range(3):
        create_submission(create_course_test(course), student)

    assert count_queries(lambda: student_client.get(url)) == initial_count
