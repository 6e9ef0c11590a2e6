"""Registers the feature packages of `darsxona` by module name."""

import pkgutil
from importlib import import_module

from flask.cli import AppGroup
from flask_openapi import APIBlueprint, OpenAPI

import darsxona

# Importing these modules declares tables, Celery tasks, socket events, blueprints and commands.
MODULE_SUFFIXES = ("models", "tasks", "events", "routes", "cli")


def register_features(app: OpenAPI) -> None:
    for module_info in pkgutil.walk_packages(darsxona.__path__, "darsxona."):
        if not module_info.name.endswith(MODULE_SUFFIXES):
            continue
        for value in vars(import_module(module_info.name)).values():
            if type(value) is APIBlueprint:
                app.register_api(value)
            elif type(value) is AppGroup:
                app.cli.add_command(value)
