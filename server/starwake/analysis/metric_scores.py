"""The scores that come from a repository's numbers: value, momentum, activity and freshness."""

import re
from datetime import date, datetime

from starwake.analysis.scoring import (
    Part,
    count_days_since,
    format_age,
    format_count,
    scale_logarithmically,
    score_checklist,
)
from starwake.analysis.types import RepositoryFacts

TEST_PATH = re.compile(
    r"(?:\w+[-_]|__)?(?:tests?|spec|e2e|testing|testdata)(?:__)?/|(?:jest|vitest|phpunit|pytest|tox)\."
    r"|.+_test\.\w+$",
    re.I,
)
DOCUMENTATION_PATH = re.compile(r"(?:docs?|documentation|examples?|samples?|website|wiki)/", re.I)
ARCHIVED_EVIDENCE = "Archived by its owner"


def score_recency(
    moment: datetime, today: date, event: str, max_points: float, day_range: tuple[int, int]
) -> Part:
    """Give `max_points` up to the first day of `day_range`, falling to none at the last."""
    day_count = count_days_since(moment, today)
    fraction = 1 - scale_logarithmically(day_count, *day_range)
    return Part(max_points * fraction, f"{event} {format_age(day_count)}")


def get_growth_share(facts: RepositoryFacts) -> float | None:
    """Return the fraction of all stars that came in the last 30 days."""
    if facts.stars_gained_30_days is None or not facts.stars or facts.stars < 0:
        return None
    return min(max(facts.stars_gained_30_days, 0) / facts.stars, 1)


def format_share(share: float) -> str:
    return "Under 1%" if share < 0.01 else f"{share:.0%}"


def score_value(facts: RepositoryFacts) -> list[Part]:
    if facts.stars is None:
        adoption = Part(3, "Star count not known yet")
    else:
        points = 6 * scale_logarithmically(facts.stars, 300, 200_000)
        adoption = Part(points, format_count(facts.stars, "star"))
    if not facts.is_enriched:
        return [adoption, Part(2.5, "License, releases, tests and docs not checked yet")]
    has_license = bool(facts.license) or any(
        name.upper().startswith(("LICEN", "COPYING")) for name in facts.root_files
    )
    checks = [
        ("a license", 1.0, has_license),
        ("releases", 1.0, facts.latest_release_at is not None),
        ("top-level tests", 1.0, any(map(TEST_PATH.match, facts.root_files))),
        ("a docs folder", 1.0, any(map(DOCUMENTATION_PATH.match, facts.root_files))),
    ]
    archival = [Part(-2, ARCHIVED_EVIDENCE)] if facts.is_archived else []
    return [adoption, *archival, *score_checklist(checks, "Comes with", "Could not find")]


def score_momentum(facts: RepositoryFacts) -> list[Part]:
    if facts.stars_gained_30_days is None:
        return [Part(3, "Star gain over the last 30 days not known yet")]
    gain = max(facts.stars_gained_30_days, 0)
    qualifier = "" if facts.is_enriched or not gain else "At least "
    evidence = f"{qualifier}{format_count(gain, 'star')} gained in the last 30 days"
    parts = [Part(7 * scale_logarithmically(gain, 20, 20_000), evidence)]
    if share := get_growth_share(facts):
        points = 3 * scale_logarithmically(share, 0.01, 0.5)
        parts.append(Part(points, f"{format_share(share)} of all its stars"))
    return parts


def score_activity(facts: RepositoryFacts) -> list[Part]:
    if facts.is_archived:
        return [Part(0, ARCHIVED_EVIDENCE)]
    if facts.commit_count_30_days is not None:
        commit_count = max(facts.commit_count_30_days, 0)
        commits = format_count(commit_count, "commit") if commit_count else "No commits"
        points = 8 * scale_logarithmically(commit_count + 1, 1, 600)
        parts = [Part(points, f"{commits} in the last 30 days")]
    elif facts.forks is not None:
        points = 3 + 3 * scale_logarithmically(facts.forks, 10, 10_000)
        evidence = f"Estimated from {format_count(facts.forks, 'fork')}"
        parts = [Part(0, "Commits not counted yet"), Part(points, evidence)]
    else:
        parts = [Part(4, "Commits not counted yet")]
    if facts.pushed_at:
        parts.append(score_recency(facts.pushed_at, facts.as_of, "Last push", 2, (2, 180)))
    return parts


def score_freshness(facts: RepositoryFacts) -> list[Part]:
    if facts.created_at is None:
        unknown = "Creation date not known yet"
        share = get_growth_share(facts)
        if share is None:
            return [Part(5, unknown)]
        evidence = (
            f"Estimated: {format_share(share).lower()} of its stars are from the last 30 days"
        )
        return [Part(0, unknown), Part(3 + 5 * scale_logarithmically(share, 0.01, 1), evidence)]
    parts = [score_recency(facts.created_at, facts.as_of, "Created", 7, (60, 3650))]
    if facts.is_archived:
        return [*parts, Part(0, ARCHIVED_EVIDENCE)]
    if facts.latest_release_at:
        parts.append(
            score_recency(facts.latest_release_at, facts.as_of, "Latest release", 3, (7, 365))
        )
    elif facts.pushed_at:
        parts.append(
            score_recency(facts.pushed_at, facts.as_of, "No releases; last push", 2, (7, 365))
        )
    return parts
