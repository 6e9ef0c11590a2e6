"""Keyset pagination of list routes."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Row, Select, tuple_
from sqlalchemy.orm import QueryableAttribute

from darsxona.api.schemas import NonNegativeInt32, QuerySchema, ResponseSchema, Text, Timestamp
from darsxona.errors import InvalidInputError
from darsxona.extensions import db

ItemType = TypeVar("ItemType")
SortColumn = QueryableAttribute[Any] | ColumnElement[Any]

CURSOR_VALUE_TYPES: dict[type, Any] = {str: Text, int: NonNegativeInt32, datetime: Timestamp}


class PageQuery(QuerySchema):
    cursor: Annotated[Text, Field(max_length=2000)] | None = None
    limit: Annotated[int, Field(ge=1, le=5000)] = 500


class Page(ResponseSchema, Generic[ItemType]):
    """Subclass it to name the schema: `class CoursePage(Page[CourseResponse])`."""

    items: list[ItemType]
    next_cursor: str | None = None


def decode_cursor(cursor: str, sort_columns: Sequence[SortColumn]) -> tuple[Any, ...]:
    value_types = [column.type.python_type for column in sort_columns]
    try:
        return tuple(
            TypeAdapter(CURSOR_VALUE_TYPES.get(value_type, value_type)).validate_python(value)
            for value_type, value in zip(
                value_types, from_json(urlsafe_b64decode(cursor)), strict=True
            )
        )
    except (ValueError, TypeError) as error:
        message = "cursor is not a nextCursor of this list."
        raise InvalidInputError(
            "validation_failed", message, fields={"cursor": "invalid"}
        ) from error


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: Sequence[SortColumn],
    query: PageQuery,
    *,
    descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of `statement` and the next page's cursor.

    `sort_columns` must be non-null and unique together. They are appended to each row.
    """
    if query.cursor:
        sort_key, cursor_key = tuple_(*sort_columns), decode_cursor(query.cursor, sort_columns)
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)
    statement = (
        statement.add_columns(*(column.label(None) for column in sort_columns))
        .order_by(*(column.desc() if descending else column for column in sort_columns))
        .limit(query.limit + 1)
    )
    rows = db.session.execute(statement).all()
    if len(rows) <= query.limit:
        return rows, None
    last_key = rows[query.limit - 1][-len(sort_columns) :]
    return rows[: query.limit], urlsafe_b64encode(to_json(last_key)).decode()
