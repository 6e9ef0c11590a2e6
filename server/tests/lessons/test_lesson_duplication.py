from uuid import uuid4

import pytest

from darsxona.clock import get_current_time
from darsxona.materials.models import Material, MaterialKind
from tests.factories import create_course, create_lesson, create_media, save_row


@pytest.fixture
def lesson(course):
    return create_lesson(course, topics=["Parabola"], body="Matn", scheduled_at=get_current_time())


@pytest.fixture
def material(course, lesson):
    media = create_media(course.teacher)
    return save_row(
        Material(
            course_id=course.id,
            lesson_id=lesson.id,
            kind=MaterialKind.FILE,
            title="Mashqlar",
            media_id=media.id,
        )
    )


@pytest.fixture
def duplicate_lesson(teacher_client, course, lesson):
    url = f"/lessons/{lesson.id}/duplicate"
    body = {"copyId": str(uuid4()), "courseId": str(create_course(course.teacher).id)}
    return lambda: teacher_client.post(url, json=body).json


def test_copy_has_the_content_without_the_date(duplicate_lesson):
    copy = duplicate_lesson()

    assert (copy["topics"], copy["body"], copy["scheduledAt"]) == (["Parabola"], "Matn", None)


def test_retried_duplication_copies_each_material_once(duplicate_lesson, material):
    duplicate_lesson()

    copy = duplicate_lesson()

    assert [item["title"] for item in copy["materials"]] == ["Mashqlar"]


def test_copied_file_outlives_the_source_lesson(teacher_client, duplicate_lesson, lesson, material):
    media_url = f"/media/{material.media_id}"
    duplicate_lesson()

    teacher_client.delete(f"/lessons/{lesson.id}")

    assert teacher_client.get(media_url).status_code == 200
