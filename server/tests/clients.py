"""Authenticated HTTP and socket test clients."""

from concurrent.futures import ThreadPoolExecutor

from flask import current_app
from flask.testing import FlaskClient

from darsxona.auth.models import Role
from darsxona.auth.sessions import create_session
from darsxona.extensions import db, socketio
from darsxona.teachers.models import Teacher


class IsolatedClient(FlaskClient):
    """Runs each request in its own application context, and so its own database session."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


def create_token(account):
    role = Role.TEACHER if isinstance(account, Teacher) else Role.STUDENT
    token = create_session(role, account.id)
    db.session.commit()
    return token


def create_client(account):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_token(account)}"
    return client


def connect_socket(account):
    app = current_app._get_current_object()
    return socketio.test_client(app, auth={"token": create_token(account)})


def get_received_payloads(socket, event_name):
    return [event["args"][0] for event in socket.get_received() if event["name"] == event_name]


def run_in_parallel(*actions):
    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(lambda action: action(), actions))


def emit_event(socket, event_name, payload):
    """Return the acknowledgement. The handler runs in its own database session."""
    with socket.app.app_context():
        return socket.emit(event_name, payload, callback=True)
