import json

import pytest
from typer.testing import CliRunner

from benchmarks.database import create_temporary_database
from starwake.cli import app
from starwake.config import get_settings
from starwake.database import create_database_engine
from starwake.ingestion.lock import open_locked_session
from tests.ingestion.helpers import build_line


@pytest.fixture
def run_command(settings):
    get_settings.cache_clear()
    yield lambda *arguments: CliRunner().invoke(app, list(map(str, arguments)))
    get_settings.cache_clear()


def test_import_reports_the_row_count(run_command, tmp_path):
    path = tmp_path / "history.jsonl"
    path.write_text(f"{json.dumps(build_line())}\n{json.dumps(build_line(days_ago=2))}")

    result = run_command("import-history", path)

    assert (result.exit_code, result.stdout) == (0, "Imported 2 rows.\n")


def test_import_reports_a_bad_row_in_one_line(run_command, tmp_path):
    path = tmp_path / "history.jsonl"
    path.write_text("{}")

    result = run_command("import-history", path)

    assert result.exit_code == 1
    assert result.stderr == f"Error: {path}, line 1: date: Field required. Nothing was imported.\n"


@pytest.mark.parametrize(("response", "expected_exit_code"), [(None, 0), ((200, "<html>"), 1)])
def test_ingest_exit_code_tells_whether_a_list_failed(
    run_command, github, response, expected_exit_code
):
    github.intercept = lambda path, _body: response if path == "/trending" else None

    assert run_command("ingest").exit_code == expected_exit_code


def test_ingest_refuses_to_run_beside_another_writer(run_command, engine):
    with open_locked_session(engine):
        result = run_command("ingest")

    assert result.exit_code == 1
    assert "another ingestion or import is running" in result.stderr


@pytest.mark.parametrize("command", ["ingest", "worker"])
def test_database_without_tables_is_reported(run_command, monkeypatch, command):
    with create_temporary_database("starwake_test") as database_url:
        monkeypatch.setattr("starwake.cli.get_engine", lambda: create_database_engine(database_url))

        assert "alembic upgrade head" in run_command(command).stderr


def test_invalid_setting_is_reported_by_name(run_command, monkeypatch):
    monkeypatch.setenv("PAGE_DELAY_SECONDS", "soon")

    assert "invalid setting PAGE_DELAY_SECONDS" in run_command("ingest").stderr
