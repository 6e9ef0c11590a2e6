"""Fixtures. The suite runs on a database and a Redis key prefix of its own.

`db.session` in a test is separate from the session of each request, as another process's would
be. Call `db.session.expire_all()` before reading a row that a request changed.
"""

import os
import shutil
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from flask_mail import email_dispatched
from flask_migrate import upgrade
from hypothesis import settings as hypothesis_settings
from socketio import Manager
from sqlalchemy import event, text

from darsxona.app import create_app
from darsxona.extensions import db, socketio
from darsxona.jobs import celery
from dev.databases import create_database, delete_redis_keys, drop_database, replace_database_name
from dev.settings import load_dev_settings
from tests.chat.factories import create_conversation
from tests.clients import IsolatedClient, connect_socket, create_client
from tests.factories import create_course, create_student, create_teacher

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


class RecordingCodeSender:
    def __init__(self):
        self.codes = {}

    def send_code(self, phone, code, locale):
        self.codes[phone] = code


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    name = f"darsxona_test_{os.getpid()}"
    dev_settings = load_dev_settings()
    test_settings = dev_settings.model_copy(
        update={
            "database_url": replace_database_name(dev_settings.database_url, name),
            "redis_key_prefix": name,
            "public_url": "http://localhost",
            "media_directory": tmp_path_factory.mktemp("media"),
        }
    )
    create_database(test_settings.database_url)
    yield test_settings
    drop_database(test_settings.database_url)


@pytest.fixture(scope="session")
def session_app(settings):
    app = create_app(settings, None)
    app.test_client_class = IsolatedClient
    app.extensions["mail"].suppress = True
    celery.conf.update(task_always_eager=True)
    # Flask-SocketIO's test client requires an in-process manager.
    socketio.server.manager = Manager()
    socketio.server.manager.set_server(socketio.server)
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def app(session_app, settings):
    session_app.extensions["code_sender"] = RecordingCodeSender()
    with session_app.app_context():
        yield session_app
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()
    delete_redis_keys(settings)
    shutil.rmtree(settings.media_directory)
    settings.media_directory.mkdir()


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def teacher(app):
    return create_teacher()


@pytest.fixture
def teacher_client(teacher):
    return create_client(teacher)


@pytest.fixture
def course(teacher):
    return create_course(teacher)


@pytest.fixture
def student(course):
    """A student with an active enrollment in `course`."""
    return create_student(course)


@pytest.fixture
def student_client(student):
    return create_client(student)


@pytest.fixture
def teacher_socket(teacher):
    return connect_socket(teacher)


@pytest.fixture
def student_socket(student):
    return connect_socket(student)


@pytest.fixture
def conversation(teacher, student):
    return create_conversation(teacher, student)


@pytest.fixture
def sent_codes(app):
    """The last code that `CodeSender` received for each phone number."""
    return app.extensions["code_sender"].codes


@pytest.fixture
def sent_emails(app):
    messages = []
    with email_dispatched.connected_to(lambda _, message: messages.append(message)):
        yield messages


@pytest.fixture
def advance_time():
    """Freeze the clock. The value advances it by `timedelta` keyword arguments."""
    with time_machine.travel(datetime.now(UTC), tick=False) as traveller:
        yield lambda **duration: traveller.shift(timedelta(**duration))


@pytest.fixture
def count_queries(app):
    """A function that calls its argument and returns the number of SQL statements executed."""

    def count(action):
        statements = []

        def record_statement(connection, cursor, statement, *_):
            statements.append(statement)

        event.listen(db.engine, "before_cursor_execute", record_statement)
        try:
            action()
        finally:
            event.remove(db.engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count
