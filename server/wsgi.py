"""Production entry point: `wsgi:app` for gunicorn and the Flask CLI, `wsgi:celery` for Celery."""

import click
from pydantic import ValidationError

from darsxona.app import create_app
from darsxona.auth.code_sender import create_gateway_sender
from darsxona.config import Settings
from darsxona.jobs import celery
from darsxona.request_log import configure_logging

__all__ = ["app", "celery"]

try:
    settings = Settings()
except ValidationError as error:
    problems = (f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors())
    raise SystemExit("Invalid settings:\n" + "\n".join(problems)) from None

configure_logging()
# gunicorn's workers run no command, and save the memory of the commands' libraries.
is_command_line = click.get_current_context(silent=True) is not None
app = create_app(settings, create_gateway_sender(settings), has_commands=is_command_line)
