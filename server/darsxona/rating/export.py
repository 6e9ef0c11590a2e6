"""The rating as an XLSX workbook."""

import re
from collections import defaultdict
from dataclasses import dataclass
from io import BytesIO
from uuid import UUID

from openpyxl import Workbook
from openpyxl.cell.cell import TYPE_STRING, Cell, WriteOnlyCell
from openpyxl.drawing.image import Image
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet
from sqlalchemy import select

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


def create_text_cell(sheet: Worksheet, text: str, font: Font | None = None) -> Cell:
    """Create a cell that is always text, never a formula or an error value."""
    cell = WriteOnlyCell(sheet, NON_XML_CHARACTERS.sub(" ", text))
    cell.data_type = TYPE_STRING
    # The prefix keeps the cell text after it is edited in Excel.
    cell.quotePrefix = True
    if font:
        cell.font = font
    return cell


def create_header_cell(sheet: Worksheet, text: str) -> Cell:
    cell = create_text_cell(sheet, text, Font(bold=True))
    cell.fill = PatternFill("solid", fgColor="F2F2F4")
    cell.alignment = Alignment(horizontal="center", vertical="center", wrap_text=True)
    return cell


def write_title(sheet: Worksheet, course: Course) -> None:
    """Write the rows above `HEADER_ROW`. The first column is left for the logo."""
    institution = course.teacher.institution
    institution_font = Font(bold=True, size=14)
    sheet.append(
        [None, create_text_cell(sheet, institution.name, institution_font)] if institution else []
    )
    sheet.append([None, create_text_cell(sheet, course.title, Font(bold=True, size=12))])
    sheet.append([None, create_text_cell(sheet, course.teacher.full_name)])
    sheet.append([])
    if institution and institution.logo_hash:
        logo = Image(get_logo_path(institution.logo_hash))
        scale = LOGO_SIZE_PX / max(logo.width, logo.height)
        logo.width, logo.height = round(logo.width * scale), round(logo.height * scale)
        sheet.add_image(logo, "A1")


def list_final_scores(test_ids: list[UUID]) -> dict[UUID, list[float | None]]:
    """Map a student's ID to their final scores, in the order of `test_ids`."""
    statement = (
        select(Submission.student_id, Submission.test_id, Submission.final_score)
        .where(Submission.test_id.in_(test_ids))
        .execution_options(yield_per=1000)
    )
    column_indexes = {test_id: index for index, test_id in enumerate(test_ids)}
    scores: dict[UUID, list[float | None]] = defaultdict(lambda: [None] * len(test_ids))
    for student_id, test_id, score in db.session.execute(statement):
        scores[student_id][column_indexes[test_id]] = float(score)
    return scores


def set_layout(sheet: Worksheet, column_count: int, student_count: int) -> None:
    """Call before the first row, which writes the layout to the file."""
    for column in range(1, column_count + 1):
        sheet.column_dimensions[get_column_letter(column)].width = 18
    sheet.column_dimensions["A"].width = 11
    sheet.column_dimensions["B"].width = 34
    sheet.row_dimensions[HEADER_ROW].height = 48
    sheet.freeze_panes = f"C{HEADER_ROW + 1}"
    last_cell = f"{get_column_letter(column_count)}{HEADER_ROW + student_count}"
    sheet.auto_filter.ref = f"A{HEADER_ROW}:{last_cell}"
    sheet.print_title_rows = f"{HEADER_ROW}:{HEADER_ROW}"
    sheet.page_setup.orientation = "landscape"


def export_rating(teacher_id: UUID, course_id: UUID) -> BytesIO:
    course = get_teacher_course(teacher_id, course_id)
    labels = LABELS[course.teacher.locale]
    course_tests = list_rated_tests(course_id)
    rating_rows = compute_rating(course_id).items
    scores = list_final_scores([course_test.id for course_test in course_tests])
    titles = [course_test.title for course_test in course_tests]
    headers = [labels.rank, labels.student, *titles, labels.total, labels.average_grade]

    # A write-only workbook keeps one row in memory at a time.
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(labels.sheet)
    set_layout(sheet, len(headers), len(rating_rows))
    write_title(sheet, course)
    sheet.append([create_header_cell(sheet, header) for header in headers])
    for row in rating_rows:
        name = create_text_cell(sheet, row.student.full_name)
        sheet.append([row.rank, name, *scores[row.student.id], row.total_points, row.average_grade])
    content = BytesIO()
    workbook.save(content)
    content.seek(0)
    return content
