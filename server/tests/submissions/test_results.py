import pytest

from darsxona.enrollments.models import EnrollmentState
from tests.clients import create_client
from tests.factories import create_student, create_submission, create_teacher
from tests.submissions.attempt_client import AttemptClient

TEST_ROUTES = ["results", "submissions", "question-stats"]


@pytest.fixture
def get_route(teacher_client, course_test):
    return lambda route: teacher_client.get(f"/tests/{course_test.id}/{route}").json


def test_average_uses_final_scores(get_route, course, course_test, student):
    create_submission(course_test, student, 0, final_score=1)
    create_submission(course_test, create_student(course), 2)

    assert get_route("results")["averageScore"] == 1.5


def test_average_is_null_without_submissions(get_route):
    assert get_route("results")["averageScore"] is None


def test_results_count_submitted_of_enrolled(get_route, course, course_test, student):
    create_submission(course_test, create_student(course))

    results = get_route("results")

    assert (results["test"]["submissionCount"], results["studentCount"]) == (1, 2)


def test_missing_students_show_an_open_attempt(get_route, course, course_test, attempt_client):
    attempt_client.start()
    create_student(course, full_name="Aziza Rahimova")
    create_submission(course_test, create_student(course, full_name="Bekzod Aliyev"))

    students = get_route("results")["missingStudents"]

    assert [(student["fullName"], student["hasOpenAttempt"]) for student in students] == [
        ("Aziza Rahimova", False),
        ("Madina Yusupova", True),
    ]


def test_removed_students_submission_is_listed_as_such(get_route, course, course_test):
    create_submission(course_test, create_student(course, EnrollmentState.REMOVED))

    assert [item["isStudentRemoved"] for item in get_route("submissions")["items"]] == [True]


def test_removed_students_submission_is_not_counted(get_route, course, course_test):
    create_submission(course_test, create_student(course, EnrollmentState.REMOVED))

    assert get_route("results")["averageScore"] is None
    assert get_route("question-stats")["submissionCount"] == 0


def test_question_stats_count_correct_answers_and_picks(get_route, course, course_test):
    for selected in ([0, 2], [2, 0], [0], [1], []):
        AttemptClient(create_student(course), course_test).submit(selected)

    stats = get_route("question-stats")["items"][0]

    assert (stats["correctCount"], stats["pickCounts"]) == (2, [3, 1, 2])


@pytest.mark.parametrize(
    ("selected", "expected_score"), [([0], 0), ([0, 1, 2], 0), ([], 0), ([2, 0], 2)]
)
def test_question_score_agrees_with_the_auto_score(
    attempt_client, teacher_client, selected, expected_score
):
    submission_id = attempt_client.submit(selected).json["id"]

    submission = teacher_client.get(f"/submissions/{submission_id}").json

    assert submission["autoScore"] == submission["questions"][0]["score"] == expected_score


@pytest.mark.parametrize("route", TEST_ROUTES)
def test_another_teachers_test_is_not_found(course_test, route):
    response = create_client(create_teacher()).get(f"/tests/{course_test.id}/{route}")

    assert response.status_code == 404


def test_another_teachers_submission_is_not_found(course_test, student):
    submission = create_submission(course_test, student)

    assert create_client(create_teacher()).get(f"/submissions/{submission.id}").status_code == 404


@pytest.mark.parametrize("route", TEST_ROUTES)
def test_query_count_does_not_grow_with_rows(get_route, course, course_test, count_queries, route):
    initial_count = count_queries(lambda: get_route(route))
    for _ in range(3):
        create_submission(course_test, create_student(course))
        create_student(course)

    assert count_queries(lambda: get_route(route)) == initial_count
