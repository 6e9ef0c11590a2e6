from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from darsxona.clock import get_current_time
from tests.clients import create_client
from tests.factories import create_course, create_lesson, create_media, create_teacher

VIDEO_URL = "https://example.com/video"


@pytest.fixture
def list_url(course):
    return f"/courses/{course.id}/materials"


@pytest.fixture
def add_link(teacher_client, list_url):
    defaults = {"kind": "video_link", "url": VIDEO_URL}
    return lambda **fields: teacher_client.post(list_url, json=defaults | fields)


@pytest.fixture
def add_file(teacher_client, list_url):
    return lambda media, kind="file": teacher_client.post(
        list_url, json={"kind": kind, "mediaId": media.id}
    )


@pytest.fixture
def lesson(course):
    return create_lesson(course)


@pytest.fixture
def get_plan_row(teacher_client, course):
    return lambda: teacher_client.get(f"/courses/{course.id}/lessons").json["items"][0]


def test_title_defaults_to_file_name(add_file, teacher):
    assert add_file(create_media(teacher, file_name="Схема.jpg")).json["title"] == "Схема.jpg"


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        (f" \u00a0{VIDEO_URL}\n", VIDEO_URL),
        ("HTTPS://Example.com/video", VIDEO_URL),
        ("https://пример.example/я", "https://xn--e1afmkfd.example/%D1%8F"),
    ],
)
def test_link_is_normalised(add_link, url, expected):
    assert add_link(url=url).json["url"] == expected


@pytest.mark.parametrize(
    "url", ["javascript:alert(1)", "file:///video.mp4", "ftp://example.com", "video", "", "\ud800"]
)
def test_link_other_than_http_is_refused(add_link, url):
    assert add_link(url=url).status_code == 422


def test_file_kind_with_a_link_is_refused(add_link):
    assert add_link(kind="file").json["fields"] == {"body": "invalid_source"}


def test_uploaded_video_must_be_a_video(add_file, teacher):
    assert add_file(create_media(teacher), "video_upload").json["code"] == "wrong_media_kind"


def test_media_of_another_teacher_is_not_found(add_file):
    assert add_file(create_media(create_teacher())).status_code == 404


def test_lesson_of_another_course_is_not_found(add_link, teacher):
    assert add_link(lessonId=create_lesson(create_course(teacher)).id).status_code == 404


def test_retried_creation_adds_one_material(add_link, teacher_client, list_url):
    material_id = uuid4()
    add_link(id=material_id)
    add_link(id=material_id)

    assert len(teacher_client.get(list_url).json["items"]) == 1


def test_list_filters_by_lesson(add_link, teacher_client, list_url, lesson):
    add_link(title="Course")
    add_link(title="Lesson", lessonId=lesson.id)

    items = teacher_client.get(f"{list_url}?lessonId={lesson.id}").json["items"]

    assert [item["title"] for item in items] == ["Lesson"]


def test_plan_row_counts_videos(add_link, lesson, get_plan_row):
    add_link(lessonId=lesson.id)

    assert (get_plan_row()["videoCount"], get_plan_row()["fileCount"]) == (1, 0)


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_change_shows_in_plan_row(add_link, teacher_client, lesson, get_plan_row, method):
    material_id = add_link(lessonId=lesson.id).json["id"]

    teacher_client.open(f"/materials/{material_id}", method=method, json={"title": "Renamed"})

    assert get_plan_row()["materialsVersion"] == 2


def test_rename_changes_title(add_link, teacher_client):
    response = teacher_client.put(f"/materials/{add_link().json['id']}", json={"title": " Урок "})

    assert response.json["title"] == "Урок"


def test_lesson_deletion_removes_its_materials(add_link, teacher_client, list_url, lesson):
    add_link(lessonId=lesson.id)

    teacher_client.delete(f"/lessons/{lesson.id}")

    assert teacher_client.get(list_url).json["items"] == []


def test_material_of_another_teacher_cannot_be_shared(add_link):
    url = f"/materials/{add_link().json['id']}/share-link"

    assert create_client(create_teacher()).post(url).status_code == 404


def test_share_link_of_file_expires_in_seven_days(add_file, teacher_client, teacher, advance_time):
    material_id = add_file(create_media(teacher)).json["id"]

    link = teacher_client.post(f"/materials/{material_id}/share-link").json

    expected = get_current_time().replace(microsecond=0) + timedelta(days=7)
    assert datetime.fromisoformat(link["expiresAt"]) == expected
    assert f"expires={int(expected.timestamp())}&" in link["url"]


def test_share_link_of_video_link_is_the_link(add_link, teacher_client):
    response = teacher_client.post(f"/materials/{add_link().json['id']}/share-link")

    assert response.json == {"url": VIDEO_URL, "expiresAt": None}


def test_student_lists_materials(add_link, student_client, list_url):
    add_link()

    assert student_client.get(f"/student{list_url}").json["items"][0]["url"] == VIDEO_URL


def test_list_query_count_is_constant(add_file, teacher_client, teacher, list_url, count_queries):
    add_file(create_media(teacher))
    expected = count_queries(lambda: teacher_client.get(list_url))
    add_file(create_media(teacher))

    assert count_queries(lambda: teacher_client.get(list_url)) == expected
