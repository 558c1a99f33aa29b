"""Fixtures that give each test an empty, migrated database of the test run's own."""

from pathlib import Path

import pytest
from alembic import command
from alembic.config import Config
from hypothesis import settings as hypothesis_settings
from sqlmodel import Session, SQLModel

from benchmarks.database import create_temporary_database
from starwake.config import get_settings
from starwake.database import get_engine

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_engine():
    """Create a database on the server in DATABASE_URL, and point DATABASE_URL at it."""
    with (
        create_temporary_database("starwake_test") as database_url,
        pytest.MonkeyPatch.context() as monkeypatch,
    ):
        monkeypatch.setenv("DATABASE_URL", database_url)
        get_settings.cache_clear()
        get_engine.cache_clear()
        command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")
        yield get_engine()
        get_engine().dispose()


@pytest.fixture
def engine(migrated_engine):
    with migrated_engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    return migrated_engine


@pytest.fixture
def session(engine):
    with Session(engine) as session:
        yield session
