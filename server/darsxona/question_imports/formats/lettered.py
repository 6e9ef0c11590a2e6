"""Labelled options, including Aiken. The answer is a mark, an answer line or a key."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from darsxona.question_imports.formats.answers import (
    KeyEntry,
    extract_keys,
    resolve_answer,
    split_inline_answers,
)
from darsxona.question_imports.formats.labels import LabelSyntax, sort_keys, split_option_rows
from darsxona.question_imports.formats.marks import set_marked_options, strip_marks
from darsxona.question_imports.formats.option_lists import OptionList, group_option_lists
from darsxona.question_imports.formats.stems import find_stem_index, parse_question_number
from darsxona.question_imports.limits import check_part_count
from darsxona.question_imports.parsed import (
    ImportProblemCode,
    Line,
    ParsedBank,
    ParsedQuestion,
    join_lines,
)

# `7.1991-yilda` and `7 Qaysi`: a question number only where question 7 is expected.
AMBIGUOUS_NUMBER = re.compile(r"\s*(\d{1,4})(?:\.|\s?[-–:]\s|\s)\s*")
SEPARATOR_LINE = re.compile(r"\s*[-+=*]{3,}")


@dataclass
class QuestionBlock:
    number: int | None
    stem: list[Line]
    option_list: OptionList


def remove_separator_lines(lines: Sequence[Line]) -> list[Line]:
    """Treat a separator between questions, such as `++++` or `----`, as a blank line."""
    return [
        line._replace(follows_blank=True) if SEPARATOR_LINE.fullmatch(previous.text) else line
        for previous, line in pairwise([Line(0, ""), *lines])
        if not SEPARATOR_LINE.fullmatch(line.text)
    ]


def is_numbered(lines: Sequence[Line]) -> bool:
    return any(parse_question_number(line.text)[0] is not None for line in lines)


def normalize_number(lines: Sequence[Line], expected_number: int) -> list[Line]:
    """Rewrite an ambiguous `expected_number` in its standard form, unless that form is present."""
    normalized = list(lines)
    for index, line in enumerate(lines):
        if parse_question_number(line.text)[0] is not None:
            break
        match = AMBIGUOUS_NUMBER.match(line.text)
        if match and int(match[1]) == expected_number:
            normalized[index] = line._replace(text=f"{match[1]}. {line.text[match.end() :]}")
            break
    return normalized


def split_stems(lines: Sequence[Line]) -> list[QuestionBlock]:
    """Split `lines` at each next question number. A list from 1 stays inside its question."""
    blocks: list[QuestionBlock] = []
    list_number = 0
    for line in lines:
        number, text = parse_question_number(line.text)
        if not blocks or (number and number - 1 == blocks[-1].number != list_number):
            blocks.append(QuestionBlock(number, [line._replace(text=text)], OptionList()))
            list_number = -1
        else:
            blocks[-1].stem.append(line)
            list_number = list_number if number is None else number
    return blocks


def attach_wrapped_lines(option_list: OptionList, lines: Sequence[Line]) -> Sequence[Line]:
    """Append the lines that continue the last option, and return the others."""
    last_option = option_list.options[-1]
    for index, line in enumerate(lines):
        has_text = bool(last_option.label.text) or len(last_option.lines) > 1
        is_wrapped = line.text.lstrip()[0].islower() and not line.follows_blank
        if option_list.answer is not None or (has_text and not is_wrapped):
            return lines[index:]
        last_option.lines.append(line)
    return []


def collect_blocks(
    option_lists: Sequence[OptionList], final_lines: list[Line], bank: ParsedBank
) -> list[QuestionBlock]:
    numbered_count = sum(is_numbered(option_list.preceding_lines) for option_list in option_lists)
    blocks: list[QuestionBlock] = []
    for option_list in [*option_lists, OptionList(final_lines)]:
        lines = option_list.preceding_lines
        if numbered_count * 2 >= len(option_lists) or not blocks:
            previous_number = (blocks[-1].number if blocks else None) or 0
            lines = normalize_number(lines, previous_number + 1) if numbered_count else lines
        has_question = bool(option_list.options) or is_numbered(lines)
        stem_index = find_stem_index(lines) if has_question else len(lines)
        other_lines: Sequence[Line] = lines[:stem_index]
        if blocks:
            other_lines = attach_wrapped_lines(blocks[-1].option_list, other_lines)
        bank.unrecognized_lines += other_lines
        blocks += split_stems(lines[stem_index:])
        if option_list.options:
            if not lines:
                blocks.append(QuestionBlock(None, [], option_list))
            blocks[-1].option_list = option_list
    return blocks


def apply_key(
    entries: Sequence[KeyEntry], blocks: Sequence[QuestionBlock], bank: ParsedBank
) -> None:
    """An entry applies if exactly one unanswered question above it has its number."""
    blocks_by_number: dict[int, list[QuestionBlock]] = defaultdict(list)
    for position, block in enumerate(blocks, start=1):
        if block.stem and block.option_list.answer is None:
            blocks_by_number[block.number or position].append(block)
    unapplied_lines = set()
    for entry in entries:
        candidates = blocks_by_number[entry.question_number]
        if sum(block.stem[0].number < entry.line.number for block in candidates[:2]) == 1:
            candidates.pop(0).option_list.answer = entry.value
        else:
            unapplied_lines.add(entry.line)
    bank.unrecognized_lines += unapplied_lines


def build_question(block: QuestionBlock) -> ParsedQuestion:
    options, answer = block.option_list.options, block.option_list.answer
    question = ParsedQuestion((block.stem or options[0].lines)[0].number, join_lines(block.stem))
    ordered_keys = sort_keys([option.label.key for option in options])
    if ordered_keys is None:
        question.problem_codes.add(ImportProblemCode.IRREGULAR_STRUCTURE)
    else:
        options = sorted(options, key=lambda option: ordered_keys.index(option.label.key))
    texts = [option.get_text() for option in options]
    labels = [option.label for option in options]
    marked = [index for index, label in enumerate(labels) if label.is_marked]
    unmarked_texts, marked = (texts, marked) if marked else strip_marks(texts)
    if answer is None:
        set_marked_options(question, unmarked_texts, marked)
        return question
    question.correct = resolve_answer(answer, labels, unmarked_texts)
    # A mark that disagrees with the answer may be content, as in `*ptr`, so it stays in the text.
    question.options = unmarked_texts if marked == question.correct else texts
    if not question.correct:
        question.problem_codes.add(ImportProblemCode.UNKNOWN_ANSWER)
    elif marked != question.correct and 0 < len(marked) < len(options):
        question.problem_codes.add(ImportProblemCode.CONFLICTING_ANSWER)
    return question


def parse_lettered(lines: Sequence[Line], syntax: LabelSyntax) -> ParsedBank:
    question_lines, key_entries = extract_keys(remove_separator_lines(lines))
    question_lines = [line for line in split_inline_answers(question_lines) if line.text.strip()]
    split_lines: list[Line] = []
    for line in split_option_rows(question_lines, syntax):
        split_lines.append(line)
        check_part_count(len(split_lines))
    option_lists, final_lines = group_option_lists(split_lines, syntax)
    bank = ParsedBank()
    if option_lists:
        blocks = collect_blocks(option_lists, final_lines, bank)
        apply_key(key_entries, blocks, bank)
        bank.questions = [build_question(block) for block in blocks]
    return bank
