import pytest

from tests.factories import create_lesson
from tests.media.samples import MP4_HEADER, list_stored_files, post_file, start_upload


@pytest.fixture
def material(teacher_client, course):
    body = {
        "kind": "video_upload",
        "lessonId": create_lesson(course).id,
        "mediaId": post_file(teacher_client, MP4_HEADER).json["id"],
    }
    return teacher_client.post(f"/courses/{course.id}/materials", json=body).json


@pytest.fixture
def share_url(teacher_client, material):
    return teacher_client.post(f"/materials/{material['id']}/share-link").json["url"]


def test_share_link_works_without_session_on_seventh_day(anonymous_client, share_url, advance_time):
    advance_time(days=6, hours=23)

    assert anonymous_client.get(share_url).data == MP4_HEADER


def test_deletion_revokes_share_link(teacher_client, anonymous_client, material, share_url):
    teacher_client.delete(f"/materials/{material['id']}")

    assert anonymous_client.get(share_url).status_code == 404


def test_lesson_deletion_removes_files(teacher_client, material):
    teacher_client.delete(f"/lessons/{material['lessonId']}")

    assert list_stored_files() == []


def test_upload_cancellation_keeps_file_of_material(teacher_client, material):
    teacher_client.delete(f"/uploads/{material['mediaId']}")

    assert teacher_client.get(material["url"]).data == MP4_HEADER


def test_unfinished_upload_cannot_become_material(teacher_client, course):
    body = {"kind": "file", "mediaId": start_upload(teacher_client, 1000).json["id"]}

    assert teacher_client.post(f"/courses/{course.id}/materials", json=body).status_code == 404
