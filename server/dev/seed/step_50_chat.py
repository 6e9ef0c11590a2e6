"""Conversations with texts, attachments, voice notes and call log lines."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from darsxona.auth.models import Role
from darsxona.chat.messages import append_message
from darsxona.chat.models import CallOutcome, Conversation, MessageKind
from darsxona.clock import get_current_time
from darsxona.extensions import db
from darsxona.media.service import store_file
from darsxona.students.models import Student
from dev.seed import lookups
from dev.seed.chat_files import build_waveform, draw_parabola, synthesize_tone

TEACHER, STUDENT = Role.TEACHER, Role.STUDENT
DAY = 24 * 60

# A line is (minutes ago, sender, kind, content). Content is a text, a file name, or a duration in
# seconds, which is 0 for a missed call.
Line = tuple[int, Role, str, str | int]

# Each student's count of unread messages, and the lines.
UZBEK_DIALOGUES: dict[str, tuple[int, list[Line]]] = {
    "Madina Yusupova": (
        0,
        [
            (
                DAY + 50,
                TEACHER,
                "text",
                "Madina, grafikni chizib koʻring: https://example.com/parabola",
            ),
            (DAY + 20, STUDENT, "file", "grafik.jpg"),
            (DAY + 12, TEACHER, "call", 258),
            (19, STUDENT, "text", "Assalomu alaykum, ustoz! 7-misolni tushunmadim"),
            (19, STUDENT, "file", "uy-vazifasi.pdf"),
            (15, TEACHER, "voice", 42),
            (11, STUDENT, "call", 0),
            (6, STUDENT, "text", "Rahmat, endi tushundim!"),
            (5, TEACHER, "text", "Barakalla! Ertaga testga tayyorlaning"),
        ],
    ),
    "Jasur Toshmatov": (
        2,
        [
            (DAY, TEACHER, "text", "Jasur, olimpiadaga roʻyxatdan oʻtdingizmi?"),
            (34, STUDENT, "text", "Ha, ustoz, kecha oʻtdim"),
            (33, STUDENT, "text", "Qaysi mavzularni takrorlashim kerak?"),
        ],
    ),
    "Aziza Rahimova": (1, [(95, STUDENT, "voice", 17)]),
    "Bekzod Aliyev": (
        0,
        [
            (DAY + 90, STUDENT, "text", "Ustoz, ertaga darsga kela olmayman, shifokorga boraman"),
            (DAY + 80, TEACHER, "text", "Yaxshi, tezroq tuzaling. Darsni rejadan oʻqib chiqing"),
        ],
    ),
    "Sevara Nazarova": (0, [(3 * DAY, STUDENT, "file", "12-masala.jpg")]),
    "Otabek Ergashev": (0, [(4 * DAY, TEACHER, "call", 734)]),
    "Malika Qodirova": (0, [(12 * DAY, STUDENT, "text", "Katta rahmat, ustoz!")]),
}
RUSSIAN_DIALOGUES: dict[str, tuple[int, list[Line]]] = {
    "Анна Ким": (
        0,
        [
            (42, STUDENT, "text", "Здравствуйте! Проверьте, пожалуйста, график к задаче 5"),
            (41, STUDENT, "file", "график.jpg"),
            (30, TEACHER, "voice", 28),
            (24, STUDENT, "text", "Поняла, спасибо! Исправлю знак ускорения"),
        ],
    ),
    "Руслан Галиев": (1, [(70, STUDENT, "text", "Можно сдать лабораторную в пятницу?")]),
    "Алина Сафарова": (1, [(DAY, STUDENT, "file", "лабораторная-3.pdf")]),
    "Даниил Петров": (0, [(2 * DAY, STUDENT, "call", 0)]),
}


def build_message_values(sender_id: UUID, kind: str, content: str | int) -> dict[str, Any]:
    if kind == "text":
        return {"text": content}
    if kind == "call":
        outcome = CallOutcome.COMPLETED if content else CallOutcome.MISSED
        return {"call_outcome": outcome, "duration_sec": content or None}
    if kind == "voice":
        media = store_file(sender_id, "voice.wav", synthesize_tone(int(content)), "audio/wav")
        return {"media_id": media.id, "duration_sec": content, "waveform": build_waveform()}
    file_format = "PDF" if str(content).endswith(".pdf") else "JPEG"
    return {"media_id": store_file(sender_id, str(content), draw_parabola(file_format)).id}


def seed_conversation(teacher_id: UUID, student_name: str, unread: int, lines: list[Line]) -> None:
    student_id = db.session.scalars(select(Student.id).filter_by(full_name=student_name)).one()
    conversation = Conversation(teacher_id=teacher_id, student_id=student_id)
    db.session.add(conversation)
    db.session.flush()
    for minutes_ago, role, kind, content in lines:
        sender_id = teacher_id if role is TEACHER else student_id
        values = build_message_values(sender_id, kind, content)
        message = append_message(
            conversation, uuid4(), sender_id=sender_id, kind=MessageKind(kind), **values
        )
        message.sent_at = get_current_time() - timedelta(minutes=minutes_ago)
        conversation.last_message_at = message.sent_at
    conversation.teacher_read_sequence = len(lines) - unread
    conversation.student_read_sequence = len(lines) - 1


def seed() -> None:
    for email, dialogues in (
        (lookups.UZBEK_TEACHER_EMAIL, UZBEK_DIALOGUES),
        (lookups.RUSSIAN_TEACHER_EMAIL, RUSSIAN_DIALOGUES),
    ):
        for student_name, (unread, lines) in dialogues.items():
            seed_conversation(lookups.get_seed_teacher(email).id, student_name, unread, lines)
