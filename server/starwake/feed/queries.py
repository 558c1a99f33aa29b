"""The session and the queries that several feed routes share."""

import datetime as dt

from sqlalchemy import ColumnElement, all_, and_, exists, literal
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


def open_snapshot() -> Session:
    """Return a session whose queries all see one state, even while an ingestion commits.

    Routes open it themselves. A dependency would keep its connection while waiting for a second
    thread, which deadlocks once every thread is waiting for a connection.
    """
    return Session(get_engine().execution_options(isolation_level="REPEATABLE READ"))


def is_daily_entry(
    list_language: str, entry: type[TrendingEntry] = TrendingEntry
) -> ColumnElement[bool]:
    return and_(col(entry.period) == Period.DAILY, col(entry.list_language) == list_language)


def is_list_observed(list_language: str) -> ColumnElement[bool]:
    """Select the ObservedDay rows on which the daily list of `list_language` was read."""
    return literal(list_language) != all_(col(ObservedDay.unread_lists))


def fetch_latest_day(session: Session, *conditions: ColumnElement[bool]) -> dt.date | None:
    return session.exec(select(func.max(ObservedDay.date)).where(*conditions)).one()


def fetch_previous_day(session: Session, list_language: str, day: dt.date) -> dt.date | None:
    return fetch_latest_day(session, is_list_observed(list_language), col(ObservedDay.date) < day)


def fetch_list_languages(session: Session, period: Period) -> list[str]:
    languages = session.exec(
        select(TrendingList.list_language).where(
            TrendingList.period == period, TrendingList.list_language != ALL_LANGUAGES
        )
    )
    return sorted(languages, key=str.lower)


def get_window_start(last_day: dt.date, day_count: int) -> dt.date:
    return last_day - dt.timedelta(days=day_count - 1)
