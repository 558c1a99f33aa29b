"""Stores list snapshots. The history import and the ingestion both write through `store_lists`."""

import datetime as dt
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from typing import Any

from sqlalchemy import text
from sqlmodel import Session, col, delete, select

from starwake.analysis import RepositoryFacts
from starwake.config import DEFAULT_TRENDING_LANGUAGES
from starwake.github.trending_page import TrendingRow
from starwake.ingestion.records import estimate_monthly_stars, refresh_records
from starwake.ingestion.repositories import find_repositories, get_repository_id, store_facts
from starwake.models import (
    ObservedDay,
    Period,
    RankingSource,
    Repository,
    RepositoryName,
    TrendingList,
    TrendingListItem,
)

INSERT_REPOSITORY = text("""
    WITH created AS (
        INSERT INTO repository (
            full_name, recorded_on, updated_at, stars, forks, topics, is_archived, is_unavailable,
            summary, has_summary, scores, evidence, deep_dive, is_provisional,
            appearances, streak_days, stars_gained_trending
        )
        VALUES (
            :name, :date, :read_at, 0, 0, '{}', false, false,
            '', false, '{}', '{}', '{}', true,
            0, 0, 0
        )
        RETURNING id, full_name
    )
    INSERT INTO repository_name (name, repository_id) SELECT lower(full_name), id FROM created
""")
CREATE_STAGING_TABLE = text("CREATE TEMPORARY TABLE staged_entry (LIKE trending_entry)")
ENTRY_KEY = "repository_id, period, list_language, date, is_computed"
COPY_STAGED_ENTRIES = f"COPY staged_entry ({ENTRY_KEY}, rank, period_stars) FROM STDIN"
UPSERT_STAGED_ENTRIES = text(f"""
    INSERT INTO trending_entry AS entry ({ENTRY_KEY}, rank, period_stars)
    SELECT {ENTRY_KEY}, min(rank), max(period_stars) FROM staged_entry GROUP BY {ENTRY_KEY}
    ON CONFLICT ({ENTRY_KEY}) DO UPDATE SET
        rank = least(entry.rank, excluded.rank),
        period_stars = greatest(entry.period_stars, excluded.period_stars)
    WHERE excluded.rank < entry.rank OR excluded.period_stars > entry.period_stars
""")


@dataclass(frozen=True, kw_only=True)
class ListSnapshot:
    period: Period
    list_language: str
    date: dt.date
    read_at: dt.datetime
    rows: Sequence[TrendingRow]
    ranking_source: RankingSource = RankingSource.GITHUB


def store_lists(
    session: Session, snapshots: Sequence[ListSnapshot], unread_lists: Sequence[str] = ()
) -> bool:
    """Store `snapshots` without committing, and return whether any served data changed.

    `unread_lists` holds the `list_language` of each daily list whose read failed.
    """
    spellings = load_language_spellings(session)

    def normalize_language(language: str) -> str:
        return spellings.setdefault(language.lower(), language)

    snapshots = [
        replace(snapshot, list_language=normalize_language(snapshot.list_language))
        for snapshot in sorted(snapshots, key=lambda snapshot: snapshot.read_at)
    ]
    newest_rows = {
        row.full_name.lower(): (row, snapshot) for snapshot in snapshots for row in snapshot.rows
    }
    newest_snapshots = {(each.period, each.list_language): each for each in snapshots}

    repositories = find_or_create_repositories(session, newest_rows)
    ids = {name: get_repository_id(repository) for name, repository in repositories.items()}
    changes = [
        store_entries(session, snapshots, ids),
        store_provisional_facts(session, repositories, newest_rows),
        *(store_served_list(session, snapshot, ids) for snapshot in newest_snapshots.values()),
    ]
    store_observed_days(session, snapshots, [normalize_language(name) for name in unread_lists])
    refresh_records(session)
    # Until autovacuum runs, the feed's queries would be planned for empty tables.
    session.connection().execute(text("ANALYZE repository, trending_list_item, observed_day"))
    return any(changes)


def load_language_spellings(session: Session) -> dict[str, str]:
    """Return the known list languages by lower-case name, so that case never splits a list."""
    stored_languages = session.exec(select(TrendingList.list_language)).all()
    return {name.lower(): name for name in (*DEFAULT_TRENDING_LANGUAGES, *stored_languages)}


def find_or_create_repositories(
    session: Session, newest_rows: Mapping[str, tuple[TrendingRow, ListSnapshot]]
) -> dict[str, Repository]:
    """Return a repository for each name. `store_provisional_facts` fills in the new ones."""
    known_names = set(session.exec(select(RepositoryName.name)))
    new_rows = [
        {"name": row.full_name, "date": snapshot.date, "read_at": snapshot.read_at}
        for name, (row, snapshot) in newest_rows.items()
        if name not in known_names
    ]
    if new_rows:
        session.connection().execute(INSERT_REPOSITORY, new_rows)
    return find_repositories(session, newest_rows)


