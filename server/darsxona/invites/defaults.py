"""The templates that every teacher starts with."""

from darsxona.invites.schemas import InviteTemplateRequest
from darsxona.locales import Locale

DEFAULT_TEMPLATES = {
    Locale.UZ: [
        InviteTemplateRequest(
            name="Oddiy taklif",
            body="Assalomu alaykum! Darsxona ilovasidagi kursimga qoʻshiling. Taklif kodi: {code}",
        ),
        InviteTemplateRequest(
            name="Bepul sinov darsi",
            body="Birinchi dars bepul! Darsxona ilovasida {code} promokodini kiriting.",
            is_promo=True,
        ),
    ],
    Locale.RU: [
        InviteTemplateRequest(
            name="Обычное приглашение",
            body="Здравствуйте! Присоединяйтесь к моему курсу в Darsxona. Код приглашения: {code}",
        ),
        InviteTemplateRequest(
            name="Бесплатный пробный урок",
            body="Первый урок бесплатно! Введите промокод {code} в приложении Darsxona.",
            is_promo=True,
        ),
    ],
}
