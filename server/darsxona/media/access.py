"""Ownership check for media IDs in request bodies."""

from uuid import UUID

from sqlalchemy import select

from darsxona.errors import InvalidInputError, NotFoundError
from darsxona.extensions import db
from darsxona.media.models import Media, MediaKind, MediaState


def get_owned_media(owner_id: UUID, media_id: UUID, kind: MediaKind | None = None) -> Media:
    media = db.session.scalar(select(Media).filter_by(id=media_id, owner_id=owner_id))
    if media is None or media.state is MediaState.UPLOADING:
        raise NotFoundError("Media", media_id)
    if media.state is MediaState.FAILED:
        raise InvalidInputError("invalid_image", f"Image {media_id} could not be decoded.")
    if kind is not None and media.kind is not kind:
        message = f"Media {media_id} has kind {media.kind}; expected {kind}."
        raise InvalidInputError("wrong_media_kind", message)
    return media
