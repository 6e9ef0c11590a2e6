from pathlib import Path

import pytest

from darsxona.media.models import MediaKind
from darsxona.media.service import store_file
from darsxona.media.storage import get_media_path
from tests.clients import connect_socket, get_received_payloads
from tests.factories import create_media, create_teacher
from tests.media.samples import build_photo

APPROVAL = ["approve"]
REJECTION = ["reject", "--reason", "Surat xira"]


def submit_document(client, media):
    return client.post("/me/verification", json={"mediaId": str(media.id)})


@pytest.fixture
def document(teacher, teacher_client):
    """The photo of the pending verification of `teacher`."""
    media = store_file(teacher.id, "passport.jpg", build_photo())
    submit_document(teacher_client, media)
    return media


@pytest.fixture
def run_command(app):
    def run(*arguments):
        with app.app_context():
            return app.test_cli_runner().invoke(args=["verification", *map(str, arguments)])

    return run


def test_submission_makes_the_status_pending(teacher_client, teacher):
    assert submit_document(teacher_client, create_media(teacher)).json["verification"] == "pending"


def test_retried_submission_succeeds(teacher_client, document):
    assert submit_document(teacher_client, document).status_code == 200


def test_pending_document_cannot_be_replaced(teacher_client, teacher, document):
    response = submit_document(teacher_client, create_media(teacher))

    assert response.json["code"] == "verification_already_submitted"


def test_media_of_another_account_is_not_found(teacher_client):
    assert submit_document(teacher_client, create_media(create_teacher())).status_code == 404


def test_document_must_be_an_image(teacher_client, teacher):
    response = submit_document(teacher_client, create_media(teacher, kind=MediaKind.VIDEO))

    assert response.json["code"] == "wrong_media_kind"


def test_avatar_cannot_become_a_document(teacher_client, teacher):
    media = create_media(teacher)
    teacher_client.put("/me", json={"avatarMediaId": str(media.id)})

    assert submit_document(teacher_client, media).json["code"] == "media_in_use"


def test_document_cannot_become_an_avatar(teacher_client, document):
    assert teacher_client.put("/me", json={"avatarMediaId": str(document.id)}).status_code == 404


def test_list_has_only_pending_teachers(run_command, teacher, document):
    create_teacher()

    _, row = run_command("list").output.splitlines()

    assert row.startswith(str(teacher.id))


def test_export_writes_a_private_copy(run_command, teacher, document, tmp_path):
    output_path = Path(run_command("export", teacher.id, tmp_path / "review").output.strip())

    assert output_path.read_bytes() == get_media_path(document).read_bytes()
    assert output_path.stat().st_mode & 0o777 == 0o600


def test_approval_verifies_the_teacher(run_command, teacher_client, teacher, document):
    run_command("approve", teacher.id)

    assert teacher_client.get("/me").json["verification"] == "verified"


def test_rejection_stores_the_reason(run_command, teacher_client, teacher, document):
    run_command(*REJECTION, teacher.id)

    profile = teacher_client.get("/me").json
    assert (profile["verification"], profile["verificationRejectionReason"]) == (
        "rejected",
        "Surat xira",
    )


def test_new_document_clears_the_rejection(run_command, teacher_client, teacher, document):
    run_command(*REJECTION, teacher.id)

    profile = submit_document(teacher_client, create_media(teacher)).json

    assert (profile["verification"], profile["verificationRejectionReason"]) == ("pending", None)


@pytest.mark.parametrize("decision", [APPROVAL, REJECTION])
def test_decision_deletes_the_photo(run_command, teacher, document, decision):
    run_command(*decision, teacher.id)

    assert not get_media_path(document).exists()


@pytest.mark.parametrize(
    ("decision", "expected_title"),
    [(APPROVAL, "Shaxsingiz tasdiqlandi"), (REJECTION, "Hujjat rad etildi")],
)
def test_decision_notifies_the_teacher(run_command, teacher, document, decision, expected_title):
    socket = connect_socket(teacher)

    run_command(*decision, teacher.id)

    assert [push["title"] for push in get_received_payloads(socket, "push")] == [expected_title]


def test_decision_without_a_document_is_refused(run_command, teacher):
    result = run_command("approve", teacher.id)

    assert result.output == f"Error: A pending document of teacher {teacher.id} was not found.\n"
