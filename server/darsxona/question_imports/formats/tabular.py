"""A table with a question per row. Word and spreadsheets paste its cells separated by tabs."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from darsxona.question_imports.formats.answers import (
    ANSWER_PHRASE,
    ANSWER_WORD,
    CORRECT_WORD,
    resolve_answer,
)
from darsxona.question_imports.formats.labels import LETTER, Label, get_label_key
from darsxona.question_imports.formats.marks import set_marked_options, strip_marks
from darsxona.question_imports.formats.stems import QUESTION_WORD, parse_question_number
from darsxona.question_imports.parsed import ImportProblemCode, Line, ParsedBank, ParsedQuestion

QUESTION_HEADER = re.compile(
    rf"(?:\w+\s)?(?:{QUESTION_WORD}|topshiri|топшири)\S*(?:\s(?:matni|матни))?", re.IGNORECASE
)
ANSWER_HEADER = re.compile(rf"{ANSWER_PHRASE}\W?", re.IGNORECASE)
CORRECT_HEADER = re.compile(CORRECT_WORD, re.IGNORECASE)
OPTION_HEADER = re.compile(rf"{ANSWER_WORD}|variant|вариант|option|muqobil|муқобил", re.IGNORECASE)
LETTER_HEADER = re.compile(rf"(?:(?:variant|вариант|option)\s)?({LETTER})\W?", re.IGNORECASE)
MIN_COLUMN_COUNT = 3


class Columns(NamedTuple):
    """Column indexes. `answer` holds a letter; `correct` holds the correct option itself."""

    question: int
    options: list[int]
    labels: list[Label]
    correct: int | None = None
    answer: int | None = None


def find_column(pattern: re.Pattern[str], cells: Sequence[str]) -> int | None:
    return next((index for index, cell in enumerate(cells) if pattern.fullmatch(cell)), None)


def parse_header(cells: Sequence[str]) -> Columns | None:
    question = find_column(QUESTION_HEADER, cells)
    if question is None:
        return None
    letters = {
        i: match[1] for i, cell in enumerate(cells) if (match := LETTER_HEADER.fullmatch(cell))
    }
    if len(letters) > 1:
        labels = [
            Label(symbol, get_label_key(symbol), "", False, "") for symbol in letters.values()
        ]
        return Columns(question, list(letters), labels, answer=find_column(ANSWER_HEADER, cells))
    options = [index for index, cell in enumerate(cells) if OPTION_HEADER.search(cell)]
    correct = next((index for index in options if CORRECT_HEADER.match(cells[index])), None)
    return Columns(question, options, [], correct) if len(options) > 1 else None


def infer_columns(cells: Sequence[str]) -> Columns:
    """Without a header, a row is an optional number, the question, and then its options."""
    question = 1 if not cells[0] or cells[0].rstrip(".)").isdigit() else 0
    return Columns(question, list(range(question + 1, len(cells))), [])


def parse_row(line: Line, cells: Sequence[str], columns: Columns) -> ParsedQuestion:
    values = dict(enumerate(cells))
    texts = [values.get(index, "") for index in columns.options]
    while texts and not texts[-1]:
        texts.pop()
    text = parse_question_number(values.get(columns.question, ""))[1]
    question = ParsedQuestion(line.number, text)
    set_marked_options(question, *strip_marks(texts))
    if columns.answer is not None and values.get(columns.answer):
        stated = resolve_answer(
            values[columns.answer], columns.labels[: len(texts)], question.options
        )
    elif columns.correct is not None and values.get(columns.correct):
        stated = [columns.options.index(columns.correct)]
    else:
        return question
    if question.correct and question.correct != stated:
        question.options = texts
        question.problem_codes.add(ImportProblemCode.CONFLICTING_ANSWER)
    question.correct = stated
    return question


def parse_tabular(lines: Sequence[Line]) -> ParsedBank:
    bank = ParsedBank()
    columns = None
    for line in lines:
        cells = [cell.strip() for cell in line.text.split("\t")]
        if sum(map(bool, cells)) < MIN_COLUMN_COUNT:
            bank.unrecognized_lines.append(line)
        elif header := parse_header(cells):
            columns = header
        else:
            bank.questions.append(parse_row(line, cells, columns or infer_columns(cells)))
    return bank
