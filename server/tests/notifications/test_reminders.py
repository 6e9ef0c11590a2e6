from datetime import timedelta

import pytest

from darsxona.clock import get_current_time
from darsxona.course_tests.models import CourseTestStatus
from darsxona.extensions import db
from darsxona.notifications.tasks import delete_old_notifications, send_reminders
from tests.clients import connect_socket, create_client, get_received_payloads
from tests.factories import create_course_test, create_lesson


def get_future_time(minutes):
    return get_current_time() + timedelta(minutes=minutes)


def list_titles(client):
    return [item["title"] for item in client.get("/notifications").json["items"]]


@pytest.mark.parametrize(
    ("minutes", "expected_titles"), [(61, []), (60, ["Dars tez orada boshlanadi"]), (-1, [])]
)
def test_lesson_reminder_is_due_within_an_hour(teacher_client, course, minutes, expected_titles):
    create_lesson(course, scheduled_at=get_future_time(minutes))

    send_reminders()

    assert list_titles(teacher_client) == expected_titles


@pytest.mark.parametrize(
    ("status", "expected_titles"),
    [
        (CourseTestStatus.PUBLISHED, ["Test tez orada yopiladi"]),
        (CourseTestStatus.DRAFT, []),
        (CourseTestStatus.CLOSED, []),
    ],
)
def test_only_a_published_test_has_a_reminder(teacher_client, course, status, expected_titles):
    create_course_test(course, status=status, closes_at=get_future_time(30))

    send_reminders()

    assert list_titles(teacher_client) == expected_titles


def test_reminder_is_pushed_once(teacher, course):
    create_lesson(course, scheduled_at=get_future_time(30))
    socket = connect_socket(teacher)

    send_reminders()
    send_reminders()

    assert len(get_received_payloads(socket, "push")) == 1


def test_rescheduling_withdraws_the_reminder(teacher_client, course):
    lesson = create_lesson(course, scheduled_at=get_future_time(30))
    send_reminders()
    lesson.scheduled_at = get_future_time(180)
    db.session.commit()

    send_reminders()

    assert list_titles(teacher_client) == []


def test_rescheduled_lesson_is_announced_again(teacher, course, advance_time):
    lesson = create_lesson(course, scheduled_at=get_future_time(30))
    send_reminders()
    lesson.scheduled_at = get_future_time(180)
    db.session.commit()
    socket = connect_socket(teacher)
    advance_time(minutes=120)

    send_reminders()

    [push] = get_received_payloads(socket, "push")
    assert push["data"]["lessonId"] == str(lesson.id)


def test_toggle_stops_reminders(teacher_client, course):
    teacher_client.put("/me", json={"notifyReminders": False})
    create_lesson(course, scheduled_at=get_future_time(30))

    send_reminders()

    assert list_titles(teacher_client) == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_entries_are_kept_for_ninety_days(teacher, course, advance_time, age_days, expected_count):
    create_lesson(course, scheduled_at=get_future_time(30))
    send_reminders()
    advance_time(days=age_days)

    delete_old_notifications()

    assert len(list_titles(create_client(teacher))) == expected_count
