"""Delivery between two gunicorn processes that share PostgreSQL and Redis."""

import os
import re
import signal
import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path
from queue import Queue
from threading import Timer

import httpx
import pytest
from socketio import Client
from sqlalchemy import update

from darsxona.calls.models import Call
from darsxona.calls.service import RING_TIMEOUT
from darsxona.extensions import db
from tests.chat.factories import build_message
from tests.clients import create_token

TIMEOUT_SEC = 60


def build_environment(settings):
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }


@contextmanager
def run_worker(settings, schedule_path):
    """Yield once a Celery worker with beat has swept calls, and kill it afterwards."""
    options = f"--app dev.wsgi:celery worker --beat --schedule {schedule_path} --pool solo"
    with subprocess.Popen(
        [sys.executable, "-m", "celery", *options.split(), "--without-mingle", "--loglevel=info"],
        cwd=Path(__file__).parents[2],
        env=build_environment(settings),
        stderr=subprocess.PIPE,
        text=True,
        start_new_session=True,
    ) as process:
        watchdog = Timer(TIMEOUT_SEC, os.killpg, (process.pid, signal.SIGKILL))
        watchdog.start()
        try:
            assert any(re.search(r"sweep_calls.* succeeded", line) for line in process.stderr)
            yield
        finally:
            watchdog.cancel()
            os.killpg(process.pid, signal.SIGKILL)


@contextmanager
def run_server(settings):
    """Yield the URL of a server process. Requests wait in the listen queue until it is ready."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = f"--worker-class gevent --graceful-timeout 1 --bind fd://{listener.fileno()}"
        with subprocess.Popen(
            [sys.executable, "-m", "gunicorn", "dev.wsgi:app", *options.split()],
            cwd=Path(__file__).parents[2],
            env=build_environment(settings),
            pass_fds=[listener.fileno()],
        ) as process:
            try:
                yield f"http://127.0.0.1:{listener.getsockname()[1]}"
            finally:
                process.terminate()


@pytest.fixture(scope="module")
def server_urls(session_app, settings):
    with ExitStack() as stack:
        urls = [stack.enter_context(run_server(settings)) for _ in range(2)]
        for url in urls:
            httpx.get(f"{url}/health", timeout=TIMEOUT_SEC).raise_for_status()
        yield urls


@contextmanager
def open_socket(url, token, event_name=None):
    """Yield a connected client and a queue of the payloads of `event_name`."""
    client = Client(reconnection=False, request_timeout=TIMEOUT_SEC)
    payloads = Queue()
    if event_name:
        client.on(event_name, payloads.put)
    client.connect(url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SEC)
    try:
        yield client, payloads
    finally:
        client.disconnect()


def test_message_is_delivered_across_processes(server_urls, teacher, student, conversation):
    with (
        open_socket(server_urls[0], create_token(student), "message:new") as (_, messages),
        open_socket(server_urls[1], create_token(teacher)) as (sender, _),
    ):
        result = sender.call("message:send", build_message(conversation))

        assert messages.get(timeout=TIMEOUT_SEC) == result["data"]


def test_sign_out_disconnects_socket_of_another_process(server_urls, teacher):
    token = create_token(teacher)
    with open_socket(server_urls[0], token, "disconnect") as (client, reasons):
        httpx.post(f"{server_urls[1]}/auth/logout", headers={"Authorization": f"Bearer {token}"})

        assert reasons.get(timeout=TIMEOUT_SEC) == client.reason.SERVER_DISCONNECT


def test_200_messages_across_disconnects_arrive_once_in_order(
    server_urls, teacher, student, conversation
):
    """Each connection ends with an unacknowledged send, which the next connection repeats."""
    teacher_token, student_token = create_token(teacher), create_token(student)
    messages = [build_message(conversation, text=str(index)) for index in range(200)]
    outbox, received = messages.copy(), []

    def fetch_missed_messages(url):
        response = httpx.get(
            f"{url}/conversations/{conversation.id}/messages",
            params={"afterSequence": received[-1]["sequence"] if received else 0},
            headers={"Authorization": f"Bearer {student_token}"},
        )
        received.extend(response.json()["items"])

    while outbox:
        sender_url, receiver_url = server_urls[:: 1 if len(outbox) % 20 else -1]
        with open_socket(sender_url, teacher_token) as (sender, _):
            for _ in range(10):
                assert "data" in sender.call("message:send", outbox.pop(0))
            if outbox:
                sender.emit("message:send", outbox[0])
        fetch_missed_messages(receiver_url)

    assert [message["id"] for message in received] == [message["id"] for message in messages]


def test_call_is_missed_across_a_worker_restart(
    server_urls, settings, teacher, conversation, tmp_path
):
    with open_socket(server_urls[0], create_token(teacher), "message:new") as (caller, messages):
        with run_worker(settings, tmp_path / "first-schedule"):
            caller.call("call:start", {"conversationId": str(conversation.id)})
        db.session.execute(update(Call).values(deadline_at=Call.deadline_at - RING_TIMEOUT))
        db.session.commit()

        with run_worker(settings, tmp_path / "second-schedule"):
            assert messages.get(timeout=TIMEOUT_SEC)["callOutcome"] == "missed"
