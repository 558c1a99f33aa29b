"""The operator's picks file, and the rules that fill its collections. No database access."""

import re
import tomllib
from functools import cached_property
from pathlib import Path
from typing import Annotated, Literal, NamedTuple

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, field_validator

from starwake.feed.schemas import Score

DEFAULT_PICKS_PATH = Path(__file__).with_name("picks.toml")

FullName = Annotated[str, StringConstraints(to_lower=True, pattern=r"^[\w.-]+/[\w.-]+$")]
Keyword = Annotated[str, StringConstraints(to_lower=True, min_length=1)]
ScoreKey = Literal["pain", "clarity", "value", "momentum30", "activity", "freshness"]


class Candidate(NamedTuple):
    """The values that the rules test. The scores are in the order of schemas.Scores."""

    id: int
    search_text: str
    stars: int
    appearances: int
    days_since_debut: int | None
    pain: int
    clarity: int
    value: int
    momentum30: int
    activity: int
    freshness: int

    @property
    def score_sum(self) -> int:
        return (
            self.pain + self.clarity + self.value + self.momentum30 + self.activity + self.freshness
        )


class PicksFileModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True, str_strip_whitespace=True)


class CollectionRules(PicksFileModel):
    id: str = Field(min_length=1)
    title: str = Field(min_length=1)
    description: str
    size: int = Field(default=8, ge=0, le=50)
    include: list[FullName] = []
    keywords: list[Keyword] = []
    min_scores: dict[ScoreKey, Score] = {}
    min_appearances: int = 0
    max_stars: int | None = None
    max_days_since_debut: int | None = None

    @cached_property
    def keyword_pattern(self) -> re.Pattern[str]:
        """Matches whole keywords, reading a hyphen in one as a hyphen or a space."""
        alternatives = ("[- ]".join(map(re.escape, word.split("-"))) for word in self.keywords)
        return re.compile(rf"(?<!\w)(?:{'|'.join(alternatives)})(?!\w)", re.ASCII | re.IGNORECASE)

    def matches_candidate(self, candidate: Candidate) -> bool:
        return (
            candidate.appearances >= self.min_appearances
            and is_within_limit(candidate.stars, self.max_stars)
            and is_within_limit(candidate.days_since_debut, self.max_days_since_debut)
            and all(getattr(candidate, key) >= score for key, score in self.min_scores.items())
            and (
                not self.keywords or self.keyword_pattern.search(candidate.search_text) is not None
            )
        )


class PickRules(PicksFileModel):
    exclude: list[FullName] = []
    collections: list[CollectionRules] = []

    @field_validator("collections")
    @classmethod
    def require_unique_ids(cls, collections: list[CollectionRules]) -> list[CollectionRules]:
        if len({collection.id for collection in collections}) < len(collections):
            raise ValueError("each collection needs a unique id")
        return collections


def is_within_limit(value: int | None, limit: int | None) -> bool:
    return limit is None or (value is not None and value <= limit)


def load_pick_rules(path: Path) -> PickRules:
    try:
        return PickRules.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
    except (OSError, ValueError) as error:
        raise ValueError(f"Invalid picks file {path}: {error}") from None
