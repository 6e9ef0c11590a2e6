"""Generation and keyed hashing of sign-in codes."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from darsxona.context import get_settings

CODE_LIFETIME = timedelta(minutes=5)


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def hash_code(challenge_id: UUID, code: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign-in:{challenge_id}:{code}".encode(), "sha256").hex()
