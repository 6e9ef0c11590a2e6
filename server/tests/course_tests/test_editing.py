from datetime import UTC, datetime
from uuid import uuid4

import pytest

from darsxona.clock import get_current_time
from tests.clients import create_client
from tests.factories import (
    create_course,
    create_course_test,
    create_student,
    create_submission,
    create_teacher,
)

QUESTION = {"text": "2 + 2", "options": ["3", "4"], "correct": [1]}


@pytest.fixture
def post_test(teacher_client, course):
    return lambda **values: teacher_client.post(
        f"/courses/{course.id}/tests", json={"title": "Nazorat", "questions": [QUESTION]} | values
    )


@pytest.fixture
def locked_test(course):
    return create_course_test(course, locked_at=get_current_time())


def test_unfinished_draft_is_saved(post_test):
    response = post_test(questions=[{"text": "", "options": ["", ""]}])

    assert (response.status_code, response.json["status"]) == (201, "draft")


def test_retried_creation_adds_the_questions_once(post_test):
    test_id = str(uuid4())
    post_test(id=test_id)

    assert post_test(id=test_id).json["questionCount"] == 1


def test_creation_with_a_foreign_id_discloses_nothing(post_test, course):
    foreign_course = create_course(create_teacher())

    assert post_test(id=str(create_course_test(foreign_course).id)).status_code == 404


def test_points_accept_a_decimal_comma(post_test):
    assert post_test(questions=[QUESTION | {"points": "7,5"}]).json["maxScore"] == 7.5


def test_fifty_questions_at_0_16_points_total_exactly_8(post_test):
    assert post_test(questions=[QUESTION | {"points": 0.16}] * 50).json["maxScore"] == 8


def test_several_correct_options_imply_multi(post_test):
    response = post_test(questions=[QUESTION | {"correct": [1, 0, 1]}])

    question = response.json["questions"][0]
    assert (question["correct"], question["multi"]) == ([0, 1], True)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("options", ["1"]),
        ("options", list("123456789")),
        ("correct", [2]),
        ("correct", [-1]),
        ("points", 0),
        ("points", 1001),
        ("points", 0.125),
        ("text", "a\x00"),
    ],
)
def test_invalid_question_field_is_named(post_test, field_name, value):
    response = post_test(questions=[QUESTION | {field_name: value}])

    assert list(response.json["fields"]) == [f"questions.0.{field_name}"]


def test_thousand_long_questions_are_saved_in_order(post_test):
    texts = [f"{index} {'я' * 600}" for index in range(1000)]

    response = post_test(questions=[QUESTION | {"text": text} for text in texts])

    assert [question["text"] for question in response.json["questions"]] == texts


def test_more_than_a_thousand_questions_are_refused(post_test):
    assert post_test(questions=[QUESTION] * 1001).json["fields"] == {"questions": "too_long"}


def test_closing_time_must_follow_opening_time(post_test):
    response = post_test(opensAt="2030-01-14T16:00:00+05:00", closesAt="2030-01-14T11:00:00Z")

    assert response.json["fields"] == {"closesAt": "not_after_opens_at"}


def test_closing_time_is_compared_with_the_stored_opening_time(teacher_client, course):
    course_test = create_course_test(course, opens_at=datetime(2030, 1, 14, tzinfo=UTC))

    response = teacher_client.put(
        f"/tests/{course_test.id}", json={"title": "A", "closesAt": "2030-01-13T00:00:00Z"}
    )

    assert response.json["fields"] == {"closesAt": "not_after_opens_at"}


def test_tashkent_closing_time_is_stored_in_utc(post_test):
    response = post_test(closesAt="2030-01-14T16:00:00+05:00")

    assert response.json["closesAt"] == "2030-01-14T11:00:00Z"


def test_update_without_questions_keeps_them(teacher_client, course):
    response = teacher_client.put(f"/tests/{create_course_test(course).id}", json={"title": "B"})

    assert (response.json["title"], response.json["questionCount"]) == ("B", 1)


def test_unchanged_questions_keep_their_ids(teacher_client, post_test):
    created = post_test().json

    response = teacher_client.put(f"/tests/{created['id']}", json=created)

    assert response.json["questions"] == created["questions"]


def test_changed_question_gets_a_new_id(teacher_client, post_test):
    created = post_test().json
    body = {"title": "A", "questions": [QUESTION | {"options": ["4", "3"]}]}

    response = teacher_client.put(f"/tests/{created['id']}", json=body)

    assert response.json["questions"][0]["id"] != created["questions"][0]["id"]


def test_published_test_refuses_an_edit_that_makes_it_incomplete(teacher_client, course):
    url = f"/tests/{create_course_test(course).id}"
    expected = teacher_client.get(url).json

    response = teacher_client.put(url, json={"title": "B", "questions": []})

    assert (response.json["code"], teacher_client.get(url).json) == ("test_incomplete", expected)


def test_locked_test_refuses_an_edit(teacher_client, locked_test):
    response = teacher_client.put(f"/tests/{locked_test.id}", json={"title": "B"})

    assert (response.status_code, response.json["code"]) == (409, "test_locked")


def test_locked_test_refuses_deletion(teacher_client, locked_test):
    assert teacher_client.delete(f"/tests/{locked_test.id}").status_code == 409


def test_deleted_test_is_not_found(teacher_client, course):
    url = f"/tests/{create_course_test(course).id}"
    teacher_client.delete(url)

    assert teacher_client.get(url).status_code == 404


def test_duplicate_carries_the_edits(teacher_client, course):
    url = f"/tests/{create_course_test(course).id}"
    teacher_client.put(url, json={"title": "B", "timeLimitMin": 5, "questions": [QUESTION]})

    copy = teacher_client.post(f"{url}/duplicate").json

    assert (copy["title"], copy["timeLimitMin"], copy["questions"][0]["text"]) == ("B", 5, "2 + 2")


def test_duplicate_is_an_unlocked_draft_without_submissions(teacher_client, course, locked_test):
    create_submission(locked_test, create_student(course))

    copy = teacher_client.post(f"/tests/{locked_test.id}/duplicate").json

    assert (copy["status"], copy["isLocked"], copy["submissionCount"]) == ("draft", False, 0)


def test_duplicate_is_created_in_the_requested_course(teacher_client, course, locked_test):
    course_id = str(create_course(course.teacher).id)

    copy = teacher_client.post(f"/tests/{locked_test.id}/duplicate?courseId={course_id}").json

    assert copy["courseId"] == course_id


def test_retried_duplication_adds_one_copy(teacher_client, course, locked_test):
    url = f"/tests/{locked_test.id}/duplicate?copyId={uuid4()}&title=Nusxa"
    teacher_client.post(url)
    teacher_client.post(url)

    items = teacher_client.get(f"/courses/{course.id}/tests").json["items"]
    assert [item["title"] for item in items] == ["Nusxa", locked_test.title]


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("PUT", ""),
        ("DELETE", ""),
        ("POST", "/publish"),
        ("POST", "/close"),
        ("POST", "/duplicate"),
    ],
)
def test_another_teachers_test_is_not_found(course, method, suffix):
    url = f"/tests/{create_course_test(course).id}{suffix}"

    response = create_client(create_teacher()).open(url, method=method, json={"title": "A"})

    assert response.status_code == 404


def test_student_cannot_read_the_teachers_view(student_client, course):
    assert student_client.get(f"/tests/{create_course_test(course).id}").status_code == 403
