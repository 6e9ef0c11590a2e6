import openpyxl
import pytest

HEADER = "name,city,aliases,logo,color\n"
TABLE = HEADER + "Лицей «Зиё»,Самарканд,Ziyo|ЛЗ,,#1F4BA5\n1-maktab,Xiva,,,\n"
EXPECTED_ROWS = [("1-maktab", "Xiva", None), ("Лицей «Зиё»", "Самарканд", "#1F4BA5")]


@pytest.fixture
def import_text(run_command, tmp_path):
    def run(text, *options, encoding="utf-8"):
        path = tmp_path / "institutions.csv"
        path.write_bytes(text.encode(encoding))
        return run_command("import", path, *options)

    return run


@pytest.fixture
def list_rows(list_institutions):
    return lambda: [(item["name"], item["city"], item["color"]) for item in list_institutions()]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp1251", "utf-16"])
def test_encoding_does_not_change_the_result(import_text, list_rows, encoding):
    import_text(TABLE, encoding=encoding)

    assert list_rows() == EXPECTED_ROWS


@pytest.mark.parametrize(
    "text",
    [
        TABLE.replace(",", ";"),
        TABLE.replace(",", "\t"),
        TABLE.replace(",", " , "),
        TABLE.replace("\n", "\r\n"),
        TABLE.replace("\n", "\r"),
        TABLE.replace("\n", "\n\n,,,,\n"),
        TABLE.replace(HEADER, HEADER.upper()),
        TABLE.replace(HEADER, '"Название","Город","Alias","Логотип","Colour"\n'),
        '"Muassasalar" roʻyxati, 2027\n\n' + TABLE,
        TABLE + TABLE,
    ],
)
def test_layout_does_not_change_the_result(import_text, list_rows, text):
    import_text(text)

    assert list_rows() == EXPECTED_ROWS


def test_workbook_is_read_from_every_sheet_with_a_header(run_command, list_rows, tmp_path):
    workbook = openpyxl.Workbook()
    workbook.active.append(["Izoh"])
    for name, city, color in EXPECTED_ROWS:
        sheet = workbook.create_sheet(city)
        for cells in (["Roʻyxat"], [], ["Color", "Name", "City"], [color, name, city]):
            sheet.append(cells)
    workbook.save(tmp_path / "institutions.xlsx")

    run_command("import", tmp_path / "institutions.xlsx")

    assert list_rows() == EXPECTED_ROWS


def test_comma_in_a_single_column_file_is_part_of_the_name(import_text, list_rows):
    import_text("name\nUfq, Nukus filiali\n")

    assert list_rows() == [("Ufq, Nukus filiali", None, None)]


def test_aliases_are_searchable(import_text, list_institutions):
    import_text(TABLE)

    assert [item["name"] for item in list_institutions("ЛЗ")] == ["Лицей «Зиё»"]


@pytest.mark.parametrize("logo_path", ["logos/ufq.png", "logos\\ufq.png"])
def test_logo_path_is_relative_to_the_file(import_text, list_rows, write_logo, logo_path):
    write_logo("#0F8B7E", "logos/ufq.png")

    import_text(f"name,logo\nUfq,{logo_path}\n")

    assert list_rows() == [("Ufq", None, "#0F8B7E")]


def test_second_run_changes_nothing(import_text, write_logo):
    text = f"{TABLE}Ufq,,,{write_logo('red').name},\n"
    import_text(text)

    assert "0 new, 0 updated, 3 unchanged" in import_text(text).stdout


def test_same_name_in_two_cities_is_two_institutions(import_text, list_rows):
    import_text("name,city\n1-maktab,Xiva\n1-maktab,Nukus\n")

    assert list_rows() == [("1-maktab", "Nukus", None), ("1-maktab", "Xiva", None)]


def test_other_script_updates_the_same_institution(import_text, list_rows):
    import_text("name,city\n1-maktab,Qo'qon\n")

    import_text("name,city,color\n1-мактаб,Қўқон,#c00\n")

    assert list_rows() == [("1-мактаб", "Қўқон", "#CC0000")]


def test_empty_cell_keeps_the_stored_value(import_text, list_rows):
    import_text(TABLE)

    import_text(TABLE.replace("#1F4BA5", ""))

    assert list_rows() == EXPECTED_ROWS


def test_dry_run_reports_changes_without_writing(import_text, list_rows):
    import_text(TABLE)

    result = import_text(TABLE.replace("#1F4BA5", "#c00") + "Ufq\n", "--dry-run")

    assert "1 new, 1 updated, 1 unchanged" in result.stdout
    assert list_rows() == EXPECTED_ROWS


def test_invalid_row_prevents_every_write(import_text, list_rows, write_logo, settings):
    result = import_text(f"{HEADER}Ufq,,,{write_logo('red').name},\nNur,,,,teal\n")

    assert (result.exit_code, list_rows(), list(settings.media_directory.iterdir())) == (1, [], [])


def test_error_names_each_invalid_row(import_text):
    rows = ["Roʻyxat", "name,color", "Ufq,", ",#c00", "", "Nur,teal", "Ufq,#c00", "A,B,C"]

    result = import_text("\n".join(rows))

    assert result.stderr.splitlines()[1:] == [
        "row 4: name: the value is empty",
        "row 6: color: 'teal' is not a hexadecimal colour such as #0F8B7E",
        "row 7: 'Ufq' repeats the name and city of row 3 with other values",
        "row 8: 'C' is beyond the last column; quote a cell that has the delimiter",
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("", "has no rows below a header with the column 'name'"),
        ("Ufq,Xiva\n", "has no rows below a header with the column 'name'"),
        ("name,Name\nUfq,Nur\n", "the column 'name' is repeated"),
        ('name\n"Ufq\nNur\n', "row 2: invalid quoting"),
    ],
)
def test_malformed_file_names_the_cause(import_text, text, expected):
    assert expected in import_text(text).stderr


def test_damaged_workbook_names_the_cause(run_command, tmp_path):
    (tmp_path / "institutions.xlsx").write_text(TABLE)

    assert "is not an XLSX workbook" in run_command("import", tmp_path / "institutions.xlsx").stderr


def test_unknown_column_is_reported(import_text):
    assert "Ignored the unknown column 'phone'" in import_text("name,phone\nUfq,1\n").stderr


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("Ufq\u200b\u00a0maktabi", "Ufq maktabi"), ("Ustoz 👩\u200d🏫", "Ustoz 👩\u200d🏫")],
)
def test_only_invisible_characters_are_removed(import_text, list_rows, cell, expected):
    import_text(f"name\n{cell}\n")

    assert list_rows() == [(expected, None, None)]


def test_merged_city_applies_to_each_of_its_rows(run_command, list_rows, tmp_path):
    workbook = openpyxl.Workbook()
    for cells in (["city", "name"], ["Xiva", "1-maktab"], [None, "2-maktab"]):
        workbook.active.append(cells)
    workbook.active.merge_cells("A2:A3")
    workbook.save(tmp_path / "institutions.xlsx")

    run_command("import", tmp_path / "institutions.xlsx")

    assert list_rows() == [("1-maktab", "Xiva", None), ("2-maktab", "Xiva", None)]
