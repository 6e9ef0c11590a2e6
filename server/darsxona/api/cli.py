"""`flask api` commands."""

import json
from pathlib import Path
from typing import cast

import click
from flask import current_app
from flask.cli import AppGroup
from flask_openapi import OpenAPI

from darsxona.realtime.registry import build_event_schemas

api_commands = AppGroup("api", help="Inspect the API.")


@api_commands.command("export")
@click.argument("output_path", type=click.Path(dir_okay=False, path_type=Path))
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document, with the socket event schemas, to OUTPUT_PATH."""
    document = cast(OpenAPI, current_app).api_doc
    schemas = build_event_schemas() | document["components"]["schemas"]
    for schema in schemas.values():
        schema.pop("$defs", None)
    document["components"]["schemas"] = schemas
    output_path.write_text(json.dumps(document, indent=2, sort_keys=True) + "\n")
