"""The PostgreSQL connection pool."""

from functools import cache

from sqlalchemy import Engine
from sqlmodel import create_engine

from starwake.config import get_settings

CONNECT_TIMEOUT_SECONDS = 3
# The writer lock's connection is idle for minutes while pages are read, and a NAT could drop it.
KEEPALIVE_IDLE_SECONDS = 60


def create_database_engine(database_url: str) -> Engine:
    """Return an engine whose pool replaces the connections that a PostgreSQL restart closed."""
    return create_engine(
        database_url,
        pool_pre_ping=True,
        # A logged SQL error would otherwise name the repository that a user asked for.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "keepalives_idle": KEEPALIVE_IDLE_SECONDS,
        },
    )


@cache
def get_engine() -> Engine:
    return create_database_engine(get_settings().database_url)
