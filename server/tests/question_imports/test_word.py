from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import docx
import pytest

from darsxona.errors import InvalidInputError, TooLargeError
from darsxona.question_imports.service import import_file
from darsxona.question_imports.word.document import read_document

NAMESPACES = (
    'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main" '
    'xmlns:m="http://schemas.openxmlformats.org/officeDocument/2006/math"'
)
NUMBERING = """
<w:abstractNum w:abstractNumId="0">
  <w:lvl w:ilvl="0"><w:numFmt w:val="decimal"/><w:lvlText w:val="%1."/></w:lvl>
  <w:lvl w:ilvl="1"><w:numFmt w:val="russianLower"/><w:lvlText w:val="%2)"/></w:lvl>
</w:abstractNum>
<w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>
<w:num w:numId="2"><w:abstractNumId w:val="0"/>
  <w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride>
</w:num>
"""


def build_docx(body):
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr(
            "word/document.xml", f"<w:document {NAMESPACES}><w:body>{body}</w:body></w:document>"
        )
        archive.writestr(
            "word/numbering.xml", f"<w:numbering {NAMESPACES}>{NUMBERING}</w:numbering>"
        )
    return buffer.getvalue()


def build_run(text, alignment="baseline"):
    return f'<w:r><w:rPr><w:vertAlign w:val="{alignment}"/></w:rPr><w:t>{text}</w:t></w:r>'


def build_list_item(text, level_index, list_id=1):
    properties = f'<w:numPr><w:ilvl w:val="{level_index}"/><w:numId w:val="{list_id}"/></w:numPr>'
    return f"<w:p><w:pPr>{properties}</w:pPr>{build_run(text)}</w:p>"


def build_math(name, **operands):
    children = "".join(
        f"<m:{key}><m:r><m:t>{text}</m:t></m:r></m:{key}>" for key, text in operands.items()
    )
    return f"<m:{name}>{children}</m:{name}>"


def save_document(document):
    buffer = BytesIO()
    document.save(buffer)
    return buffer.getvalue()


def build_table_docx(rows):
    document = docx.Document()
    table = document.add_table(len(rows), len(rows[0]))
    for row, texts in zip(table.rows, rows, strict=True):
        for cell, text in zip(row.cells, texts, strict=True):
            cell.text = text
    return save_document(document)


def test_automatic_letters_restart_under_each_question():
    items = [("a?", 0), ("x", 1), ("y", 1), ("b?", 0), ("z", 1)]

    text = read_document(build_docx("".join(build_list_item(*item) for item in items)))

    assert text == "1. a?\nа) x\nб) y\n2. b?\nа) z"


def test_restarted_list_counts_from_its_start():
    body = build_list_item("a", 0) + build_list_item("b", 0, 2) + build_list_item("c", 0, 2)

    assert read_document(build_docx(body)) == "1. a\n1. b\n2. c"


def test_numbering_is_inherited_from_the_paragraph_style():
    document = docx.Document()
    document.add_paragraph("a", style="List Number")
    document.add_paragraph("b", style="List Number")

    assert read_document(save_document(document)) == "1. a\n2. b"


@pytest.mark.parametrize(
    "rows",
    [
        [["№", "Savol", "To‘g‘ri javob", "Muqobil javob"], ["1", "Daryo?", "Nil", "Alp"]],
        [["1", "Daryo?"], ["A", "*Nil"], ["B", "Alp"]],
        [["Daryo?", ""], ["A) *Nil", "B) Alp"]],
        [["1.", "Daryo?\nA) *Nil\nB) Alp"]],
        [["Daryo?"], ["===="], ["#Nil"], ["===="], ["Alp"]],
    ],
)
def test_table_layout_is_read(rows):
    [question] = import_file("test.docx", build_table_docx(rows)).questions

    assert (question.text, question.options, question.correct) == ("Daryo?", ["Nil", "Alp"], [0])


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (build_run("10") + build_run("-", "superscript") + build_run("3", "superscript"), "10⁻³"),
        (build_run("H") + build_run("2", "subscript") + build_run("O"), "H₂O"),
        (build_run("2") + build_run("x+1", "superscript"), "2^(x+1)"),
        ('<w:r><w:sym w:font="Symbol" w:char="F070"/></w:r>', "π"),
        (f"<w:del>{build_run('old')}</w:del><w:ins>{build_run('new')}</w:ins>", "new"),
        (f"<w:hyperlink>{build_run('link')}</w:hyperlink>", "link"),
    ],
)
def test_run_formatting_keeps_its_meaning(content, expected):
    assert read_document(build_docx(f"<w:p>{content}</w:p>")) == expected


@pytest.mark.parametrize(
    ("formula", "expected"),
    [
        (build_math("f", num="x+1", den="2a"), "(x+1)/(2a)"),
        (build_math("f", num="1", den="2") + "<m:r><m:t>x</m:t></m:r>", "(1/2)x"),
        ("<m:r><m:t>3</m:t></m:r>" + build_math("f", num="1", den="2"), "3 1/2"),
        (build_math("sSup", e="x", sup="2"), "x²"),
        (build_math("sSubSup", e="x", sub="1", sup="2"), "x₁²"),
        (build_math("rad", deg="", e="x+1"), "√(x+1)"),
        (build_math("rad", deg="3", e="8"), "∛8"),
        (build_math("d", e="a+b"), "(a+b)"),
        (build_math("func", fName="sin", e="x"), "sin x"),
    ],
)
def test_formula_is_written_in_linear_form(formula, expected):
    assert read_document(build_docx(f"<w:p><m:oMath>{formula}</m:oMath></w:p>")) == expected


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        ("<w:r><w:drawing/></w:r>", "unreadable_picture"),
        ("<w:r><w:object/></w:r>", "unreadable_formula"),
        (f"<m:oMath>{build_math('nary', sub='0', sup='1', e='x')}</m:oMath>", "unreadable_formula"),
    ],
)
def test_unreadable_content_is_flagged_where_it_stood(content, expected_code):
    body = f"<w:p>{build_run('1. Toping: ')}{content}</w:p>"
    body += build_list_item("*x", 1) + build_list_item("y", 1)

    report = import_file("test.docx", build_docx(body))

    assert (report.questions[0].text, report.problems[0].code) == ("Toping: [???]", expected_code)


def test_document_that_unpacks_past_the_limit_is_refused():
    with pytest.raises(TooLargeError):
        read_document(build_docx(" " * 26 * 1024 * 1024))


@pytest.mark.parametrize(
    "content",
    [
        b"text",
        build_docx("")[:-30],
        build_docx("<w:p>"),
        build_docx("<w:x>" * 5000 + "</w:x>" * 5000),
    ],
    ids=["not an archive", "truncated", "malformed XML", "deep nesting"],
)
def test_damaged_document_is_refused(content):
    with pytest.raises(InvalidInputError):
        read_document(content)
