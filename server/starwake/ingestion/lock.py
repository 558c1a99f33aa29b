"""The advisory lock that lets one process at a time write to the database."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, func, select
from sqlmodel import Session

WRITER_LOCK_KEY = int.from_bytes(b"starwake")


class LockUnavailableError(RuntimeError):
    """Another process holds the writer lock."""


@contextmanager
def open_locked_session(engine: Engine) -> Iterator[Session]:
    """Yield a session on the connection that holds the lock, or raise LockUnavailableError.

    PostgreSQL releases the lock when that connection ends, so a killed process leaves none behind.
    """
    with engine.connect() as connection:
        if not connection.scalar(select(func.pg_try_advisory_lock(WRITER_LOCK_KEY))):
            raise LockUnavailableError("another ingestion or import is running on this database")
        connection.commit()
        try:
            with Session(connection, expire_on_commit=False) as session:
                yield session
        finally:
            if not connection.invalidated:
                connection.execute(select(func.pg_advisory_unlock(WRITER_LOCK_KEY)))
