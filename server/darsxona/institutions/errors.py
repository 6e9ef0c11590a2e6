"""The error that `flask institutions` prints to the admin."""

import click


class InstitutionError(click.ClickException, ValueError):
    """Invalid admin input. As a `ValueError`, pydantic collects it with other field errors."""
