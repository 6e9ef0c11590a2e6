"""The languages of the product."""

from enum import StrEnum


class Locale(StrEnum):
    UZ = "uz"
    RU = "ru"
