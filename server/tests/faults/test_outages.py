"""Redis or SMTP stays down: a killed process refuses connections, and a stopped one hangs."""

import signal
from contextlib import contextmanager
from threading import Event
from uuid import uuid4

import httpx
import psycopg
import pytest
from socketio import Client

from dev.production_stack import wait_until
from tests.faults.classroom import REQUEST_TIMEOUT_SEC, create_classroom


@contextmanager
def cause_outage(stack, process_name, mode):
    if mode == "killed":
        stack.kill_process(process_name)
        yield
        return
    stack.send_signal(process_name, signal.SIGSTOP)
    try:
        yield
    finally:
        stack.send_signal(process_name, signal.SIGCONT)


@pytest.mark.parametrize("mode", ["killed", "stopped"])
def test_grading_works_without_redis(stack, mode):
    classroom = create_classroom(stack, 1)

    with cause_outage(stack, "redis", mode):
        submission = classroom.students[0].request(
            "POST", f"/student/tests/{classroom.test_id}/submission", {"answers": {}}
        )
        review = classroom.teacher.request(
            "PUT", f"/submissions/{submission['id']}/review", {"finalScore": 1, "grade": 3}
        )

    assert (review["finalScore"], review["grade"]) == (1, 3)


def request_code(stack):
    body = {"email": f"{uuid4().hex}@example.com"}
    return httpx.post(f"{stack.url}/auth/code", json=body, timeout=REQUEST_TIMEOUT_SEC)


@pytest.mark.parametrize("mode", ["killed", "stopped"])
def test_sign_in_reports_that_it_cannot_send_code_without_redis(stack, mode):
    with cause_outage(stack, "redis", mode):
        response = request_code(stack)

    assert (response.status_code, response.json()["code"]) == (503, "code_delivery_failed")


def test_sign_in_reports_that_it_cannot_send_code_without_smtp(stack):
    body = {"email": f"{uuid4().hex}@example.com", "code": "000000"}
    stack.kill_process("smtp")

    httpx.post(f"{stack.url}/auth/code", json=body, timeout=REQUEST_TIMEOUT_SEC)

    # The row is read directly, because polling /auth/verify would use up the five guesses.
    wait_until(lambda: has_delivery_failed(stack, body["email"]))
    assert (
        httpx.post(f"{stack.url}/auth/verify", json=body).json()["code"] == "code_delivery_failed"
    )


def has_delivery_failed(stack, email):
    with psycopg.connect(stack.environment["DATABASE_URL"]) as connection:
        query = "SELECT 1 FROM sign_in_challenges WHERE contact = %s AND delivery_failed"
        return connection.execute(query, [email]).fetchone()


def test_sign_in_reports_delay_while_smtp_hangs(stack):
    with cause_outage(stack, "smtp", "stopped"):
        response = request_code(stack)

    assert response.json()["isDelayed"] is True


def test_sockets_are_closed_after_redis_restart_so_that_clients_catch_up(stack):
    token = create_classroom(stack, 0).teacher.token
    client, is_disconnected = Client(reconnection=False, handle_sigint=False), Event()
    client.on("disconnect", lambda _: is_disconnected.set())
    client.connect(stack.url, auth={"token": token}, transports=["websocket"], wait_timeout=30)

    stack.kill_process("redis")
    stack.start_process("redis")

    assert is_disconnected.wait(REQUEST_TIMEOUT_SEC)
