import gzip
import json
import random
from collections import defaultdict
from itertools import takewhile

from starwake.ingestion.history_import import import_history
from starwake.models import Repository
from tests.ingestion.helpers import build_line, load_all, load_items, load_repository
from tests.sample_data import SAMPLE_DATA_DIRECTORY


def compute_expected_records(lines):
    """Apply the documented definitions in plain Python, independently of the SQL."""
    observed_days = sorted({line["date"] for line in lines if line["period"] == "daily"})
    lines_by_name = defaultdict(list)
    for line in lines:
        lines_by_name[line["full_name"].lower()].append(line)

    records = {}
    for name, repository_lines in lines_by_name.items():
        daily_lines = [line for line in repository_lines if line["period"] == "daily"]
        stars_by_day = defaultdict(int)
        lines_by_list = defaultdict(list)
        for line in daily_lines:
            stars_by_day[line["date"]] = max(stars_by_day[line["date"]], line["period_stars"])
            lines_by_list[line["list_language"]].append(line)
        lists = [
            (
                language is None,
                max(line["date"] for line in list_lines),
                -min(line["rank"] for line in list_lines),
                language,
            )
            for language, list_lines in sorted(lines_by_list.items(), key=lambda i: i[0] or "")
        ]
        rank_list = max(lists, key=lambda each: each[:3], default=None)
        records[name] = {
            "appearances": len(stars_by_day),
            "stars_gained_trending": sum(stars_by_day.values()),
            "best_rank": rank_list and -rank_list[2],
            "rank_list_language": rank_list and rank_list[3],
            "streak_days": len(list(takewhile(stars_by_day.__contains__, observed_days[::-1]))),
        }
    return records


def load_records():
    columns = {
        "appearances",
        "stars_gained_trending",
        "best_rank",
        "rank_list_language",
        "streak_days",
    }
    return {
        each.full_name.lower(): each.model_dump(include=columns) for each in load_all(Repository)
    }


def test_day_on_two_lists_counts_once_with_its_largest_gain(import_lines):
    import_lines(build_line(period_stars=100), build_line(list_language="Go", period_stars=130))

    repository = load_repository()
    assert (repository.appearances, repository.stars_gained_trending) == (1, 130)


def test_best_rank_prefers_the_all_languages_list(import_lines):
    import_lines(build_line(rank=9, days_ago=50), build_line(rank=1, list_language="Go"))

    repository = load_repository()
    assert (repository.best_rank, repository.rank_list_language) == (9, None)


def test_best_rank_otherwise_uses_the_latest_language_list(import_lines):
    import_lines(
        build_line(rank=1, list_language="Go", days_ago=2), build_line(rank=4, list_language="Rust")
    )

    repository = load_repository()
    assert (repository.best_rank, repository.rank_list_language) == (4, "Rust")


def test_weekly_entry_does_not_count(import_lines):
    import_lines(build_line(period="weekly"))

    repository = load_repository()
    assert (repository.appearances, repository.best_rank, repository.streak_days) == (0, None, 0)


def test_unobserved_day_neither_breaks_nor_extends_a_streak(import_lines):
    import_lines(build_line(days_ago=1), build_line(days_ago=3))

    assert load_repository().streak_days == 2


def test_absence_on_an_observed_day_breaks_a_streak(import_lines):
    import_lines(build_line(days_ago=1), build_line("acme/other", 2), build_line(days_ago=3))

    assert load_repository().streak_days == 1


def test_absence_on_the_latest_observed_day_resets_a_streak(import_lines):
    import_lines(build_line("acme/other", days_ago=1), build_line(days_ago=2))

    assert load_repository().streak_days == 0


def test_rank_change_compares_with_the_previous_day_of_the_list(import_lines):
    import_lines(
        build_line("acme/climber", days_ago=3, rank=5),
        build_line("acme/climber", rank=1),
        build_line("acme/newcomer", rank=2),
    )

    assert [item.rank_change for item in load_items().values()] == [4, None]


def test_rank_change_is_null_after_a_day_on_which_the_list_was_empty(import_lines):
    import_lines(
        build_line(list_language="CSS", days_ago=3, rank=5),
        build_line("acme/other", days_ago=2),
        build_line(list_language="CSS", rank=1),
    )

    assert load_items(list_language="CSS")["acme/widget"].rank_change is None


def test_first_appearance_excludes_a_repository_that_was_on_another_list(import_lines):
    import_lines(
        build_line("acme/earlier", days_ago=2),
        build_line("acme/returning", days_ago=9, list_language="Go"),
        build_line("acme/returning", rank=1),
        build_line("acme/newcomer", rank=2),
    )

    assert [item.is_first_appearance for item in load_items().values()] == [False, True]


def test_first_read_of_a_list_marks_no_first_appearance(import_lines):
    import_lines(build_line())

    assert not load_items()["acme/widget"].is_first_appearance


def test_random_history_imported_in_two_parts_follows_the_definitions(import_lines):
    generator = random.Random(1)
    lines = [
        build_line(
            f"{generator.choice(['acme', 'ACME'])}/project-{int(generator.expovariate(0.1))}",
            days_ago=generator.choice([1, 2, 3, 5, 6, 9]),
            period=generator.choice(["daily", "daily", "weekly"]),
            list_language=generator.choice([None, "Go", "Go", "Rust", "Rust", "C"]),
            rank=generator.randint(1, 25),
            period_stars=generator.randint(0, 500),
        )
        for _ in range(400)
    ]

    import_lines(*lines[:200])
    import_lines(*lines[200:])

    assert load_records() == compute_expected_records(lines)


if SAMPLE_DATA_DIRECTORY:

    def test_recorded_history_follows_the_definitions(engine):
        path = SAMPLE_DATA_DIRECTORY / "trending_history.jsonl.gz"
        with gzip.open(path) as file:
            expected_records = compute_expected_records([json.loads(line) for line in file])

        import_history(engine, path)

        assert load_records() == expected_records
