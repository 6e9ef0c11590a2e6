"""Limits that bound the time and memory of one import."""

from darsxona.errors import TooLargeError

MAX_SOURCE_BYTES = 5 * 1024 * 1024
MAX_UNPACKED_BYTES = 25 * 1024 * 1024
# 1,000 questions with 8 options and their separators take 18,000 lines.
MAX_PART_COUNT = 40_000


def check_source_size(byte_count: int) -> None:
    if byte_count > MAX_SOURCE_BYTES:
        message = f"The source has {byte_count} bytes; the limit is {MAX_SOURCE_BYTES}."
        raise TooLargeError("too_large", message)


def check_part_count(part_count: int) -> None:
    if part_count > MAX_PART_COUNT:
        message = f"The source has more than {MAX_PART_COUNT} lines, separators or options."
        raise TooLargeError("too_many_questions", message)
