"""Creation and removal of the databases and Redis keys that development and tests use."""

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from darsxona.config import Settings


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def run_maintenance_statement(database_url: str, template: sql.SQL) -> None:
    """Run `template` on the `postgres` database, with `{}` as the name in `database_url`."""
    name = sql.Identifier(get_database_name(database_url))
    maintenance_url = replace_database_name(database_url, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(template.format(name))


def create_database(database_url: str) -> None:
    """Create the database if it is missing, in the C locale, which the server must support."""
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'")
    try:
        psycopg.connect(
            replace_database_name(database_url, get_database_name(database_url))
        ).close()
    except psycopg.OperationalError:
        run_maintenance_statement(database_url, statement)


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def drop_database(database_url: str) -> None:
    run_maintenance_statement(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        if keys := list(redis.scan_iter(f"{settings.redis_key_prefix}:*", count=10_000)):
            redis.delete(*keys)
