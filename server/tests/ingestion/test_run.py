import pytest
from sqlalchemy import update

from starwake.models import Period, RankingSource, Repository, RunStatus, TrendingEntry
from tests.github.pages import build_row, render_page
from tests.ingestion.helpers import (
    build_line,
    dump_tables,
    load_all,
    load_items,
    load_list,
    load_names,
    load_repository,
)

DISALLOW_PERIODS = "User-agent: *\nDisallow: /*since=*"
OTHER_PAGE = render_page([build_row("acme/other"), build_row("acme/last")])


def fail_path(github, failing_path, response):
    github.intercept = lambda path, _body: response if path == failing_path else None


@pytest.mark.parametrize("period", Period)
def test_allowed_page_gives_the_ranking_of_github(github, ingest, period):
    github.add_repository("acme/first", stars_per_day=1)
    github.add_repository("acme/second", stars_per_day=99)

    run = ingest()

    assert run.status == RunStatus.SUCCEEDED
    assert load_names(period) == ["acme/first", "acme/second"]
    assert load_list(period).ranking_source == RankingSource.GITHUB


def test_c_family_languages_get_separate_lists(github, ingest):
    names = {"C": "acme/c", "C#": "acme/sharp", "C++": "acme/plus"}
    for language, name in names.items():
        github.add_repository(name, language=language)

    ingest(trending_languages=tuple(names))

    assert [load_names(list_language=language) for language in names] == [
        [name] for name in names.values()
    ]


def test_second_run_adds_no_entry_and_changes_no_repository(github, ingest):
    github.add_repository("acme/widget")
    ingest()
    timestamped_tables = {"ingestion_run", "trending_list"}
    expected_tables = dump_tables(timestamped_tables)

    ingest()

    assert dump_tables(timestamped_tables) == expected_tables


def test_entry_keeps_the_best_rank_of_the_day_while_the_list_follows_the_latest_read(
    github, ingest
):
    github.add_repository("acme/first")
    github.add_repository("acme/second")
    ingest()
    github.trending.reverse()

    ingest()

    assert load_names() == ["acme/second", "acme/first"]
    assert {entry.rank for entry in load_all(TrendingEntry)} == {1}


def test_empty_page_empties_the_list(github, ingest):
    github.add_repository("acme/widget")
    ingest()
    github.trending.clear()

    run = ingest()

    assert (run.status, load_names()) == (RunStatus.SUCCEEDED, [])


def test_token_goes_only_to_the_api(github, ingest):
    github.add_repository("acme/widget")

    ingest()

    roots = {path.split("/")[1] for path, headers in github.requests if "Authorization" in headers}
    assert roots == {"graphql", "repos"}


def test_every_request_names_the_client(github, ingest):
    github.add_repository("acme/widget")

    ingest()

    assert {headers["User-Agent"].split("/")[0] for _, headers in github.requests} == {"Starwake"}


@pytest.mark.parametrize(("crawl_delay", "expected_delay"), [(1, 3), (10, 10)])
def test_each_page_waits_for_the_longer_delay(github, ingest, waits, crawl_delay, expected_delay):
    github.robots_txt = f"User-agent: *\nCrawl-delay: {crawl_delay}"

    ingest(page_delay_seconds=3)

    assert waits == [expected_delay] * 6


def test_disallowed_pages_are_not_requested(github, ingest):
    github.robots_txt = DISALLOW_PERIODS

    ingest()

    assert github.get_paths() == ["/robots.txt", "/trending", "/trending/python"]


@pytest.mark.parametrize(("period", "day_count"), [(Period.WEEKLY, 7), (Period.MONTHLY, 30)])
def test_disallowed_list_is_computed_from_the_stars_gained(github, ingest, period, day_count):
    github.robots_txt = DISALLOW_PERIODS
    github.add_repository("acme/slow", stars_per_day=1)
    github.add_repository("acme/fast", stars_per_day=20)

    ingest()

    assert load_list(period).ranking_source == RankingSource.COMPUTED
    assert [(name, item.period_stars) for name, item in load_items(period).items()] == [
        ("acme/fast", 20 * day_count),
        ("acme/slow", day_count),
    ]


def test_computed_list_covers_only_its_period_and_language(github, ingest, import_lines):
    github.robots_txt = DISALLOW_PERIODS
    import_lines(
        build_line("acme/recent", days_ago=6),
        build_line("acme/old", days_ago=7),
        build_line("acme/other-language", days_ago=2, language="Go"),
    )

    ingest(github_token=None)

    assert load_names(Period.WEEKLY, "Python") == ["acme/recent"]


def test_missing_robots_txt_allows_every_page(github, ingest):
    fail_path(github, "/robots.txt", (404, "Not Found"))

    assert ingest().status == RunStatus.SUCCEEDED


def test_unreadable_robots_txt_allows_no_page(github, ingest):
    fail_path(github, "/robots.txt", (503, ""))

    run = ingest()

    assert (run.status, set(github.get_paths())) == (RunStatus.FAILED, {"/robots.txt"})


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        ((429, ""), "HTTP 429"),
        ((502, ""), "HTTP 502"),
        ((200, OTHER_PAGE[: OTHER_PAGE.index("</article>") + 10]), "truncated"),
        ((200, OTHER_PAGE.replace("Box-row", "TrendingCard")), "neither rows"),
    ],
    ids=["rate limit", "bad gateway", "truncated HTML", "changed markup"],
)
def test_failed_read_keeps_the_last_good_list(github, ingest, response, expected_error):
    github.add_repository("acme/widget")
    ingest()
    expected_list = load_list()
    fail_path(github, "/trending", response)

    run = ingest()

    assert (load_list(), load_names()) == (expected_list, ["acme/widget"])
    assert expected_error in run.errors[0]


def test_failed_read_does_not_stop_the_other_lists(github, ingest):
    github.add_repository("acme/widget")
    fail_path(github, "/trending", (502, ""))

    run = ingest()

    assert (run.status, load_names(list_language="Python")) == (RunStatus.PARTIAL, ["acme/widget"])


def test_persistent_rate_limit_stops_the_page_requests(github, ingest):
    fail_path(github, "/trending", (429, ""))

    ingest()

    assert set(github.get_paths()) == {"/robots.txt", "/trending"}


def test_failed_daily_read_keeps_the_computed_list(github, ingest):
    github.robots_txt = DISALLOW_PERIODS
    github.add_repository("acme/widget")
    ingest()
    expected_list = load_list(Period.WEEKLY, "Python")
    fail_path(github, "/trending/python", (502, ""))

    ingest()

    assert load_list(Period.WEEKLY, "Python") == expected_list


def test_failed_read_of_its_list_does_not_break_a_streak(github, ingest, import_lines):
    import_lines(build_line(list_language="Python"))
    fail_path(github, "/trending/python", (502, ""))

    ingest()

    assert load_repository().streak_days == 1


def test_later_read_of_the_same_day_proves_the_absence(github, ingest, import_lines):
    import_lines(build_line(list_language="Python"))
    fail_path(github, "/trending/python", (502, ""))
    ingest()
    fail_path(github, "/trending/python", None)

    ingest()

    assert load_repository().streak_days == 0


def test_run_replaces_the_analysis_of_an_earlier_release(engine, ingest, import_lines):
    import_lines(build_line(days_ago=200), build_line("acme/other"))
    expected_repository = load_repository()
    with engine.begin() as connection:
        connection.execute(update(Repository).values(summary="Outdated.", evidence={}))

    ingest()

    assert load_repository() == expected_repository
