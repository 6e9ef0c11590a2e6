import errno
import unicodedata
from io import BytesIO

import pytest
from sqlalchemy import func, select

from darsxona.extensions import db
from darsxona.media import storage
from darsxona.media.formats import MEBIBYTE, SIZE_LIMITS
from darsxona.media.models import Media, MediaKind
from tests.media.samples import MP4_HEADER, PDF_HEADER, build_file, list_stored_files, post_file


def count_media():
    return db.session.scalar(select(func.count()).select_from(Media))


def test_uploaded_file_is_served_unchanged(teacher_client, anonymous_client):
    content = build_file(PDF_HEADER, 3 * MEBIBYTE)

    media = post_file(teacher_client, content).json

    assert media["sizeBytes"] == len(content)
    assert anonymous_client.get(media["url"]).data == content


def test_student_can_upload(student_client):
    assert post_file(student_client, build_file(PDF_HEADER)).status_code == 201


def test_anonymous_upload_stores_nothing(anonymous_client):
    response = post_file(anonymous_client, build_file(PDF_HEADER))

    assert (response.status_code, list_stored_files()) == (401, [])


@pytest.mark.parametrize(
    ("header", "file_name", "declared_type", "kind", "content_type"),
    [
        (PDF_HEADER, "photo.jpg", "image/jpeg", "document", "application/pdf"),
        (MP4_HEADER, "notes.txt", "text/plain", "video", "video/mp4"),
        (MP4_HEADER, "voice.mp4", "audio/mp4", "audio", "audio/mp4"),
        (b"<html>", "video.mp4", "video/mp4", "document", "application/octet-stream"),
        (b"Savollar", "notes.TXT", "", "document", "text/plain"),
    ],
)
def test_type_comes_from_content(
    teacher_client, header, file_name, declared_type, kind, content_type
):
    media = post_file(teacher_client, build_file(header), file_name, declared_type).json

    assert (media["kind"], media["contentType"]) == (kind, content_type)


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("Учебник 9 класс.pdf", "Учебник 9 класс.pdf"),
        (unicodedata.normalize("NFD", "Линейный.pdf"), "Линейный.pdf"),
        ("../../Oʻquv reja.pdf", "Oʻquv reja.pdf"),
        ("a\u202eb.pdf", "ab.pdf"),
        ("..", "file"),
        ("я" * 300 + ".pdf", "я" * 180 + ".pdf"),
    ],
)
def test_file_name_is_normalized(teacher_client, file_name, expected):
    assert post_file(teacher_client, PDF_HEADER, file_name).json["fileName"] == expected


def test_empty_file_is_refused(teacher_client):
    response = post_file(teacher_client, b"")

    assert (response.json["code"], count_media()) == ("empty_file", 0)


def test_body_without_file_part_is_refused(teacher_client):
    assert teacher_client.post("/media", json={}).status_code == 422


def test_two_files_are_refused(teacher_client):
    files = [(BytesIO(PDF_HEADER), "a.pdf"), (BytesIO(PDF_HEADER), "b.pdf")]

    response = teacher_client.post("/media", data={"file": files})

    assert (response.status_code, list_stored_files()) == (422, [])


def test_body_over_video_limit_is_refused_from_content_length(teacher_client):
    overrides = {"CONTENT_LENGTH": str(3000 * MEBIBYTE)}

    assert teacher_client.post("/media", environ_overrides=overrides).status_code == 413


def test_document_over_limit_is_refused_from_its_header(teacher_client):
    part = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n'
    stream = BytesIO(part + build_file(PDF_HEADER, MEBIBYTE))

    response = teacher_client.post(
        "/media",
        input_stream=stream,
        content_type="multipart/form-data; boundary=b",
        environ_overrides={"CONTENT_LENGTH": str(201 * MEBIBYTE)},
    )

    assert (response.status_code, response.json["code"]) == (413, "document_too_large")
    assert stream.tell() < MEBIBYTE / 4


@pytest.mark.parametrize(("size_bytes", "status"), [(100_000, 201), (100_001, 413)])
def test_limit_is_exact(teacher_client, monkeypatch, size_bytes, status):
    monkeypatch.setitem(SIZE_LIMITS, MediaKind.DOCUMENT, 100_000)

    assert post_file(teacher_client, build_file(PDF_HEADER, size_bytes)).status_code == status


def test_full_disk_gives_clear_error_and_leaves_nothing(teacher_client, monkeypatch):
    def fail_write(file, block):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(storage, "write_block", fail_write)

    response = post_file(teacher_client, build_file(PDF_HEADER))

    assert (response.status_code, response.json["code"]) == (507, "storage_full")
    assert (count_media(), list_stored_files()) == (0, [])
