"""Short-lived credentials for coturn's `use-auth-secret` mechanism."""

import hmac
from base64 import b64encode
from datetime import timedelta
from uuid import UUID

from darsxona.calls.schemas import IceServer
from darsxona.clock import get_current_time
from darsxona.context import get_settings

# Long enough for an ICE restart late in a lesson.
CREDENTIAL_LIFETIME = timedelta(hours=4)


def list_ice_servers(account_id: UUID) -> list[IceServer]:
    settings = get_settings()
    if not (settings.turn_url and settings.turn_secret):
        return []
    username = f"{int((get_current_time() + CREDENTIAL_LIFETIME).timestamp())}:{account_id}"
    secret = settings.turn_secret.get_secret_value().encode()
    credential = b64encode(hmac.digest(secret, username.encode(), "sha1")).decode()
    urls = [url.strip() for url in settings.turn_url.split(",")]
    return [IceServer(urls=urls, username=username, credential=credential)]
