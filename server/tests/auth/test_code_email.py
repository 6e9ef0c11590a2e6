import pytest

from darsxona.institutions.models import Institution
from tests.factories import create_teacher

EMAIL = "dilnoza@example.com"


@pytest.fixture
def request_email(anonymous_client, sent_emails):
    def request(**body):
        anonymous_client.post("/auth/code", json={"email": EMAIL, **body})
        return sent_emails[-1]

    return request


def test_email_shows_the_teachers_institution(request_email):
    institution = Institution(name="Yulduz litseyi", color="#0F8B7E", logo_hash="a" * 32)
    create_teacher(email=EMAIL, institution=institution)

    message = request_email()

    assert "Yulduz litseyi" in message.body
    assert all(text in message.html for text in ("Yulduz litseyi", "#0F8B7E", institution.logo_url))


def test_email_without_an_institution_has_the_default_branding(request_email):
    html = request_email().html

    assert "#FFD700" in html
    assert "<img" not in html


def test_student_email_ignores_a_teacher_with_the_same_address(request_email):
    create_teacher(email=EMAIL, institution=Institution(name="Yulduz litseyi"))

    assert "Yulduz" not in request_email(role="student").html


def test_institution_name_is_escaped(request_email):
    create_teacher(email=EMAIL, institution=Institution(name="<b>Ufq</b>"))

    assert "&lt;b&gt;Ufq&lt;/b&gt;" in request_email().html
