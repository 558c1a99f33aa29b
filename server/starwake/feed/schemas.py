"""Response bodies of the feed routes."""

import datetime as dt
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from starwake.api_model import ApiModel
from starwake.models import Period, RankingSource

HeadlineKind = Literal[
    "leader", "debut", "climber", "streak", "return", "mostStars", "languageLeader", "ranked"
]

# PostgreSQL returns a timestamp in the time zone of its own configuration.
UtcDatetime = Annotated[dt.datetime, AfterValidator(lambda value: value.astimezone(dt.UTC))]
Score = Annotated[int, Field(ge=0, le=10)]
TotalScore = Annotated[
    float, Field(ge=0, le=10, description="Mean of the six scores, to one decimal.")
]
RepoId = Annotated[
    int | None, Field(description="GitHub's repository id; null until read from GitHub's API.")
]
IsProvisional = Annotated[
    bool, Field(description="True while some inputs of the analysis are missing.")
]
RankListLanguage = Annotated[
    str | None,
    Field(description="Language of the daily list that ranks refer to; null for all languages."),
]
CurrentRank = Annotated[int | None, Field(description="Rank on the latest read of that list.")]


class Scores(ApiModel):
    pain: Score
    clarity: Score
    value: Score
    momentum30: Score
    activity: Score
    freshness: Score


class Evidence(ApiModel):
    pain: list[str]
    clarity: list[str]
    value: list[str]
    momentum30: list[str]
    activity: list[str]
    freshness: list[str]


class RepositorySummary(ApiModel):
    repo_full_name: str
    repo_id: RepoId
    summary: str = Field(description="At most 140 characters.")


class TrendingItem(RepositorySummary):
    rank: int
    rank_change: int | None = Field(
        description="Ranks gained since the list's previous day; null if it was not on that list."
    )
    is_first_appearance: bool = Field(
        description="True if the repository was on no list before this day."
    )
    language: str | None
    stars: int
    stars_today: int = Field(description="Stars gained in the period.")
    scores: Scores
    total_score: TotalScore
    is_provisional: IsProvisional


class Trending(ApiModel):
    period: Period
    language: str | None = Field(description="Display name; null for all languages.")
    date: dt.date | None = Field(description="UTC day; null if the server has no such list.")
    updated_at: UtcDatetime | None = Field(description="Null if the server has no such list.")
    ranking_source: RankingSource
    available_languages: list[str] = Field(description="Languages with a list in this period.")
    items: list[TrendingItem]


class RepoInsight(RepositorySummary):
    language: str | None
    stars: int
    scores: Scores
    total_score: TotalScore
    evidence: Evidence
    is_provisional: IsProvisional
    appearances: int
    best_rank: int | None
    streak_days: int
    stars_gained_trending: int
    rank_list_language: RankListLanguage
    current_rank: CurrentRank
    previous_rank: int | None = Field(description="Rank on the previous day of that list.")
    updated_at: UtcDatetime


class RankPoint(ApiModel):
    date: dt.date
    rank: int | None


class RankHistory(ApiModel):
    repo_full_name: str
    rank_list_language: RankListLanguage
    items: list[RankPoint]


class DeepDive(ApiModel):
    repo_full_name: str
    tech_stack: list[str]
    core_features: list[str]
    use_cases: list[str]
    is_provisional: IsProvisional


class Headline(ApiModel):
    kind: HeadlineKind
    title: str = Field(description="Starts with the repository's name, without its owner.")
    repo_full_name: str


class DailyBrief(ApiModel):
    date: dt.date | None = Field(description="Null if the server has observed no day.")
    previous_date: dt.date | None
    next_date: dt.date | None
    items: list[Headline]


class LanguageTrend(ApiModel):
    language: str
    count: int = Field(description="Entries on the all-languages daily lists of the seven days.")
    change: int | None = Field(
        description="Difference from the week before; null if that week was not observed."
    )
    has_list: bool = Field(description="True if /trending has a daily list for the language.")


class LanguageTrends(ApiModel):
    start_date: dt.date | None
    end_date: dt.date | None
    items: list[LanguageTrend]


class Pick(RepositorySummary):
    language: str | None
    total_score: TotalScore


class PickCollection(ApiModel):
    id: str
    title: str
    description: str
    items: list[Pick]


class Picks(ApiModel):
    collections: list[PickCollection]


class SummaryItem(RepositorySummary):
    total_score: TotalScore
    rank_list_language: RankListLanguage
    current_rank: CurrentRank


class Summaries(ApiModel):
    items: list[SummaryItem]


class Health(ApiModel):
    database: Literal["ok", "unavailable"]
    last_ingestion_at: UtcDatetime | None
    last_ingestion_age_seconds: int | None
