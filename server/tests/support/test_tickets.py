from unittest.mock import Mock
from uuid import uuid4

import pytest
from kombu.exceptions import OperationalError

from darsxona.support.tasks import send_due_tickets
from tests.clients import create_client
from tests.factories import create_teacher

TICKET_BODY = {
    "subject": "Test ochilmayapti",
    "text": "Не открывается тест",
    "deviceModel": "Samsung SM-A546E",
    "operatingSystem": "Android 15",
    "appVersion": "1.0.0",
}


def post_ticket(client, **values):
    return client.post("/support-tickets", json=TICKET_BODY | values)


def test_ticket_is_mailed_to_support(teacher_client, teacher, sent_emails):
    post_ticket(teacher_client)

    [email] = sent_emails
    assert (email.recipients, email.reply_to) == (["support@example.com"], teacher.email)


@pytest.mark.parametrize("field", ["text", "deviceModel", "operatingSystem", "appVersion"])
def test_email_contains_the_submitted_field(teacher_client, sent_emails, field):
    post_ticket(teacher_client)

    assert TICKET_BODY[field] in sent_emails[0].body


def test_line_break_in_subject_adds_no_header(teacher_client, sent_emails):
    post_ticket(teacher_client, subject="Savol\r\nBcc: other@example.com")

    assert sent_emails[0].subject == "[Darsxona] Savol Bcc: other@example.com"


def test_retried_request_sends_one_email(teacher_client, sent_emails):
    ticket_id = str(uuid4())
    post_ticket(teacher_client, id=ticket_id)
    post_ticket(teacher_client, id=ticket_id)

    assert len(sent_emails) == 1


def test_id_of_another_teacher_is_not_found(teacher_client):
    ticket_id = post_ticket(teacher_client).json["id"]

    assert post_ticket(create_client(create_teacher()), id=ticket_id).status_code == 404


def test_ticket_is_sent_after_smtp_recovers(teacher_client, sent_emails, monkeypatch, advance_time):
    with monkeypatch.context() as patch:
        patch.setattr("darsxona.support.tasks.send_mail", Mock(side_effect=ConnectionRefusedError))
        post_ticket(teacher_client)
    advance_time(minutes=1)

    send_due_tickets()

    assert len(sent_emails) == 1


def test_sweep_sends_a_ticket_that_was_not_enqueued(teacher_client, sent_emails, monkeypatch):
    monkeypatch.setattr(send_due_tickets, "apply_async", Mock(side_effect=OperationalError))
    response = post_ticket(teacher_client)

    send_due_tickets()

    assert (response.status_code, len(sent_emails)) == (201, 1)


def test_blank_text_is_refused(teacher_client):
    assert post_ticket(teacher_client, text=" ").json["fields"] == {"text": "string_too_short"}


def test_twenty_first_ticket_in_an_hour_is_refused(teacher_client):
    for _ in range(20):
        post_ticket(teacher_client)

    assert post_ticket(teacher_client).status_code == 429
