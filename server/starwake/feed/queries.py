"""The session and the queries that several feed routes share."""

import datetime

from sqlalchemy import ColumnElement, all_, and_, literal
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

# Joins a repository to its row on the served daily list that `rank_list_language` names.
IS_CURRENT_RANK = and_(
    col(TrendingListItem.repository_id) == Repository.id,
    col(TrendingListItem.period) == Period.DAILY,
    col(TrendingListItem.list_language)
    == func.coalesce(Repository.rank_list_language, ALL_LANGUAGES),
)


def open_snapshot() -> Session:
    """Returns a session whose queries all see one state, even while an ingestion commits.

    Routes open it themselves. A dependency would keep its connection while waiting for a second
    thread, which deadlocks once every thread is waiting for a connection.
    """
    return Session(get_engine().execution_options(isolation_level="REPEATABLE READ"))


def is_daily_entry(
    list_language: str, entry: type[TrendingEntry] = TrendingEntry
) -> ColumnElement[bool]:
    return and_(col(entry.period) == Period.DAILY, col(entry.list_language) == list_language)


def is_list_observed(list_language: str) -> ColumnElement[bool]:
    """Selects the ObservedDay rows on which the daily list of `list_language` was read."""
    return literal(list_language) != all_(col(ObservedDay.unread_lists))


def fetch_latest_day(session: Session, *conditions: ColumnElement[bool]) -> datetime.date | None:
    return session.exec(select(func.max(ObservedDay.date)).where(*conditions)).one()


def fetch_previous_day(
    session: Session, list_language: str, day: datetime.date
) -> datetime.date | None:
    return fetch_latest_day(session, is_list_observed(list_language), col(ObservedDay.date) < day)


def fetch_list_languages(session: Session, period: Period) -> list[str]:
    languages = session.exec(
        select(TrendingList.list_language).where(
            TrendingList.period == period, TrendingList.list_language != ALL_LANGUAGES
        )
    )
    return sorted(languages, key=str.lower)


def get_window_start(last_day: datetime.date, day_count: int) -> datetime.date:
    return last_day - datetime.timedelta(days=day_count - 1)
