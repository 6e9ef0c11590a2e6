from functools import partial
from itertools import permutations
from uuid import uuid4

import pytest

from tests.clients import run_in_parallel
from tests.factories import create_lesson


@pytest.fixture
def lesson_ids(course):
    return [str(create_lesson(course, position=position).id) for position in range(3)]


@pytest.fixture
def put_order(teacher_client, course):
    url = f"/courses/{course.id}/lesson-order"
    return lambda ids, **fields: teacher_client.put(url, json={"lessonIds": ids, **fields})


@pytest.fixture
def get_column(teacher_client, course):
    url = f"/courses/{course.id}/lessons"
    return lambda field: [item[field] for item in teacher_client.get(url).json["items"]]


def test_order_is_stored(put_order, get_column, lesson_ids):
    put_order(lesson_ids[::-1])

    assert get_column("id") == lesson_ids[::-1]


def test_reordering_does_not_conflict_with_an_open_edit(put_order, get_column, lesson_ids):
    put_order(lesson_ids[::-1])

    assert get_column("version") == [1, 1, 1]


def test_list_without_a_new_lesson_is_stale(put_order, get_column, lesson_ids):
    response = put_order([lesson_ids[1], lesson_ids[0]])

    assert (response.status_code, get_column("id")) == (409, lesson_ids)


def test_list_with_an_unknown_lesson_is_stale(put_order, lesson_ids):
    assert put_order([*lesson_ids, str(uuid4())]).json["code"] == "stale_lesson_order"


def test_order_changed_by_another_device_is_stale(put_order, lesson_ids):
    first, second, third = lesson_ids
    put_order([third, first, second])

    assert put_order([second, first, third], previousLessonIds=lesson_ids).status_code == 409


def test_retried_reordering_succeeds(put_order, lesson_ids):
    put_order(lesson_ids[::-1], previousLessonIds=lesson_ids)

    assert put_order(lesson_ids[::-1], previousLessonIds=lesson_ids).status_code == 204


def test_repeated_id_is_invalid(put_order, lesson_ids):
    response = put_order([*lesson_ids, lesson_ids[0]])

    assert response.json["fields"] == {"lessonIds": "duplicate_items"}


def test_parallel_orders_leave_consecutive_positions(put_order, get_column, lesson_ids):
    run_in_parallel(*(partial(put_order, order) for order in permutations(lesson_ids)))

    assert get_column("position") == [0, 1, 2]


def test_deletion_closes_the_gap(teacher_client, get_column, lesson_ids):
    teacher_client.delete(f"/lessons/{lesson_ids[0]}")

    assert get_column("position") == [0, 1]


def test_parallel_deletions_empty_the_plan(teacher_client, get_column, lesson_ids):
    responses = run_in_parallel(
        *(partial(teacher_client.delete, f"/lessons/{lesson_id}") for lesson_id in lesson_ids)
    )

    assert ([response.status_code for response in responses], get_column("id")) == ([204] * 3, [])
