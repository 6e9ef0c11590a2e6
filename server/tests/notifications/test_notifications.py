from uuid import uuid4

import pytest

from darsxona.extensions import db
from darsxona.notifications.recording import (
    record_message_notification,
    record_submission_notification,
)
from darsxona.notifications.service import mark_subject_read
from darsxona.notifications.storage import push_notifications
from tests.clients import connect_socket, create_client, get_received_payloads
from tests.factories import create_course_test, create_student, create_teacher

CONVERSATION_ID = uuid4()


def notify_submission(course_test, student):
    notifications = record_submission_notification(course_test.id, student.id)
    db.session.commit()
    push_notifications(notifications)


def notify_message(teacher, student, text="Salom", kind="text", conversation_id=CONVERSATION_ID):
    record_message_notification(teacher.id, student.id, conversation_id, kind, text)
    db.session.commit()


def list_items(client):
    return client.get("/notifications").json["items"]


def get_unread_count(client):
    return client.get("/notifications/unread-count").json["unreadCount"]


def test_thirty_submissions_to_one_test_make_one_entry(teacher_client, course):
    course_test = create_course_test(course)
    for _ in range(30):
        notify_submission(course_test, create_student(course))

    [item] = list_items(teacher_client)

    assert item["body"] == "30 ta yangi ish topshirildi\nAlgebra, 9-A"


def test_submission_after_reading_restarts_the_count(teacher_client, course, student):
    course_test = create_course_test(course)
    notify_submission(course_test, student)
    teacher_client.post("/notifications/read-all")

    notify_submission(course_test, create_student(course))

    [item] = list_items(teacher_client)
    assert (item["eventCount"], item["read"]) == (1, False)


def test_existing_entry_follows_the_language(teacher_client, course, student):
    notify_submission(create_course_test(course), student)

    teacher_client.put("/me", json={"locale": "ru"})

    assert list_items(teacher_client)[0]["body"] == "Новая работа: Madina Yusupova\nAlgebra, 9-A"


def test_push_identifies_its_subject(teacher, course, student):
    course_test = create_course_test(course)
    socket = connect_socket(teacher)

    notify_submission(course_test, student)

    [push] = get_received_payloads(socket, "push")
    assert (push["type"], push["data"]["testId"]) == ("submission", str(course_test.id))


def test_recording_takes_one_query(course, student, count_queries):
    course_test = create_course_test(course)

    assert count_queries(lambda: notify_submission(course_test, student)) == 1


@pytest.mark.parametrize(
    ("toggle", "expected_types"),
    [("notifyMessages", ["submission"]), ("notifySubmissions", ["message"])],
)
def test_toggle_stops_only_its_type(
    teacher_client, teacher, course, student, toggle, expected_types
):
    teacher_client.put("/me", json={toggle: False})

    notify_message(teacher, student)
    notify_submission(create_course_test(course), student)

    assert [item["type"] for item in list_items(teacher_client)] == expected_types


def test_conversation_entry_shows_the_latest_message(teacher_client, teacher, student):
    notify_message(teacher, student)
    notify_message(teacher, student, None, "voice")

    [item] = list_items(teacher_client)

    assert (item["body"], item["eventCount"]) == ("Ovozli xabar", 2)


def test_message_entry_identifies_its_student(teacher_client, teacher, student):
    notify_message(teacher, student)

    assert list_items(teacher_client)[0]["data"]["studentId"] == str(student.id)


def test_braces_in_a_message_stay_text(teacher_client, teacher, student):
    notify_message(teacher, student, "A = {count} {0}")

    assert list_items(teacher_client)[0]["body"] == "A = {count} {0}"


def test_student_without_a_name_has_a_generic_title(teacher_client, teacher, course):
    notify_message(teacher, create_student(course, full_name=""))

    assert list_items(teacher_client)[0]["title"] == "Oʻquvchi"


def test_reading_a_subject_publishes_the_remaining_count(teacher, student):
    notify_message(teacher, student)
    notify_message(teacher, student, conversation_id=uuid4())
    socket = connect_socket(teacher)

    mark_subject_read(teacher.id, CONVERSATION_ID)

    assert get_received_payloads(socket, "notifications:changed") == [{"unreadCount": 1}]


def test_marking_one_entry_leaves_the_others_unread(teacher_client, teacher, student):
    notify_message(teacher, student)
    notify_message(teacher, student, conversation_id=uuid4())

    teacher_client.post(f"/notifications/{list_items(teacher_client)[0]['id']}/read")

    assert get_unread_count(teacher_client) == 1


def test_entry_of_another_teacher_is_not_found(teacher_client, teacher, student):
    notify_message(teacher, student)
    [item] = list_items(teacher_client)

    response = create_client(create_teacher()).post(f"/notifications/{item['id']}/read")

    assert response.status_code == 404


def test_entries_of_a_deleted_course_are_hidden(teacher_client, course, student):
    notify_submission(create_course_test(course), student)

    teacher_client.delete(f"/courses/{course.id}")

    assert (list_items(teacher_client), get_unread_count(teacher_client)) == ([], 0)


def test_cursor_continues_with_older_entries(teacher_client, teacher, student):
    for text in ["First", "Second", "Third"]:
        notify_message(teacher, student, text, conversation_id=uuid4())
    cursor = teacher_client.get("/notifications?limit=2").json["nextCursor"]

    page = teacher_client.get("/notifications", query_string={"cursor": cursor}).json

    assert [item["body"] for item in page["items"]] == ["First"]


def test_query_count_does_not_grow_with_entries(teacher_client, course, student, count_queries):
    notify_submission(create_course_test(course), student)
    expected_count = count_queries(lambda: list_items(teacher_client))
    for _ in range(5):
        notify_submission(create_course_test(course), student)

    assert count_queries(lambda: list_items(teacher_client)) == expected_count
