"""Typed access to the dependencies that `create_app` stores on the application."""

from typing import cast

from flask import current_app
from redis import Redis

from darsxona.config import Settings


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_redis() -> Redis:
    return cast(Redis, current_app.extensions["redis"])


def build_redis_key(name: str) -> str:
    return f"{get_settings().redis_key_prefix}:{name}"
