"""Rules that turn one day's lists into the headlines of the daily brief. No I/O."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain

from starwake.feed.schemas import Headline, HeadlineKind

MIN_HEADLINES = 5
MAX_HEADLINES = 8
MAX_HEADLINES_PER_KIND = 2
MIN_CLIMB_RANKS = 2
MIN_STREAK_DAYS = 3
MIN_ABSENCE_DAYS = 7


@dataclass(frozen=True)
class Standing:
    """A repository on the day's all-languages list, with its history on that list."""

    full_name: str
    rank: int
    stars_gained: int
    previous_rank: int | None
    streak_days: int
    absence_days: int
    is_debut: bool
    is_unavailable: bool

    @property
    def ranks_climbed(self) -> int:
        return 0 if self.previous_rank is None else self.previous_rank - self.rank


@dataclass(frozen=True)
class LanguageLeader:
    full_name: str
    language: str
    stars_gained: int


def build_headlines(
    standings: Sequence[Standing], language_leaders: Sequence[LanguageLeader], has_history: bool
) -> list[Headline]:
    """Return up to MAX_HEADLINES headlines, each about a different repository.

    `standings` is in rank order. `has_history` is False on the first observed day, when no
    entry can be called a debut or a change of leader.
    """
    selected: list[Headline] = []
    skipped_names = {standing.full_name for standing in standings if standing.is_unavailable}

    def select_first(candidates: Iterable[Headline], max_count: int) -> None:
        headline = next(
            (item for item in candidates if item.repo_full_name not in skipped_names), None
        )
        if headline and len(selected) < max_count:
            selected.append(headline)
            skipped_names.add(headline.repo_full_name)

    groups = [
        (describe_leader(standing, has_history) for standing in standings[:1]),
        describe_debuts(standings if has_history else []),
        describe_climbers(standings),
        describe_streaks(standings),
        describe_returns(standings),
        describe_most_stars(standings),
    ]
    # One headline from each group a round, so that no kind crowds out the others.
    for group in groups * MAX_HEADLINES_PER_KIND:
        select_first(group, MAX_HEADLINES)

    fallbacks = chain(describe_language_leaders(language_leaders), describe_ranks(standings))
    for _ in range(MIN_HEADLINES):
        select_first(fallbacks, MIN_HEADLINES)

    kind_order = [headline.kind for headline in selected]
    return sorted(selected, key=lambda headline: kind_order.index(headline.kind))


def create_headline(kind: HeadlineKind, full_name: str, predicate: str) -> Headline:
    short_name = full_name.partition("/")[2]
    return Headline(kind=kind, title=f"{short_name} {predicate}", repo_full_name=full_name)


def format_gain_clause(star_count: int) -> str:
    """Return the clause that ends a headline, which is empty where GitHub gave no gain."""
    noun = "star" if star_count == 1 else "stars"
    return f" with {star_count:,} new {noun}" if star_count else ""


def describe_leader(standing: Standing, has_history: bool) -> Headline:
    if not has_history:
        action = "leads the list"
    elif standing.is_debut:
        action = "debuts in first place"
    elif standing.previous_rank == 1:
        action = "keeps first place"
    else:
        action = "takes first place"
    predicate = f"{action}{format_gain_clause(standing.stars_gained)}"
    return create_headline("leader", standing.full_name, predicate)


def describe_most_stars(standings: Sequence[Standing]) -> Iterator[Headline]:
    standing = max(standings, key=lambda item: item.stars_gained, default=None)
    if standing and standing.stars_gained > 0:
        predicate = f"gains the most stars on the list: {standing.stars_gained:,}"
        yield create_headline("mostStars", standing.full_name, predicate)


def describe_debuts(standings: Sequence[Standing]) -> Iterator[Headline]:
    for standing in standings:
        if standing.is_debut:
            predicate = f"enters the list for the first time, at #{standing.rank}"
            yield create_headline("debut", standing.full_name, predicate)


def describe_climbers(standings: Sequence[Standing]) -> Iterator[Headline]:
    for standing in sorted(standings, key=lambda item: -item.ranks_climbed):
        if standing.ranks_climbed >= MIN_CLIMB_RANKS:
            predicate = f"climbs {standing.ranks_climbed} places to #{standing.rank}"
            yield create_headline("climber", standing.full_name, predicate)


def describe_streaks(standings: Sequence[Standing]) -> Iterator[Headline]:
    for standing in sorted(standings, key=lambda item: -item.streak_days):
        if standing.streak_days >= MIN_STREAK_DAYS:
            predicate = f"makes the list {standing.streak_days} days in a row"
            yield create_headline("streak", standing.full_name, predicate)


def describe_returns(standings: Sequence[Standing]) -> Iterator[Headline]:
    for standing in sorted(standings, key=lambda item: -item.absence_days):
        if standing.absence_days >= MIN_ABSENCE_DAYS:
            predicate = f"returns at #{standing.rank} after {standing.absence_days} days away"
            yield create_headline("return", standing.full_name, predicate)


def describe_language_leaders(leaders: Sequence[LanguageLeader]) -> Iterator[Headline]:
    for leader in sorted(leaders, key=lambda item: -item.stars_gained):
        predicate = f"leads the {leader.language} list{format_gain_clause(leader.stars_gained)}"
        yield create_headline("languageLeader", leader.full_name, predicate)


def describe_ranks(standings: Sequence[Standing]) -> Iterator[Headline]:
    for standing in standings:
        predicate = f"ranks #{standing.rank}{format_gain_clause(standing.stars_gained)}"
        yield create_headline("ranked", standing.full_name, predicate)
