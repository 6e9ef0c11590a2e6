"""Parameter types of CLI commands."""

from typing import Annotated

import click
from pydantic import Field, TypeAdapter, ValidationError

from darsxona.api.schemas import Text


class TextParameter(click.ParamType[str]):
    """Text that is not blank and has at most `max_length` characters."""

    name = "text"

    def __init__(self, max_length: int) -> None:
        self.adapter = TypeAdapter[str](Annotated[Text, Field(min_length=1, max_length=max_length)])

    def convert(self, value: str, param: click.Parameter | None, ctx: click.Context | None) -> str:
        try:
            return self.adapter.validate_python(value)
        except ValidationError as error:
            self.fail(error.errors()[0]["msg"], param, ctx)
