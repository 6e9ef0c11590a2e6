from darsxona.extensions import socketio
from tests.clients import connect_socket


def test_request_without_token_is_unauthorized(anonymous_client):
    assert anonymous_client.get("/me").status_code == 401


def test_student_token_is_forbidden_on_teacher_route(student_client):
    assert student_client.get("/courses").status_code == 403


def test_sign_out_revokes_token(teacher_client):
    teacher_client.post("/auth/logout")

    assert teacher_client.get("/me").status_code == 401


def test_token_expires_after_ninety_days(teacher_client, advance_time):
    advance_time(days=90, seconds=1)

    assert teacher_client.get("/me").status_code == 401


def test_socket_accepts_session_token(teacher):
    assert connect_socket(teacher).is_connected()


def test_socket_refuses_invalid_token(app):
    assert not socketio.test_client(app, auth={"token": "invalid"}).is_connected()
