"""Input and output of the analysis."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime


@dataclass(frozen=True, kw_only=True)
class RepositoryFacts:
    """What is known about a repository on the day `as_of`.

    `is_enriched` is true once the README, manifests and activity have been fetched. From then on
    None means that the repository has no such thing; until then it means unknown.
    """

    full_name: str
    as_of: date
    description: str | None = None
    language: str | None = None
    languages: Sequence[str] = ()  # Largest first.
    topics: Sequence[str] = ()
    stars: int | None = None
    forks: int | None = None
    stars_gained_30_days: int | None = None
    created_at: datetime | None = None
    pushed_at: datetime | None = None
    commit_count_30_days: int | None = None
    latest_release_at: datetime | None = None
    license: str | None = None  # SPDX identifier.
    is_archived: bool = False
    root_files: Sequence[str] = ()  # Directory names end in "/".
    readme_filename: str | None = None
    readme_text: str | None = None
    manifests: Mapping[str, str] = field(default_factory=dict)  # File name to text.
    is_enriched: bool = False


@dataclass(frozen=True)
class DeepDive:
    tech_stack: list[str]
    core_features: list[str]
    use_cases: list[str]


@dataclass(frozen=True)
class Analysis:
    """`scores` and `evidence` have the keys pain, clarity, value, momentum30, activity, freshness.

    A score is an integer from 0 to 10, and its evidence is one to three lines.
    """

    summary: str
    scores: dict[str, int]
    evidence: dict[str, list[str]]
    deep_dive: DeepDive
    is_provisional: bool
    has_summary: bool  # False when `summary` only says that there is nothing to go on.
