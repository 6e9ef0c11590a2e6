"""Groups the lines of a bank into lists of labelled options and the text between them."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import pairwise

from darsxona.question_imports.formats.answers import parse_answer_line
from darsxona.question_imports.formats.labels import (
    FIRST_KEYS,
    SUCCESSIVE_KEYS,
    Label,
    LabelSyntax,
    parse_label,
)
from darsxona.question_imports.formats.stems import parse_question_number
from darsxona.question_imports.parsed import Line, join_lines


@dataclass
class Option:
    label: Label
    lines: list[Line]

    def get_text(self) -> str:
        return join_lines([self.lines[0]._replace(text=self.label.text), *self.lines[1:]])


@dataclass
class OptionList:
    """`preceding_lines` are all lines since the previous list, the question among them."""

    preceding_lines: list[Line] = field(default_factory=list)
    options: list[Option] = field(default_factory=list)
    answer: str | None = None


def is_successor(label: Label, next_label: Label | None) -> bool:
    return next_label is not None and (label.key, next_label.key) in SUCCESSIVE_KEYS


def continues_list(options: Sequence[Option], label: Label, next_label: Label | None) -> bool:
    """A label without a delimiter may be a word, as in `В каком году`, so it needs evidence."""
    previous = options[-1].label
    if label.key in FIRST_KEYS:
        return False
    if label.delimiter == previous.delimiter:
        return bool(label.delimiter) or is_successor(previous, label)
    is_certain = bool(label.delimiter) or is_successor(label, next_label)
    return is_certain and is_successor(previous, label)


def starts_list(label: Label, next_label: Label | None) -> bool:
    if label.key in FIRST_KEYS:
        return bool(label.delimiter) or is_successor(label, next_label)
    return label.delimiter == ")"


def is_stem_content(option_list: OptionList, following_lines: Sequence[Line]) -> bool:
    """Tell whether a list that another one follows is part of that one's question.

    It is so for `A. Qodiriy kim?`, and for the items `a)`, `b)` that the real options refer to.
    """
    options = option_list.options
    if option_list.answer is not None or any(option.label.is_marked for option in options):
        return False
    if len(options) == 1 and options[0].label.delimiter != ")":
        return True
    return not following_lines


def group_option_lists(
    lines: Sequence[Line], syntax: LabelSyntax
) -> tuple[list[OptionList], list[Line]]:
    """Return the option lists of `lines`, and the lines after the last one."""
    option_lists: list[OptionList] = []
    text_lines: list[Line] = []
    is_list_open = False
    labels = [*(parse_label(line.text, syntax) for line in lines), None]
    for line, (label, next_label) in zip(lines, pairwise(labels), strict=True):
        answer = parse_answer_line(line.text) if is_list_open else None
        if answer is not None:
            option_lists[-1].options[-1].lines += text_lines
            option_lists[-1].answer, text_lines, is_list_open = answer, [], False
        elif label and is_list_open and continues_list(option_lists[-1].options, label, next_label):
            option_lists[-1].options[-1].lines += text_lines
            option_lists[-1].options.append(Option(label, [line]))
            text_lines = []
        elif label and starts_list(label, next_label):
            if option_lists and is_stem_content(option_lists[-1], text_lines):
                previous = option_lists.pop()
                previous.preceding_lines += [
                    option_line for option in previous.options for option_line in option.lines
                ]
                previous.preceding_lines += text_lines
                text_lines = previous.preceding_lines
            option_lists.append(OptionList(text_lines, [Option(label, [line])]))
            text_lines, is_list_open = [], True
        else:
            text_lines.append(line)
            is_list_open = is_list_open and parse_question_number(line.text)[0] is None
    return option_lists, text_lines
