"""Serves a file to the holder of its signed URL."""

import hmac
import time
from uuid import UUID

from flask import Response, request, send_file

from darsxona.clock import get_current_time
from darsxona.errors import ForbiddenError, NotFoundError, UnavailableError
from darsxona.extensions import db
from darsxona.media.models import Media, MediaKind, MediaState
from darsxona.media.schemas import MediaContentQuery
from darsxona.media.storage import get_media_path
from darsxona.media.urls import sign_media_access

PROCESSING_POLL_COUNT = 15
PROCESSING_POLL_INTERVAL_SEC = 0.1


def wait_until_processed(media_id: UUID) -> Media | None:
    """Return the row once it has left state `PROCESSING`. An original image is never served."""
    for _ in range(PROCESSING_POLL_COUNT):
        media = db.session.get(Media, media_id, populate_existing=True)
        db.session.commit()
        if media is None or media.state is not MediaState.PROCESSING:
            return media
        time.sleep(PROCESSING_POLL_INTERVAL_SEC)
    message = f"Image {media_id} is not processed yet."
    raise UnavailableError("media_processing", message, retry_after_sec=2)


def send_content(media_id: UUID, query: MediaContentQuery) -> Response:
    if not hmac.compare_digest(query.signature, sign_media_access(media_id, query.expires)):
        raise NotFoundError("Media", media_id)
    remaining_sec = query.expires - int(get_current_time().timestamp())
    if remaining_sec <= 0:
        raise ForbiddenError("link_expired", f"The URL expired at Unix time {query.expires}.")
    media = wait_until_processed(media_id)
    if media is None or media.state is not MediaState.READY or not get_media_path(media).exists():
        raise NotFoundError("Media", media_id)

    # gunicorn's file wrapper cannot seek, so a Range request would read from byte 0.
    request.environ.pop("wsgi.file_wrapper", None)
    is_inline = media.kind is not MediaKind.DOCUMENT or media.content_type == "application/pdf"
    response = send_file(
        get_media_path(media),
        mimetype=media.content_type,
        as_attachment=not is_inline,
        download_name=media.file_name,
        etag=media.id.hex,
    )
    response.headers["Cache-Control"] = f"private, max-age={remaining_sec}, immutable"
    response.headers["X-Content-Type-Options"] = "nosniff"
    if not is_inline:
        response.headers["Content-Security-Policy"] = "sandbox; default-src 'none'"
    return response