def store_entries(
    session: Session, snapshots: Sequence[ListSnapshot], ids: Mapping[str, int]
) -> bool:
    connection = session.connection()
    connection.execute(CREATE_STAGING_TABLE)
    with connection.connection.cursor().copy(COPY_STAGED_ENTRIES) as copy:
        for snapshot in snapshots:
            is_computed = snapshot.ranking_source == RankingSource.COMPUTED
            key = (snapshot.period.value, snapshot.list_language, snapshot.date, is_computed)
            for row in snapshot.rows:
                copy.write_row((ids[row.full_name.lower()], *key, row.rank, row.period_stars))
    changed_row_count = connection.execute(UPSERT_STAGED_ENTRIES).rowcount
    connection.execute(text("DROP TABLE staged_entry"))
    # The queries that follow in this transaction need statistics that include the new rows.
    connection.execute(text("ANALYZE trending_entry, repository"))
    return changed_row_count > 0


def store_provisional_facts(
    session: Session,
    repositories: Mapping[str, Repository],
    newest_rows: Mapping[str, tuple[TrendingRow, ListSnapshot]],
) -> bool:
    """Analyze each repository that is not enriched, unless it holds a newer row already."""
    updates: dict[int, tuple[Repository, TrendingRow, ListSnapshot]] = {}
    for name, (row, snapshot) in sorted(newest_rows.items(), key=lambda item: item[1][1].read_at):
        repository = repositories[name]
        is_from_github = snapshot.ranking_source == RankingSource.GITHUB
        is_newest = snapshot.read_at >= repository.updated_at
        if is_from_github and is_newest and repository.enriched_at is None:
            repository.recorded_on = snapshot.date
            updates[get_repository_id(repository)] = (repository, row, snapshot)

    monthly_stars = estimate_monthly_stars(session, updates)
    for repository_id, (repository, row, snapshot) in updates.items():
        if repository.github_id is None:
            repository.full_name = row.full_name
        facts = RepositoryFacts(
            full_name=repository.full_name,
            as_of=snapshot.date,
            description=row.description,
            language=row.language,
            stars=row.stars,
            forks=row.forks,
            stars_gained_30_days=monthly_stars.get(repository_id),
        )
        store_facts(repository, facts, snapshot.read_at)
    return any(session.is_modified(repository) for repository in repositories.values())


def store_served_list(session: Session, snapshot: ListSnapshot, ids: Mapping[str, int]) -> bool:
    """Replace the served list with `snapshot`, unless the served list was read later."""
    key: dict[str, Any] = {"period": snapshot.period, "list_language": snapshot.list_language}
    served_list = session.get(TrendingList, key)
    if served_list is not None and served_list.updated_at > snapshot.read_at:
        return False

    # A history file can hold several reads of one day. The last row of each rank is the latest.
    items: dict[int, tuple[int, int]] = {}
    for rank, row in sorted({row.rank: row for row in snapshot.rows}.items()):
        items.setdefault(ids[row.full_name.lower()], (rank, row.period_stars))

    is_in_list = (col(TrendingListItem.period) == snapshot.period) & (
        col(TrendingListItem.list_language) == snapshot.list_language
    )
    served_items = {
        item.repository_id: (item.rank, item.period_stars)
        for item in session.exec(select(TrendingListItem).where(is_in_list))
    }
    if served_list and served_list.updated_at == snapshot.read_at and served_items == items:
        return False

    session.exec(delete(TrendingListItem).where(is_in_list))
    session.merge(
        TrendingList(
            **key,
            date=snapshot.date,
            ranking_source=snapshot.ranking_source,
            updated_at=snapshot.read_at,
        )
    )
    session.add_all(
        TrendingListItem(**key, rank=rank, repository_id=repository_id, period_stars=period_stars)
        for repository_id, (rank, period_stars) in items.items()
    )
    return True


def store_observed_days(
    session: Session, snapshots: Sequence[ListSnapshot], unread_lists: list[str]
) -> None:
    read_lists_by_date = defaultdict(set)
    for snapshot in snapshots:
        if snapshot.period == Period.DAILY:
            read_lists_by_date[snapshot.date].add(snapshot.list_language)

    stored_days = {day.date: day for day in session.exec(select(ObservedDay))}
    for date, read_lists in read_lists_by_date.items():
        day = stored_days.get(date) or ObservedDay(date=date, unread_lists=unread_lists)
        day.unread_lists = [name for name in day.unread_lists if name not in read_lists]
        session.add(day)
