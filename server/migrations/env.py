"""Runs the migrations on the database that DATABASE_URL names."""

from typing import Literal

from alembic import context
from sqlmodel import AutoString

from starwake.database import get_engine
from starwake.models import Repository
from starwake.operator_errors import report_operator_errors


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render SQLModel's string type as SQLAlchemy's, so that migrations do not import SQLModel."""
    return "sa.String()" if kind == "type" and isinstance(item, AutoString) else False


with report_operator_errors(), get_engine().connect() as connection:
    context.configure(
        connection=connection, target_metadata=Repository.metadata, render_item=render_item
    )
    with context.begin_transaction():
        context.run_migrations()
