"""Database tables. Dates are UTC days, and timestamps carry a time zone."""

import datetime as dt
from enum import StrEnum
from typing import Any

from sqlalchemy import ARRAY, BigInteger, Column, Computed, DateTime, Enum, Float, Index, String
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

ALL_LANGUAGES = ""
"""The `list_language` of the all-languages list, since a primary key column cannot be null."""

RECENT_WINDOW_DAYS = 180
"""A repository that trended within this many days is in /summaries, and is kept enriched."""

TOTAL_SCORE_EXPRESSION = """round((
    (scores -> 'pain')::numeric + (scores -> 'clarity')::numeric + (scores -> 'value')::numeric
    + (scores -> 'momentum30')::numeric + (scores -> 'activity')::numeric
    + (scores -> 'freshness')::numeric
) / 6, 1)"""


class Period(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"


class RankingSource(StrEnum):
    GITHUB = "github"
    COMPUTED = "computed"


class RunStatus(StrEnum):
    SUCCEEDED = "succeeded"
    PARTIAL = "partial"
    FAILED = "failed"


def create_enum_column(enum_class: type[StrEnum], *, primary_key: bool = False) -> Column[Any]:
    """Return a text column that stores the values of `enum_class`."""
    column_type = Enum(
        enum_class,
        native_enum=False,
        length=16,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, primary_key=primary_key, nullable=False)


def create_timestamp_column(*, nullable: bool) -> Column[dt.datetime]:
    return Column(DateTime(timezone=True), nullable=nullable)


class Repository(SQLModel, table=True):
    """A repository that was on a trending list. Find one by name through `RepositoryName`."""

    id: int | None = Field(default=None, primary_key=True)
    github_id: int | None = Field(default=None, sa_type=BigInteger, unique=True)
    full_name: str

    description: str | None = None
    language: str | None = None
    stars: int = 0
    forks: int = 0
    stars_gained_7_days: int | None = None
    stars_gained_30_days: int | None = None
    topics: list[str] = Field(default_factory=list, sa_column=Column(ARRAY(String), nullable=False))
    is_archived: bool = False
    # True when the API no longer finds the repository, or another one has taken its name.
    is_unavailable: bool = False
    # The day that the columns above describe. Older input never overwrites them.
    recorded_on: dt.date
    enriched_at: dt.datetime | None = Field(
        default=None, sa_column=create_timestamp_column(nullable=True)
    )

    # The output of starwake.analysis. The JSON columns have the feed's camelCase keys.
    summary: str
    # False when `summary` only says that nothing is known.
    has_summary: bool = True
    scores: dict[str, int] = Field(sa_column=Column(JSONB, nullable=False))
    total_score: float = Field(
        default=None, sa_column=Column(Float, Computed(TOTAL_SCORE_EXPRESSION, persisted=True))
    )
    evidence: dict[str, list[str]] = Field(sa_column=Column(JSONB, nullable=False))
    deep_dive: dict[str, list[str]] = Field(sa_column=Column(JSONB, nullable=False))
    is_provisional: bool = True
    updated_at: dt.datetime = Field(sa_column=create_timestamp_column(nullable=False))

    # The trending record, written only by starwake.ingestion.records.
    appearances: int = 0
    best_rank: int | None = None
    streak_days: int = 0
    stars_gained_trending: int = Field(default=0, sa_type=BigInteger)
    # The daily list that `best_rank` and the timeline use. Null is the all-languages list.
    rank_list_language: str | None = None
    # The first and last day on any list that GitHub ranked, of any period.
    first_trending_date: dt.date | None = None
    last_trending_date: dt.date | None = Field(default=None, index=True)


class RepositoryName(SQLModel, table=True):
    """The current name or a former name of a repository, in lower case."""

    __tablename__ = "repository_name"

    name: str = Field(primary_key=True)
    repository_id: int = Field(foreign_key="repository.id", ondelete="CASCADE", index=True)


class TrendingEntry(SQLModel, table=True):
    """A repository's best rank and largest star gain on one list on one day."""

    __tablename__ = "trending_entry"
    __table_args__ = (Index("ix_trending_entry_day", "period", "date", "list_language"),)

    repository_id: int = Field(foreign_key="repository.id", ondelete="CASCADE", primary_key=True)
    period: Period = Field(sa_column=create_enum_column(Period, primary_key=True))
    list_language: str = Field(primary_key=True)
    date: dt.date = Field(primary_key=True)
    is_computed: bool = Field(default=False, primary_key=True)
    rank: int
    period_stars: int


class TrendingList(SQLModel, table=True):
    """The latest successful read of one list. An empty list has this row and no items."""

    __tablename__ = "trending_list"

    period: Period = Field(sa_column=create_enum_column(Period, primary_key=True))
    list_language: str = Field(primary_key=True)
    date: dt.date
    ranking_source: RankingSource = Field(sa_column=create_enum_column(RankingSource))
    updated_at: dt.datetime = Field(sa_column=create_timestamp_column(nullable=False))


class TrendingListItem(SQLModel, table=True):
    """One row of the `TrendingList` with the same `period` and `list_language`."""

    __tablename__ = "trending_list_item"

    period: Period = Field(sa_column=create_enum_column(Period, primary_key=True))
    list_language: str = Field(primary_key=True)
    rank: int = Field(primary_key=True)
    repository_id: int = Field(foreign_key="repository.id", ondelete="CASCADE", index=True)
    period_stars: int
    # Ranks gained since the list's previous day. Null when the repository was not on it then.
    rank_change: int | None = None
    is_first_appearance: bool = False


class ObservedDay(SQLModel, table=True):
    """A day on which at least one daily list was read."""

    __tablename__ = "observed_day"

    date: dt.date = Field(primary_key=True)
    # The `list_language` of each daily list whose every read failed that day.
    unread_lists: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(String), nullable=False)
    )


class IngestionRun(SQLModel, table=True):
    """One ingestion. `updated_at` is the time of its latest commit."""

    __tablename__ = "ingestion_run"

    id: int | None = Field(default=None, primary_key=True)
    # A run is PARTIAL from the commit of its lists until it finishes without an error.
    status: RunStatus = Field(sa_column=create_enum_column(RunStatus))
    started_at: dt.datetime = Field(sa_column=create_timestamp_column(nullable=False))
    updated_at: dt.datetime = Field(sa_column=create_timestamp_column(nullable=False))
    # Null while the run is in progress, and after it was killed.
    finished_at: dt.datetime | None = Field(
        default=None, sa_column=create_timestamp_column(nullable=True)
    )
    errors: list[str] = Field(default_factory=list, sa_column=Column(ARRAY(String), nullable=False))
