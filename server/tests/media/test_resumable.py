import shutil
from hashlib import sha256
from types import SimpleNamespace

import pytest

from darsxona.media.formats import MEBIBYTE
from tests.media.samples import (
    MP4_HEADER,
    PDF_HEADER,
    build_file,
    list_stored_files,
    put_chunk,
    start_upload,
)

VIDEO = build_file(MP4_HEADER, 3 * MEBIBYTE)


@pytest.fixture
def upload_id(teacher_client):
    return start_upload(teacher_client, len(VIDEO)).json["id"]


def test_upload_cut_off_midway_resumes_to_identical_checksum(teacher_client, upload_id):
    overrides = {"CONTENT_LENGTH": str(len(VIDEO))}
    put_chunk(teacher_client, upload_id, 0, VIDEO[:1_234_567], environ_overrides=overrides)

    offset = start_upload(teacher_client, len(VIDEO), upload_id).json["receivedBytes"]
    media = put_chunk(teacher_client, upload_id, offset, VIDEO[offset:]).json["media"]

    assert offset == 1_234_567
    assert sha256(teacher_client.get(media["url"]).data).digest() == sha256(VIDEO).digest()


def test_repeated_chunk_changes_nothing(teacher_client, upload_id):
    put_chunk(teacher_client, upload_id, 0, VIDEO[:MEBIBYTE])

    response = put_chunk(teacher_client, upload_id, 0, VIDEO[:1000])

    assert response.json["receivedBytes"] == MEBIBYTE


def test_completed_upload_ignores_further_chunks(teacher_client, upload_id):
    put_chunk(teacher_client, upload_id, 0, VIDEO)

    media = put_chunk(teacher_client, upload_id, 0, b"other bytes").json["media"]

    assert teacher_client.get(media["url"]).data == VIDEO


def test_restart_of_completed_upload_returns_its_media(teacher_client, upload_id):
    media = put_chunk(teacher_client, upload_id, 0, VIDEO).json["media"]

    assert start_upload(teacher_client, len(VIDEO), upload_id).json["media"] == media


def test_chunk_after_gap_is_refused(teacher_client, upload_id):
    response = put_chunk(teacher_client, upload_id, 1, VIDEO[1:])

    assert (response.status_code, response.json["code"]) == (409, "upload_offset_mismatch")


def test_chunk_past_declared_size_is_refused(teacher_client, upload_id):
    assert put_chunk(teacher_client, upload_id, 0, VIDEO + b"x").status_code == 413


def test_restart_with_other_size_is_refused(teacher_client, upload_id):
    assert start_upload(teacher_client, 5, upload_id).status_code == 409


@pytest.mark.parametrize(
    ("content_type", "limit_bytes"),
    [("video/mp4", 2048 * MEBIBYTE), ("text/csv", 200 * MEBIBYTE), ("image/png", 20 * MEBIBYTE)],
)
def test_size_over_limit_is_refused_at_start(teacher_client, content_type, limit_bytes):
    assert start_upload(teacher_client, limit_bytes + 1, None, content_type).status_code == 413


def test_document_declared_as_video_is_refused_after_first_chunk(teacher_client):
    upload_id = start_upload(teacher_client, 201 * MEBIBYTE).json["id"]

    response = put_chunk(teacher_client, upload_id, 0, build_file(PDF_HEADER))

    assert (response.json["code"], list_stored_files()) == ("document_too_large", [])


def test_upload_larger_than_free_space_is_refused_at_start(teacher_client, monkeypatch):
    monkeypatch.setattr(shutil, "disk_usage", lambda _: SimpleNamespace(free=1000))

    response = start_upload(teacher_client, 1001)

    assert (response.status_code, response.json["code"]) == (507, "storage_full")


def test_cancel_removes_stored_bytes(teacher_client, upload_id):
    put_chunk(teacher_client, upload_id, 0, VIDEO[:MEBIBYTE])

    teacher_client.delete(f"/uploads/{upload_id}")

    assert list_stored_files() == []


def test_unfinished_upload_is_not_media(teacher_client, upload_id):
    assert teacher_client.get(f"/media/{upload_id}").status_code == 404


def test_other_account_cannot_use_upload(student_client, upload_id):
    responses = [
        start_upload(student_client, len(VIDEO), upload_id),
        put_chunk(student_client, upload_id, 0, VIDEO),
        student_client.delete(f"/uploads/{upload_id}"),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]
