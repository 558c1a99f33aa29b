"""Entry point of the analysis."""

import math
import textwrap

from starwake.analysis.types import Analysis, DeepDive, RepositoryFacts


def score_count(count: int | None, maximum: int, label: str) -> tuple[int, str]:
    if count is None:
        return 5, f"Not known yet: {label}"
    fraction = math.log1p(max(count, 0)) / math.log1p(maximum)
    return round(10 * min(fraction, 1)), f"{count:,} {label}"


def analyze_repository(facts: RepositoryFacts) -> Analysis:
    description = facts.description or ""
    idle_days = (facts.as_of - facts.pushed_at.date()).days if facts.pushed_at else None
    idle_score, idle_evidence = score_count(idle_days, 365, "days since the last push")
    results = {
        "pain": score_count(facts.forks, 50_000, "forks"),
        "clarity": score_count(len(description), 140, "characters of description"),
        "value": score_count(facts.stars, 200_000, "stars"),
        "momentum30": score_count(facts.stars_gained_30_days, 30_000, "stars gained in 30 days"),
        "activity": score_count(facts.commit_count_30_days, 500, "commits in the last 30 days"),
        "freshness": (10 - idle_score, idle_evidence),
    }
    return Analysis(
        summary=textwrap.shorten(description, 140, placeholder="…") or "No description yet.",
        scores={dimension: score for dimension, (score, _) in results.items()},
        evidence={dimension: [line] for dimension, (_, line) in results.items()},
        deep_dive=DeepDive([facts.language] if facts.language else [], [], []),
        is_provisional=not facts.is_enriched,
    )
