"""Checks the prerequisites, then creates, migrates and seeds the development database."""

import argparse
import shutil

import psycopg
from flask_migrate import upgrade
from redis import RedisError

from darsxona.context import get_redis, get_settings
from dev.databases import create_database, delete_redis_keys, drop_database
from dev.seed.loader import seed_if_empty
from dev.wsgi import app


def prepare_services(*, reset: bool) -> None:
    settings = get_settings()
    try:
        get_redis().ping()
    except RedisError:
        raise SystemExit("Redis is not reachable: start it, or set REDIS_URL.") from None
    try:
        if reset:
            drop_database(settings.database_url)
            delete_redis_keys(settings)
            shutil.rmtree(settings.media_directory, ignore_errors=True)
        create_database(settings.database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"PostgreSQL is not usable: start it, or set DATABASE_URL to a role that may create "
            f"databases ({cause})."
        ) from None
    upgrade()
    seed_if_empty()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="delete all existing data first")
    with app.app_context():
        prepare_services(reset=parser.parse_args().reset)
