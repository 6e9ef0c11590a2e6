import pytest

from darsxona.institutions.models import Institution
from tests.clients import create_client
from tests.factories import create_teacher, save_row

TEAL, BLUE, RED = "#0F8B7E", "#1F4BA5", "#CC0000"


@pytest.fixture
def member_client(app):
    """The client of a teacher whose institution is named Ufq."""
    return create_client(create_teacher(institution=save_row(Institution(name="Ufq"))))


def test_add_stores_the_given_fields(run_command, list_institutions):
    run_command("add", " Ufq  maktabi", "--city", "Xiva", "--alias", "UM", "--color", "0f8b7e")

    [item] = list_institutions("UM")
    assert (item["name"], item["city"], item["color"]) == ("Ufq maktabi", "Xiva", TEAL)


def test_color_defaults_to_the_logo_color(run_command, list_institutions, write_logo):
    run_command("add", "Ufq", "--logo", write_logo(TEAL))

    assert list_institutions()[0]["color"] == TEAL


def test_new_logo_replaces_a_derived_color(run_command, list_institutions, write_logo):
    run_command("add", "Ufq", "--logo", write_logo(TEAL))

    run_command("update", "Ufq", "--logo", write_logo(BLUE))

    assert list_institutions()[0]["color"] == BLUE


def test_new_logo_keeps_a_custom_color(run_command, list_institutions, write_logo):
    run_command("add", "Ufq", "--color", "#c00")

    run_command("update", "Ufq", "--logo", write_logo(BLUE))

    assert list_institutions()[0]["color"] == RED


def test_clearing_the_color_restores_the_logo_color(run_command, list_institutions, write_logo):
    run_command("add", "Ufq", "--logo", write_logo(TEAL), "--color", RED)

    run_command("update", "Ufq", "--color", "")

    assert list_institutions()[0]["color"] == TEAL


def test_clearing_the_logo_clears_its_color(run_command, list_institutions, write_logo):
    run_command("add", "Ufq", "--logo", write_logo(TEAL))

    run_command("update", "Ufq", "--logo", "")

    [item] = list_institutions()
    assert (item["logoUrl"], item["color"]) == (None, None)


def test_new_logo_has_a_new_url(run_command, list_institutions, write_logo):
    run_command("add", "Ufq", "--logo", write_logo(TEAL))
    previous_url = list_institutions()[0]["logoUrl"]

    run_command("update", "Ufq", "--logo", write_logo(BLUE))

    assert list_institutions()[0]["logoUrl"] != previous_url


def test_logo_is_public_and_immutable(run_command, list_institutions, write_logo, anonymous_client):
    run_command("add", "Ufq", "--logo", write_logo(TEAL, "logo.webp"))

    with anonymous_client.get(list_institutions()[0]["logoUrl"]) as response:
        assert response.mimetype == "image/png"
        assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_unknown_logo_is_not_found(anonymous_client):
    assert anonymous_client.get(f"/institution-logos/{'0' * 32}.png").status_code == 404


@pytest.mark.parametrize(
    ("arguments", "expected"),
    [
        (["add", " "], "name: the value is empty"),
        (["add", "x" * 201], "the limit is 200"),
        (["add", "Nur", "--color", "teal"], "color: 'teal' is not a hexadecimal colour"),
        (["add", "Nur", "--logo", "missing.png"], "logo: cannot read missing.png"),
        (["add", "УФҚ"], "already exists"),
        (["update", "Nur", "--city", "Xiva"], "No institution has the ID or name 'Nur'"),
        (["update", "Ufq"], "Give at least one of"),
    ],
)
def test_invalid_command_names_the_cause(run_command, arguments, expected):
    run_command("add", "Ufq")

    result = run_command(*arguments)

    assert result.exit_code != 0
    assert expected in result.stderr


def test_renaming_to_an_existing_institution_is_rejected(run_command):
    run_command("add", "Ufq")
    run_command("add", "Nur")

    assert "already exists" in run_command("update", "Nur", "--name", "Ufq").stderr


def test_ambiguous_name_lists_the_ids(run_command):
    rows = [save_row(Institution(name="1-maktab", city=city)) for city in ("Xiva", "Nukus")]

    result = run_command("archive", "1-maktab")

    assert all(str(row.id) in result.stderr for row in rows)


def test_update_by_id_makes_the_new_name_searchable(run_command, list_institutions):
    institution = save_row(Institution(name="Ufq"))

    run_command("update", institution.id, "--name", "Parvoz")

    assert [item["id"] for item in list_institutions("parvoz")] == [str(institution.id)]


def test_update_reaches_an_existing_session(run_command, member_client):
    run_command("update", "Ufq", "--color", RED)

    assert member_client.get("/me").json["institution"]["color"] == RED


def test_archived_institution_keeps_its_teachers(run_command, member_client):
    run_command("archive", "Ufq")

    assert member_client.get("/me").json["institution"]["name"] == "Ufq"


def test_undo_returns_an_institution_to_the_picker(run_command, list_institutions):
    run_command("add", "Ufq")
    run_command("archive", "Ufq")

    run_command("archive", "Ufq", "--undo")

    assert len(list_institutions()) == 1


def test_list_prints_status_and_teacher_count(run_command, member_client):
    run_command("archive", "Ufq")

    assert "\tarchived\t1\tUfq\t" in run_command("list").stdout
