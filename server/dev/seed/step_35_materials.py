"""An uploaded video, a picture and a spreadsheet in the algebra course."""

from io import BytesIO
from pathlib import Path
from typing import Any

from openpyxl import Workbook
from PIL import Image, ImageDraw
from sqlalchemy import select

from darsxona.extensions import db
from darsxona.lessons.models import Lesson
from darsxona.materials.models import Material, MaterialKind
from darsxona.media.service import store_file
from dev.seed import lookups

VIDEO_PATH = Path(__file__).with_name("parabola.mp4")


def draw_graph() -> bytes:
    image = Image.new("RGB", (1600, 1200), "white")
    canvas = ImageDraw.Draw(image)
    for position in range(0, 1600, 100):
        canvas.line([(position, 0), (position, 1200)], "gainsboro", 2)
        canvas.line([(0, position), (1600, position)], "gainsboro", 2)
    canvas.line([(600, 0), (600, 1200)], "black", 4)
    canvas.line([(0, 900), (1600, 900)], "black", 4)
    points = [(x, 1000 - (x - 800) ** 2 / 100) for x in range(480, 1121, 2)]
    canvas.line(points, "teal", 10, joint="curve")
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def build_value_table() -> bytes:
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.append(["x", "y = x² − 4x + 3"])
    for x in range(-2, 7):
        sheet.append([x, x * x - 4 * x + 3])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def seed() -> None:
    course = lookups.get_seed_course(lookups.ALGEBRA_TITLE)
    lesson_id = db.session.scalar(select(Lesson.id).filter_by(course_id=course.id, position=1))

    def add_material(file_name: str, content: bytes, **values: Any) -> None:
        media = store_file(course.teacher_id, file_name, content)
        title = Path(file_name).stem
        db.session.add(Material(course_id=course.id, title=title, media_id=media.id, **values))

    add_material("Parabola grafigi.png", draw_graph(), kind=MaterialKind.FILE)
    add_material("Qiymatlar jadvali.xlsx", build_value_table(), kind=MaterialKind.FILE)
    add_material(
        "Parabola qanday oʻzgaradi.mp4",
        VIDEO_PATH.read_bytes(),
        kind=MaterialKind.VIDEO_UPLOAD,
        lesson_id=lesson_id,
    )
