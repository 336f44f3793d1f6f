"""Creates and removes development and test data on running PostgreSQL and Redis servers."""

import sys

import psycopg
from psycopg.sql import SQL, Identifier
from redis import Redis, RedisError
from sqlalchemy import make_url

from saakh.database import CONNECT_TIMEOUT_SECONDS
from saakh.migrations import migrate_database
from saakh.settings import Settings

TERMINATION_TIMEOUT_MS = 5000


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or sys.exit("DATABASE_URL names no database.")


def connect_to_postgres(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    try:
        return psycopg.connect(
            maintenance_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot reach PostgreSQL at DATABASE_URL={make_url(database_url)}: {reason}")


def connect_to_redis(redis_url: str) -> Redis:
    redis = Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        redis.ping()
    except RedisError as error:
        sys.exit(f"Cannot reach Redis at REDIS_URL: {error}")
    return redis


def create_database(settings: Settings) -> None:
    """Create the database of `settings`, unless it exists."""
    name = get_database_name(settings.database_url)
    with connect_to_postgres(settings.database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(Identifier(name)))


def prepare_storage(settings: Settings) -> None:
    """Check both servers, create the database if it is missing, and migrate it."""
    connect_to_redis(settings.redis_url).close()
    create_database(settings)
    migrate_database(settings.database_url)


def delete_redis_keys(settings: Settings) -> None:
    with connect_to_redis(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*", count=1000):
            redis.delete(key)


def delete_storage(settings: Settings) -> None:
    delete_redis_keys(settings)
    name = Identifier(get_database_name(settings.database_url))
    with connect_to_postgres(settings.database_url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def terminate_database_connections(settings: Settings) -> None:
    """End every client's connection to the database of `settings`, and wait for each to close."""
    with connect_to_postgres(settings.database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, %s) FROM pg_stat_activity"
            " WHERE datname = %s AND backend_type = 'client backend'",
            [TERMINATION_TIMEOUT_MS, get_database_name(settings.database_url)],
        )
