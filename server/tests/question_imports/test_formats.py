import pytest

from darsxona.question_imports.service import import_text

CAPITAL = ("Poytaxt qaysi?", ["Xiva", "Toshkent", "Buxoro"], [1])
RIVER = ("Daryo qaysi?", ["Nil", "Orol", "Alp"], [0])


def read_questions(text):
    return [(q.text, q.options, q.correct) for q in import_text(text).questions]


def read_problems(text):
    return [(problem.line, problem.code) for problem in import_text(text).problems]


def split_rows(text):
    return text.replace("|", "\n")


@pytest.mark.parametrize(
    "text",
    [
        "Poytaxt qaysi?|====|Xiva|====|#Toshkent|====|Buxoro|++++",
        "++++|1. Poytaxt qaysi?|===|Xiva| ===== | # Toshkent|===|Buxoro|====|+++++",
        "Poytaxt qaysi?====Xiva====#Toshkent====Buxoro++++",
        "Poytaxt qaysi? === Xiva === #Toshkent === Buxoro +++",
        "Poytaxt qaysi?||====||Xiva||= = = =||#Toshkent||====||Buxoro",
        "Poytaxt qaysi?|A. Xiva|B. Toshkent|C. Buxoro|ANSWER: B",
        "1) Poytaxt qaysi?|a) Xiva|*b) Toshkent|c) Buxoro",
        "1-savol. Poytaxt qaysi?|A) Xiva|+B) Toshkent|D) Buxoro",
        "Вопрос 1|Poytaxt qaysi?|А) Xiva|Б) Toshkent|В) Buxoro|Правильный ответ: б",
        "№1 Poytaxt qaysi?|А) Xiva|В) Toshkent|С) Buxoro|Тўғри жавоб - B",
        "1.Poytaxt qaysi?|A Xiva|B #Toshkent|S Buxoro",
        "1. Poytaxt qaysi?|(a) Xiva|(b) Toshkent *|(c) Buxoro",
        "1. Poytaxt qaysi?|A) Xiva|B) Toshkent|C) Buxoro|Toʻgʻri javob: B) Toshkent",
        "1. Poytaxt qaysi?|A) Xiva|B) Toshkent|C) Buxoro||To‘g‘ri javob: Toshkent.",
        "1. Poytaxt qaysi?|A) Xiva  *B) Toshkent  C) Buxoro",
        "1. Poytaxt qaysi? A) Xiva B) Toshkent C) Buxoro (Javob: B)",
        "1. Poytaxt qaysi? A) Xiva|B) *Toshkent|C) Buxoro",
        "1. Poytaxt qaysi?|A) Xiva\tC) Buxoro|B) *Toshkent",
        "1. Poytaxt qaysi?|1) Xiva|2) Toshkent|3) Buxoro|Ответ: 2",
        "1.\xa0Poytaxt\xa0qaysi?|\u200bA)\xa0Xiva|B)\t*Toshkent|C) Buxoro\x00",
        "#Poytaxt qaysi?|-Xiva|+Toshkent|-Buxoro",
        "?|Poytaxt qaysi?|= Xiva|+ Toshkent|= Buxoro",
        "1. Poytaxt qaysi?|– Xiva|+ Toshkent|— Buxoro",
        "S: Poytaxt qaysi?|-: Xiva|+: Toshkent|-: Buxoro",
        "№\tSavol\tA\tB\tC\tJavob|1\tPoytaxt qaysi?\tXiva\tToshkent\tBuxoro\tB",
        "1\tPoytaxt qaysi?\tXiva\t*Toshkent\tBuxoro",
        "1\tPoytaxt qaysi? A) Xiva B) Toshkent C) Buxoro\tB",
    ],
)
def test_spelling_of_a_question_is_read_without_problems(text):
    assert (read_questions(split_rows(text)), read_problems(split_rows(text))) == ([CAPITAL], [])


@pytest.mark.parametrize(
    "key", ["Javoblar:|1-B|2-A", "Ответы: 1. B, 2. A", "1B 2A", "Kalit|1\t2|B\tA", "1\tb|2\ta"]
)
def test_answer_key_marks_the_questions(key):
    text = "1. Poytaxt qaysi?|A) Xiva|B) Toshkent|C) Buxoro|2. Daryo qaysi?|A) Nil|B) Orol|C) Alp"

    assert read_questions(split_rows(f"{text}||{key}")) == [CAPITAL, RIVER]


def test_key_is_not_applied_to_a_repeated_question_number():
    text = "1. a?|A) x|B) y|1. b?|A) x|B) y|Javoblar:|1-B"

    assert [correct for *_, correct in read_questions(split_rows(text))] == [[], []]


