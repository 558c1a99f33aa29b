"""Insight, rank history and deep dive of one repository."""

import datetime as dt

from sqlalchemy import all_, bindparam
from sqlmodel import Session, col, select

from starwake.errors import ApiError
from starwake.feed import schemas
from starwake.feed.queries import (
    IS_LIST_OUTDATED,
    SELECT_LATEST_DAY,
    fetch_latest_day,
    get_window_start,
    is_daily_entry,
)
from starwake.models import (
    ALL_LANGUAGES,
    ObservedDay,
    Period,
    Repository,
    RepositoryName,
    TrendingEntry,
    TrendingList,
    TrendingListItem,
)

SELECT_REPOSITORY = (
    select(Repository).join(RepositoryName).where(RepositoryName.name == bindparam("name"))
)

# Subqueries of SELECT_RECENT_RANKS, correlated with its TrendingList row.
CURRENT_RANK = select(TrendingListItem.rank).where(
    TrendingListItem.repository_id == bindparam("repository_id"),
    TrendingListItem.period == TrendingList.period,
    TrendingListItem.list_language == TrendingList.list_language,
)
PREVIOUS_DAY = SELECT_LATEST_DAY.correlate(TrendingList).where(
    ObservedDay.date < TrendingList.date,
    col(TrendingList.list_language) != all_(col(ObservedDay.unread_lists)),
)
PREVIOUS_RANK = select(TrendingEntry.rank).where(
    TrendingEntry.repository_id == bindparam("repository_id"),
    TrendingEntry.period == TrendingList.period,
    TrendingEntry.list_language == TrendingList.list_language,
    TrendingEntry.date == PREVIOUS_DAY.scalar_subquery(),
)
SELECT_RECENT_RANKS = select(CURRENT_RANK.scalar_subquery(), PREVIOUS_RANK.scalar_subquery()).where(
    TrendingList.period == Period.DAILY,
    TrendingList.list_language == bindparam("list_language"),
    ~IS_LIST_OUTDATED,
)


def fetch_repository(session: Session, full_name: str) -> Repository:
    """Find a repository by its current name or a former one, in any letter case."""
    repository = session.exec(SELECT_REPOSITORY, params={"name": full_name.lower()}).first()
    if repository is None:
        raise ApiError(404, "This repository has not been on a trending list.")
    return repository


def fetch_insight(session: Session, repository: Repository) -> schemas.RepoInsight:
    current_rank, previous_rank = fetch_recent_ranks(session, repository)
    return schemas.RepoInsight(
        repo_full_name=repository.full_name,
        repo_id=repository.github_id,
        summary=repository.summary,
        language=repository.language,
        stars=repository.stars,
        scores=schemas.Scores.model_validate(repository.scores),
        total_score=repository.total_score,
        evidence=schemas.Evidence.model_validate(repository.evidence),
        is_provisional=repository.is_provisional,
        appearances=repository.appearances,
        best_rank=repository.best_rank,
        streak_days=repository.streak_days,
        stars_gained_trending=repository.stars_gained_trending,
        rank_list_language=repository.rank_list_language,
        current_rank=current_rank,
        previous_rank=previous_rank,
        updated_at=repository.updated_at,
    )


def fetch_recent_ranks(session: Session, repository: Repository) -> tuple[int | None, int | None]:
    """Return the ranks on the current daily list and on that list's previous observed day."""
    parameters = {
        "repository_id": repository.id,
        "list_language": repository.rank_list_language or ALL_LANGUAGES,
    }
    return session.exec(SELECT_RECENT_RANKS, params=parameters).first() or (None, None)


def fetch_ranks_by_day(
    session: Session, repository: Repository, first_day: dt.date
) -> dict[dt.date, int]:
    rows = session.exec(
        select(col(TrendingEntry.date), TrendingEntry.rank).where(
            TrendingEntry.repository_id == repository.id,
            is_daily_entry(repository.rank_list_language or ALL_LANGUAGES),
            TrendingEntry.date >= first_day,
        )
    )
    return dict(rows.all())


def fetch_rank_history(
    session: Session, repository: Repository, day_count: int
) -> schemas.RankHistory:
    items = []
    if last_day := fetch_latest_day(session):
        first_day = get_window_start(last_day, day_count)
        ranks = fetch_ranks_by_day(session, repository, first_day)
        days = (first_day + dt.timedelta(days=offset) for offset in range(day_count))
        items = [schemas.RankPoint(date=day, rank=ranks.get(day)) for day in days]
    return schemas.RankHistory(
        repo_full_name=repository.full_name,
        rank_list_language=repository.rank_list_language,
        items=items,
    )


def build_deep_dive(repository: Repository) -> schemas.DeepDive:
    return schemas.DeepDive(
        repo_full_name=repository.full_name,
        is_provisional=repository.is_provisional,
        **repository.deep_dive,
    )
