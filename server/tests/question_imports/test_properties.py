import re

from hypothesis import given, settings
from hypothesis import strategies as st

from darsxona.question_imports.service import import_text

WORDS = st.text("abdkmoqzʻабвжяўқ0123456789", min_size=2, max_size=8)
PHRASES = st.lists(WORDS, min_size=1, max_size=4).map(lambda words: "Z" + " ".join(words))
TOKENS = st.sampled_from(
    [
        *["\n", "\n", "\n\n", " ", "\t", "====", "===", "++++", "#", "?", "+", "-", "=", "*"],
        *["\nA) ", "\nB) ", "\nC. ", "\nБ ", " B) ", "\n1. ", "\n2. ", "\n1) ", "\n2) ", "1-B"],
        *["\nJavob: ", "Ответы", "A", "B", "Savol", "@a.png", "//", "\ufffc", "1 2", "x"],
    ]
)
BANK_LIKE_TEXTS = st.lists(TOKENS, max_size=40).map("".join)


@st.composite
def generate_question(draw):
    options = draw(st.lists(PHRASES, min_size=2, max_size=8, unique=True))
    indexes = st.integers(0, len(options) - 1)
    correct = draw(st.sets(indexes, min_size=1, max_size=len(options) - 1))
    return "\n".join(draw(st.lists(PHRASES, min_size=1, max_size=2))), options, sorted(correct)


def format_hemis(number, text, options, correct):
    marked = [("#" if index in correct else "") + option for index, option in enumerate(options)]
    return "\n====\n".join([text, *marked]) + "\n++++"


def format_aiken(number, text, options, correct):
    lines = [f"{letter}. {option}" for letter, option in zip("ABCDEFGH", options, strict=False)]
    return "\n".join([text, *lines, "ANSWER: " + ", ".join("ABCDEFGH"[i] for i in correct)])


def format_cyrillic(number, text, options, correct):
    lines = [f"{'абвгдежз'[i]}) {'*' * (i in correct)}{option}" for i, option in enumerate(options)]
    return "\n".join([f"{number}. {text}", *lines])


def format_signed(number, text, options, correct):
    lines = [f"{'+' if index in correct else '-'} {option}" for index, option in enumerate(options)]
    return "\n".join([f"# {text}", *lines])


@settings(max_examples=300)
@given(
    st.lists(generate_question(), min_size=1, max_size=5),
    st.sampled_from([format_hemis, format_aiken, format_cyrillic, format_signed]),
    st.sampled_from(["\n", "\n\n"]),
    st.sampled_from(["\n", "\r\n", "\r"]),
)
def test_formatted_questions_round_trip(questions, format_question, separator, line_ending):
    text = separator.join(format_question(n, *question) for n, question in enumerate(questions, 1))

    report = import_text(text.replace("\n", line_ending))

    assert ([(q.text, q.options, q.correct) for q in report.questions], report.problems) == (
        questions,
        [],
    )


@settings(max_examples=1500)
@given(BANK_LIKE_TEXTS | st.text())
def test_any_text_yields_correct_indexes_within_the_options(text):
    for question in import_text(text).questions:
        assert set(question.correct) <= set(range(len(question.options)))


@settings(max_examples=1000)
@given(
    st.lists(TOKENS.filter(lambda token: "Javob" not in token and "\t" not in token) | st.none())
)
def test_no_word_is_dropped_silently(tokens):
    text = "".join(token or f" word{index}q " for index, token in enumerate(tokens[:20]))

    result = import_text(text).model_dump_json()

    assert [word for word in re.findall(r"word\d+q", text) if word not in result] == []