def test_table_header_names_the_correct_column():
    header = "№\tQiyinlik darajasi\tTest topshirig‘i\tTo‘g‘ri javob\tMuqobil javob\tMuqobil javob"

    assert read_questions(f"{header}\n1\t2\tDaryo qaysi?\tNil\tOrol\tAlp") == [RIVER]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("a === b nima?|====|#true|====|i+++j", ("a === b nima?", ["true", "i+++j"], [0])),
        ("Til?|====|#C#|====|C++", ("Til?", ["C#", "C++"], [0])),
        ("Kod:|#include <a>|====|#1|====|2", ("Kod:\n#include <a>", ["1", "2"], [0])),
        ("A. Qodiriy kim?|A. Adib|B. Shoh|ANSWER: A", ("A. Qodiriy kim?", ["Adib", "Shoh"], [0])),
        ("1. Kim?|A. Ali va B. Vali|B. *Soli", ("Kim?", ["Ali va B. Vali", "Soli"], [1])),
        ("1. Rang?|A) #fff|B) #000|Javob: B", ("Rang?", ["#fff", "#000"], [1])),
        ("1. Zaryad?|A) +1|*B) -1|C) Na+", ("Zaryad?", ["+1", "-1", "Na+"], [1])),
        ("2.5 kg necha g?|A) 25|B) *2500", ("2.5 kg necha g?", ["25", "2500"], [1])),
        ("1. Tanlang:|1. a|2. b|A) *1|B) 2", ("Tanlang:\n1. a\n2. b", ["1", "2"], [0])),
        ("Tanlang:|1) a|2) b|A) *1|B) 2", ("Tanlang:\n1) a\n2) b", ["1", "2"], [0])),
        ("1. Qaysi?|a) x|b) y|A) *a|B) b", ("Qaysi?\na) x\nb) y", ["a", "b"], [0])),
        ("1. Ne?|A) bir|ikki|B) *uch|toʻrt", ("Ne?", ["bir\nikki", "uch\ntoʻrt"], [1])),
        ("1. Ne?|A) x|B) y|C) z|Javob: A va C", ("Ne?", ["x", "y", "z"], [0, 2])),
        ("# 1 - 4?|+ -3|- +3", ("1 - 4?", ["-3", "+3"], [0])),
    ],
)
def test_content_that_resembles_syntax_is_kept(text, expected):
    assert read_questions(split_rows(text)) == [expected]


def test_expected_number_is_removed_before_a_digit():
    text = "1. a?|A) *x|B) y|2.1991-yilda nima?|A) *x|B) y"

    assert read_questions(split_rows(text))[1][0] == "1991-yilda nima?"


def test_russian_preposition_is_not_a_label():
    text = "Где?|А) *тут|Б) там|В каком году?|А) *1|Б) 2"

    assert [text for text, *_ in read_questions(split_rows(text))] == ["Где?", "В каком году?"]


@pytest.mark.parametrize(
    "text",
    [
        "|Daryo qaysi?|====|#Nil|====|Orol|====|Alp",
        "====Daryo qaysi?====#Nil====Orol====Alp",
        "|++++|Daryo qaysi?|#Nil|====|Orol|====|Alp",
        "|++++|Daryo qaysi?|====|#Nil|====|Orol|Alp",
        "|++++|Daryo qaysi?|#Nil|Orol|Alp",
    ],
)
def test_missing_hemis_separator_is_repaired_and_reported(text):
    text = "Poytaxt qaysi?|====|Xiva|====|#Toshkent|====|Buxoro" + text

    report = import_text(split_rows(text))

    assert read_questions(split_rows(text)) == [CAPITAL, RIVER]
    assert [(p.question_index, p.code) for p in report.problems] == [(1, "irregular_structure")]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("a?|====|x|====|y", (1, "no_correct_option")),
        ("Fizika||a?|====|#x|====|y", (1, "unrecognized_line")),
        ("a?|====|#x|====|y||Tuzuvchi: Karimov", (7, "unrecognized_line")),
        ("Fizika|1. a?|A) *x|B) y", (1, "unrecognized_line")),
        ("// izoh|# a?|+ x|- y", (1, "unrecognized_line")),
        ("1. a?|A) *x|B) y|II bob|2. b?|A) *x|B) y", (4, "unrecognized_line")),
        ("1. a?|A) *x|B) y|2. Insho yozing.|3. b?|A) *x|B) y", (4, "too_few_options")),
        ("1. a?|A) x|B) y|Javob: D", (1, "unknown_answer")),
        ("1. a?|А) x|Б) y|В) z|ANSWER: B", (1, "unknown_answer")),
        ("1. a?|A) *x|B) y|Javob: B", (1, "conflicting_answer")),
        ("1. a?|A) *x|B) y|B) z", (1, "irregular_structure")),
        ("# a?|+ 3|-4|- 5", (1, "irregular_structure")),
        ("a?|====|#fff|====|#000", (1, "all_options_marked")),
        ("a?|====|#x|====|x", (1, "duplicate_option")),
        ("a?|====|#x|====|====|y", (1, "empty_option")),
        ("#|+ x|- y", (1, "empty_text")),
        ("# a?|+ 0|- 1|- 2|- 3|- 4|- 5|- 6|- 7|- 8", (1, "too_many_options")),
        (f"# a?|+ x|- {'y' * 1001}", (1, "too_long")),
        ("# a?|@rasm.jpg|+ x|- y", (1, "unreadable_picture")),
    ],
    ids=lambda value: value[:40] if isinstance(value, str) else value[1],
)
def test_problem_is_reported_with_its_line(text, expected):
    assert read_problems(split_rows(text)) == [expected]


def test_unmarked_question_arrives_unmarked():
    assert read_questions("a?\n====\nx\n====\ny") == [("a?", ["x", "y"], [])]


def test_prose_is_reported_line_by_line():
    assert read_problems("Salom\n\nXayr") == [(1, "unrecognized_line"), (3, "unrecognized_line")]


def test_unlisted_lines_are_counted():
    assert import_text("Salom\n" * 520).omitted_line_count == 20


def test_lettered_questions_may_be_separated_by_rules():
    text = "++++|Poytaxt qaysi?|A) Xiva|#B) Toshkent|C) Buxoro|++++|Daryo qaysi?|#A) Nil|B) Orol"

    assert read_questions(split_rows(text + "|C) Alp")) == [CAPITAL, RIVER]


def test_heading_attached_to_the_first_hemis_question_is_reported():
    text = "Yakuniy nazorat\n" + "a? ==== #x ==== y ++++\n" * 10

    assert read_problems(text) == [(1, "irregular_structure")]
