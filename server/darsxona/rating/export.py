"""The rating as an XLSX workbook."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from io import BytesIO
from uuid import UUID

from openpyxl import Workbook
from openpyxl.cell.cell import TYPE_STRING, Cell
from openpyxl.drawing.image import Image
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet
from sqlalchemy import select

from darsxona.course_tests.models import CourseTest
from darsxona.courses.access import get_teacher_course
from darsxona.courses.models import Course
from darsxona.extensions import db
from darsxona.institutions.logo_storage import get_logo_path
from darsxona.locales import Locale
from darsxona.rating.service import compute_rating, list_rated_tests
from darsxona.submissions.models import Submission

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
LOGO_SIZE_PX = 64
HEADER_ROW = 5
NON_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

CellValue = str | int | Decimal | None


@dataclass(frozen=True)
class Labels:
    sheet: str
    rank: str
    student: str
    total: str
    average_grade: str


LABELS = {
    Locale.UZ: Labels("Reyting", "Oʻrin", "Oʻquvchi", "Jami", "Oʻrtacha baho"),
    Locale.RU: Labels("Рейтинг", "Место", "Ученик", "Итого", "Средняя оценка"),
}


def create_cell(sheet: Worksheet, value: CellValue) -> Cell:
    """Create a cell in which a string is always text, never a formula or an error value."""
    if not isinstance(value, str):
        return Cell(sheet, row=1, column=1, value=value)
    cell = Cell(sheet, row=1, column=1, value=NON_XML_CHARACTERS.sub(" ", value))
    cell.data_type = TYPE_STRING
    # The prefix keeps the cell text after it is edited in Excel.
    cell.quotePrefix = True
    return cell


def append_row(sheet: Worksheet, values: Iterable[CellValue]) -> None:
    sheet.append([create_cell(sheet, value) for value in values])


def write_title(sheet: Worksheet, course: Course) -> None:
    """Write the rows above `HEADER_ROW`. The first column is left for the logo."""
    institution = course.teacher.institution
    append_row(sheet, [None, institution.name if institution else None])
    append_row(sheet, [None, course.title])
    append_row(sheet, [None, course.teacher.full_name])
    append_row(sheet, [None])
    sheet["B1"].font = Font(bold=True, size=14)
    sheet["B2"].font = Font(bold=True, size=12)
    if institution and institution.logo_hash:
        logo = Image(get_logo_path(institution.logo_hash))
        scale = LOGO_SIZE_PX / max(logo.width, logo.height)
        logo.width, logo.height = round(logo.width * scale), round(logo.height * scale)
        sheet.add_image(logo, "A1")


def list_final_scores(course_id: UUID) -> dict[tuple[UUID, UUID], Decimal]:
    """Map `(student_id, test_id)` to the final score."""
    statement = (
        select(Submission.student_id, Submission.test_id, Submission.final_score)
        .join(CourseTest)
        .where(CourseTest.course_id == course_id)
    )
    rows = db.session.execute(statement)
    return {(student_id, test_id): score for student_id, test_id, score in rows}


def write_table(sheet: Worksheet, course_id: UUID, labels: Labels) -> None:
    course_tests = list_rated_tests(course_id)
    scores = list_final_scores(course_id)
    titles = [course_test.title for course_test in course_tests]
    test_ids = [course_test.id for course_test in course_tests]
    append_row(sheet, [labels.rank, labels.student, *titles, labels.total, labels.average_grade])
    for row in compute_rating(course_id).items:
        test_scores = [scores.get((row.student.id, test_id)) for test_id in test_ids]
        append_row(
            sheet,
            [row.rank, row.student.full_name, *test_scores, row.total_points, row.average_grade],
        )


def format_table(sheet: Worksheet) -> None:
    for column, cell in enumerate(sheet[HEADER_ROW], start=1):
        cell.font = Font(bold=True)
        cell.fill = PatternFill("solid", fgColor="F2F2F4")
        cell.alignment = Alignment(horizontal="center", vertical="center", wrap_text=True)
        sheet.column_dimensions[get_column_letter(column)].width = 18
    sheet.column_dimensions["A"].width = 11
    sheet.column_dimensions["B"].width = 34
    sheet.row_dimensions[HEADER_ROW].height = 48
    sheet.freeze_panes = f"C{HEADER_ROW + 1}"
    sheet.auto_filter.ref = f"A{HEADER_ROW}:{get_column_letter(sheet.max_column)}{sheet.max_row}"
    sheet.print_title_rows = f"{HEADER_ROW}:{HEADER_ROW}"
    sheet.page_setup.orientation = "landscape"


def export_rating(teacher_id: UUID, course_id: UUID) -> BytesIO:
    course = get_teacher_course(teacher_id, course_id)
    labels = LABELS[course.teacher.locale]
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = labels.sheet
    write_title(sheet, course)
    write_table(sheet, course.id, labels)
    format_table(sheet)
    content = BytesIO()
    workbook.save(content)
    content.seek(0)
    return content
