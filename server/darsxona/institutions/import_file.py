"""Reads the rows of a CSV or XLSX import file."""

import csv
import io
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from zipfile import BadZipFile

import openpyxl
from openpyxl.worksheet.worksheet import Worksheet

from darsxona.institutions.errors import InstitutionError
from darsxona.institutions.search_keys import normalize_text
from darsxona.text_decoding import decode_text_file

MAX_FILE_BYTES = 20 * 1024 * 1024
# On a tie the first wins. In a file of one column, a comma is then part of the name.
DELIMITERS = ";,\t"
COLUMN_HEADINGS = {
    "name": ("name", "nomi", "название", "наименование"),
    "city": ("city", "shahar", "город"),
    "aliases": ("aliases", "alias", "boshqa nomlari", "другие названия"),
    "logo": ("logo", "logotip"),
    "color": ("color", "colour", "rang", "цвет"),
}
COLUMNS_BY_HEADING = {
    normalize_text(heading): column
    for column, headings in COLUMN_HEADINGS.items()
    for heading in headings
}

Cells = Sequence[str]


@dataclass
class ImportTable:
    """`rows` maps a location, such as `row 7`, to that row's non-empty cells by column."""

    rows: dict[str, dict[str, str]] = field(default_factory=dict)
    problems: dict[str, str] = field(default_factory=dict)
    ignored_headings: list[str] = field(default_factory=list)


def map_columns(cells: Cells) -> list[str | None]:
    return [COLUMNS_BY_HEADING.get(normalize_text(cell)) for cell in cells]


def count_known_columns(cells: Cells) -> int:
    columns = map_columns(cells)
    return len(set(columns) - {None}) if "name" in columns else 0


def read_csv_rows(path: Path) -> Iterator[tuple[str, Cells]]:
    text = decode_text_file(path.read_bytes())
    if text is None:
        raise InstitutionError(f"{path} is not UTF-8, UTF-16 or Windows-1251 text.")
    lines = io.StringIO(text, newline="").readlines()
    for header_index, line in enumerate(lines):
        column_counts = {
            delimiter: count_known_columns(line.split(delimiter)) for delimiter in DELIMITERS
        }
        if not any(column_counts.values()):
            continue
        delimiter = max(DELIMITERS, key=column_counts.__getitem__)
        reader = csv.reader(
            lines[header_index:], delimiter=delimiter, skipinitialspace=True, strict=True
        )
        row_number = header_index + 1
        try:
            for cells in reader:
                yield f"row {row_number}", cells
                row_number += 1
        except csv.Error as error:
            message = f'row {row_number}: invalid quoting ({error}). Write a quote in a cell as "".'
            raise InstitutionError(message) from error
        return


def read_sheet_rows(sheet: Worksheet) -> Iterator[tuple[str, Cells]]:
    rows = [["" if value is None else str(value) for value in values] for values in sheet.values]
    # A cell that is merged downwards, typically a city, applies to each of its rows.
    for merged in sheet.merged_cells.ranges:
        for row in rows[merged.min_row : merged.max_row]:
            row[merged.min_col - 1] = rows[merged.min_row - 1][merged.min_col - 1]
    for row_number, cells in enumerate(rows, start=1):
        yield f"sheet {sheet.title!r}, row {row_number}", cells


def read_visible_sheets(path: Path) -> list[Worksheet]:
    try:
        workbook = openpyxl.load_workbook(path, data_only=True)
    except (BadZipFile, OSError, KeyError, ValueError, SyntaxError) as error:
        raise InstitutionError(f"{path} is not an XLSX workbook: {error}") from error
    return [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]


def add_rows(table: ImportTable, rows: Iterator[tuple[str, Cells]]) -> None:
    """Add the rows below the header row, if `rows` has one."""
    header_location, headings = next((row for row in rows if count_known_columns(row[1])), ("", []))
    columns = map_columns(headings)
    for column in COLUMN_HEADINGS:
        if columns.count(column) > 1:
            raise InstitutionError(f"{header_location}: the column {column!r} is repeated.")
    table.ignored_headings += [
        heading
        for heading, column in zip(headings, columns, strict=True)
        if heading.strip() and not column
    ]
    for location, cells in rows:
        values = {
            column: cell.strip()
            for column, cell in zip(columns, cells, strict=False)
            if column and cell.strip()
        }
        if extra_cells := [cell for cell in cells[len(columns) :] if cell.strip()]:
            table.problems[location] = (
                f"{extra_cells[0]!r} is beyond the last column; quote a cell that has the delimiter"
            )
        is_repeated_header = map_columns([values.get("name", "")]) == ["name"]
        if (values or extra_cells) and not is_repeated_header:
            table.rows[location] = values


def read_import_file(path: Path) -> ImportTable:
    if path.stat().st_size > MAX_FILE_BYTES:
        raise InstitutionError(f"{path} exceeds {MAX_FILE_BYTES // 2**20} MB.")
    table = ImportTable()
    if path.suffix.lower() in (".xls", ".ods", ".numbers"):
        raise InstitutionError(f"{path} is not CSV or XLSX. Save it in one of those formats.")
    if path.suffix.lower() == ".xlsx":
        for sheet in read_visible_sheets(path):
            add_rows(table, read_sheet_rows(sheet))
    else:
        add_rows(table, read_csv_rows(path))
    if not table.rows:
        raise InstitutionError(f"{path} has no rows below a header with the column 'name'.")
    return table
