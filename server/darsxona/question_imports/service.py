"""Reads a question bank from text or from a file."""

import re
import unicodedata
from pathlib import PurePath

from darsxona.course_tests.schemas import MAX_QUESTION_COUNT, MIN_OPTION_COUNT
from darsxona.errors import InvalidInputError, TooLargeError
from darsxona.question_imports.formats.hemis import parse_hemis
from darsxona.question_imports.formats.labels import DIGIT_LABELS, LETTER_LABELS
from darsxona.question_imports.formats.lettered import parse_lettered
from darsxona.question_imports.formats.signed import parse_signed
from darsxona.question_imports.formats.tabular import parse_tabular
from darsxona.question_imports.limits import check_part_count, check_source_size
from darsxona.question_imports.parsed import Line, ParsedBank
from darsxona.question_imports.report import build_report
from darsxona.question_imports.schemas import QuestionImportResponse
from darsxona.question_imports.word.document import read_document
from darsxona.text_decoding import decode_text_file

INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f\xad\u200b\u200e\u200f\u2060\ufeff\ud800-\udfff]"
)
UNUSUAL_SPACES = re.compile(r"[\xa0\u2000-\u200a\u202f\u3000]")
# The cap keeps the parsers' whitespace patterns linear.
LONG_WHITESPACE = re.compile(r"([ \t]{32})[ \t]+")


def split_lines(text: str) -> list[Line]:
    text = UNUSUAL_SPACES.sub(" ", INVISIBLE_CHARACTERS.sub("", text))
    text = unicodedata.normalize("NFC", LONG_WHITESPACE.sub(r"\1", text))
    check_part_count(text.count("\t") // 2)
    lines: list[Line] = []
    for number, line_text in enumerate(text.splitlines(), start=1):
        if line_text.strip():
            follows_blank = bool(lines) and lines[-1].number < number - 1
            lines.append(Line(number, line_text.rstrip(), follows_blank))
            check_part_count(len(lines))
    return lines


def score_bank(bank: ParsedBank) -> int:
    """Count the usable questions. A correct option and a regular structure each add weight."""
    return sum(
        1 + 2 * bool(question.correct) + (not question.problem_codes)
        for question in bank.questions
        if len(question.options) >= MIN_OPTION_COUNT
    )


def import_text(text: str) -> QuestionImportResponse:
    """Parse `text` in every format, and report the first of the best-scoring results."""
    lines = split_lines(text)
    banks = [
        parse_hemis(lines),
        parse_lettered(lines, LETTER_LABELS),
        parse_lettered(lines, DIGIT_LABELS),
        parse_signed(lines),
        parse_tabular(lines),
    ]
    bank = max(banks, key=lambda bank: (score_bank(bank), bool(bank.questions)))
    if not bank.questions:
        bank = ParsedBank(unrecognized_lines=lines)
    if len(bank.questions) > MAX_QUESTION_COUNT:
        message = (
            f"The source has {len(bank.questions)} questions; the limit is {MAX_QUESTION_COUNT}."
        )
        raise TooLargeError("too_many_questions", message)
    return build_report(bank)


def decode_text(content: bytes) -> str:
    text = decode_text_file(content)
    if text is None:
        message = "The file is not text in UTF-8, UTF-16 or Windows-1251."
        raise InvalidInputError("unreadable_question_file", message)
    return text


def import_file(file_name: str, content: bytes) -> QuestionImportResponse:
    check_source_size(len(content))
    extension = PurePath(file_name).suffix.lower()
    if extension == ".docx":
        return import_text(read_document(content))
    if extension in {".txt", ""}:
        return import_text(decode_text(content))
    message = f"The file's extension is {extension!r}; expected .txt or .docx."
    raise InvalidInputError("unsupported_question_file", message)
