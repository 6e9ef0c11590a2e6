"""The e-mail that carries a sign-in code."""

from flask_mail import Message

from darsxona.auth.models import Role
from darsxona.locales import Locale

SUBJECTS = {Locale.UZ: "Darsxona kirish kodi", Locale.RU: "Код входа в Darsxona"}
INSTRUCTIONS = {
    Locale.UZ: "Kod 5 daqiqa amal qiladi. Uni hech kimga aytmang.",
    Locale.RU: "Код действует 5 минут. Никому его не сообщайте.",
}


def build_code_email(email: str, role: Role, code: str, locale: Locale) -> Message:
    body = f"{SUBJECTS[locale]}: {code}\n\n{INSTRUCTIONS[locale]}\n"
    return Message(SUBJECTS[locale], recipients=[email], body=body)
