"""Imports a history file, and optionally recorded repositories, in one transaction."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass, replace
from pathlib import Path

from sqlalchemy import Engine
from sqlmodel import Session

from starwake.analysis import RepositoryFacts
from starwake.ingestion.history_file import read_history_file
from starwake.ingestion.lists import store_lists
from starwake.ingestion.lock import open_locked_session
from starwake.ingestion.repositories import find_repositories, store_facts
from starwake.repository_directory import load_repository_facts


@dataclass(frozen=True)
class ImportResult:
    row_count: int
    enriched_count: int
    has_changes: bool


def import_history(
    engine: Engine, history_path: Path, repositories_directory: Path | None = None
) -> ImportResult:
    """Import `history_path`, and enrich from each subdirectory of `repositories_directory`."""
    snapshots = read_history_file(history_path)
    paths = sorted(repositories_directory.iterdir()) if repositories_directory else []
    recordings = [load_repository_facts(path) for path in paths if path.is_dir()]

    with open_locked_session(engine) as session:
        has_list_changes = store_lists(session, snapshots)
        enriched_count = store_recordings(session, recordings)
        session.commit()

    row_count = sum(len(snapshot.rows) for snapshot in snapshots)
    return ImportResult(row_count, enriched_count, has_list_changes or enriched_count > 0)


def store_recordings(session: Session, recordings: Sequence[RepositoryFacts]) -> int:
    """Enrich the known repositories that have no newer enrichment. Return how many changed."""
    repositories = find_repositories(session, [facts.full_name for facts in recordings])
    for facts in recordings:
        repository = repositories.get(facts.full_name.lower())
        read_at = dt.datetime.combine(facts.as_of, dt.time(), dt.UTC)
        if repository is None or (repository.enriched_at and repository.enriched_at > read_at):
            continue
        if facts.stars_gained_30_days is None:
            facts = replace(facts, stars_gained_30_days=repository.stars_gained_30_days)
        store_facts(repository, facts, read_at)
    return sum(session.is_modified(repository) for repository in repositories.values())
