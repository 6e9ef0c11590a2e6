"""`flask institutions` commands."""

from collections.abc import Callable
from pathlib import Path
from typing import Any

import click
from flask.cli import AppGroup

from darsxona.institutions import service
from darsxona.institutions.admin_input import ALIAS_SEPARATOR, InstitutionInput, parse_input
from darsxona.institutions.importing import import_institutions
from darsxona.institutions.models import Institution

institution_commands = AppGroup("institutions", help="Manage institutions and their branding.")

FIELD_OPTIONS = (
    click.option("--city", help="City. It tells apart institutions with the same name."),
    click.option("--alias", "aliases", multiple=True, help="Translation or acronym. Repeatable."),
    click.option("--logo", metavar="FILE", help="PNG, JPEG, WebP or SVG file."),
    click.option("--color", metavar="#RRGGBB", help="Brand colour. Default: the logo's."),
)


def add_field_options(command: Callable[..., None]) -> Callable[..., None]:
    for option in reversed(FIELD_OPTIONS):
        command = option(command)
    return command


def parse_options(options: dict[str, Any]) -> InstitutionInput:
    values = {name: value for name, value in options.items() if value not in (None, ())}
    if "aliases" in values:
        values["aliases"] = ALIAS_SEPARATOR.join(values["aliases"])
    if "logo" in values:
        values["logo"] = Path(values["logo"]) if values["logo"] else None
    return parse_input(values)


def format_fields(institution: Institution) -> str:
    fields = (
        institution.name,
        institution.city,
        ALIAS_SEPARATOR.join(institution.aliases or []),
        institution.color,
        institution.logo_url,
    )
    return "\t".join(value or "-" for value in fields)


def echo_result(action: str, institution: Institution) -> None:
    click.echo(f"{action} {service.describe_institution(institution)}")
    click.echo(f"Colour: {institution.color or 'default gold'}")
    click.echo(f"Logo: {institution.logo_url or 'none, initials are shown'}")


@institution_commands.command("add")
@click.argument("name")
@add_field_options
def add_institution(**options: Any) -> None:
    """Add an institution named NAME."""
    echo_result("Added", service.save_institution(Institution(), parse_options(options)))


@institution_commands.command("update")
@click.argument("reference", metavar="INSTITUTION")
@click.option("--name", help="New name.")
@add_field_options
def update_institution(reference: str, **options: Any) -> None:
    """Change INSTITUTION, given by ID or name.

    An omitted option keeps its value, and an empty one, such as --logo "", clears it. --alias
    replaces all aliases.
    """
    institution = service.find_institution(reference)
    values = parse_options(options)
    if not values.model_fields_set:
        raise click.UsageError("Give at least one of --name, --city, --alias, --logo, --color.")
    echo_result("Updated", service.save_institution(institution, values))


@institution_commands.command("list")
@click.argument("query", default="")
def list_institutions(query: str) -> None:
    """Print all institutions, or those that match QUERY, as tab-separated rows."""
    click.echo("id\tstatus\tteachers\tname\tcity\taliases\tcolor\tlogo_url")
    for institution, teacher_count in service.list_institutions(query):
        status = "archived" if institution.archived_at else "active"
        click.echo(f"{institution.id}\t{status}\t{teacher_count}\t{format_fields(institution)}")


@institution_commands.command("archive")
@click.argument("reference", metavar="INSTITUTION")
@click.option("--undo", is_flag=True, help="Return the institution to the picker.")
def archive_institution(reference: str, undo: bool) -> None:
    """Remove INSTITUTION, given by ID or name, from the picker. Its teachers keep it."""
    institution = service.find_institution(reference)
    service.set_archived(institution, not undo)
    click.echo(f"{'Restored' if undo else 'Archived'} {service.describe_institution(institution)}")


@institution_commands.command("import")
@click.argument(
    "path", metavar="FILE", type=click.Path(exists=True, dir_okay=False, path_type=Path)
)
@click.option("--dry-run", is_flag=True, help="Validate and print the changes, but write nothing.")
def import_file(path: Path, dry_run: bool) -> None:
    """Create or update institutions from a CSV or XLSX FILE.

    The columns are name (required), city, aliases (separated by |), logo (a path relative to FILE)
    and color. A row updates the institution with the same name and city, and an empty cell keeps
    the stored value. If any row is invalid, nothing is written.
    """
    report = import_institutions(path, is_dry_run=dry_run)
    for heading in report.ignored_headings:
        click.echo(f"Ignored the unknown column {heading!r}.", err=True)
    for action, institutions in (("create", report.created), ("update", report.updated)):
        for institution in institutions:
            click.echo(f"{action}\t{format_fields(institution)}")
    click.echo(
        f"{'Dry run, nothing written' if dry_run else 'Imported'}: {len(report.created)} new, "
        f"{len(report.updated)} updated, {len(report.unchanged)} unchanged."
    )
