from decimal import Decimal

import pytest

from darsxona.course_tests.models import CourseTestStatus
from darsxona.enrollments.models import EnrollmentState
from tests.clients import create_client
from tests.factories import (
    create_course,
    create_course_test,
    create_student,
    create_submission,
    create_teacher,
)


@pytest.fixture
def get_rows(teacher_client, course):
    return lambda: teacher_client.get(f"/courses/{course.id}/rating").json["items"]


def test_total_is_the_sum_of_final_scores(get_rows, course, student):
    create_submission(create_course_test(course), student, 7, final_score=Decimal("9.5"))
    create_submission(create_course_test(course), student, 3)

    assert get_rows()[0]["totalPoints"] == 12.5


def test_total_excludes_other_courses(get_rows, teacher, student):
    create_submission(create_course_test(create_course(teacher)), student, 7)

    assert get_rows()[0]["totalPoints"] == 0


def test_ties_share_a_rank_and_skip_the_next(get_rows, course):
    course_test = create_course_test(course)
    for score in (5, 9, 7, 7):
        create_submission(course_test, create_student(course), score)

    assert [row["rank"] for row in get_rows()] == [1, 2, 2, 4]


def test_decimal_totals_tie_exactly(get_rows, course, student):
    first_test, second_test = create_course_test(course), create_course_test(course)
    create_submission(first_test, student, "0.1")
    create_submission(second_test, student, "0.2")
    create_submission(first_test, create_student(course), "0.3")

    assert [(row["totalPoints"], row["rank"]) for row in get_rows()] == [(0.3, 1), (0.3, 1)]


def test_average_grade_ignores_missing_grades(get_rows, course, student):
    for grade in (5, None, 4):
        create_submission(create_course_test(course), student, grade=grade)

    assert get_rows()[0]["averageGrade"] == 4.5


def test_student_without_submissions_has_total_zero_and_no_average(get_rows, student):
    assert get_rows() == [
        {
            "student": {"id": str(student.id), "fullName": student.full_name, "avatarUrl": None},
            "totalPoints": 0,
            "averageGrade": None,
            "rank": 1,
        }
    ]


def test_removed_student_is_not_ranked(get_rows, course, student):
    removed_student = create_student(course, EnrollmentState.REMOVED)
    create_submission(create_course_test(course), removed_student, 9)

    assert [(row["student"]["id"], row["rank"]) for row in get_rows()] == [(str(student.id), 1)]


def test_distribution_counts_students_by_total(teacher_client, course, student):
    create_submission(create_course_test(course), student, 96)

    distribution = teacher_client.get(f"/courses/{course.id}/rating").json["distribution"]

    assert distribution[-1] == {"minPoints": 80, "maxPoints": 100, "studentCount": 1}


@pytest.mark.parametrize("path", ["rating", "rating.xlsx", "students/{student_id}/results"])
def test_another_teacher_gets_404(course, student, path):
    url = f"/courses/{course.id}/{path.format(student_id=student.id)}"

    assert create_client(create_teacher()).get(url).status_code == 404


@pytest.mark.parametrize("path", ["rating", "rating.xlsx", "students/{student_id}/results"])
def test_query_count_does_not_grow_with_rows(teacher_client, course, student, count_queries, path):
    url = f"/courses/{course.id}/{path.format(student_id=student.id)}"
    initial_count = count_queries(lambda: teacher_client.get(url))
    for _ in range(3):
        course_test = create_course_test(course)
        create_submission(course_test, student)
        create_submission(course_test, create_student(course))

    assert count_queries(lambda: teacher_client.get(url)) == initial_count


def test_student_results_list_taken_and_missed_tests(teacher_client, course, student):
    create_submission(create_course_test(course, title="Taken"), student, 2, grade=5)
    create_course_test(course, title="Missed")
    create_course_test(course, title="Draft", status=CourseTestStatus.DRAFT)

    items = teacher_client.get(f"/courses/{course.id}/students/{student.id}/results").json["items"]

    assert [(item["title"], (item["submission"] or {}).get("grade")) for item in items] == [
        ("Taken", 5),
        ("Missed", None),
    ]


def test_student_results_include_the_rank(teacher_client, course, student):
    create_submission(create_course_test(course), create_student(course))

    results = teacher_client.get(f"/courses/{course.id}/students/{student.id}/results").json

    assert (results["rank"], results["studentCount"]) == (2, 2)


def test_results_of_an_unrelated_student_are_not_found(teacher_client, course):
    response = teacher_client.get(f"/courses/{course.id}/students/{create_student().id}/results")

    assert response.status_code == 404
