"""The PostgreSQL connection pool."""

from functools import cache

from psycopg.errors import UndefinedColumn, UndefinedTable
from sqlalchemy import Engine, ExceptionContext, event
from sqlmodel import create_engine

from starwake.config import get_settings

CONNECT_TIMEOUT_SECONDS = 3
# The writer lock's connection is idle for minutes while pages are read, and a NAT could drop it.
KEEPALIVE_IDLE_SECONDS = 60


class NotMigratedError(RuntimeError):
    """The database lacks a table or a column of this release."""


def detect_missing_migration(context: ExceptionContext) -> None:
    if isinstance(context.original_exception, UndefinedTable | UndefinedColumn):
        raise NotMigratedError(
            f"the database is not migrated ({context.original_exception.diag.message_primary}). "
            "Run `alembic upgrade head` in server/."
        )


def create_database_engine(database_url: str) -> Engine:
    """Return an engine whose pool replaces the connections that a PostgreSQL restart closed."""
    engine = create_engine(
        database_url,
        pool_pre_ping=True,
        # A logged SQL error would otherwise name the repository that a user asked for.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "keepalives_idle": KEEPALIVE_IDLE_SECONDS,
        },
    )
    event.listen(engine, "handle_error", detect_missing_migration)
    return engine


@cache
def get_engine() -> Engine:
    return create_database_engine(get_settings().database_url)
