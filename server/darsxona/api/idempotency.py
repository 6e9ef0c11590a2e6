"""Idempotent creation of rows whose ID the client generates."""

from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from darsxona.database import Base
from darsxona.extensions import db


def insert_if_absent(model: type[Base], row_id: UUID, **values: Any) -> bool:
    """Insert a row unless `row_id` exists, and return whether it was inserted.

    The existing row may belong to another account: read it back with an owner-scoped lookup.
    """
    statement = (
        insert(model)
        .values(id=row_id, **values)
        .on_conflict_do_nothing(index_elements=["id"])
        .returning(model.__table__.c.id)
    )
    return db.session.scalar(statement) is not None
