"""Keeps the last sign-in code of each contact, for the dev panel and end-to-end tests."""

from typing import cast

from darsxona.context import build_redis_key, get_redis
from darsxona.locales import Locale

CODE_RETENTION_SEC = 3600


def record_code(contact: str, code: str) -> None:
    print(f"Sign-in code for {contact}: {code}", flush=True)
    key = build_redis_key("dev-codes")
    get_redis().hset(key, contact, code)
    get_redis().expire(key, CODE_RETENTION_SEC)
    get_redis().set(build_redis_key("dev-last-contact"), contact, ex=CODE_RETENTION_SEC)


def find_last_contact() -> str | None:
    contact = cast(bytes | None, get_redis().get(build_redis_key("dev-last-contact")))
    return contact.decode() if contact else None


def find_code(contact: str) -> str | None:
    code = cast(bytes | None, get_redis().hget(build_redis_key("dev-codes"), contact))
    return code.decode() if code else None


class LoggingCodeSender:
    def send_code(self, phone: str, code: str, locale: Locale) -> None:
        record_code(phone, code)
