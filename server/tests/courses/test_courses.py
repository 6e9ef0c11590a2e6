from uuid import uuid4

from darsxona.enrollments.models import EnrollmentState
from tests.clients import create_client
from tests.factories import (
    create_course,
    create_course_test,
    create_lesson,
    create_student,
    create_submission,
    create_teacher,
)

COURSE_BODY = {"title": "Geometriya", "audience": "group"}


def test_new_course_is_active(teacher_client):
    assert teacher_client.post("/courses", json=COURSE_BODY).json["status"] == "active"


def test_incomplete_profile_cannot_create_course(app):
    response = create_client(create_teacher(specialty="")).post("/courses", json=COURSE_BODY)

    assert (response.status_code, response.json["code"]) == (409, "profile_incomplete")


def test_retried_creation_adds_one_course(teacher_client):
    body = {**COURSE_BODY, "id": str(uuid4())}
    teacher_client.post("/courses", json=body)
    teacher_client.post("/courses", json=body)

    assert len(teacher_client.get("/courses").json["items"]) == 1


def test_title_length_ignores_outer_spaces(teacher_client):
    response = teacher_client.post("/courses", json={**COURSE_BODY, "title": " ab "})

    assert response.json["fields"] == {"title": "string_too_short"}


def test_course_of_another_teacher_is_not_found(course):
    assert create_client(create_teacher()).get(f"/courses/{course.id}").status_code == 404


def test_counts_exclude_removed_students(teacher_client, course, student):
    course_test = create_course_test(course)
    create_submission(course_test, student)
    create_submission(course_test, create_student(course, EnrollmentState.REMOVED))
    create_lesson(course)

    [item] = teacher_client.get("/courses").json["items"]

    assert (item["studentCount"], item["lessonCount"], item["pendingReviewCount"]) == (1, 1, 1)


def test_deleted_course_leaves_the_list(teacher_client, course):
    teacher_client.delete(f"/courses/{course.id}")

    assert teacher_client.get("/courses").json["items"] == []


def test_cursor_continues_after_last_item(teacher_client, teacher):
    for title in ["First", "Second", "Third"]:
        create_course(teacher, title=title)
    cursor = teacher_client.get("/courses?limit=2").json["nextCursor"]

    page = teacher_client.get("/courses", query_string={"cursor": cursor}).json

    assert ([item["title"] for item in page["items"]], page["nextCursor"]) == (["First"], None)


def test_malformed_cursor_is_refused(teacher_client):
    assert teacher_client.get("/courses?cursor=abc").json["fields"] == {"cursor": "invalid"}


def test_retried_creation_keeps_values_edited_in_between(teacher_client):
    body = {**COURSE_BODY, "id": str(uuid4())}
    teacher_client.post("/courses", json=body)

    response = teacher_client.post("/courses", json={**body, "title": "Stereometriya"})

    assert response.json["title"] == "Stereometriya"


def test_creation_cannot_overwrite_course_of_another_teacher(course):
    body = {**COURSE_BODY, "id": str(course.id)}

    assert create_client(create_teacher()).post("/courses", json=body).status_code == 404


def test_list_query_count_is_constant(teacher_client, teacher, course, count_queries):
    expected = count_queries(lambda: teacher_client.get("/courses"))
    create_lesson(create_course(teacher))

    assert count_queries(lambda: teacher_client.get("/courses")) == expected
