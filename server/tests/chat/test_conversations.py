import pytest

from darsxona.courses.models import CourseStatus
from darsxona.enrollments.models import Enrollment, EnrollmentState
from tests.chat.factories import create_conversation, remove_student, send_message
from tests.clients import create_client, emit_event, get_received_payloads, run_in_parallel
from tests.factories import create_course, create_media, create_student, create_teacher, save_row


def start_conversation(client, **body):
    return client.post("/conversations", json={name: str(value) for name, value in body.items()})


def get_conversation(client, conversation):
    return client.get(f"/conversations/{conversation.id}").json


def mark_read(socket, conversation, sequence):
    payload = {"conversationId": str(conversation.id), "sequence": sequence}
    return emit_event(socket, "conversation:read", payload)


def test_teacher_starts_conversation_with_enrolled_student(teacher_client, course, student):
    body = start_conversation(teacher_client, studentId=student.id).json

    assert (body["peerStudentId"], body["courseId"]) == (str(student.id), str(course.id))


def test_student_starts_conversation_with_teacher(student_client, teacher):
    body = start_conversation(student_client, teacherId=teacher.id).json

    assert body["peer"]["fullName"] == teacher.full_name


def test_student_starts_conversation_from_course(student_client, course, teacher):
    body = start_conversation(student_client, courseId=course.id).json

    assert body["peer"]["id"] == str(teacher.id)


def test_simultaneous_starts_share_one_conversation(
    teacher_client, student_client, teacher, student
):
    first, second = run_in_parallel(
        lambda: start_conversation(teacher_client, studentId=student.id),
        lambda: start_conversation(student_client, teacherId=teacher.id),
    )

    assert first.json["id"] == second.json["id"]


@pytest.mark.parametrize("state", [EnrollmentState.INVITED, EnrollmentState.REMOVED])
def test_start_requires_active_enrollment(teacher_client, course, state):
    student = create_student(course, state)

    assert start_conversation(teacher_client, studentId=student.id).status_code == 404


def test_start_with_student_of_another_teacher_is_not_found(student):
    other_client = create_client(create_teacher())

    assert start_conversation(other_client, studentId=student.id).status_code == 404


def test_start_without_peer_names_the_missing_field(teacher_client):
    assert start_conversation(teacher_client).json["fields"] == {"studentId": "missing"}


def test_list_is_ordered_by_last_message(teacher, teacher_client, teacher_socket, course):
    first, second, third = (create_conversation(teacher, create_student(course)) for _ in range(3))
    for conversation in (third, first, second):
        send_message(teacher_socket, conversation, text=str(conversation.id))

    items = teacher_client.get("/conversations").json["items"]

    expected = [str(conversation.id) for conversation in (second, first, third)]
    assert [item["lastMessage"]["text"] for item in items] == expected


def test_list_omits_conversations_of_others(conversation, course):
    assert create_client(create_student(course)).get("/conversations").json["items"] == []


@pytest.mark.parametrize("path", ["/conversations", "/chat-contacts"])
def test_list_query_count_is_constant(
    teacher, teacher_client, teacher_socket, course, conversation, count_queries, path
):
    expected = count_queries(lambda: teacher_client.get(path))
    for _ in range(3):
        added = create_conversation(teacher, create_student(course))
        send_message(teacher_socket, added, kind="file", mediaId=str(create_media(teacher).id))

    assert count_queries(lambda: teacher_client.get(path)) == expected


def test_removal_makes_conversation_read_only(teacher_client, conversation, course, student):
    remove_student(course, student)

    assert get_conversation(teacher_client, conversation)["isReadOnly"] is True


def test_second_course_keeps_conversation_writable(
    teacher, teacher_client, conversation, course, student
):
    save_row(Enrollment(course_id=create_course(teacher).id, student_id=student.id))
    remove_student(course, student)

    assert get_conversation(teacher_client, conversation)["isReadOnly"] is False


def test_unread_counts_only_messages_of_the_peer(
    teacher_client, teacher_socket, student_socket, conversation
):
    for socket in (student_socket, teacher_socket, student_socket):
        send_message(socket, conversation)

    assert get_conversation(teacher_client, conversation)["unread"] == 2


def test_reading_keeps_later_messages_unread(
    teacher_client, teacher_socket, student_socket, conversation
):
    for _ in range(3):
        send_message(student_socket, conversation)

    mark_read(teacher_socket, conversation, 2)

    assert get_conversation(teacher_client, conversation)["unread"] == 1


def test_read_sequence_never_decreases(teacher_socket, student_socket, conversation):
    send_message(student_socket, conversation)
    mark_read(teacher_socket, conversation, 1)

    assert mark_read(teacher_socket, conversation, 0)["data"]["sequence"] == 1


def test_future_messages_cannot_be_marked_read(teacher_socket, conversation):
    assert mark_read(teacher_socket, conversation, 5)["data"]["sequence"] == 0


def test_peer_receives_read_state(teacher, teacher_socket, student_socket, conversation):
    send_message(student_socket, conversation)

    mark_read(teacher_socket, conversation, 1)

    expected = {"conversationId": str(conversation.id), "readerId": str(teacher.id), "sequence": 1}
    assert get_received_payloads(student_socket, "conversation:read") == [expected]


def test_contacts_list_each_active_student_once(teacher, teacher_client, course, student):
    second_course = create_course(teacher, title="SAT Math")
    save_row(Enrollment(course_id=second_course.id, student_id=student.id))
    create_student(course, EnrollmentState.REMOVED)
    create_student(create_course(teacher, status=CourseStatus.ARCHIVED))

    items = teacher_client.get("/chat-contacts").json["items"]

    assert [item["courseTitles"] for item in items] == [["SAT Math", course.title]]


def test_message_of_student_notifies_the_teacher(teacher_socket, student_socket, conversation):
    send_message(student_socket, conversation, text="Savol bor")

    assert [push["body"] for push in get_received_payloads(teacher_socket, "push")] == ["Savol bor"]


def test_reading_clears_the_notification(
    teacher_client, teacher_socket, student_socket, conversation
):
    send_message(student_socket, conversation)

    mark_read(teacher_socket, conversation, 1)

    assert [item["read"] for item in teacher_client.get("/notifications").json["items"]] == [True]
