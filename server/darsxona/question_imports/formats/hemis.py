"""HEMIS: `++++` ends a question, `====` separates its options, `#` marks a correct one."""

import re
from collections.abc import Sequence
from statistics import mode

from darsxona.question_imports.formats.marks import set_marked_options
from darsxona.question_imports.formats.stems import (
    find_last_paragraph_index,
    find_stem_index,
    parse_question_number,
)
from darsxona.question_imports.limits import check_part_count
from darsxona.question_imports.parsed import (
    ImportProblemCode,
    Line,
    ParsedBank,
    ParsedQuestion,
    join_lines,
)

SEPARATOR_LINE = re.compile(r"(?:\+ ?){3,}|(?:= ?){3,}")
SEPARATOR = re.compile(r"(\+{3,}|={3,})")
LONG_SEPARATOR = re.compile(r"(\+{4,}|={4,})")
OPTION_MARK = re.compile(r"#\s*|\*\s*(?=\w)")

# The lines between two separators. A block is a question's text followed by its options.
Segment = list[Line]
Block = list[Segment]


def select_inline_separator(lines: Sequence[Line]) -> re.Pattern[str]:
    """`a === b` is content, unless most separators of the bank are written that way."""
    runs = [(run, line.text) for line in lines for run in SEPARATOR.findall(line.text)]
    check_part_count(len(runs))
    short_inline_count = sum(len(run) == 3 and len(text) > 4 for run, text in runs)
    return SEPARATOR if short_inline_count * 2 > len(runs) else LONG_SEPARATOR


def split_blocks(lines: Sequence[Line]) -> list[Block]:
    separator = select_inline_separator(lines)
    blocks: list[Block] = [[[]]]
    for line in lines:
        is_separator_line = SEPARATOR_LINE.fullmatch(line.text.strip())
        parts = ["", line.text.strip()] if is_separator_line else separator.split(line.text)
        for index, part in enumerate(parts):
            if index % 2 == 0:
                if part.strip():
                    blocks[-1][-1].append(line._replace(text=part.rstrip()))
            elif part[0] == "+":
                blocks.append([[]])
            else:
                blocks[-1].append([])
    # A separator before the text or after the last option encloses nothing.
    for block in blocks:
        while block and not block[-1]:
            block.pop()
        if len(block) > 1 and not block[0] and join_lines(block[1]).endswith(("?", ":")):
            block.pop(0)
    return [block for block in blocks if block]


def is_marked(segment: Segment) -> bool:
    return bool(segment) and segment[0].text.lstrip().startswith("#")


def split_merged_questions(block: Block) -> list[Block]:
    """Split `block` wherever `++++` is missing between two questions."""
    last_marked_index = max((i for i, segment in enumerate(block) if is_marked(segment)), default=0)
    blocks: list[Block] = [[block[0]]]
    has_mark = False
    for index, segment in enumerate(block[1:], start=1):
        current = blocks[-1]
        is_between_marks = (has_mark or is_marked(segment)) and index < last_marked_index
        is_question = join_lines(segment).endswith("?") and not block[-1][-1].text.endswith("?")
        has_enough_segments = len(current) >= 2 and len(block) - index > 2
        stem_index = find_last_paragraph_index(segment) or 1
        if (
            has_enough_segments
            and len(segment) > 1
            and (is_question or (is_between_marks and len(block) > 5))
        ):
            current.append(segment[:stem_index])
            blocks.append([segment[stem_index:]])
            has_mark = False
        elif has_enough_segments and is_question and is_between_marks and len(current) > 2:
            blocks.append([segment])
            has_mark = False
        else:
            current.append(segment)
            has_mark = has_mark or is_marked(segment)
    return blocks


def split_merged_options(block: Block, usual_option_count: int) -> Block:
    """Split the segments of `block` wherever `====` is missing."""
    stem, *options = block
    if not options:
        return [[line] for line in stem]
    if not any(map(is_marked, options)) and len(stem) > 1 and is_marked(stem[-1:]):
        stem, options = stem[:-1], [stem[-1:], *options]
    option_lines = [line for option in options for line in option]
    has_inner_mark = any(is_marked([line]) for option in options for line in option[1:])
    if len(options) < usual_option_count == len(option_lines) or (
        has_inner_mark and not any(map(is_marked, options))
    ):
        options = [[line] for line in option_lines]
    return [stem, *options]


def build_question(block: Block, *, is_repaired: bool) -> ParsedQuestion:
    first_line = next(line for segment in block for line in segment)
    question = ParsedQuestion(first_line.number, parse_question_number(join_lines(block[0]))[1])
    options = [join_lines(segment) for segment in block[1:]]
    mark = "#" if any(option.startswith("#") for option in options) else "*"
    matches = [OPTION_MARK.match(option) if option[:1] == mark else None for option in options]
    set_marked_options(
        question,
        [
            text[match.end() :] if match else text
            for text, match in zip(options, matches, strict=True)
        ],
        [index for index, match in enumerate(matches) if match],
    )
    if is_repaired:
        question.problem_codes.add(ImportProblemCode.IRREGULAR_STRUCTURE)
    return question


def is_heading(block: Block) -> bool:
    return len(block) == 1 and not any(
        is_marked([line]) or line.text.endswith("?") for line in block[0]
    )


def may_start_with_heading(questions: Sequence[ParsedQuestion]) -> bool:
    """A heading with no blank line below it makes the first question unusually multi-line."""
    is_multiline = ["\n" in question.text for question in questions]
    return any(is_multiline[:1]) and sum(is_multiline) * 10 <= len(questions)


def parse_hemis(lines: Sequence[Line]) -> ParsedBank:
    bank = ParsedBank()
    if not any(SEPARATOR.search(line.text) for line in lines):
        return bank
    blocks = split_blocks(lines)
    usual_option_count = mode([len(block) - 1 for block in blocks] or [0])
    for block in blocks:
        if is_heading(block):
            bank.unrecognized_lines += block[0]
            continue
        if block is blocks[0] and len(block) > 1:
            stem_index = find_stem_index(block[0])
            bank.unrecognized_lines += block[0][:stem_index]
            block[0] = block[0][stem_index:]
        is_last = block is blocks[-1] and len(block) > 2
        if is_last and (footer_index := find_last_paragraph_index(block[-1])):
            bank.unrecognized_lines += block[-1][footer_index:]
            block[-1] = block[-1][:footer_index]
        parts = split_merged_questions(block)
        for part in parts:
            repaired = split_merged_options(part, usual_option_count)
            is_repaired = part is not parts[0] or repaired != part
            bank.questions.append(build_question(repaired, is_repaired=is_repaired))
    if may_start_with_heading(bank.questions):
        bank.questions[0].problem_codes.add(ImportProblemCode.IRREGULAR_STRUCTURE)
    return bank
