"""The e-mail that carries a sign-in code, branded with the teacher's institution."""

from flask import render_template
from flask_mail import Message
from sqlalchemy import select

from darsxona.auth.models import Role
from darsxona.extensions import db
from darsxona.institutions.models import Institution
from darsxona.locales import Locale
from darsxona.teachers.models import Teacher

SUBJECTS = {Locale.UZ: "Darsxona kirish kodi", Locale.RU: "Код входа в Darsxona"}
INSTRUCTIONS = {
    Locale.UZ: "Kod 5 daqiqa amal qiladi. Uni hech kimga aytmang.",
    Locale.RU: "Код действует 5 минут. Никому его не сообщайте.",
}
DISCLAIMERS = {
    Locale.UZ: "Kodni siz soʻramagan boʻlsangiz, bu xatga eʼtibor bermang.",
    Locale.RU: "Если вы не запрашивали код, не обращайте внимания на это письмо.",
}


def find_teacher_institution(email: str) -> Institution | None:
    return db.session.scalar(select(Institution).join(Teacher).where(Teacher.email == email))


def build_code_email(email: str, role: Role, code: str, locale: Locale) -> Message:
    institution = find_teacher_institution(email) if role is Role.TEACHER else None
    subject = SUBJECTS[locale]
    paragraphs = [f"{subject}: {code}", INSTRUCTIONS[locale], DISCLAIMERS[locale]]
    if institution:
        paragraphs.append(institution.name)
    html = render_template(
        "sign_in_code.html",
        locale=locale,
        title=subject,
        code=code,
        instructions=INSTRUCTIONS[locale],
        disclaimer=DISCLAIMERS[locale],
        institution=institution,
    )
    return Message(subject, recipients=[email], body="\n\n".join(paragraphs) + "\n", html=html)
