import pytest

from darsxona.clock import get_current_time
from darsxona.institutions.models import Institution
from tests.factories import create_media, create_teacher, save_row


def test_omitted_fields_keep_their_values(teacher_client):
    profile = teacher_client.put("/me", json={"locale": "ru"}).json

    assert (profile["locale"], profile["fullName"]) == ("ru", "Dilnoza Karimova")


@pytest.mark.parametrize("full_name", ["  ", "a\x00b", "\ud800", "a" * 121, None])
def test_invalid_name_is_refused(teacher_client, full_name):
    assert list(teacher_client.put("/me", json={"fullName": full_name}).json["fields"]) == [
        "fullName"
    ]


def test_profile_embeds_selected_institution(teacher_client):
    institution = save_row(Institution(name="Yulduz akademik litseyi"))

    profile = teacher_client.put("/me", json={"institutionId": str(institution.id)}).json

    assert profile["institution"]["name"] == "Yulduz akademik litseyi"


def test_archived_institution_cannot_be_selected(teacher_client):
    institution = save_row(Institution(name="1-maktab", archived_at=get_current_time()))

    assert teacher_client.put("/me", json={"institutionId": str(institution.id)}).status_code == 404


def test_avatar_of_another_account_is_refused(teacher_client):
    media = create_media(create_teacher())

    assert teacher_client.put("/me", json={"avatarMediaId": str(media.id)}).status_code == 404
