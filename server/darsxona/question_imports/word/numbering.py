"""Word's automatic numbering, whose labels are not part of a paragraph's text."""

import re
from collections import defaultdict
from string import ascii_uppercase
from xml.etree.ElementTree import Element

from darsxona.question_imports.word.elements import find_child, find_value, index_children

ALPHABETS = {
    "upperLetter": ascii_uppercase,
    "lowerLetter": ascii_uppercase.lower(),
    "russianUpper": "АБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЫЭЮЯ",
    "russianLower": "абвгдежзиклмнопрстуфхцчшщыэюя",
}
ROMAN_UNITS = ("", "I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX")
MAX_STYLE_DEPTH = 10
MAX_TEMPLATE_LENGTH = 40


def format_number(number: int, number_format: str | None) -> str:
    if alphabet := ALPHABETS.get(number_format or ""):
        return alphabet[(number - 1) % len(alphabet)]
    if number_format in {"upperRoman", "lowerRoman"} and 0 < number < 40:
        numeral = "X" * (number // 10) + ROMAN_UNITS[number % 10]
        return numeral if number_format == "upperRoman" else numeral.lower()
    return str(number)


class Numbering:
    """Counts the numbered paragraphs of one document, in document order."""

    def __init__(self, numbering: Element | None, styles: Element | None) -> None:
        self.styles = index_children(styles, "style", "styleId")
        self.lists = index_children(numbering, "num", "numId")
        self.levels = {
            definition_id: index_children(definition, "lvl", "ilvl")
            for definition_id, definition in index_children(
                numbering, "abstractNum", "abstractNumId"
            ).items()
        }
        # Lists that share a definition continue one count, unless they override its start.
        self.counters: dict[str | None, dict[int, int]] = defaultdict(dict)
        self.started_levels: set[tuple[str | None, int]] = set()

    def find_properties(self, paragraph: Element) -> Element | None:
        """Return the `numPr` of `paragraph`, or the one that it inherits from its style."""
        properties = find_child(paragraph, "pPr", "numPr")
        style_id = find_value(paragraph, "pPr", "pStyle")
        for _ in range(MAX_STYLE_DEPTH):
            if properties is not None or style_id not in self.styles:
                break
            properties = find_child(self.styles[style_id], "pPr", "numPr")
            style_id = find_value(self.styles[style_id], "basedOn")
        return properties

    def generate_label(self, paragraph: Element) -> str:
        """Advance the paragraph's list, and return its label with a trailing space."""
        properties = self.find_properties(paragraph)
        list_id = find_value(properties, "numId")
        if list_id not in self.lists:
            return ""
        level_index = int(find_value(properties, "ilvl") or 0)
        definition_id = find_value(self.lists[list_id], "abstractNumId")
        levels = self.levels.get(definition_id, {})
        override = index_children(self.lists[list_id], "lvlOverride", "ilvl").get(str(level_index))
        if (overriding_level := find_child(override, "lvl")) is not None:
            levels = levels | {str(level_index): overriding_level}
        level = levels.get(str(level_index))
        template = (find_value(level, "lvlText") or "")[:MAX_TEMPLATE_LENGTH]
        if find_value(level, "numFmt") == "bullet":
            return {"+": "+ ", "-": "- ", "–": "- ", "\uf02d": "- "}.get(template, "")

        counters = self.counters[definition_id]
        start_override = find_value(override, "startOverride")
        if start_override and (list_id, level_index) not in self.started_levels:
            counters[level_index] = int(start_override)
        else:
            start = int(find_value(level, "start") or 1)
            counters[level_index] = counters.get(level_index, start - 1) + 1
        self.started_levels.add((list_id, level_index))
        for deeper_index in [index for index in counters if index > level_index]:
            del counters[deeper_index]

        def format_level(match: re.Match[str]) -> str:
            index = int(match[1]) - 1
            return format_number(
                counters.get(index, 1), find_value(levels.get(str(index)), "numFmt")
            )

        return re.sub(r"%([1-9])", format_level, template) + " " if template else ""
