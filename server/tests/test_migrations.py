from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.config import Config
from alembic.migration import MigrationContext
from sqlalchemy import inspect
from sqlmodel import SQLModel

from tests.conftest import ALEMBIC_CONFIG_PATH


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []


def test_downgrade_removes_every_table(engine):
    config = Config(ALEMBIC_CONFIG_PATH)

    command.downgrade(config, "base")
    table_names = inspect(engine).get_table_names()
    command.upgrade(config, "head")

    assert table_names == ["alembic_version"]
