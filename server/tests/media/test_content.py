from urllib.parse import quote

import pytest

from darsxona.chat.models import Message, MessageKind
from darsxona.clock import get_current_time
from tests.clients import create_client
from tests.factories import create_student, save_row
from tests.media.samples import MP4_HEADER, PDF_HEADER, build_file, post_file

VIDEO = build_file(MP4_HEADER)


@pytest.fixture
def media(teacher_client):
    return post_file(teacher_client, VIDEO, "Урок.mp4").json


def test_range_request_returns_that_range(anonymous_client, media):
    response = anonymous_client.get(media["url"], headers={"Range": "bytes=5000-5099"})

    assert (response.status_code, response.data) == (206, VIDEO[5000:5100])


def test_range_past_end_is_not_satisfiable(anonymous_client, media):
    assert anonymous_client.get(media["url"], headers={"Range": "bytes=999999-"}).status_code == 416


def test_cyrillic_name_is_in_content_disposition(anonymous_client, media):
    assert quote("Урок.mp4") in anonymous_client.get(media["url"]).headers["Content-Disposition"]


def test_expired_url_is_refused(anonymous_client, media, advance_time):
    advance_time(days=2, seconds=1)

    assert anonymous_client.get(media["url"]).json["code"] == "link_expired"


def test_changed_expiry_is_refused(anonymous_client, media):
    assert anonymous_client.get(media["url"].replace("expires=", "expires=9")).status_code == 404


def test_signature_is_valid_for_one_media_only(teacher_client, media):
    other_id = post_file(teacher_client, PDF_HEADER).json["id"]

    assert teacher_client.get(media["url"].replace(media["id"], other_id)).status_code == 404


def test_other_account_gets_no_url(student_client, media):
    assert student_client.get(f"/media/{media['id']}").status_code == 404


@pytest.fixture
def attachment(conversation, teacher, media):
    values = {"kind": MessageKind.FILE, "sequence": 1, "sent_at": get_current_time()}
    save_row(
        Message(
            conversation_id=conversation.id, sender_id=teacher.id, media_id=media["id"], **values
        )
    )
    return media


def test_recipient_of_attachment_gets_new_url(student_client, attachment):
    assert student_client.get(f"/media/{attachment['id']}").json["url"] == attachment["url"]


def test_classmate_of_recipient_gets_no_url(course, attachment):
    client = create_client(create_student(course))

    assert client.get(f"/media/{attachment['id']}").status_code == 404


@pytest.mark.parametrize(
    ("content", "file_name", "declared_type"),
    [
        (b"<!doctype html><p>Salom</p>", "page.html", "text/html"),
        (b'<svg xmlns="http://www.w3.org/2000/svg"/>', "logo.svg", "image/svg+xml"),
    ],
)
def test_markup_is_never_served_as_page(teacher_client, content, file_name, declared_type):
    url = post_file(teacher_client, content, file_name, declared_type).json["url"]

    headers = teacher_client.get(url).headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"].startswith("attachment")
    assert headers["X-Content-Type-Options"] == "nosniff"
