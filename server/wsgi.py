"""Production entry point of gunicorn (`wsgi:app`), Celery (`-A wsgi`) and the Flask CLI."""

from pydantic import ValidationError

from darsxona.app import create_app
from darsxona.auth.code_sender import create_gateway_sender
from darsxona.config import Settings
from darsxona.jobs import celery

__all__ = ["app", "celery"]

try:
    settings = Settings()
except ValidationError as error:
    problems = (f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors())
    raise SystemExit("Invalid settings:\n" + "\n".join(problems)) from None

app = create_app(settings, create_gateway_sender(settings))
