import os
import subprocess
import sys
from pathlib import Path

import pytest

from benchmarks.processes import SERVER_DIRECTORY

MIGRATE_COMMAND = "alembic upgrade head"
API_COMMAND = "uvicorn starwake.main:app --port 0"


def run_command(command, **environment):
    name, *arguments = command.split()
    return subprocess.run(
        [Path(sys.executable).with_name(name), *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=120,
    )


@pytest.mark.parametrize("command", [MIGRATE_COMMAND, API_COMMAND])
def test_invalid_setting_is_reported_in_one_line(command):
    result = run_command(command, DATABASE_URL="postgresql://localhost:54x32/starwake")

    assert result.returncode == 1
    assert result.stderr == "Error: invalid setting DATABASE_URL: the port must be a number\n"


def test_migration_of_a_missing_database_names_the_setting(engine):
    url = engine.url.set(database="starwake_missing").render_as_string(hide_password=False)

    result = run_command(MIGRATE_COMMAND, DATABASE_URL=url)

    assert result.stderr.startswith("Error: cannot use the database in DATABASE_URL")


def test_missing_picks_file_stops_the_api(tmp_path):
    result = run_command(API_COMMAND, PICKS_FILE=str(tmp_path / "picks.toml"))

    assert result.stderr.startswith("Error: Invalid picks file")
