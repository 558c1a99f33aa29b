"""SQL that derives the trending records and other figures from the stored entries."""

from collections.abc import Collection

from sqlalchemy import text
from sqlmodel import Session

REFRESH_REPOSITORIES = text("""
    UPDATE repository SET
        appearances = record.appearances,
        stars_gained_trending = record.stars_gained_trending,
        best_rank = record.best_rank,
        rank_list_language = record.rank_list_language,
        streak_days = record.streak_days,
        first_trending_date = record.first_trending_date,
        last_trending_date = record.last_trending_date
    FROM (
        SELECT
            repository.id,
            daily.appearances,
            daily.stars_gained_trending,
            rank_list.best_rank,
            nullif(rank_list.list_language, '') AS rank_list_language,
            (
                SELECT count(*) FROM unnest(daily.dates) AS date
                WHERE date > coalesce(last_absence.date, '-infinity')
            ) AS streak_days,
            span.first_trending_date,
            span.last_trending_date
        FROM repository
        CROSS JOIN LATERAL (
            SELECT min(date) AS first_trending_date, max(date) AS last_trending_date
            FROM trending_entry WHERE repository_id = repository.id AND NOT is_computed
        ) AS span
        CROSS JOIN LATERAL (
            SELECT
                count(*) AS appearances,
                coalesce(sum(stars), 0) AS stars_gained_trending,
                array_agg(date) AS dates
            FROM (
                SELECT date, max(period_stars) AS stars FROM trending_entry
                WHERE repository_id = repository.id AND period = 'daily'
                GROUP BY date
            ) AS day
        ) AS daily
        LEFT JOIN LATERAL (
            SELECT list_language, min(rank) AS best_rank FROM trending_entry
            WHERE repository_id = repository.id AND period = 'daily'
            GROUP BY list_language
            ORDER BY list_language = '' DESC, max(date) DESC, min(rank), list_language
            LIMIT 1
        ) AS rank_list ON true
        -- A failed read of a list that the repository could be on does not prove its absence.
        LEFT JOIN LATERAL (
            SELECT date FROM observed_day
            WHERE date <> ALL(coalesce(daily.dates, '{}'))
                AND NOT unread_lists && ARRAY[rank_list.list_language, repository.language]
            ORDER BY date DESC
            LIMIT 1
        ) AS last_absence ON true
    ) AS record
    WHERE repository.id = record.id AND (
        repository.appearances, repository.stars_gained_trending, repository.best_rank,
        repository.rank_list_language, repository.streak_days,
        repository.first_trending_date, repository.last_trending_date
    ) IS DISTINCT FROM (
        record.appearances, record.stars_gained_trending, record.best_rank,
        record.rank_list_language, record.streak_days,
        record.first_trending_date, record.last_trending_date
    )
""")

# A list with no previous day has nothing to compare with, so it marks no row as a first appearance.
REFRESH_LIST_ITEMS = text("""
    WITH list AS MATERIALIZED (
        SELECT period, list_language, date, ranking_source = 'computed' AS is_computed, (
            SELECT max(entry.date) FROM trending_entry AS entry
            WHERE entry.period = trending_list.period
                AND entry.list_language = trending_list.list_language
                AND entry.date < trending_list.date
        ) AS previous_date
        FROM trending_list
    )
    UPDATE trending_list_item AS item SET
        rank_change = (
            SELECT entry.rank - item.rank FROM trending_entry AS entry
            WHERE entry.repository_id = item.repository_id
                AND entry.period = list.period
                AND entry.list_language = list.list_language
                AND entry.date = list.previous_date
                AND entry.is_computed = list.is_computed
                -- A day on which the daily list was empty has no entry, but was still observed.
                AND NOT EXISTS (
                    SELECT FROM observed_day AS day
                    WHERE list.period = 'daily' AND day.date > entry.date AND day.date < list.date
                        AND list.list_language <> ALL(day.unread_lists)
                )
        ),
        is_first_appearance = list.previous_date IS NOT NULL AND EXISTS (
            SELECT FROM repository
            WHERE repository.id = item.repository_id AND first_trending_date = list.date
        )
    FROM list
    WHERE item.period = list.period AND item.list_language = list.list_language
""")

ESTIMATE_MONTHLY_STARS = text("""
    SELECT id, coalesce(
        max(stars) FILTER (WHERE period = 'monthly' AND age_days = 0),
        greatest(
            sum(stars) FILTER (WHERE period = 'daily'),
            max(stars) FILTER (WHERE period = 'weekly' AND age_days <= 30 - 7)
        )
    )
    FROM (
        SELECT id, period, recorded_on - date AS age_days, max(period_stars) AS stars
        FROM repository JOIN trending_entry ON repository_id = id
        WHERE id = ANY(:repository_ids)
            AND date > recorded_on - 30 AND date <= recorded_on AND NOT is_computed
        GROUP BY id, period, date
    ) AS day
    GROUP BY id
""")


def refresh_records(session: Session) -> None:
    """Recompute every repository's trending record and every served row's rank change."""
    session.flush()
    session.connection().execute(REFRESH_REPOSITORIES)
    session.connection().execute(REFRESH_LIST_ITEMS)
    session.expire_all()


def estimate_monthly_stars(
    session: Session, repository_ids: Collection[int]
) -> dict[int, int | None]:
    """Return, by repository id, the stars gained in the 30 days that end on `recorded_on`.

    The figure is that day's monthly entry, or else the lower bound that the other entries give.
    """
    session.flush()
    parameters = {"repository_ids": list(repository_ids)}
    return dict(session.connection().execute(ESTIMATE_MONTHLY_STARS, parameters).tuples().all())
