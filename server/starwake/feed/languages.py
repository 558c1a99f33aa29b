"""Language trends, counted on the all-languages daily list."""

import datetime as dt
from collections import Counter
from dataclasses import dataclass

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from starwake.feed import schemas
from starwake.feed.queries import (
    SELECT_LATEST_DAY,
    fetch_list_languages,
    get_window_start,
    is_daily_entry,
    is_list_observed,
)
from starwake.models import ALL_LANGUAGES, Period, Repository, TrendingEntry

WEEK_DAYS = 7
MIN_COMPARABLE_DAYS = 4

SELECT_END_DATE = SELECT_LATEST_DAY.where(is_list_observed(ALL_LANGUAGES))
SELECT_ENTRIES = (
    select(col(TrendingEntry.date), Repository.language)
    .join(Repository)
    .where(
        is_daily_entry(ALL_LANGUAGES),
        col(TrendingEntry.date).between(bindparam("start_date"), bindparam("end_date")),
    )
)


@dataclass(frozen=True)
class Week:
    observed_day_count: int
    entry_counts: Counter[str]


def fetch_language_trends(session: Session) -> schemas.LanguageTrends:
    end_date: dt.date | None = session.exec(SELECT_END_DATE).one()
    if end_date is None:
        return schemas.LanguageTrends(start_date=None, end_date=None, items=[])
    week = fetch_week(session, end_date)
    previous_week = fetch_week(session, end_date - dt.timedelta(days=WEEK_DAYS))
    list_languages = fetch_list_languages(session, Period.DAILY)
    items = [
        schemas.LanguageTrend(
            language=language,
            count=count,
            change=compute_change(language, week, previous_week),
            has_list=language in list_languages,
        )
        for language, count in week.entry_counts.items()
    ]
    return schemas.LanguageTrends(
        start_date=get_window_start(end_date, WEEK_DAYS),
        end_date=end_date,
        items=sorted(items, key=lambda item: (-item.count, item.language)),
    )


def fetch_week(session: Session, end_date: dt.date) -> Week:
    parameters = {"start_date": get_window_start(end_date, WEEK_DAYS), "end_date": end_date}
    rows = session.connection().execute(SELECT_ENTRIES, parameters).all()
    return Week(
        observed_day_count=len({day for day, _ in rows}),
        entry_counts=Counter(language for _, language in rows if language),
    )


def compute_change(language: str, week: Week, previous_week: Week) -> int | None:
    """Scale the previous count to the same number of days, so an outage is not a trend."""
    if previous_week.observed_day_count < MIN_COMPARABLE_DAYS:
        return None
    scale = week.observed_day_count / previous_week.observed_day_count
    return week.entry_counts[language] - round(previous_week.entry_counts[language] * scale)
