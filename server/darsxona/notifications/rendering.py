"""Renders a stored notification in its teacher's language."""

from typing import Any

from sqlalchemy import Row

from darsxona.locales import Locale
from darsxona.notifications.models import NotificationKind
from darsxona.notifications.schemas import NotificationResponse, NotificationType

# The columns of `Notification`, and the teacher's `locale`.
NotificationRow = Row[*tuple[Any, ...]]

# The API's type of each kind, and the key of its subject in `data`.
KIND_PROPERTIES: dict[NotificationKind, tuple[NotificationType, str | None]] = {
    NotificationKind.MESSAGE: ("message", "conversationId"),
    NotificationKind.SUBMISSION: ("submission", "testId"),
    NotificationKind.LESSON_REMINDER: ("reminder", "lessonId"),
    NotificationKind.TEST_REMINDER: ("reminder", "testId"),
    NotificationKind.VERIFICATION: ("system", None),
    NotificationKind.BROADCAST: ("system", None),
}

UNNAMED_STUDENT = {Locale.UZ: "Oʻquvchi", Locale.RU: "Ученик"}

# The title and body of each template. The Russian counts are phrased to need no plural form.
TEMPLATES = {
    Locale.UZ: {
        "message_text": ("{student}", "{text}"),
        "message_voice": ("{student}", "Ovozli xabar"),
        "message_file": ("{student}", "Fayl yubordi"),
        "message_call": ("{student}", "Javobsiz qoʻngʻiroq"),
        "submission": ("{test}", "{student} ishini topshirdi\n{course}"),
        "submissions": ("{test}", "{count} ta yangi ish topshirildi\n{course}"),
        "lesson_reminder": ("Dars tez orada boshlanadi", "{title}\n{course}"),
        "test_reminder": ("Test tez orada yopiladi", "{title}\n{course}"),
        "verification_verified": ("Shaxsingiz tasdiqlandi", "Hujjat surati oʻchirib tashlandi."),
        "verification_rejected": ("Hujjat rad etildi", "Sabab: {reason}"),
        "broadcast": ("{title_uz}", "{body_uz}"),
    },
    Locale.RU: {
        "message_text": ("{student}", "{text}"),
        "message_voice": ("{student}", "Голосовое сообщение"),
        "message_file": ("{student}", "Новый файл"),
        "message_call": ("{student}", "Пропущенный звонок"),
        "submission": ("{test}", "Новая работа: {student}\n{course}"),
        "submissions": ("{test}", "Новых работ: {count}\n{course}"),
        "lesson_reminder": ("Скоро начнётся урок", "{title}\n{course}"),
        "test_reminder": ("Скоро закроется тест", "{title}\n{course}"),
        "verification_verified": ("Личность подтверждена", "Фото документа удалено."),
        "verification_rejected": ("Документ отклонён", "Причина: {reason}"),
        "broadcast": ("{title_ru}", "{body_ru}"),
    },
}


def get_template_name(row: NotificationRow) -> str:
    if row.kind is NotificationKind.SUBMISSION and row.event_count > 1:
        return "submissions"
    if variant := row.parameters.get("variant"):
        return f"{row.kind}_{variant}"
    return str(row.kind)


def render_notification(row: NotificationRow) -> NotificationResponse:
    notification_type, subject_key = KIND_PROPERTIES[row.kind]
    data = {"notificationId": str(row.id), "kind": str(row.kind)}
    if subject_key:
        data[subject_key] = str(row.subject_id)
    if row.course_id:
        data["courseId"] = str(row.course_id)
    if student_id := row.parameters.get("student_id"):
        data["studentId"] = student_id
    values = {
        **row.parameters,
        "student": row.parameters.get("student") or UNNAMED_STUDENT[row.locale],
        "count": row.event_count,
    }
    title, body = TEMPLATES[row.locale][get_template_name(row)]
    return NotificationResponse(
        id=row.id,
        teacher_id=row.teacher_id,
        type=notification_type,
        title=title.format_map(values),
        body=body.format_map(values),
        data=data,
        event_count=row.event_count,
        due_at=row.due_at,
        read=row.read,
        created_at=row.created_at,
    )
