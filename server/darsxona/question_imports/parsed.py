"""The values that pass between the readers, the format parsers and the report."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from enum import StrEnum
from typing import NamedTuple

# Placeholders for content that has no text form. U+FFFC is what a pasted picture becomes.
UNREADABLE_PICTURE = "\ufffc"
UNREADABLE_FORMULA = "\ufdd0"


class ImportProblemCode(StrEnum):
    UNRECOGNIZED_LINE = "unrecognized_line"
    NO_CORRECT_OPTION = "no_correct_option"
    UNKNOWN_ANSWER = "unknown_answer"
    CONFLICTING_ANSWER = "conflicting_answer"
    ALL_OPTIONS_MARKED = "all_options_marked"
    EMPTY_TEXT = "empty_text"
    EMPTY_OPTION = "empty_option"
    DUPLICATE_OPTION = "duplicate_option"
    TOO_FEW_OPTIONS = "too_few_options"
    TOO_MANY_OPTIONS = "too_many_options"
    TOO_LONG = "too_long"
    IRREGULAR_STRUCTURE = "irregular_structure"
    UNREADABLE_FORMULA = "unreadable_formula"
    UNREADABLE_PICTURE = "unreadable_picture"


class Line(NamedTuple):
    """A non-blank line, or a part of one. `number` is the 1-based line number in the source."""

    number: int
    text: str
    follows_blank: bool = False


@dataclass
class ParsedQuestion:
    line_number: int
    text: str
    options: list[str] = field(default_factory=list)
    correct: list[int] = field(default_factory=list)
    problem_codes: set[ImportProblemCode] = field(default_factory=set)


@dataclass
class ParsedBank:
    questions: list[ParsedQuestion] = field(default_factory=list)
    unrecognized_lines: list[Line] = field(default_factory=list)


def join_lines(lines: Iterable[Line]) -> str:
    return "".join(("\n\n" if line.follows_blank else "\n") + line.text for line in lines).strip()
