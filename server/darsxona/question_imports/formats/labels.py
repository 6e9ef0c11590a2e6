"""Option labels: the alphabets in use, and options that share a line."""

import re
from collections.abc import Iterator, Sequence
from itertools import pairwise
from typing import NamedTuple

from darsxona.question_imports.limits import check_part_count
from darsxona.question_imports.parsed import Line

# Teachers mix keyboard layouts, so letters that look or sound alike share a key.
LABEL_KEYS = str.maketrans("АВСSДЕГН", "ABCCDEGH")
LABEL_SEQUENCES = (
    "ABCDEFGHIJ",
    "ABDEFGHIJ",  # The Uzbek alphabet has no C.
    "ABVGDE",
    "AБBGDEЖЗИК",
    "AБCDEFGH",
    "AБVGDE",
    "123456789",
)
SUCCESSIVE_KEYS = {pair for sequence in LABEL_SEQUENCES for pair in pairwise(sequence)}
FIRST_KEYS = {sequence[0] for sequence in LABEL_SEQUENCES}
LETTER = "[A-JSVА-ИКСН]"


class LabelSyntax(NamedTuple):
    line_start: re.Pattern[str]
    inline: re.Pattern[str]


def compile_syntax(symbol: str, line_delimiter: str, inline_delimiter: str) -> LabelSyntax:
    label = rf"(?:(?P<mark>[*#+✓✔])\s?|-)?\(?(?P<symbol>{symbol})(?P<late_mark>\*)?"
    return LabelSyntax(
        re.compile(rf"\s*{label}(?P<delimiter>{line_delimiter})\s*", re.IGNORECASE),
        re.compile(rf"(?<![^\s;]){label}(?P<delimiter>{inline_delimiter})", re.IGNORECASE),
    )


LETTER_LABELS = compile_syntax(LETTER, r"\s?(?:\.\)|[).:])|\s[-–—]\s|\s", "[).]")
DIGIT_LABELS = compile_syntax("[1-9]", r"\)", r"\)")


class Label(NamedTuple):
    symbol: str
    key: str
    delimiter: str
    is_marked: bool
    text: str


def get_label_key(symbol: str) -> str:
    return symbol.upper().translate(LABEL_KEYS)


def parse_label(text: str, syntax: LabelSyntax) -> Label | None:
    match = syntax.line_start.match(text)
    if match is None:
        return None
    return Label(
        symbol=match["symbol"],
        key=get_label_key(match["symbol"]),
        delimiter=match["delimiter"].strip(),
        is_marked=bool(match["mark"] or match["late_mark"]),
        text=text[match.end() :],
    )


def sort_keys(keys: Sequence[str]) -> str | None:
    """Return `keys` in alphabet order, or None if one is skipped or repeated."""
    prefixes = (sequence[: len(keys)] for sequence in LABEL_SEQUENCES)
    return next((prefix for prefix in prefixes if sorted(prefix) == sorted(keys)), None)


def follows_wide_gap(match: re.Match[str]) -> bool:
    return match.string.endswith(("\t", "  "), 0, match.start())


def find_label_chain(text: str, syntax: LabelSyntax) -> list[re.Match[str]]:
    """Return the successive labels of `text`, from its start or from its first `A`."""
    chain: list[re.Match[str]] = []
    for match_count, match in enumerate(syntax.inline.finditer(text), start=1):
        check_part_count(match_count)
        key = get_label_key(match["symbol"])
        if not chain:
            if match.start() == 0 or key in FIRST_KEYS:
                chain.append(match)
            continue
        previous = chain[-1]
        has_same_style = (
            match["delimiter"] == previous["delimiter"]
            and match["symbol"].isupper() == previous["symbol"].isupper()
        )
        is_successor = (get_label_key(previous["symbol"]), key) in SUCCESSIVE_KEYS
        if has_same_style and (is_successor or (follows_wide_gap(match) and key not in FIRST_KEYS)):
            chain.append(match)
        elif len(chain) == 1 and previous.start() > 0 and key in FIRST_KEYS:
            chain = [match]
    return chain


def is_option_row(chain: Sequence[re.Match[str]], next_label: Label | None) -> bool:
    """Tell labels from content such as the initials in `A. Qodiriy va B. Mashrab`."""
    keys = [get_label_key(match["symbol"]) for match in chain]
    next_key = next_label.key if next_label and next_label.delimiter else None
    if not chain or next_key in keys:
        return False
    if len(chain) == 1:
        return (keys[0], next_key) in SUCCESSIVE_KEYS and chain[0]["delimiter"] == ")"
    return chain[0]["delimiter"] == ")" or len(chain) > 2 or follows_wide_gap(chain[1])


def split_option_rows(lines: Sequence[Line], syntax: LabelSyntax) -> Iterator[Line]:
    """Yield `lines` with every option on a line of its own."""
    for line, next_line in pairwise([*lines, Line(0, "")]):
        text = line.text.strip()
        chain = find_label_chain(text, syntax)
        if not is_option_row(chain, parse_label(next_line.text, syntax)):
            yield line
            continue
        offsets = sorted({0, *(match.start() for match in chain), len(text)})
        for start, end in pairwise(offsets):
            yield Line(line.number, text[start:end].rstrip(), line.follows_blank and start == 0)
