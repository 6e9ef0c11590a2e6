"""Plain-text forms of superscripts, subscripts, Symbol characters and Word formulas."""

import re
from xml.etree.ElementTree import Element

from darsxona.question_imports.parsed import UNREADABLE_FORMULA
from darsxona.question_imports.word.elements import find_child, find_value, get_local_name

SUPERSCRIPTS = dict(zip("0123456789+-−–=()n°", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ⁿ°", strict=True))
SUBSCRIPTS = dict(zip("0123456789+-−–=()n", "₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₙ", strict=True))
SYMBOL_FONT = {
    **{character: character for character in " !#%&()+,./0123456789:;<=>?[]_{|}°±"},
    **dict(zip("abcdefghjklmnopqrstuwxyz", "αβχδεφγηϕκλμνοπθρστυωξψζ", strict=True)),
    **dict(zip("DFGLPQSWXY", "ΔΦΓΛΠΘΣΩΞΨ", strict=True)),
    **dict(zip("-^£³¹´¸¥®¬«»ºÖÎÏÇÈÌÆÐ×·ÞÛ¢", "−⊥≤≥≠×÷∞→←↔≈≡√∈∉∩∪⊂∅∠⋅•⇒⇔′", strict=True)),
}
ATOMIC_OPERAND = re.compile(r"(?:\d+(?:[.,]\d+)?|[^\W\d_])[⁰¹²³⁴-⁹₀-₉]*|\([^()]*\)")
ROOT_SIGNS = {"": "√", "2": "√", "3": "∛", "4": "∜"}


def convert_symbols(text: str) -> str:
    """Convert text in the Symbol font, which Word may store at an offset of U+F000."""
    return "".join(SYMBOL_FONT.get(chr(ord(c) & 0xFF), UNREADABLE_FORMULA) for c in text)


def parenthesize_operand(text: str) -> str:
    return text if ATOMIC_OPERAND.fullmatch(text) else f"({text})"


def format_script(text: str, characters: dict[str, str], operator: str) -> str:
    content = text.strip()
    if all(character in characters for character in content):
        return "".join(characters.get(character, character) for character in text)
    return text.replace(content, operator + parenthesize_operand(content))


def format_superscript(text: str) -> str:
    return format_script(text, SUPERSCRIPTS, "^")


def format_subscript(text: str) -> str:
    return format_script(text, SUBSCRIPTS, "_")


def read_operand(element: Element, name: str) -> str:
    child = find_child(element, name)
    return "" if child is None else read_math(child)


def read_delimited(element: Element) -> str:
    opening, separator, closing = (
        default if (value := find_value(element, "dPr", name)) is None else value
        for name, default in [("begChr", "("), ("sepChr", "|"), ("endChr", ")")]
    )
    return opening + separator.join(map(read_math, element.findall("{*}e"))) + closing


def read_sequence(element: Element) -> str:
    """Join the children. A fraction or a root is parenthesised where it touches an operand."""
    parts = [(get_local_name(child), text) for child in element if (text := read_math(child))]
    result = ""
    for index, (name, text) in enumerate(parts):
        next_character = parts[index + 1][1][0] if index + 1 < len(parts) else " "
        precedes_operand = next_character.isalnum() or next_character in "(√"
        follows_operand = result[-1:].isalnum() or result.endswith((")", ":", "÷", "/"))
        if name == "f" and result[-1:].isdigit() and re.fullmatch(r"\d+/\d+", text):
            result += f" {text}"  # A mixed number.
        elif (name == "f" and follows_operand) or (name in {"f", "rad"} and precedes_operand):
            result += f"({text})"
        else:
            result += text
    return result


def read_math(element: Element) -> str:
    """Return the linear form of an Office Math element. Matrices, integrals and such have none."""
    match get_local_name(element):
        case "t":
            return element.text or ""
        case "f" if find_value(element, "fPr", "type") != "noBar":
            numerator, denominator = read_operand(element, "num"), read_operand(element, "den")
            return f"{parenthesize_operand(numerator)}/{parenthesize_operand(denominator)}"
        case "sSup" | "sSub" | "sSubSup":
            base = read_operand(element, "e")
            return (
                (parenthesize_operand(base) if "/" in base else base)
                + format_subscript(read_operand(element, "sub"))
                + format_superscript(read_operand(element, "sup"))
            )
        case "rad":
            degree = read_operand(element, "deg")
            radicand = parenthesize_operand(read_operand(element, "e"))
            sign = ROOT_SIGNS.get(degree)
            return sign + radicand if sign else f"{radicand}^(1/{parenthesize_operand(degree)})"
        case "d":
            return read_delimited(element)
        case "func":
            return f"{read_operand(element, 'fName')} {read_operand(element, 'e')}"
        case "oMathPara" | "oMath" | "r" | "e" | "num" | "den" | "sub" | "sup" | "deg" | "fName":
            return read_sequence(element)
        case "ins" | "box":
            return read_sequence(element)
        case "del" | "bookmarkStart" | "bookmarkEnd" | "proofErr" | "lastRenderedPageBreak":
            return ""
        case name:
            return "" if name.endswith("Pr") else UNREADABLE_FORMULA
