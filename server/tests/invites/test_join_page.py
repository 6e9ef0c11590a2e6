import pytest

from darsxona.courses.models import CourseStatus
from darsxona.institutions.models import Institution
from darsxona.locales import Locale
from tests.factories import create_course, create_teacher, save_row

MARKUP = '"><script>alert(1)</script>{{ 7*7 }}'


def get_page(client, course, query=""):
    return client.get(f"/join/{course.invite_code}{query}")


@pytest.mark.parametrize(
    "expected_text", ["Yulduz litseyi", "Algebra, 9-A", "Dilnoza Karimova", "KX7M2PAB"]
)
def test_page_describes_the_invitation(anonymous_client, expected_text):
    teacher = create_teacher(institution=save_row(Institution(name="Yulduz litseyi")))
    create_course(teacher, invite_code="KX7M2PAB")

    assert expected_text in anonymous_client.get("/join/kx7m-2pab").text


def test_page_shows_the_logo(anonymous_client):
    institution = save_row(Institution(name="Yulduz litseyi", logo_hash="a" * 32))
    course = create_course(create_teacher(institution=institution))

    assert f'src="{institution.logo_url}"' in get_page(anonymous_client, course).text


@pytest.mark.parametrize(
    ("query", "expected_text"), [("", "Код приглашения"), ("?lang=uz", "Taklif kodi")]
)
def test_language_defaults_to_that_of_the_teacher(anonymous_client, query, expected_text):
    course = create_course(create_teacher(locale=Locale.RU))

    assert expected_text in get_page(anonymous_client, course, query).text


def test_markup_in_names_stays_text(anonymous_client):
    institution = save_row(Institution(name=MARKUP))
    teacher = create_teacher(full_name=MARKUP, specialty=MARKUP, institution=institution)

    html = get_page(anonymous_client, create_course(teacher, title=MARKUP)).text

    assert "<script>alert" not in html
    assert "&#34;&gt;&lt;script&gt;alert(1)&lt;/script&gt;{{ 7*7 }}" in html


@pytest.mark.parametrize("code", ["AAAAAAAA", "%00", "x" * 1000])
def test_unknown_code_gets_a_page_in_both_languages(anonymous_client, code):
    response = anonymous_client.get(f"/join/{code}")

    assert response.status_code == 404
    assert "Bu taklif amal qilmaydi" in response.text
    assert "Приглашение не действует" in response.text


@pytest.mark.parametrize("status", [CourseStatus.DRAFT, CourseStatus.ARCHIVED])
def test_inactive_course_is_not_disclosed(anonymous_client, teacher, status):
    course = create_course(teacher, status=status)

    assert course.title not in get_page(anonymous_client, course).text


def test_wrong_codes_block_the_address(anonymous_client, course):
    for index in range(300):
        anonymous_client.get(f"/join/{index}")

    response = get_page(anonymous_client, course)

    assert (response.status_code, response.mimetype) == (429, "text/html")
