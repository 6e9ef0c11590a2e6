from uuid import uuid4

import pytest
from sqlalchemy import func, select

from darsxona.extensions import db
from darsxona.media.service import store_file
from tests.clients import create_client, emit_event
from tests.factories import create_course_test, create_lesson, create_submission, create_teacher
from tests.media.samples import build_photo


@pytest.fixture
def account_data(teacher, teacher_client, course, student, student_socket, conversation):
    create_lesson(course)
    create_submission(create_course_test(course), student)
    avatar, document, _ = (store_file(teacher.id, "photo.jpg", build_photo()) for _ in range(3))
    contacts = [{"name": "Aziza", "phone": "+998901112233"}]
    responses = [
        teacher_client.put("/me", json={"avatarMediaId": str(avatar.id)}),
        teacher_client.post("/me/verification", json={"mediaId": str(document.id)}),
        teacher_client.post(f"/courses/{course.id}/invited-contacts", json={"contacts": contacts}),
        teacher_client.post("/support-tickets", json={"subject": "Savol", "text": "Matn"}),
        teacher_client.post("/auth/code", json={"email": teacher.email}),
        teacher_client.get("/invite-templates"),
    ]
    assert all(response.status_code < 300 for response in responses)
    message = {
        "id": str(uuid4()),
        "conversationId": str(conversation.id),
        "kind": "file",
        "mediaId": str(store_file(student.id, "homework.jpg", build_photo()).id),
    }
    assert "data" in emit_event(student_socket, "message:send", message)


def test_only_the_account_of_the_student_remains(teacher_client, account_data):
    teacher_client.delete("/me")

    row_counts = {
        name: db.session.scalar(select(func.count()).select_from(table))
        for name, table in db.metadata.tables.items()
    }
    assert {name: count for name, count in row_counts.items() if count} == {
        "students": 1,
        "auth_sessions": 1,
        "socket_connections": 1,
    }


def test_files_are_erased(teacher_client, account_data, settings):
    teacher_client.delete("/me")

    assert [path for path in settings.media_directory.rglob("*") if path.is_file()] == []


def test_token_of_another_device_is_revoked(teacher, teacher_client):
    other_device_client = create_client(teacher)

    teacher_client.delete("/me")

    assert other_device_client.get("/me").status_code == 401


def test_sockets_are_disconnected(teacher_client, teacher_socket):
    teacher_client.delete("/me")

    assert not teacher_socket.is_connected()


def test_other_teacher_is_unaffected(teacher_client):
    other_client = create_client(create_teacher())

    teacher_client.delete("/me")

    assert other_client.get("/me").status_code == 200
