from uuid import uuid4

import pytest

from tests.clients import create_client, run_in_parallel
from tests.factories import create_lesson, create_teacher


@pytest.fixture
def lesson_url(course):
    return f"/lessons/{create_lesson(course, body='Original').id}"


@pytest.fixture
def plan_url(course):
    return f"/courses/{course.id}/lessons"


def build_edit(body, version=1):
    return {"title": "Kvadrat funksiya", "body": body, "version": version}


def test_new_lesson_is_appended(teacher_client, plan_url, lesson_url):
    assert teacher_client.post(plan_url, json={"title": "Parabola"}).json["position"] == 1


def test_parallel_creations_get_distinct_positions(teacher_client, plan_url):
    responses = run_in_parallel(*[lambda: teacher_client.post(plan_url, json={"title": "A"})] * 4)

    assert sorted(response.json["position"] for response in responses) == [0, 1, 2, 3]


def test_retried_creation_adds_one_lesson(teacher_client, plan_url):
    body = {"id": str(uuid4()), "title": "Parabola", "scheduledAt": "2027-01-12T09:00:00+05:00"}
    teacher_client.post(plan_url, json=body)

    response = teacher_client.post(plan_url, json=body)

    assert (response.status_code, len(teacher_client.get(plan_url).json["items"])) == (201, 1)


def test_retried_creation_with_other_content_is_a_conflict(teacher_client, plan_url):
    body = {"id": str(uuid4()), "title": "Parabola"}
    teacher_client.post(plan_url, json=body)

    response = teacher_client.post(plan_url, json={**body, "body": "Typed before the retry"})

    assert response.json["code"] == "lesson_conflict"


def test_creation_past_lesson_limit_is_refused(teacher_client, plan_url, lesson_url, monkeypatch):
    monkeypatch.setattr("darsxona.lessons.service.MAX_LESSON_COUNT", 1)

    assert teacher_client.post(plan_url, json={"title": "A"}).json["code"] == "too_many_lessons"


def test_blank_topics_are_dropped(teacher_client, plan_url):
    response = teacher_client.post(plan_url, json={"title": "A", "topics": [" Uchi ", " "]})

    assert response.json["topics"] == ["Uchi"]


def test_blank_title_is_refused(teacher_client, plan_url):
    response = teacher_client.post(plan_url, json={"title": "  "})

    assert response.json["fields"] == {"title": "string_too_short"}


def test_longest_cyrillic_text_is_stored(teacher_client, lesson_url):
    response = teacher_client.put(lesson_url, json=build_edit("я" * 100_000))

    assert len(response.json["body"]) == 100_000


def test_edit_increments_version(teacher_client, lesson_url):
    assert teacher_client.put(lesson_url, json=build_edit("Edited")).json["version"] == 2


def test_omitted_field_keeps_its_value(teacher_client, lesson_url):
    response = teacher_client.put(lesson_url, json={"title": "Renamed", "version": 1})

    assert response.json["body"] == "Original"


def test_edit_of_outdated_version_is_refused(teacher_client, lesson_url):
    teacher_client.put(lesson_url, json=build_edit("From the tablet"))

    response = teacher_client.put(lesson_url, json=build_edit("From the phone"))

    assert (response.status_code, response.json["code"]) == (409, "lesson_conflict")
    assert teacher_client.get(lesson_url).json["body"] == "From the tablet"


def test_retried_edit_is_no_conflict(teacher_client, lesson_url):
    teacher_client.put(lesson_url, json=build_edit("Edited"))

    assert teacher_client.put(lesson_url, json=build_edit("Edited")).json["version"] == 2


def test_one_of_two_parallel_edits_succeeds(teacher_client, lesson_url):
    responses = run_in_parallel(
        lambda: teacher_client.put(lesson_url, json=build_edit("A")),
        lambda: teacher_client.put(lesson_url, json=build_edit("B")),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_lesson_of_another_teacher_is_not_found(lesson_url, method):
    client = create_client(create_teacher())

    assert client.open(lesson_url, method=method, json=build_edit("A")).status_code == 404


def test_plan_query_count_is_constant(teacher_client, course, plan_url, lesson_url, count_queries):
    expected = count_queries(lambda: teacher_client.get(plan_url))
    create_lesson(course, position=1)

    assert count_queries(lambda: teacher_client.get(plan_url)) == expected
