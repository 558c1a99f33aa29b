import json

import pytest
import typer
from typer.testing import CliRunner

from starwake.analysis_command import analyze_repository_command
from starwake.repository_directory import load_repository_facts

METADATA = {
    "full_name": "sample/quill",
    "recorded_on": "2026-06-01",
    "language": "Python",
    "readme_file": "README.md",
    "manifest_files": ["requirements.txt"],
    "last_commit_date": "2026-05-30T10:00:00Z",
    "commit_count_last_30_days": 98,
}


def write_repository(directory, **overrides):
    (directory / "metadata.json").write_text(json.dumps(METADATA | overrides))
    (directory / "README.md").write_text("# Quill\n\nQuill is a site generator for recipes.")
    (directory / "requirements.txt").write_text("flask")
    return directory


def run_command(*directories):
    app = typer.Typer()
    app.command()(analyze_repository_command)
    return CliRunner().invoke(app, [str(directory) for directory in directories])


def test_command_prints_one_json_line_for_a_directory(tmp_path):
    record = json.loads(run_command(write_repository(tmp_path)).stdout)
    assert list(record) == ["repoFullName", "summary", "scores", "evidence", "deepDive"]
    assert record["summary"] == "A site generator for recipes."
    assert record["evidence"]["activity"][0] == "98 commits in the last 30 days"
    assert record["deepDive"]["techStack"] == ["Python", "Flask"]


def test_commits_before_an_old_last_commit_are_not_recent(tmp_path):
    directory = write_repository(tmp_path, last_commit_date="2026-01-01T00:00:00Z")
    assert load_repository_facts(directory).commit_count_30_days == 0


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"recorded_on": "soon"}, "invalid metadata.json (recorded_on:"),
        ({"readme_file": "MISSING.md"}, "cannot read MISSING.md"),
        ({"readme_file": "../README.md"}, "is not a plain file name"),
    ],
)
def test_bad_metadata_is_reported_with_its_cause(tmp_path, overrides, message):
    result = run_command(write_repository(tmp_path, **overrides))
    assert result.exit_code == 1
    assert message in result.stderr


def test_bad_directory_does_not_stop_the_others(tmp_path):
    result = run_command(tmp_path / "missing", write_repository(tmp_path))
    assert "missing: not a directory" in result.stderr
    assert json.loads(result.stdout)["repoFullName"] == "sample/quill"
