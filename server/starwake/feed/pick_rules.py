"""The schema of the operator's picks file."""

import tomllib
from pathlib import Path
from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, field_validator

from starwake.feed.schemas import Score

DEFAULT_PICKS_PATH = Path(__file__).with_name("picks.toml")

FullName = Annotated[str, StringConstraints(to_lower=True, pattern=r"^[\w.-]+/[\w.-]+$")]
Keyword = Annotated[str, StringConstraints(to_lower=True, pattern=r"^[^\x00]{1,100}$")]
Limit = Annotated[int, Field(ge=0, le=1_000_000_000)]
ScoreKey = Literal["pain", "clarity", "value", "momentum30", "activity", "freshness"]


class PicksFileError(ValueError):
    """The picks file cannot be read, or is invalid."""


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
    min_appearances: Limit = 0
    max_stars: Limit | None = None
    max_days_since_debut: Limit | None = None


class PickRules(PicksFileModel):
    exclude: list[FullName] = []
    collections: list[CollectionRules] = []

    @property
    def full_names(self) -> list[str]:
        """Every repository that the file includes or excludes."""
        return [*self.exclude, *(name for each in self.collections for name in each.include)]

    @field_validator("collections")
    @classmethod
    def require_unique_ids(cls, collections: list[CollectionRules]) -> list[CollectionRules]:
        if len({collection.id for collection in collections}) < len(collections):
            raise ValueError("each collection needs a unique id")
        return collections


def load_pick_rules(path: Path) -> PickRules:
    try:
        return PickRules.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
    except (OSError, ValueError) as error:
        raise PicksFileError(f"Invalid picks file {path}: {error}") from None
