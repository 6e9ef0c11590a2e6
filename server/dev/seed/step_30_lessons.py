"""Lesson plans with text, dates and video links, and a PDF textbook made from each plan."""

import textwrap
import tomllib
from datetime import datetime, timedelta
from io import BytesIO
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

from PIL import Image, ImageDraw, ImageFont

from darsxona.clock import get_current_time
from darsxona.courses.models import Course
from darsxona.extensions import db
from darsxona.lessons.models import Lesson
from darsxona.materials.models import Material, MaterialKind
from darsxona.media.service import store_file
from dev.seed import lookups

PLANS_PATH = Path(__file__).with_name("plans.toml")
FONT_DIRECTORY = Path(__file__).parents[3] / "src" / "assets" / "fonts"
A4_PIXELS = (1240, 1754)


def get_lesson_time(day_offset: int) -> datetime:
    today = get_current_time().astimezone(ZoneInfo("Asia/Tashkent"))
    return today.replace(hour=9, minute=0, second=0, microsecond=0) + timedelta(days=day_offset)


def draw_page(lesson: Lesson) -> Image.Image:
    page = Image.new("RGB", A4_PIXELS, "white")
    canvas = ImageDraw.Draw(page)
    heading_font = ImageFont.truetype(FONT_DIRECTORY / "Onest-Bold.ttf", 52)
    body_font = ImageFont.truetype(FONT_DIRECTORY / "Onest-Regular.ttf", 36)
    body = "\n".join(textwrap.fill(line, 52) for line in (lesson.body or "").splitlines())
    canvas.text((110, 130), f"{lesson.position + 1}. {lesson.title}", "black", heading_font)
    canvas.multiline_text((110, 250), body, "black", body_font, spacing=22)
    return page


def add_pdf(course: Course, lessons: list[Lesson], title: str, **values: Any) -> None:
    first_page, *other_pages = (draw_page(lesson) for lesson in lessons)
    content = BytesIO()
    first_page.save(content, "PDF", resolution=150, save_all=True, append_images=other_pages)
    media = store_file(course.teacher_id, f"{title}.pdf", content.getvalue())
    db.session.add(Material(course_id=course.id, title=title, media_id=media.id, **values))


def add_lesson(course: Course, position: int, entry: dict[str, Any]) -> Lesson:
    lesson = Lesson(
        course_id=course.id,
        position=position,
        title=entry["title"],
        topics=entry.get("topics", []),
        body=entry.get("body"),
        scheduled_at=get_lesson_time(entry["day"]) if "day" in entry else None,
    )
    db.session.add(lesson)
    db.session.flush()
    db.session.add_all(
        Material(
            course_id=course.id,
            lesson_id=lesson.id,
            kind=MaterialKind.VIDEO_LINK,
            title=title,
            link_url=url,
        )
        for title, url in entry.get("links", [])
    )
    return lesson


def seed() -> None:
    for course_title, entries in tomllib.loads(PLANS_PATH.read_text("utf-8")).items():
        course = lookups.get_seed_course(course_title)
        lessons = [add_lesson(course, position, entry) for position, entry in enumerate(entries)]
        chapters = [lesson for lesson in lessons if lesson.body]
        add_pdf(course, chapters, course.title, kind=MaterialKind.TEXTBOOK)
        first = chapters[0]
        add_pdf(course, [first], first.title, kind=MaterialKind.FILE, lesson_id=first.id)
