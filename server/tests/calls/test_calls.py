from uuid import uuid4

import pytest

from darsxona.calls.tasks import sweep_calls
from tests.chat.factories import create_conversation, list_messages, remove_student
from tests.clients import connect_socket, emit_event, get_received_payloads, run_in_parallel
from tests.factories import create_student

pytestmark = pytest.mark.usefixtures("advance_time")


def start_call(socket, conversation, **values):
    return emit_event(socket, "call:start", {"conversationId": str(conversation.id)} | values)


def emit_call_event(socket, action, call, **values):
    return emit_event(socket, f"call:{action}", {"callId": call["id"]} | values)


@pytest.fixture
def ringing_call(teacher_socket, student_socket, conversation):
    return start_call(teacher_socket, conversation)["data"]


@pytest.fixture
def active_call(student_socket, ringing_call):
    return emit_call_event(student_socket, "answer", ringing_call)["data"]


@pytest.fixture
def get_log_lines(teacher_client, conversation):
    return lambda: [
        (message["callOutcome"], message["durationSec"])
        for message in list_messages(teacher_client, conversation)["items"]
    ]


def test_callee_receives_ringing_event(student_socket, ringing_call):
    assert get_received_payloads(student_socket, "call:ringing") == [ringing_call]


def test_incoming_call_is_announced_by_push(student_socket, ringing_call):
    [push] = get_received_payloads(student_socket, "push")

    assert (push["type"], push["data"]["callId"]) == ("call", ringing_call["id"])


def test_reconnected_callee_finds_the_ringing_call(student_client, ringing_call):
    assert student_client.get("/calls/current").json["call"] == ringing_call


def test_caller_receives_answer_event(teacher_socket, active_call):
    assert get_received_payloads(teacher_socket, "call:answer") == [active_call]


def test_repeated_start_returns_the_same_call(teacher_socket, conversation, ringing_call):
    assert start_call(teacher_socket, conversation, id=ringing_call["id"])["data"] == ringing_call


def test_call_still_rings_after_44_seconds(ringing_call, advance_time, get_log_lines):
    advance_time(seconds=44)

    sweep_calls()

    assert get_log_lines() == []


def test_call_is_missed_after_45_seconds(teacher_socket, ringing_call, advance_time):
    advance_time(seconds=45)

    sweep_calls()

    [call] = get_received_payloads(teacher_socket, "call:missed")
    assert (call["status"], call["endReason"]) == ("missed", "timeout")


def test_repeated_sweeps_write_one_log_line(ringing_call, advance_time, get_log_lines):
    advance_time(seconds=45)

    run_in_parallel(sweep_calls, sweep_calls)

    assert get_log_lines() == [("missed", None)]


def test_answer_racing_the_timeout_is_missed_once(
    student_socket, ringing_call, advance_time, get_log_lines
):
    advance_time(seconds=45)

    result, _ = run_in_parallel(
        lambda: emit_call_event(student_socket, "answer", ringing_call), sweep_calls
    )

    assert (result["data"]["status"], get_log_lines()) == ("missed", [("missed", None)])


def test_answer_cancels_the_ring_deadline(
    student_socket, ringing_call, advance_time, get_log_lines
):
    advance_time(seconds=44)
    emit_call_event(student_socket, "answer", ringing_call)
    advance_time(seconds=2)

    sweep_calls()

    assert get_log_lines() == []


def test_hang_up_logs_the_duration(teacher_socket, active_call, advance_time, get_log_lines):
    advance_time(seconds=25)

    emit_call_event(teacher_socket, "end", active_call)

    assert get_log_lines() == [("completed", 25)]


def test_simultaneous_hang_ups_write_one_log_line(
    teacher_socket, student_socket, active_call, get_log_lines
):
    run_in_parallel(
        lambda: emit_call_event(teacher_socket, "end", active_call),
        lambda: emit_call_event(student_socket, "end", active_call),
    )

    assert get_log_lines() == [("completed", 0)]


@pytest.mark.parametrize(
    ("socket_name", "expected"), [("student_socket", "declined"), ("teacher_socket", "missed")]
)
def test_ending_a_ringing_call_logs_the_side(
    request, ringing_call, get_log_lines, socket_name, expected
):
    emit_call_event(request.getfixturevalue(socket_name), "end", ringing_call)

    assert get_log_lines() == [(expected, None)]


@pytest.mark.parametrize(
    ("socket_name", "expected"), [("student_socket", 0), ("teacher_socket", 1)]
)
def test_only_a_missed_call_is_unread(request, student_client, ringing_call, socket_name, expected):
    emit_call_event(request.getfixturevalue(socket_name), "end", ringing_call)

    assert student_client.get("/conversations").json["items"][0]["unread"] == expected


def test_simultaneous_starts_become_one_active_call(
    teacher_socket, student_socket, teacher_client, conversation
):
    first, second = run_in_parallel(
        lambda: start_call(teacher_socket, conversation),
        lambda: start_call(student_socket, conversation),
    )

    call = teacher_client.get("/calls/current").json["call"]
    assert (first["data"]["id"], second["data"]["id"]) == (call["id"], call["id"])
    assert call["status"] == "active"


def test_callee_in_another_call_is_busy(teacher, course, active_call):
    classmate = create_student(course)

    result = start_call(connect_socket(classmate), create_conversation(teacher, classmate))

    assert result["data"]["endReason"] == "busy"


def test_caller_cannot_start_a_second_call(teacher_socket, conversation, ringing_call):
    result = start_call(teacher_socket, conversation, id=str(uuid4()))

    assert result["error"]["code"] == "call_in_progress"


def test_vanished_peer_ends_the_call_at_its_last_heartbeat(
    teacher_socket, student_socket, active_call, advance_time, get_log_lines
):
    for sockets in ([teacher_socket, student_socket], [teacher_socket]):
        advance_time(seconds=20)
        for socket in sockets:
            emit_call_event(socket, "heartbeat", active_call)
    advance_time(seconds=10)

    sweep_calls()

    assert get_log_lines() == [("completed", 20)]


def test_second_device_cannot_answer_an_active_call(student, active_call):
    result = emit_call_event(connect_socket(student), "answer", active_call)

    assert result["error"]["code"] == "call_answered_elsewhere"


def test_caller_cannot_answer(teacher_socket, ringing_call):
    assert emit_call_event(teacher_socket, "answer", ringing_call)["error"]["code"] == "not_callee"


def test_signal_is_relayed_unchanged(teacher_socket, student_socket, active_call):
    signal = {"type": "offer", "data": "v=0\r\n"}

    emit_call_event(teacher_socket, "signal", active_call, **signal)

    expected = {"callId": active_call["id"]} | signal
    assert get_received_payloads(student_socket, "call:signal") == [expected]


def test_signal_before_the_answer_is_refused(teacher_socket, ringing_call):
    result = emit_call_event(teacher_socket, "signal", ringing_call, type="offer", data="")

    assert result["error"]["code"] == "call_not_active"


@pytest.mark.parametrize("action", ["answer", "end", "heartbeat", "signal"])
def test_foreign_call_is_not_found(course, active_call, action):
    socket = connect_socket(create_student(course))

    result = emit_call_event(socket, action, active_call, type="offer", data="")

    assert result["error"]["code"] == "not_found"


def test_removed_student_cannot_call(student_socket, conversation, course, student):
    remove_student(course, student)

    assert start_call(student_socket, conversation)["error"]["code"] == "conversation_read_only"
