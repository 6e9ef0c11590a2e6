from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import UUID

import click
from flask.cli import AppGroup

from darsxona.api.cli_types import TextParameter
from darsxona.errors import ApiError
from darsxona.media.models import MediaState
from darsxona.media.storage import get_media_path
from darsxona.verification import service

commands = AppGroup("verification", help="Review identity documents.")


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except (ApiError, OSError) as error:
        raise click.ClickException(str(error)) from error


def format_cell(value: object) -> str:
    """Return `value` without control characters, which would break the row or the terminal."""
    return "".join(character if character.isprintable() else " " for character in str(value))


@commands.command("list")
def list_pending() -> None:
    """List the teachers who await a decision, oldest first, as tab-separated columns."""
    click.echo("TEACHER_ID\tSUBMITTED_UTC\tLANGUAGE\tCONTACT\tFULL_NAME")
    for teacher in service.list_pending_teachers():
        submitted_at = f"{teacher.verification_submitted_at:%Y-%m-%d %H:%M}"
        contact = teacher.email or teacher.phone
        cells = [teacher.id, submitted_at, teacher.locale, contact, teacher.full_name]
        click.echo("\t".join(map(format_cell, cells)))


@commands.command("export")
@click.argument("teacher_id", type=click.UUID)
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
def export_document(teacher_id: UUID, output_directory: Path) -> None:
    """Copy the document photo to OUTPUT_DIRECTORY, readable by the current user only."""
    with report_errors():
        media = service.get_pending_document(teacher_id).media
        if media.state is not MediaState.READY:
            raise click.ClickException(f"The photo's state is {media.state}; expected ready.")
        output_directory.mkdir(parents=True, exist_ok=True)
        output_path = output_directory / f"{teacher_id}{Path(media.file_name).suffix}"
        output_path.touch(mode=0o600)
        output_path.write_bytes(get_media_path(media).read_bytes())
    click.echo(output_path.resolve())


@commands.command("approve")
@click.argument("teacher_id", type=click.UUID)
def approve_document(teacher_id: UUID) -> None:
    """Confirm the teacher's identity, notify them and delete the photo."""
    with report_errors():
        teacher = service.record_decision(teacher_id, None)
    click.echo(f"Approved: {format_cell(teacher.full_name)}")


@commands.command("reject")
@click.argument("teacher_id", type=click.UUID)
@click.option(
    "--reason",
    required=True,
    type=TextParameter(max_length=500),
    help="Shown to the teacher as written, so use their language.",
)
def reject_document(teacher_id: UUID, reason: str) -> None:
    """Reject the document, notify the teacher and delete the photo."""
    with report_errors():
        teacher = service.record_decision(teacher_id, reason)
    click.echo(f"Rejected: {format_cell(teacher.full_name)}")
