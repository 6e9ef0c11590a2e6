"""Delivery of sign-in codes to phone numbers."""

from dataclasses import dataclass
from typing import Protocol, cast

from flask import current_app

from darsxona.config import Settings
from darsxona.locales import Locale

GATEWAY_TIMEOUT_SEC = 10
SMS_TEMPLATES = {
    Locale.UZ: "Darsxona kirish kodi: {code}. Uni hech kimga aytmang.",
    Locale.RU: "Код входа в Darsxona: {code}. Никому его не сообщайте.",
}


class CodeSender(Protocol):
    def send_code(self, phone: str, code: str, locale: Locale) -> None:
        """Deliver `code` to the E.164 number `phone`, or raise `OSError`."""


@dataclass(frozen=True)
class GatewayCodeSender:
    """Posts `{phone, text}` as JSON to the operator's SMS gateway."""

    url: str
    token: str | None

    def send_code(self, phone: str, code: str, locale: Locale) -> None:
        # Only the Celery worker sends codes. API workers save the library's memory.
        import httpx

        try:
            httpx.post(
                self.url,
                json={"phone": phone, "text": SMS_TEMPLATES[locale].format(code=code)},
                headers={"Authorization": f"Bearer {self.token}"} if self.token else {},
                timeout=GATEWAY_TIMEOUT_SEC,
            ).raise_for_status()
        except httpx.HTTPError as error:
            raise OSError(f"SMS gateway request failed with {type(error).__name__}.") from None


def create_gateway_sender(settings: Settings) -> GatewayCodeSender | None:
    if settings.sms_gateway_url is None:
        return None
    token = settings.sms_gateway_token
    return GatewayCodeSender(settings.sms_gateway_url, token.get_secret_value() if token else None)


def get_code_sender() -> CodeSender | None:
    return cast(CodeSender | None, current_app.extensions["code_sender"])
