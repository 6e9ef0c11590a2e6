"""Validates an import file completely, then writes it in one transaction."""

from dataclasses import dataclass, field
from pathlib import Path, PureWindowsPath

from sqlalchemy import select

from darsxona.extensions import db
from darsxona.institutions.admin_input import InstitutionInput, parse_input
from darsxona.institutions.errors import InstitutionError
from darsxona.institutions.import_file import ImportTable, read_import_file
from darsxona.institutions.logo_storage import store_logo
from darsxona.institutions.models import Institution
from darsxona.institutions.search_keys import build_sort_key
from darsxona.institutions.service import apply_input, lock_institutions


@dataclass
class ImportReport:
    ignored_headings: list[str]
    created: list[Institution] = field(default_factory=list)
    updated: list[Institution] = field(default_factory=list)
    unchanged: list[Institution] = field(default_factory=list)


def parse_row(cells: dict[str, str], base_directory: Path) -> InstitutionInput:
    values: dict[str, object] = {"name": "", **cells}
    if "logo" in cells:
        values["logo"] = base_directory / PureWindowsPath(cells["logo"]).as_posix()
    return parse_input(values)


def validate_rows(table: ImportTable, base_directory: Path) -> dict[str, InstitutionInput]:
    """Return the rows by sort key, or raise an error that names every invalid row."""
    inputs: dict[str, InstitutionInput] = {}
    first_locations: dict[str, str] = {}
    problems = []
    for location, cells in table.rows.items():
        if location in table.problems:
            problems.append(f"{location}: {table.problems[location]}")
            continue
        try:
            values = parse_row(cells, base_directory)
        except InstitutionError as error:
            problems.append(f"{location}: {error.message}")
            continue
        sort_key = build_sort_key(values.name, values.city)
        first_location = first_locations.setdefault(sort_key, location)
        if inputs.setdefault(sort_key, values) != values:
            problems.append(
                f"{location}: {values.name!r} repeats the name and city of {first_location} "
                "with other values"
            )
    if problems:
        header = f"{len(problems)} of {len(table.rows)} rows are invalid. Nothing was written."
        raise InstitutionError("\n".join([header, *problems]))
    return inputs


def import_institutions(path: Path, *, is_dry_run: bool) -> ImportReport:
    """Create or update one institution for each name and city in the file at `path`."""
    table = read_import_file(path)
    inputs = validate_rows(table, path.parent)
    lock_institutions()
    stored = {row.sort_key: row for row in db.session.scalars(select(Institution))}
    report = ImportReport(table.ignored_headings)
    for sort_key, values in inputs.items():
        institution = stored.get(sort_key) or Institution()
        apply_input(institution, values)
        if sort_key not in stored:
            report.created.append(institution)
        elif db.session.is_modified(institution):
            report.updated.append(institution)
        else:
            report.unchanged.append(institution)
    if is_dry_run:
        # Detached rows keep their new values for the report.
        db.session.expunge_all()
        db.session.rollback()
        return report
    for png in {values.logo.png for values in inputs.values() if values.logo}:
        store_logo(png)
    db.session.add_all(report.created)
    db.session.commit()
    return report
