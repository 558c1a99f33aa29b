"""Ranks a weekly or monthly list from the daily lists, where robots.txt disallows its page."""

import datetime as dt

from sqlalchemy import text
from sqlmodel import Session

from starwake.github.trending_page import TrendingRow
from starwake.models import Period

PERIOD_DAYS = {Period.WEEKLY: 7, Period.MONTHLY: 30}
MAX_ROW_COUNT = 25

# The star history gives the gain where it is current. The daily lists give a lower bound.
RANK_BY_STARS_GAINED = text("""
    SELECT full_name, description, language, stars, forks, greatest(
        trending_stars,
        CASE
            WHEN enriched_at IS NULL OR recorded_on < CAST(:date AS date) - 1 THEN NULL
            WHEN :day_count = 7 THEN stars_gained_7_days
            ELSE stars_gained_30_days
        END
    ) AS period_stars
    FROM repository
    JOIN (
        SELECT repository_id, sum(stars) AS trending_stars
        FROM (
            SELECT repository_id, max(period_stars) AS stars FROM trending_entry
            WHERE period = 'daily' AND date > CAST(:date AS date) - :day_count AND date <= :date
            GROUP BY repository_id, date
        ) AS day
        GROUP BY repository_id
    ) AS candidate ON repository_id = id
    WHERE NOT is_unavailable AND (:language = '' OR lower(language) = lower(:language))
    ORDER BY period_stars DESC, stars DESC, id
    LIMIT :limit
""")


def compute_rows(
    session: Session, period: Period, list_language: str, date: dt.date
) -> list[TrendingRow]:
    """Rank by stars gained the repositories on a daily list in the `period` that ends on `date`."""
    parameters = {
        "date": date,
        "day_count": PERIOD_DAYS[period],
        "language": list_language,
        "limit": MAX_ROW_COUNT,
    }
    results = session.connection().execute(RANK_BY_STARS_GAINED, parameters).mappings()
    return [TrendingRow(rank=rank, **result) for rank, result in enumerate(results, start=1)]
