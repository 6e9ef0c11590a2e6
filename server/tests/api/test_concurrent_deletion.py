from sqlalchemy import delete, event

from darsxona.extensions import db
from darsxona.media.models import Media
from darsxona.teachers.models import Teacher
from tests.factories import create_media


def test_reference_to_a_concurrently_deleted_row_is_not_found(teacher, teacher_client):
    media = create_media(teacher)

    def delete_media_row(*_):
        with db.engine.begin() as connection:
            connection.execute(delete(Media))

    event.listen(Teacher, "before_update", delete_media_row, once=True)

    response = teacher_client.put("/me", json={"avatarMediaId": str(media.id)})

    assert (response.status_code, response.json["code"]) == (404, "not_found")
