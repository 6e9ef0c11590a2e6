import pytest

from darsxona.enrollments.models import EnrollmentState
from darsxona.extensions import db
from darsxona.submissions.models import Submission
from tests.clients import create_client
from tests.factories import (
    create_course,
    create_course_test,
    create_student,
    create_submission,
    create_teacher,
)


def list_students(client, course, **query):
    return client.get(f"/courses/{course.id}/students", query_string=query).json["items"]


def test_list_has_only_the_students_of_the_course(teacher_client, teacher, course, student):
    create_student(create_course(teacher))

    [item] = list_students(teacher_client, course)

    assert item["student"] == {
        "id": str(student.id),
        "fullName": student.full_name,
        "avatarUrl": None,
    }


def test_state_filters_the_list(teacher_client, course, student):
    create_student(course, EnrollmentState.REMOVED)

    [item] = list_students(teacher_client, course, state="active")

    assert item["studentId"] == str(student.id)


def test_cursor_continues_by_name(teacher_client, course):
    for name in ["Sardor", "Aziza", "Madina"]:
        create_student(course, full_name=name)
    cursor = teacher_client.get(f"/courses/{course.id}/students?limit=2").json["nextCursor"]

    [item] = list_students(teacher_client, course, cursor=cursor)

    assert item["student"]["fullName"] == "Sardor"


def test_removal_sets_the_state(teacher_client, course, student):
    teacher_client.delete(f"/courses/{course.id}/students/{student.id}")

    assert list_students(teacher_client, course)[0]["state"] == "removed"


def test_removal_keeps_submissions(teacher_client, course, student):
    create_submission(create_course_test(course), student)

    teacher_client.delete(f"/courses/{course.id}/students/{student.id}")

    assert db.session.query(Submission).count() == 1


def test_restoration_makes_the_student_active(teacher_client, course):
    student = create_student(course, EnrollmentState.REMOVED)

    teacher_client.post(f"/courses/{course.id}/students/{student.id}/restore")

    assert list_students(teacher_client, course)[0]["state"] == "active"


def test_restoration_cannot_enroll_an_unrelated_student(teacher_client, course):
    url = f"/courses/{course.id}/students/{create_student().id}/restore"

    assert teacher_client.post(url).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "students"),
        ("DELETE", "students/{student_id}"),
        ("POST", "students/{student_id}/restore"),
        ("POST", "invite-code"),
        ("GET", "invited-contacts"),
    ],
)
def test_course_of_another_teacher_is_not_found(course, student, method, path):
    url = f"/courses/{course.id}/{path.format(student_id=student.id)}"

    assert create_client(create_teacher()).open(url, method=method).status_code == 404


def test_query_count_does_not_grow_with_students(teacher_client, course, student, count_queries):
    expected_count = count_queries(lambda: list_students(teacher_client, course))
    for _ in range(5):
        create_student(course)

    assert count_queries(lambda: list_students(teacher_client, course)) == expected_count
