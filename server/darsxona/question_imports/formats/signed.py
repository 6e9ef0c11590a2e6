"""Plus and minus, including MyTestX: `#` or `?` starts a question, and a sign starts an option."""

import re
from collections.abc import Sequence
from itertools import pairwise

from darsxona.question_imports.formats.stems import find_stem_index, parse_question_number
from darsxona.question_imports.parsed import (
    UNREADABLE_PICTURE,
    ImportProblemCode,
    Line,
    ParsedBank,
    ParsedQuestion,
    join_lines,
)

QUESTION_PREFIX = re.compile(r"\s*(?:#(?!include|define|pragma|ifn?def|endif)|\?|S:)\s*")
# Word replaces a leading hyphen with a dash. A run of signs is a separator line.
OPTION = re.compile(r"\s*(?![-+=]{3,}$)(?P<sign>[-+=–—−]):?(?P<gap>\s*)(?P<text>.*)")
PICTURE_REFERENCE = re.compile(r"\s*@.+\.(?:jpe?g|png|gif|bmp|[ew]mf)", re.IGNORECASE)


def find_question_indexes(lines: Sequence[Line]) -> list[int]:
    """Return the index of each question's first line. A question may lack its prefix."""
    indexes: list[int] = []
    text_index = 0
    for index, line in enumerate(lines):
        if QUESTION_PREFIX.match(line.text):
            indexes.append(index)
        elif OPTION.match(line.text):
            text_lines = lines[text_index:index]
            if text_lines and not (indexes and indexes[-1] >= text_index):
                stem_index = find_stem_index(text_lines)
                stem = text_lines[stem_index]
                is_numbered = parse_question_number(stem.text)[0] is not None
                is_question = text_lines[-1].text.endswith(("?", ":"))
                if not indexes or stem.follows_blank or is_numbered or is_question:
                    indexes.append(text_index + stem_index)
            text_index = index + 1
    return indexes


def has_ambiguous_sign(matches: Sequence[re.Match[str]]) -> bool:
    """Among `+ 3` and `- 5`, the line `-4` is either the option 4 or an unsigned −4."""
    return any(match["gap"] for match in matches) and any(
        not match["gap"] and match["text"][:1].isdigit() for match in matches
    )


def parse_block(lines: Sequence[Line], bank: ParsedBank, *, are_wrong_signed: bool) -> None:
    first_line, *other_lines = lines
    prefix = QUESTION_PREFIX.match(first_line.text)
    first_text = first_line.text[prefix.end() :] if prefix else first_line.text
    stem = [first_line._replace(text=parse_question_number(first_text)[1])]
    question = ParsedQuestion(first_line.number, "")
    matches: list[re.Match[str]] = []
    option_lines: list[list[str]] = []
    for line in other_lines:
        if match := OPTION.match(line.text):
            if match["sign"] == "+":
                question.correct.append(len(option_lines))
            option_lines.append([match["text"]])
            matches.append(match)
        elif PICTURE_REFERENCE.fullmatch(line.text):
            stem.append(line._replace(text=UNREADABLE_PICTURE))
        elif option_lines and (line.follows_blank or line.text.lstrip().startswith("//")):
            bank.unrecognized_lines.append(line)
        elif not are_wrong_signed and stem[-1].text:
            option_lines.append([line.text])
            question.problem_codes.add(ImportProblemCode.IRREGULAR_STRUCTURE)
        elif option_lines:
            option_lines[-1].append(line.text)
            question.problem_codes.add(ImportProblemCode.IRREGULAR_STRUCTURE)
        else:
            stem.append(line)
    if has_ambiguous_sign(matches):
        question.problem_codes.add(ImportProblemCode.IRREGULAR_STRUCTURE)
    question.text = join_lines(stem)
    question.options = ["\n".join(texts).strip() for texts in option_lines]
    bank.questions.append(question)


def parse_signed(lines: Sequence[Line]) -> ParsedBank:
    signs = {match["sign"] for line in lines if (match := OPTION.match(line.text))}
    if not signs:
        return ParsedBank()
    indexes = [*find_question_indexes(lines), len(lines)]
    bank = ParsedBank(unrecognized_lines=list(lines[: indexes[0]]))
    for start, end in pairwise(indexes):
        parse_block(lines[start:end], bank, are_wrong_signed=signs != {"+"})
    return bank
