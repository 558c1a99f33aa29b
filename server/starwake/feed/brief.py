"""Queries behind the daily brief."""

import datetime as dt
from functools import cache

from sqlalchemy import Date, Executable, bindparam
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, func, select

from starwake.feed import schemas
from starwake.feed.headlines import LanguageLeader, Standing, build_headlines
from starwake.feed.queries import (
    SELECT_LATEST_DAY,
    fetch_latest_day,
    is_daily_entry,
    is_list_observed,
)
from starwake.models import ALL_LANGUAGES, ObservedDay, Period, Repository, TrendingEntry

DAY = bindparam("day", type_=Date)
PREVIOUS_DAY = SELECT_LATEST_DAY.where(ObservedDay.date < DAY)
SELECT_ADJACENT_DAYS = select(
    PREVIOUS_DAY.scalar_subquery(),
    PREVIOUS_DAY.where(is_list_observed(ALL_LANGUAGES)).scalar_subquery(),
    select(func.min(ObservedDay.date)).where(ObservedDay.date > DAY).scalar_subquery(),
)
SELECT_LANGUAGE_LEADERS = (
    select(Repository.full_name, TrendingEntry.list_language, TrendingEntry.period_stars)
    .join(TrendingEntry)
    .where(
        TrendingEntry.period == Period.DAILY,
        TrendingEntry.date == DAY,
        TrendingEntry.list_language != ALL_LANGUAGES,
        TrendingEntry.rank == 1,
        ~col(Repository.is_unavailable),
    )
    .order_by(TrendingEntry.list_language, Repository.full_name)
)


def fetch_brief(session: Session, requested_day: dt.date | None) -> schemas.DailyBrief:
    """Return the brief of a day. An unobserved day has no items, but names its neighbours."""
    day = requested_day or fetch_latest_day(session)
    if day is None:
        return schemas.DailyBrief(date=None, previous_date=None, next_date=None, items=[])
    previous_day, previous_list_day, next_day = session.exec(
        SELECT_ADJACENT_DAYS, params={"day": day}
    ).one()
    return schemas.DailyBrief(
        date=day,
        previous_date=previous_day,
        next_date=next_day,
        items=build_headlines(
            fetch_standings(session, day, previous_list_day),
            fetch_language_leaders(session, day),
            has_history=previous_list_day is not None,
        ),
    )


def fetch_standings(session: Session, day: dt.date, previous_day: dt.date | None) -> list[Standing]:
    parameters = {"day": day, "previous_day": previous_day}
    rows = session.connection().execute(build_standings_statement(), parameters)
    return [Standing(**row) for row in rows.mappings()]


@cache
def build_standings_statement() -> Executable:
    """Count streaks and absences in observed days, so an outage neither breaks nor adds one."""
    previous_day = bindparam("previous_day", type_=Date)
    earlier = aliased(TrendingEntry)
    is_earlier_entry = (
        is_daily_entry(ALL_LANGUAGES, earlier)
        & (col(earlier.repository_id) == Repository.id)
        & (col(earlier.date) < DAY)
    )
    is_earlier_day = is_list_observed(ALL_LANGUAGES) & (col(ObservedDay.date) < DAY)

    previous_rank = select(earlier.rank).where(is_earlier_entry, col(earlier.date) == previous_day)
    last_entry_day = select(func.max(earlier.date)).where(is_earlier_entry).correlate(Repository)
    # One index probe a day. NOT EXISTS would become a join over the repository's whole history.
    rank_on_day = (
        select(earlier.rank)
        .where(is_earlier_entry, col(earlier.date) == ObservedDay.date)
        .correlate(Repository, ObservedDay)
    )
    last_absent_day = (
        select(col(ObservedDay.date))
        .where(is_earlier_day, rank_on_day.scalar_subquery().is_(None))
        .order_by(col(ObservedDay.date).desc())
        .limit(1)
        .correlate(Repository)
    )
    earlier_streak_days = select(func.count()).where(
        is_earlier_entry,
        earlier.date > func.coalesce(last_absent_day.scalar_subquery(), dt.date.min),
    )
    absence_days = select(func.count()).where(
        is_earlier_day, ObservedDay.date > last_entry_day.scalar_subquery()
    )

    return (
        select(Repository.full_name, TrendingEntry.rank)
        .add_columns(
            col(TrendingEntry.period_stars).label("stars_gained"),
            col(Repository.is_unavailable),
            previous_rank.label("previous_rank"),
            (earlier_streak_days.scalar_subquery() + 1).label("streak_days"),
            absence_days.label("absence_days"),
            last_entry_day.scalar_subquery().is_(None).label("is_debut"),
        )
        .join(TrendingEntry)
        .where(is_daily_entry(ALL_LANGUAGES), col(TrendingEntry.date) == DAY)
        .order_by(
            col(TrendingEntry.rank), col(TrendingEntry.period_stars).desc(), col(Repository.id)
        )
    )


def fetch_language_leaders(session: Session, day: dt.date) -> list[LanguageLeader]:
    rows = session.exec(SELECT_LANGUAGE_LEADERS, params={"day": day})
    return [LanguageLeader(*row) for row in rows]
