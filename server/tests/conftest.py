"""Fixtures that give each test an empty, migrated database of the test run's own."""

import uuid
from pathlib import Path

import pytest
from alembic import command
from alembic.config import Config
from hypothesis import settings as hypothesis_settings
from sqlalchemy import create_engine, make_url, text
from sqlmodel import Session, SQLModel

from starwake.config import Settings, get_settings
from starwake.database import get_engine

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_engine():
    """Create a database on the server in DATABASE_URL, and point DATABASE_URL at it."""
    server_url = make_url(Settings().database_url)
    database_name = f"starwake_test_{uuid.uuid4().hex}"
    admin_engine = create_engine(server_url.set(database="postgres"), isolation_level="AUTOCOMMIT")
    with admin_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))

    test_url = server_url.set(database=database_name).render_as_string(hide_password=False)
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("DATABASE_URL", test_url)
        get_settings.cache_clear()
        get_engine.cache_clear()
        try:
            command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")
            yield get_engine()
        finally:
            get_engine().dispose()
            with admin_engine.connect() as connection:
                connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))
            admin_engine.dispose()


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
