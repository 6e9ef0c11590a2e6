"""Search keys, built in Python so that matching does not depend on the database's locale."""

import re
import unicodedata

APOSTROPHES = "'`´ʹʻʼʽ‘’‛′"
APOSTROPHE_PATTERN = re.compile(f"[{APOSTROPHES}]")
SEPARATOR_PATTERN = re.compile(r'[\s\-‐-―−.,;:!?()\[\]/|"«»“”„№#]+')

# The rules of Uzbek orthography that depend on the preceding letter.
IOTATED_E_PATTERN = re.compile(r"(?<![бвгджзйклмнпрстфхцчшщқғҳ])е")
AFFRICATE_TS_PATTERN = re.compile(r"(?<=[аеёиоуыэюяў])ц")
LATIN_LETTERS = str.maketrans(
    dict(
        zip("абвгдежзийклмнопрстуфхцыэўқғҳәөүңı", "abvgdejziyklmnoprstufxsieoqghaouni", strict=True)
    )
    | {"ё": "yo", "ч": "ch", "ш": "sh", "щ": "sh", "ю": "yu", "я": "ya", "ъ": "", "ь": ""}
)
# A Russian keyboard has one letter for each pair: к for q and k, х for x and h.
MERGED_LETTERS = str.maketrans("qx", "kh")

# Common substitutes: Узбекистон for Oʻzbekiston, Зие for Зиё, Бухара for Bukhara.
ALTERNATE_SPELLINGS = {f"o[{APOSTROPHES}]|ў": "u", "ё": "е", "kh": "h", "zh": "j"}

TERM_SEPARATOR = "|"
INDEXED_PREFIX_LENGTH = 4
NUMBER_WIDTH = 6


def transliterate_text(text: str) -> str:
    """Return `text` as lower-case Latin words without apostrophes, accents and punctuation."""
    text = APOSTROPHE_PATTERN.sub("", unicodedata.normalize("NFC", text).casefold())
    text = SEPARATOR_PATTERN.sub(" ", text)
    text = AFFRICATE_TS_PATTERN.sub("ts", IOTATED_E_PATTERN.sub("yе", text))
    text = unicodedata.normalize("NFKD", text.translate(LATIN_LETTERS))
    letters = (letter for letter in text if unicodedata.category(letter) not in ("Mn", "Cf"))
    return " ".join("".join(letters).split())


def normalize_text(text: str) -> str:
    """Return the form in which queries and names are compared."""
    return transliterate_text(text).translate(MERGED_LETTERS)


def build_alternate_spelling(text: str) -> str:
    text = text.casefold()
    for pattern, replacement in ALTERNATE_SPELLINGS.items():
        text = re.sub(pattern, replacement, text)
    return text


def build_terms(*texts: str) -> list[str]:
    """Return the distinct normalised spellings of `texts`."""
    spellings = (form for text in texts for form in (text, build_alternate_spelling(text)))
    return list(dict.fromkeys(map(normalize_text, spellings)))


def build_search_key(name_terms: list[str], city_terms: list[str]) -> str:
    """Return ` | name | alias |  city`: a space precedes every word, and `| ` every name."""
    # The second space keeps the city from ranking as the prefix of a name.
    return f" {TERM_SEPARATOR} ".join(["", *name_terms, " ".join(["", *city_terms])])


def build_prefixes(terms: list[str]) -> list[str]:
    lengths = range(1, INDEXED_PREFIX_LENGTH + 1)
    return sorted({term[:length] for term in terms for length in lengths})


def build_sort_key(name: str, city: str | None) -> str:
    """Return the key that identifies an institution and sorts `2-maktab` before `10-maktab`."""
    key = f"{transliterate_text(name)},{transliterate_text(city or '')}".replace(" ", "-")
    return re.sub(r"\d+", lambda number: number[0].zfill(NUMBER_WIDTH), key)
