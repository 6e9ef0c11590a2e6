"""Answers given apart from the options: an answer line, or a key for several questions."""

import re
from collections.abc import Iterator, Sequence
from typing import NamedTuple

from darsxona.question_imports.formats.labels import LETTER, Label, get_label_key
from darsxona.question_imports.limits import MAX_PART_COUNT, check_part_count
from darsxona.question_imports.parsed import Line

CORRECT_WORD = r"(?:to\W?[ʻʼ]?g\W?[ʻʼ]?ri|т[ўу][ғг]ри|правильн\w\w|верн\w\w|correct|right)"
ANSWER_WORD = r"(?:javob(?:i|lar|lari)?|жавоб(?:и|лар|лари)?|ответы?|answers?|kalit|ключи?|key)"
ANSWER_PHRASE = rf"(?:{CORRECT_WORD}\s)?{ANSWER_WORD}"
ANSWER_LINE = re.compile(
    rf"\s*[(\[]?{ANSWER_PHRASE}(?:\s?[-–—:=.]|\s(?={LETTER}\W*$))\s*(?P<value>.*)", re.IGNORECASE
)
INLINE_ANSWER = re.compile(rf"\s[(\[]?{ANSWER_PHRASE}\s?:\s?{LETTER}\W{{0,2}}$", re.IGNORECASE)
ANSWER_CELL = re.compile(rf"(?<=\S)\t(?P<value>{LETTER})$")
LABEL_SEPARATOR = re.compile(r"\s(?:va|ва|и|and)\s|[\s,;.()\[\]/]+")
LABELLED_TEXT = re.compile(r"(\w)[).]\s*(.+)")

KEY_HEADING = re.compile(rf"\s*{ANSWER_PHRASE}(?:\s(?:kaliti|калити|к тесту))?\b\W*", re.IGNORECASE)
KEY_ENTRY = re.compile(
    rf"(\d{{1,4}})[-–—.):=\s]{{0,4}}({LETTER}(?:,\s?{LETTER})*)\b", re.IGNORECASE
)
KEY_PUNCTUATION = " \t,;.)"


class KeyEntry(NamedTuple):
    line: Line
    question_number: int
    value: str


def parse_answer_line(text: str) -> str | None:
    match = ANSWER_LINE.match(text)
    return match["value"] if match else None


def split_inline_answers(lines: Sequence[Line]) -> Iterator[Line]:
    """Yield `lines` with an answer that ends a line or a table row moved to its own line."""
    for line in lines:
        tail_index = max(0, len(line.text) - 40)
        if parse_answer_line(line.text) is not None:
            yield line
        elif match := INLINE_ANSWER.search(line.text, tail_index):
            yield line._replace(text=line.text[: match.start()].rstrip())
            yield Line(line.number, match[0])
        elif line.text.count(")") > 1 and (match := ANSWER_CELL.search(line.text, tail_index)):
            yield line._replace(text=line.text[: match.start()])
            yield Line(line.number, f"Answer: {match['value']}")
        else:
            yield line


def find_labels(symbols: Sequence[str], labels: Sequence[Label]) -> list[int]:
    keys = [label.key for label in labels]
    indexes = set()
    for symbol in set(symbols):
        if keys.count(get_label_key(symbol)) != 1:
            return []
        index = keys.index(get_label_key(symbol))
        # After А Б В, a Latin B may mean the second option or the third.
        if symbol.upper() == "B" and "Б" in keys and labels[index].symbol.upper() != "B":
            return []
        indexes.add(index)
    return sorted(indexes)


def resolve_answer(value: str, labels: Sequence[Label], options: Sequence[str]) -> list[int]:
    """Return the indexes that `value` names by label or by text, or none if it is unclear."""
    symbols = [symbol for symbol in LABEL_SEPARATOR.split(value) if symbol]
    if indexes := find_labels(symbols, labels):
        return indexes
    texts = [option.casefold().rstrip(".;") for option in options]
    if texts.count(value.casefold().rstrip(".;")) == 1:
        return [texts.index(value.casefold().rstrip(".;"))]
    if match := LABELLED_TEXT.fullmatch(value):
        indexes = find_labels([match[1]], labels)
        return [index for index in indexes if match[2].casefold().startswith(texts[index])]
    return find_labels(symbols[0], labels) if len(symbols) == 1 and symbols[0].isupper() else []


def parse_key_line(line: Line) -> list[KeyEntry]:
    """Parse `1-B 2-A`, which may follow a heading on the same line."""
    heading = KEY_HEADING.match(line.text)
    text = line.text[heading.end() :] if heading else line.text
    if not text.lstrip()[:1].isdigit():
        return []
    if KEY_ENTRY.sub("", text, MAX_PART_COUNT).strip(KEY_PUNCTUATION):
        return []
    return [KeyEntry(line, int(number), value) for number, value in KEY_ENTRY.findall(text)]


def parse_key_rows(number_row: Line, letter_row: Line) -> list[KeyEntry]:
    """Parse a row of question numbers above a row of letters."""
    if not re.fullmatch(r"(?:\s*\d{1,4}\b){2,}", number_row.text):
        return []
    numbers, letters = number_row.text.split(), letter_row.text.split()
    if len(numbers) != len(letters) or not all(
        re.fullmatch(LETTER, letter.upper()) for letter in letters
    ):
        return []
    return [
        KeyEntry(letter_row, int(number), letter)
        for number, letter in zip(numbers, letters, strict=True)
    ]


def read_key(lines: Sequence[Line], start: int) -> tuple[list[KeyEntry], int]:
    """Return the key entries from `lines[start]` on, and the index of the line after them."""
    entries: list[KeyEntry] = []
    index = start
    while index < len(lines):
        if line_entries := parse_key_line(lines[index]):
            index += 1
        elif index + 1 < len(lines) and (line_entries := parse_key_rows(*lines[index : index + 2])):
            index += 2
        else:
            break
        entries += line_entries
        check_part_count(len(entries))
    return entries, index


def extract_keys(lines: Sequence[Line]) -> tuple[list[Line], list[KeyEntry]]:
    """Separate the keys from `lines`. A key has a heading or ends the bank."""
    other_lines: list[Line] = []
    key_entries: list[KeyEntry] = []
    index = 0
    while index < len(lines):
        start = index + 1 if KEY_HEADING.fullmatch(lines[index].text) else index
        entries, end = read_key(lines, start)
        end = end if entries else index + 1
        if entries and (end == len(lines) or KEY_HEADING.match(lines[index].text)):
            key_entries += entries
        else:
            other_lines += lines[index:end]
        index = end
    return other_lines, key_entries
