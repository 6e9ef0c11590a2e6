"""Marks that denote the correct option inside the option's own text."""

import re
from collections.abc import Sequence

from darsxona.question_imports.parsed import ImportProblemCode, ParsedQuestion

# `+5` is a number, so a leading plus counts only before a word.
LEADING_MARK = re.compile(r"(?:[#*✓✔]|\+(?=\s?[^\W\d_]{2}|\s\S))\s*(?=\S)")
TRAILING_MARK = re.compile(r"(?<=\S)(?:\s?(?<!\*)[*✓✔]|\s\+|\s?\(\+\))\Z")


def strip_marks(options: Sequence[str]) -> tuple[list[str], list[int]]:
    """Return the options without their marks, and the indexes of the marked ones."""
    if matches := {
        i: match for i, text in enumerate(options) if (match := LEADING_MARK.match(text))
    }:
        texts = [
            text[matches[i].end() :] if i in matches else text for i, text in enumerate(options)
        ]
        return texts, list(matches)
    texts = [TRAILING_MARK.sub("", text) for text in options]
    return texts, [index for index, text in enumerate(texts) if text != options[index]]


def set_marked_options(question: ParsedQuestion, options: list[str], correct: list[int]) -> None:
    """A mark on every option may be content, as in `#fff` and `#000`, so it is reported."""
    question.options, question.correct = options, correct
    if len(correct) == len(options) > 1:
        question.problem_codes.add(ImportProblemCode.ALL_OPTIONS_MARKED)
