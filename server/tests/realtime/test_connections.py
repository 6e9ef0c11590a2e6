from sqlalchemy import select

from darsxona.extensions import db, socketio
from darsxona.realtime.connections import disconnect_account_sockets
from darsxona.realtime.models import SocketConnection
from darsxona.realtime.tasks import sweep_sockets
from tests.clients import connect_socket, create_token


def test_invalid_token_is_refused(app):
    assert not socketio.test_client(app, auth={"token": "invalid"}).is_connected()


def test_sign_out_disconnects_only_its_session(app, anonymous_client, teacher, teacher_socket):
    token = create_token(teacher)
    socket = socketio.test_client(app, auth={"token": token})

    anonymous_client.post("/auth/logout", headers={"Authorization": f"Bearer {token}"})

    assert (socket.is_connected(), teacher_socket.is_connected()) == (False, True)


def test_token_expiry_disconnects_the_socket(advance_time, teacher_socket):
    advance_time(days=90, seconds=1)

    sweep_sockets()

    assert not teacher_socket.is_connected()


def test_sweep_keeps_valid_session_connected(advance_time, teacher_socket):
    advance_time(days=89)

    sweep_sockets()

    assert teacher_socket.is_connected()


def test_all_sockets_of_one_account_are_disconnected(teacher, teacher_socket, student_socket):
    sockets = [teacher_socket, connect_socket(teacher), student_socket]

    disconnect_account_sockets(teacher.id)

    assert [socket.is_connected() for socket in sockets] == [False, False, True]


def test_disconnect_removes_the_connection_row(teacher_socket):
    teacher_socket.disconnect()

    assert db.session.scalars(select(SocketConnection)).all() == []
