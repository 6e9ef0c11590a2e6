"""The web page that an invite link opens."""

import secrets

from flask import Response, render_template

from darsxona.courses.models import Course
from darsxona.institutions.schemas import InstitutionResponse
from darsxona.locales import Locale

TEXTS = {
    Locale.UZ: {
        "language": "Oʻzbekcha",
        "invitation": "Sizni kursga taklif qilishdi",
        "code": "Taklif kodi",
        "copy": "Kodni nusxalash",
        "copied": "Nusxalandi",
        "instructions": "Qanday qoʻshilish mumkin",
        "steps": [
            "Oʻquvchilar uchun Darsxona ilovasini oching.",
            "Telefon raqami yoki e-pochta orqali kiring.",
            "Taklif kodini kiriting.",
        ],
        "errors": {
            404: ("Bu taklif amal qilmaydi", "Oʻqituvchingizdan yangi havola yoki kod soʻrang."),
            429: ("Urinishlar juda koʻp", "Iltimos, 15 daqiqadan soʻng qayta urinib koʻring."),
        },
    },
    Locale.RU: {
        "language": "Русский",
        "invitation": "Вас пригласили на курс",
        "code": "Код приглашения",
        "copy": "Скопировать код",
        "copied": "Скопировано",
        "instructions": "Как присоединиться",
        "steps": [
            "Откройте приложение Darsxona для учеников.",
            "Войдите по номеру телефона или эл. почте.",
            "Введите код приглашения.",
        ],
        "errors": {
            404: ("Приглашение не действует", "Попросите у преподавателя новую ссылку или код."),
            429: ("Слишком много попыток", "Пожалуйста, повторите через 15 минут."),
        },
    },
}


def render_join_page(course: Course | None, status: int, locale: Locale | None) -> Response:
    """Render the invitation to `course`, or the error of `status`.

    Without `locale`, an invitation is in its teacher's language and an error is in both.
    """
    institution = course.teacher.institution if course else None
    locale = locale or (course.teacher.locale if course else None)
    nonce = secrets.token_urlsafe()
    html = render_template(
        "invites/join.html",
        course=course,
        institution=InstitutionResponse.model_validate(institution) if institution else None,
        status=status,
        locale=locale,
        texts=TEXTS,
        nonce=nonce,
    )
    headers = {
        "Cache-Control": "no-store",
        "Content-Security-Policy": (
            f"default-src 'none'; img-src * data:; style-src 'nonce-{nonce}'; "
            f"script-src 'nonce-{nonce}'"
        ),
        "Referrer-Policy": "no-referrer",
        "X-Robots-Tag": "noindex",
    }
    return Response(html, status, headers)
