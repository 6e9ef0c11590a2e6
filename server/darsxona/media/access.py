"""Who may use a media ID."""

from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from darsxona.chat.access import build_participant_filter
from darsxona.chat.models import Conversation, Message
from darsxona.errors import InvalidInputError, NotFoundError
from darsxona.extensions import db
from darsxona.media.models import Media, MediaKind, MediaState


def find_media(media_id: UUID, access_filter: ColumnElement[bool]) -> Media:
    media = db.session.scalar(select(Media).where(Media.id == media_id, access_filter))
    if media is None or media.state is MediaState.UPLOADING:
        raise NotFoundError("Media", media_id)
    if media.state is MediaState.FAILED:
        raise InvalidInputError("invalid_image", f"Image {media_id} could not be decoded.")
    return media


def get_owned_media(owner_id: UUID, media_id: UUID, kind: MediaKind | None = None) -> Media:
    """Look up a media ID from a request body. Only its uploader may attach it."""
    media = find_media(media_id, Media.owner_id == owner_id)
    if kind is not None and media.kind is not kind:
        message = f"Media {media_id} has kind {media.kind}; expected {kind}."
        raise InvalidInputError("wrong_media_kind", message)
    return media


def get_readable_media(account_id: UUID, media_id: UUID) -> Media:
    """Look up media that the account uploaded, or received in a message."""
    is_in_own_conversation = (
        select(Message.id)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .where(Message.media_id == media_id, build_participant_filter(account_id))
        .exists()
    )
    return find_media(media_id, or_(Media.owner_id == account_id, is_in_own_conversation))
