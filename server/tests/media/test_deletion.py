from darsxona.media.deletion import delete_account_media, delete_media
from darsxona.media.service import store_file
from darsxona.media.storage import get_media_path
from darsxona.media.tasks import delete_abandoned_media
from tests.factories import create_course
from tests.media.samples import (
    MP4_HEADER,
    PDF_HEADER,
    build_photo,
    list_stored_files,
    put_chunk,
    start_upload,
)


def test_sweep_removes_old_unreferenced_file(teacher, advance_time):
    store_file(teacher.id, "cover.jpg", build_photo())
    advance_time(days=7)

    delete_abandoned_media()

    assert list_stored_files() == []


def test_sweep_keeps_recent_unreferenced_file(teacher, advance_time):
    media = store_file(teacher.id, "cover.jpg", build_photo())
    advance_time(days=6)

    delete_abandoned_media()

    assert list_stored_files() == [get_media_path(media)]


def test_sweep_keeps_referenced_file(teacher, advance_time):
    media = store_file(teacher.id, "cover.jpg", build_photo())
    create_course(teacher, cover_media_id=media.id)
    advance_time(days=30)

    delete_abandoned_media()

    assert list_stored_files() == [get_media_path(media)]


def test_sweep_removes_abandoned_upload(teacher_client, advance_time):
    put_chunk(teacher_client, start_upload(teacher_client, 1000).json["id"], 0, MP4_HEADER)
    advance_time(days=7)

    delete_abandoned_media()

    assert list_stored_files() == []


def test_sweep_keeps_recently_resumed_upload(teacher_client, advance_time):
    upload_id = start_upload(teacher_client, 1000).json["id"]
    put_chunk(teacher_client, upload_id, 0, MP4_HEADER)
    advance_time(days=6)
    start_upload(teacher_client, 1000, upload_id)
    advance_time(days=6)

    delete_abandoned_media()

    assert len(list_stored_files()) == 1


def test_delete_media_removes_file_after_reference_is_cleared(teacher):
    media = store_file(teacher.id, "avatar.jpg", build_photo())
    course = create_course(teacher, cover_media_id=media.id)
    course.cover_media_id = None

    delete_media(media.id)

    assert list_stored_files() == []


def test_delete_account_media_keeps_files_of_other_accounts(teacher, student):
    store_file(teacher.id, "a.pdf", PDF_HEADER)
    student_media = store_file(student.id, "b.pdf", PDF_HEADER)

    delete_account_media(teacher.id)

    assert list_stored_files() == [get_media_path(student_media)]
