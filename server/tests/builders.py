"""Builders that commit table rows with plausible defaults."""

import datetime as dt

from starwake.models import (
    ALL_LANGUAGES,
    IngestionRun,
    ObservedDay,
    Period,
    RankingSource,
    Repository,
    RepositoryName,
    RunStatus,
    TrendingEntry,
    TrendingList,
    TrendingListItem,
)

TODAY = dt.date(2026, 12, 15)
NOW = dt.datetime(2026, 12, 15, 12, tzinfo=dt.UTC)
SCORES = {"pain": 7, "clarity": 8, "value": 6, "momentum30": 9, "activity": 5, "freshness": 4}


def days_ago(day_count):
    return TODAY - dt.timedelta(days=day_count)


def add_repository(session, full_name="acme/widget", *, former_names=(), **columns):
    defaults = {
        "description": "A widget toolkit",
        "language": "Python",
        "stars": 1200,
        "forks": 80,
        "recorded_on": TODAY,
        "summary": "A widget toolkit.",
        "scores": SCORES,
        "evidence": {dimension: [] for dimension in SCORES},
        "deep_dive": {"techStack": [], "coreFeatures": [], "useCases": []},
        "updated_at": NOW,
    }
    repository = Repository(full_name=full_name, **(defaults | columns))
    session.add(repository)
    session.flush()
    for name in (full_name, *former_names):
        session.add(RepositoryName(name=name.lower(), repository_id=repository.id))
    session.commit()
    return repository


def add_entry(session, repository, date=TODAY, **columns):
    """Add an entry, by default on the daily all-languages list, and mark its day as observed."""
    defaults = {
        "period": Period.DAILY,
        "list_language": ALL_LANGUAGES,
        "rank": 1,
        "period_stars": 100,
    }
    entry = TrendingEntry(repository_id=repository.id, date=date, **(defaults | columns))
    session.add(entry)
    if entry.period == Period.DAILY and session.get(ObservedDay, date) is None:
        session.add(ObservedDay(date=date))
    session.commit()
    return entry


def add_list(session, repositories, period=Period.DAILY, list_language=ALL_LANGUAGES, **columns):
    """Add a served list that ranks `repositories` in the order given."""
    key = {"period": period, "list_language": list_language}
    defaults = {"date": TODAY, "ranking_source": RankingSource.GITHUB, "updated_at": NOW}
    trending_list = TrendingList(**key, **(defaults | columns))
    session.add(trending_list)
    for rank, repository in enumerate(repositories, start=1):
        session.add(
            TrendingListItem(**key, rank=rank, repository_id=repository.id, period_stars=100)
        )
    session.commit()
    return trending_list


def add_run(session, **columns):
    defaults = {
        "status": RunStatus.SUCCEEDED,
        "started_at": NOW,
        "updated_at": NOW,
    }
    run = IngestionRun(**(defaults | columns))
    session.add(run)
    session.commit()
    return run
