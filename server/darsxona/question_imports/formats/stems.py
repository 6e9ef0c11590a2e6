"""Question numbers, and the boundary between a heading and the question below it."""

import re
from collections.abc import Sequence

from darsxona.question_imports.parsed import Line

QUESTION_WORD = r"(?:savol|савол|вопрос|задание|question)"
QUESTION_NUMBER = re.compile(
    rf"""\s*(?:
        (?:{QUESTION_WORD}\s?№?|№)\s?(\d{{1,4}})(?!\d)\s?[.:)]?   # Вопрос 1.   № 1
      | (\d{{1,4}})\s?[-–]\s?{QUESTION_WORD}\b\s?[.:)]?           # 1-savol.
      | (\d{{1,4}})(?:\s?\.(?!\d)\)?|\s?\)|\t)                    # 1.   1)   a table cell
    )\s*""",
    re.IGNORECASE | re.VERBOSE,
)


def parse_question_number(text: str) -> tuple[int | None, str]:
    """Return the number that `text` starts with, and the rest of `text`."""
    match = QUESTION_NUMBER.match(text)
    if match is None:
        return None, text
    return int(match[1] or match[2] or match[3]), text[match.end() :]


def find_last_paragraph_index(lines: Sequence[Line]) -> int:
    return max((index for index, line in enumerate(lines) if line.follows_blank), default=0)


def introduces_list(lines: Sequence[Line], index: int) -> bool:
    """Tell whether `lines[index]` is item 1 of a list inside an unnumbered question."""
    numbers = [parse_question_number(line.text)[0] for line in lines[index : index + 2]]
    return index > 0 and numbers == [1, 2] and lines[index - 1].text.endswith((":", "?", "."))


def find_stem_index(lines: Sequence[Line]) -> int:
    """Return the index of the line at which the question starts, after any heading."""
    for index, line in enumerate(lines):
        if parse_question_number(line.text)[0] is not None:
            is_list = introduces_list(lines, index)
            return find_last_paragraph_index(lines[:index]) if is_list else index
    return find_last_paragraph_index(lines)
