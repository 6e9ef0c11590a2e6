from functools import partial
from uuid import uuid4

import pytest

from darsxona.media.models import MediaKind
from tests.chat.factories import create_conversation, list_messages, remove_student, send_message
from tests.clients import connect_socket, create_client, get_received_payloads, run_in_parallel
from tests.factories import create_media, create_student, create_teacher


def get_sequences(page):
    return [item["sequence"] for item in page["items"]]


@pytest.fixture
def five_messages(teacher_socket, conversation):
    for _ in range(5):
        send_message(teacher_socket, conversation)


def test_peer_receives_the_acknowledged_message(teacher_socket, student_socket, conversation):
    message = send_message(teacher_socket, conversation)["data"]

    assert get_received_payloads(student_socket, "message:new") == [message]


def test_other_device_of_sender_receives_the_state(teacher, teacher_socket, conversation):
    second_socket = connect_socket(teacher)

    message = send_message(teacher_socket, conversation)["data"]

    assert get_received_payloads(second_socket, "message:state") == [message]


def test_classmate_receives_nothing(teacher_socket, conversation, course):
    classmate_socket = connect_socket(create_student(course))

    send_message(teacher_socket, conversation)

    assert classmate_socket.get_received() == []


def test_resend_creates_no_second_message(teacher_client, teacher_socket, conversation):
    message = send_message(teacher_socket, conversation)["data"]

    repeated = send_message(teacher_socket, conversation, id=message["id"])["data"]

    assert list_messages(teacher_client, conversation)["items"] == [repeated] == [message]


def test_resend_after_removal_is_acknowledged(teacher_socket, conversation, course, student):
    acknowledgement = send_message(teacher_socket, conversation)
    remove_student(course, student)

    message_id = acknowledgement["data"]["id"]
    assert send_message(teacher_socket, conversation, id=message_id) == acknowledgement


def test_id_of_another_message_is_a_conflict(teacher, teacher_socket, conversation, course):
    message_id = send_message(teacher_socket, conversation)["data"]["id"]
    classmate = create_student(course)
    other_conversation = create_conversation(teacher, classmate)

    result = send_message(connect_socket(classmate), other_conversation, id=message_id)

    assert result["error"]["code"] == "id_conflict"


def test_concurrent_sends_get_consecutive_sequences(teacher, teacher_client, student, conversation):
    sockets = [connect_socket(account) for account in (teacher, student) * 4]

    run_in_parallel(*(partial(send_message, socket, conversation) for socket in sockets))

    assert get_sequences(list_messages(teacher_client, conversation)) == list(range(8, 0, -1))


def test_foreign_conversation_refuses_messages(conversation):
    result = send_message(connect_socket(create_teacher()), conversation)

    assert result["error"]["code"] == "not_found"


def test_foreign_history_is_not_found(conversation, course):
    classmate_client = create_client(create_student(course))

    assert list_messages(classmate_client, conversation)["code"] == "not_found"


@pytest.mark.parametrize("socket_name", ["teacher_socket", "student_socket"])
def test_removal_refuses_new_messages(request, socket_name, conversation, course, student):
    remove_student(course, student)

    result = send_message(request.getfixturevalue(socket_name), conversation)

    assert result["error"]["code"] == "conversation_read_only"


@pytest.mark.usefixtures("five_messages")
def test_removed_student_keeps_the_history(student_client, conversation, course, student):
    remove_student(course, student)

    assert len(list_messages(student_client, conversation)["items"]) == 5


def test_text_of_4000_characters_is_stored_unchanged(teacher_socket, conversation):
    text = "😀\n<b>" * 800

    assert send_message(teacher_socket, conversation, text=text)["data"]["text"] == text


@pytest.mark.parametrize(
    "values",
    [
        {"text": "a" * 4001},
        {"text": " \n"},
        {"text": "a\x00"},
        {"kind": "call"},
        {"kind": "file"},
        {"kind": "voice", "mediaId": str(uuid4())},
        {"kind": "voice", "mediaId": str(uuid4()), "durationSec": 301},
    ],
)
def test_invalid_message_is_refused(teacher_socket, conversation, values):
    result = send_message(teacher_socket, conversation, **values)

    assert result["error"]["code"] == "validation_failed"


def test_voice_note_keeps_duration_and_waveform(teacher, teacher_socket, conversation):
    media = create_media(teacher, kind=MediaKind.AUDIO)
    values = {"mediaId": str(media.id), "durationSec": 300, "waveform": [0, 100]}

    message = send_message(teacher_socket, conversation, kind="voice", **values)["data"]

    assert (message["durationSec"], message["waveform"]) == (300, [0, 100])


def test_attachment_has_signed_url(teacher, teacher_socket, conversation):
    media_id = str(create_media(teacher).id)

    message = send_message(teacher_socket, conversation, kind="file", mediaId=media_id)["data"]

    assert f"/media/{media_id}/content?expires=" in message["mediaUrl"]


def test_media_of_another_account_is_not_found(teacher_socket, conversation, student):
    media_id = str(create_media(student).id)

    result = send_message(teacher_socket, conversation, kind="file", mediaId=media_id)

    assert result["error"]["code"] == "not_found"


@pytest.mark.usefixtures("five_messages")
def test_cursor_continues_with_older_messages(teacher_client, conversation):
    cursor = list_messages(teacher_client, conversation, limit=2)["nextCursor"]

    page = list_messages(teacher_client, conversation, limit=2, cursor=cursor)

    assert get_sequences(page) == [3, 2]


@pytest.mark.usefixtures("five_messages")
@pytest.mark.parametrize(
    ("query", "expected"), [({"afterSequence": 3}, [4, 5]), ({"beforeSequence": 3}, [2, 1])]
)
def test_history_continues_from_a_sequence(teacher_client, conversation, query, expected):
    assert get_sequences(list_messages(teacher_client, conversation, **query)) == expected


def test_history_query_count_is_constant(
    teacher, teacher_client, teacher_socket, conversation, count_queries
):
    expected = count_queries(lambda: list_messages(teacher_client, conversation))
    for _ in range(3):
        media_id = str(create_media(teacher).id)
        send_message(teacher_socket, conversation, kind="file", mediaId=media_id)

    assert count_queries(lambda: list_messages(teacher_client, conversation)) == expected
