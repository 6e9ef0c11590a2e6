"""Development defaults. An environment variable overrides each of them."""

import os
from pathlib import Path
from typing import Any

from darsxona.config import Settings

DATA_DIRECTORY = Path(__file__).parents[2] / ".dev-data"


def load_dev_settings() -> Settings:
    defaults = {
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "DATABASE_URL": "postgresql:///darsxona_dev",
        "REDIS_URL": "redis://127.0.0.1:6379/0",
        "REDIS_KEY_PREFIX": "darsxona_dev",
        "PUBLIC_URL": "http://127.0.0.1:8000",
        "MEDIA_DIRECTORY": str(DATA_DIRECTORY / "darsxona_dev" / "media"),
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": "8025",
        "MAIL_USE_TLS": "false",
        "MAIL_SENDER": "darsxona@example.com",
        "SUPPORT_EMAIL": "support@example.com",
    }
    values: dict[str, Any] = {
        name.lower(): os.getenv(name) or value for name, value in defaults.items()
    }
    return Settings(**values)
