"""The arithmetic that the six scores share: a score is a sum of parts, each with its evidence."""

import math
from dataclasses import dataclass
from datetime import date, datetime

MAX_SCORE = 10
MAX_EVIDENCE_LINE_COUNT = 3
DAYS_PER_MONTH = 30.44
DAYS_PER_YEAR = 365.25


@dataclass(frozen=True)
class Part:
    points: float
    evidence: str = ""


def sum_parts(parts: list[Part]) -> int:
    return min(max(math.floor(sum(part.points for part in parts) + 0.5), 0), MAX_SCORE)


def get_evidence(parts: list[Part]) -> list[str]:
    return [part.evidence for part in parts if part.evidence][:MAX_EVIDENCE_LINE_COUNT]


def scale_logarithmically(value: float, low: float, high: float) -> float:
    """Map `value` to 0 at or below `low`, 1 at or above `high`, and by its logarithm between."""
    return math.log(min(max(value, low), high) / low) / math.log(high / low)


def count_days_since(moment: datetime, today: date) -> int:
    return max((today - moment.date()).days, 0)


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def format_age(day_count: int) -> str:
    if day_count <= 1:
        return "yesterday" if day_count else "today"
    if day_count < 60:
        return f"{day_count} days ago"
    if day_count < 2 * DAYS_PER_YEAR:
        return f"{round(day_count / DAYS_PER_MONTH)} months ago"
    return f"{int(day_count / DAYS_PER_YEAR)} years ago"


def format_list(phrases: list[str], conjunction: str = "and") -> str:
    if len(phrases) < 2:
        return "".join(phrases)
    return f"{', '.join(phrases[:-1])} {conjunction} {phrases[-1]}"


def score_checklist(
    checks: list[tuple[str, float, bool]], passed_prefix: str, failed_prefix: str
) -> list[Part]:
    """Return a part for the passed `checks` (label, points, result) and one naming the failed."""
    passed = [label for label, _, is_passed in checks if is_passed]
    failed = [label for label, _, is_passed in checks if not is_passed]
    points = sum(points for _, points, is_passed in checks if is_passed)
    return [
        Part(points, f"{passed_prefix} {format_list(passed)}" if passed else ""),
        Part(0, f"{failed_prefix} {format_list(failed, 'or')}" if failed else ""),
    ]
