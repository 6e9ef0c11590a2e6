from io import BytesIO

import pytest
from openpyxl import load_workbook
from PIL import Image

from darsxona.institutions.logo_storage import hash_logo, store_logo
from darsxona.institutions.models import Institution
from darsxona.locales import Locale
from darsxona.rating.export import HEADER_ROW
from tests.factories import create_course_test, create_student, create_submission, save_row


@pytest.fixture
def export_sheet(teacher_client, course):
    def export():
        response = teacher_client.get(f"/courses/{course.id}/rating.xlsx")
        return load_workbook(BytesIO(response.data)).active

    return export


@pytest.fixture
def institution(teacher):
    png = BytesIO()
    Image.new("RGBA", (384, 192), "teal").save(png, "PNG")
    store_logo(png.getvalue())
    teacher.institution = Institution(name="Yulduz litseyi", logo_hash=hash_logo(png.getvalue()))
    return save_row(teacher).institution


def list_row_values(sheet, row_number):
    return [cell.value for cell in sheet[row_number]]


@pytest.mark.parametrize(
    ("locale", "expected_headers"),
    [
        (Locale.UZ, ["Oʻrin", "Oʻquvchi", "Parabola", "Jami", "Oʻrtacha baho"]),
        (Locale.RU, ["Место", "Ученик", "Parabola", "Итого", "Средняя оценка"]),
    ],
)
def test_headers_use_the_teachers_language(export_sheet, teacher, course, locale, expected_headers):
    teacher.locale = locale
    save_row(teacher)
    create_course_test(course, title="Parabola")

    assert list_row_values(export_sheet(), HEADER_ROW) == expected_headers


def test_row_has_a_numeric_cell_per_test(export_sheet, course, student):
    create_submission(create_course_test(course), student, "7.5", grade=4)
    create_course_test(course)
    create_submission(create_course_test(course), student, 0, grade=3)

    expected_values = [1, student.full_name, 7.5, None, 0, 7.5, 3.5]
    assert list_row_values(export_sheet(), HEADER_ROW + 1) == expected_values


@pytest.mark.parametrize("name", ["=1+1", "+1", "@SUM(A1)", "#N/A", "007"])
def test_student_name_stays_text(export_sheet, course, name):
    create_student(course, full_name=name)

    cell = export_sheet().cell(HEADER_ROW + 1, 2)

    assert (cell.value, cell.data_type) == (name, "s")


def test_test_title_stays_text(export_sheet, course):
    create_course_test(course, title="=1+1")

    assert export_sheet().cell(HEADER_ROW, 3).data_type == "s"


@pytest.mark.parametrize("character", ["\x0b", "\uffff"])
def test_characters_that_xml_forbids_become_spaces(export_sheet, course, character):
    create_student(course, full_name=f"Anna{character}Kim")

    assert export_sheet().cell(HEADER_ROW + 1, 2).value == "Anna Kim"


def test_title_names_the_institution(export_sheet, institution):
    assert export_sheet()["B1"].value == institution.name


def test_logo_keeps_its_aspect_ratio(export_sheet, institution):
    [logo] = export_sheet()._images

    assert logo.anchor.ext.cx == 2 * logo.anchor.ext.cy
