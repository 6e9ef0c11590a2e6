"""Registers the feature packages of `darsxona` by module name."""

import pkgutil
from collections.abc import Iterator
from importlib import import_module
from pathlib import Path

from flask.cli import AppGroup
from flask_openapi import APIBlueprint, OpenAPI

import darsxona
from darsxona.extensions import db

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def import_module_values(*suffixes: str) -> Iterator[object]:
    """Import the modules whose names end in one of `suffixes`, and yield their globals."""
    for module_info in pkgutil.walk_packages(darsxona.__path__, "darsxona."):
        if module_info.name.endswith(suffixes):
            yield from vars(import_module(module_info.name)).values()


def register_features(app: OpenAPI) -> None:
    """Importing the modules declares tables, Celery tasks, socket events and blueprints."""
    for value in import_module_values("models", "tasks", "events", "routes"):
        if type(value) is APIBlueprint:
            app.register_api(value)


def register_commands(app: OpenAPI) -> None:
    """Only this function imports Alembic and the `cli` modules."""
    from flask_migrate import Migrate

    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    for value in import_module_values("cli"):
        if type(value) is AppGroup:
            app.cli.add_command(value)
