"""Validation of the values that an admin gives on the command line or in an import file."""

import re
import unicodedata
from collections.abc import Mapping
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ValidationError

from darsxona.institutions.errors import InstitutionError
from darsxona.institutions.logos.processing import Logo, process_logo
from darsxona.institutions.search_keys import normalize_text

MAX_TEXT_LENGTH = 200
MAX_ALIAS_COUNT = 30
ALIAS_SEPARATOR = "|"
# Soft hyphens, zero-width spaces and direction marks, which text copied from the web carries.
INVISIBLE_PATTERN = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]")
HEX_COLOR_PATTERN = re.compile(r"#?([0-9A-F]{6})|#([0-9A-F]{3})")


def clean_text(value: str) -> str:
    """Compose accents, drop zero-width characters and collapse whitespace."""
    text = " ".join(unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", value)).split())
    if any(unicodedata.category(letter) in ("Cc", "Cs") or letter == "\ufffd" for letter in text):
        raise ValueError(f"{text[:40]!r} contains a control or undecodable character")
    if len(text) > MAX_TEXT_LENGTH:
        raise ValueError(
            f"{text[:40]!r}… has {len(text)} characters; the limit is {MAX_TEXT_LENGTH}"
        )
    return text


def parse_name(value: str) -> str:
    name = clean_text(value)
    if not any(letter.isalnum() for letter in normalize_text(name)):
        raise ValueError(f"{name!r} has no letter or digit" if name else "the value is empty")
    return name


def parse_aliases(value: str) -> list[str]:
    aliases = list(dict.fromkeys(filter(None, map(clean_text, value.split(ALIAS_SEPARATOR)))))
    if len(aliases) > MAX_ALIAS_COUNT:
        raise ValueError(f"there are {len(aliases)} values; the limit is {MAX_ALIAS_COUNT}")
    return aliases


def parse_color(value: str) -> str | None:
    text = clean_text(value)
    if not text:
        return None
    match = HEX_COLOR_PATTERN.fullmatch(text.upper())
    if match is None:
        raise ValueError(f"{text!r} is not a hexadecimal colour such as #0F8B7E")
    return "#" + (match[1] or "".join(digit * 2 for digit in match[2]))


class InstitutionInput(BaseModel):
    """An omitted field keeps its stored value, and an empty one clears it."""

    name: Annotated[str, AfterValidator(parse_name)] = ""
    city: Annotated[str | None, BeforeValidator(lambda city: clean_text(city) or None)] = None
    aliases: Annotated[list[str], BeforeValidator(parse_aliases)] = []
    color: Annotated[str | None, BeforeValidator(parse_color)] = None
    logo: Annotated[Logo | None, BeforeValidator(lambda path: path and process_logo(path))] = None


def parse_input(values: Mapping[str, object]) -> InstitutionInput:
    """Validate `values`. `logo` is a `Path` or None, and the other fields are strings."""
    try:
        return InstitutionInput.model_validate(values)
    except ValidationError as error:
        causes = (f"{detail['loc'][0]}: {detail['ctx']['error']}" for detail in error.errors())
        raise InstitutionError("; ".join(causes)) from error
