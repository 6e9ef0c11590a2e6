"""Signed media URLs. Put one in a response only after checking the reader's access."""

import hmac
from typing import Annotated
from uuid import UUID

from pydantic import PlainSerializer

from darsxona.clock import get_current_time
from darsxona.context import get_settings

SECONDS_PER_DAY = 86_400


def sign_media_access(media_id: UUID, expires: int) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"media:{media_id}:{expires}".encode(), "sha256")[:16].hex()


def build_expiring_media_url(media_id: UUID, expires: int) -> str:
    """Return a URL that is valid until the Unix time `expires`."""
    query = f"expires={expires}&signature={sign_media_access(media_id, expires)}"
    return f"{get_settings().public_url}/media/{media_id}/content?{query}"


def build_media_url(media_id: UUID) -> str:
    """Return a URL that is valid for one to two days, and identical throughout a UTC day."""
    day_index = int(get_current_time().timestamp()) // SECONDS_PER_DAY
    return build_expiring_media_url(media_id, (day_index + 2) * SECONDS_PER_DAY)


# A response field that is read from a media ID and serialised as that media's signed URL.
MediaUrl = Annotated[UUID, PlainSerializer(build_media_url, return_type=str)]
