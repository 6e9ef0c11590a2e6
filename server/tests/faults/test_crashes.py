"""Each process is killed while 300 students submit and chat. Clients retry as the apps do."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from uuid import uuid4

import httpx
import pytest
from socketio import Client
from socketio.exceptions import SocketIOError

from dev.production_stack import wait_until
from tests.faults.classroom import create_classroom, sign_in_teacher

STUDENT_COUNT = 300
PARALLEL_CLIENT_COUNT = 20


def retry_until_acknowledged(send):
    """Call `send` until it returns a result. A transport failure counts as no result."""
    results = []

    def try_sending():
        with suppress(httpx.TransportError, SocketIOError):
            results.append(send())
            return results[-1]

    wait_until(try_sending)
    return results[-1]


def post_once(account, path, body):
    response = account.send("POST", path, body)
    return None if response.status_code == 503 else response.raise_for_status().json()


def send_message_once(stack, account, payload):
    client = Client(reconnection=False, handle_sigint=False)
    client.connect(
        stack.url, auth={"token": account.token}, transports=["websocket"], wait_timeout=5
    )
    try:
        return client.call("message:send", payload, timeout=5).get("data")
    finally:
        client.disconnect()


def submit_and_chat(stack, classroom, student):
    """Return the acknowledged submission and message."""
    submission = retry_until_acknowledged(
        lambda: post_once(
            student,
            f"/student/tests/{classroom.test_id}/submission",
            {"answers": classroom.correct_answers},
        )
    )
    conversation = retry_until_acknowledged(
        lambda: post_once(classroom.teacher, "/conversations", {"studentId": student.id})
    )
    payload = {
        "id": str(uuid4()),
        "conversationId": conversation["id"],
        "kind": "text",
        "text": "Salom",
    }
    return submission, retry_until_acknowledged(lambda: send_message_once(stack, student, payload))


@pytest.mark.parametrize("process_name", ["api", "worker", "redis", "postgres"])
def test_every_acknowledged_write_is_stored_once(stack, process_name):
    classroom = create_classroom(stack, STUDENT_COUNT)

    with ThreadPoolExecutor(PARALLEL_CLIENT_COUNT) as executor:
        futures = [
            executor.submit(submit_and_chat, stack, classroom, student)
            for student in classroom.students
        ]
        futures[STUDENT_COUNT // 3].result()
        stack.kill_process(process_name)
        stack.start_process(process_name)
        submissions, messages = zip(*(future.result() for future in futures), strict=True)

    teacher = classroom.teacher
    stored_submissions = teacher.request("GET", f"/tests/{classroom.test_id}/submissions")["items"]
    stored_messages = [
        stored_message
        for message in messages
        for stored_message in teacher.request(
            "GET", f"/conversations/{message['conversationId']}/messages"
        )["items"]
    ]
    assert sorted((row["id"], row["autoScore"]) for row in stored_submissions) == sorted(
        (row["id"], 2) for row in submissions
    )
    assert stored_messages == list(messages)


@pytest.mark.parametrize("process_name", ["redis", "postgres", "smtp"])
def test_sign_in_recovers_after_service_restart(stack, process_name):
    stack.kill_process(process_name)
    stack.start_process(process_name)

    assert sign_in_teacher(stack).send("GET", "/me").status_code == 200
