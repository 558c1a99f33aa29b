"""The session and the queries that several feed routes share."""

import datetime as dt
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import ColumnElement, all_, and_, bindparam, exists, literal
from sqlmodel import Session, col, func, select

from starwake.database import get_engine
from starwake.models import (
    ALL_LANGUAGES,
    ObservedDay,
    Period,
    Repository,
    TrendingEntry,
    TrendingList,
    TrendingListItem,
)

# A served list is outdated once a later day was observed without it and without a failed read:
# the list was empty in an imported history, or its language is no longer in TRENDING_LANGUAGES.
IS_LIST_OUTDATED = exists().where(
    col(ObservedDay.date) > TrendingList.date,
    col(TrendingList.list_language) != all_(col(ObservedDay.unread_lists)),
)

CURRENT_DAILY_LISTS = select(TrendingList.list_language).where(
    TrendingList.period == Period.DAILY, ~IS_LIST_OUTDATED
)

# Joins a repository to its row on the current daily list that `rank_list_language` names.
IS_CURRENT_RANK = and_(
    col(TrendingListItem.repository_id) == Repository.id,
    col(TrendingListItem.period) == Period.DAILY,
    col(TrendingListItem.list_language)
    == func.coalesce(Repository.rank_list_language, ALL_LANGUAGES),
    col(TrendingListItem.list_language).in_(CURRENT_DAILY_LISTS),
)

# Building a statement takes longer than running it, so the busiest routes build theirs once.
SELECT_LATEST_DAY = select(func.max(ObservedDay.date))
SELECT_LIST_LANGUAGES = select(TrendingList.list_language).where(
    TrendingList.period == bindparam("period"), TrendingList.list_language != ALL_LANGUAGES
)


@contextmanager
def open_snapshot() -> Iterator[Session]:
    """Yield a session whose queries all see one state, even while an ingestion commits.

    Routes open it themselves. A dependency would keep its connection while waiting for a second
    thread, which deadlocks once every thread is waiting for a connection.
    """
    with Session(get_engine()) as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        yield session


def is_daily_entry(
    list_language: str, entry: type[TrendingEntry] = TrendingEntry
) -> ColumnElement[bool]:
    return and_(col(entry.period) == Period.DAILY, col(entry.list_language) == list_language)


def is_list_observed(list_language: str) -> ColumnElement[bool]:
    """Select the ObservedDay rows on which the daily list of `list_language` was read."""
    return literal(list_language) != all_(col(ObservedDay.unread_lists))


def fetch_latest_day(session: Session) -> dt.date | None:
    return session.exec(SELECT_LATEST_DAY).one()


def fetch_list_languages(session: Session, period: Period) -> list[str]:
    languages = session.exec(SELECT_LIST_LANGUAGES, params={"period": period})
    return sorted(languages, key=str.lower)


def get_window_start(last_day: dt.date, day_count: int) -> dt.date:
    return last_day - dt.timedelta(days=day_count - 1)
