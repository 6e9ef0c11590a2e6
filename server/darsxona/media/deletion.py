"""Deletion of media with their files. A row that a foreign key references is never deleted."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select

from darsxona.extensions import db
from darsxona.media.models import Media
from darsxona.media.storage import delete_files


def build_unreferenced_filters() -> list[ColumnElement[bool]]:
    return [
        ~exists().where(foreign_key.parent == Media.id)
        for table in db.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Media.__table__
    ]


def delete_unreferenced_media(*conditions: ColumnElement[bool]) -> None:
    """Commit the current transaction, then delete the matching unreferenced media."""
    db.session.commit()
    statement = select(Media.id).where(*conditions, *build_unreferenced_filters())
    for media_id in db.session.scalars(statement).all():
        # The second SELECT runs under the lock, so it sees every committed reference.
        db.session.execute(select(Media.id).filter_by(id=media_id).with_for_update())
        if db.session.scalar(statement.where(Media.id == media_id)):
            # Files go first: after a crash, the remaining row lets the next run finish the work.
            delete_files(media_id)
            db.session.execute(delete(Media).filter_by(id=media_id))
        db.session.commit()
    db.session.commit()


def delete_media(*media_ids: UUID | None) -> None:
    """Commit the current transaction, then delete those of `media_ids` that are unreferenced."""
    delete_unreferenced_media(Media.id.in_(media_ids))


def delete_account_media(owner_id: UUID) -> None:
    """Commit the current transaction, then delete the unreferenced media of `owner_id`."""
    delete_unreferenced_media(Media.owner_id == owner_id)
