import json
import threading

import pytest

from starwake.config import Settings
from starwake.ingestion.history_import import import_history
from starwake.ingestion.lock import open_locked_session
from starwake.ingestion.run import run_ingestion
from tests.ingestion.fake_github import FakeGitHub


@pytest.fixture
def github():
    with FakeGitHub() as server:
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture
def settings(engine, github, monkeypatch):
    """Point this process and its subprocesses at the fake GitHub."""
    monkeypatch.setenv("GITHUB_WEB_URL", github.url)
    monkeypatch.setenv("GITHUB_API_URL", github.url)
    monkeypatch.setenv("GITHUB_TOKEN", "test-token")
    monkeypatch.setenv("TRENDING_LANGUAGES", "Python")
    monkeypatch.setenv("PAGE_DELAY_SECONDS", "0")
    return Settings()


@pytest.fixture
def waits():
    return []


@pytest.fixture
def ingest(engine, settings, waits):
    def run(**overrides):
        with open_locked_session(engine) as session:
            return run_ingestion(session, settings.model_copy(update=overrides), waits.append)

    return run


@pytest.fixture
def import_lines(engine, tmp_path):
    def run(*lines, repositories_directory=None):
        path = tmp_path / "history.jsonl"
        path.write_text("".join(f"{json.dumps(line)}\n" for line in lines))
        return import_history(engine, path, repositories_directory)

    return run
