"""Invite code generation and normalisation."""

import secrets

# Excludes the look-alike characters 0, O, 1, I and L.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8

# A Cyrillic keyboard has letters that look the same as these Latin ones.
CYRILLIC_TO_LATIN = str.maketrans("АВСЕНКМРТУХ", "ABCEHKMPTYX")


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalize_invite_code(code: str) -> str:
    """Return `code` in upper-case Latin, without spaces, hyphens or other separators."""
    return "".join(filter(str.isalnum, code.upper().translate(CYRILLIC_TO_LATIN)))
