import datetime as dt
import json

import pytest
import time_machine

from starwake.analysis import analyze_repository
from starwake.models import Repository, RunStatus
from tests.ingestion.helpers import build_line, load_all, load_names, load_repository


@pytest.fixture
def analyzed_facts(monkeypatch):
    facts_by_name = {}

    def record_facts(facts):
        facts_by_name[facts.full_name] = facts
        return analyze_repository(facts)

    monkeypatch.setattr("starwake.ingestion.repositories.analyze_repository", record_facts)
    return facts_by_name


def get_enriched_names():
    return {each.full_name for each in load_all(Repository) if not each.is_provisional}


def test_repository_gets_the_facts_of_the_api(github, ingest):
    github.add_repository("acme/widget", stars_per_day=10)
    expected_columns = {
        "github_id": 1000,
        "stars": 4321,
        "stars_gained_30_days": 300,
        "topics": ["widgets"],
        "is_provisional": False,
    }

    ingest()

    assert load_repository().model_dump(include=set(expected_columns)) == expected_columns


def test_analysis_receives_only_supported_manifests(github, ingest, analyzed_facts):
    github.add_repository("acme/widget", files={"package.json": "{}", "notes.txt": "Notes"})

    ingest()

    assert analyzed_facts["acme/widget"].manifests == {"package.json": "{}"}


@pytest.mark.parametrize("filename", ["README.md", "readme.rst"])
def test_analysis_receives_the_readme_without_nul(github, ingest, analyzed_facts, filename):
    github.add_repository("acme/widget", files={filename: "Draws\0 widgets ✓"})

    ingest()

    facts = analyzed_facts["acme/widget"]
    assert (facts.readme_filename, facts.readme_text) == (filename, "Draws widgets ✓")


def test_repository_without_commits_is_enriched(github, ingest):
    github.add_repository("acme/widget", files={})

    ingest()

    assert get_enriched_names() == {"acme/widget"}


def test_missing_star_history_falls_back_to_the_lists(github, ingest):
    github.add_repository("acme/widget", stars_per_day=None, period_stars=77)

    ingest()

    assert load_repository().stars_gained_30_days == 77


@pytest.mark.parametrize(("elapsed_hours", "expected_request_count"), [(3, 1), (21, 2)])
def test_listed_repository_is_enriched_once_a_day(
    github, ingest, elapsed_hours, expected_request_count
):
    github.add_repository("acme/widget")
    ingest()

    with time_machine.travel(dt.datetime.now(dt.UTC) + dt.timedelta(hours=elapsed_hours)):
        ingest()

    assert sum("/history" in path for path in github.get_paths()) == expected_request_count


def test_listed_repositories_come_first_within_the_limit(github, ingest, import_lines, monkeypatch):
    monkeypatch.setattr("starwake.ingestion.enrichment.MAX_REPOSITORIES_PER_RUN", 1)
    import_lines(build_line("acme/imported"))
    github.add_repository("acme/listed")
    github.add_repository("acme/imported")
    github.trending.pop()

    ingest()

    assert get_enriched_names() == {"acme/listed"}


def test_lists_are_stored_without_a_token(github, ingest):
    github.add_repository("acme/widget")

    run = ingest(github_token=None)

    assert load_names() == ["acme/widget"]
    assert run.errors == ["GITHUB_TOKEN is not set, so no repository was enriched"]


@pytest.mark.parametrize(
    "response",
    [
        (401, "{}"),
        (429, "{}"),
        (502, ""),
        (200, '{"data": {"r0": '),
        (200, json.dumps({"errors": [{"type": "RATE_LIMITED", "message": "Limit exceeded"}]})),
        (200, json.dumps({"data": {"r0": None}, "errors": [{"path": ["r0"], "message": "Busy"}]})),
    ],
    ids=["bad token", "rate limit", "bad gateway", "truncated", "quota", "field error"],
)
def test_api_failure_leaves_a_listed_provisional_repository(github, ingest, response):
    github.add_repository("acme/widget")
    github.intercept = lambda path, _body: response if path == "/graphql" else None

    run = ingest()

    repository = load_repository()
    assert (run.status, load_names()) == (RunStatus.PARTIAL, ["acme/widget"])
    assert (repository.is_provisional, repository.is_unavailable) == (True, False)


def build_error_response(data=None, **error):
    return 200, json.dumps({"data": data, "errors": [error]})


def test_repository_whose_owner_refuses_the_token_stays_available(github, ingest):
    github.add_repository("acme/widget")
    response = build_error_response(
        {"r0": None}, type="FORBIDDEN", path=["r0"], message="IP allow list enabled"
    )
    github.intercept = lambda path, _body: response if path == "/graphql" else None

    ingest()

    assert not load_repository().is_unavailable


def test_api_outage_stops_the_enrichment_after_three_repositories(github, ingest, waits):
    for index in range(40):
        github.add_repository(f"acme/project-{index}")
    github.intercept = lambda _path, body: (502, "") if "stargazerCount" in body else None

    ingest()

    assert [wait for wait in waits if wait] == [2, 4, 8] * 3


@pytest.mark.parametrize(
    "response",
    [
        (502, ""),
        build_error_response(message="Something went wrong. This may be the result of a timeout."),
        build_error_response({}, type="RESOURCE_LIMITS_EXCEEDED", message="Limits exceeded."),
    ],
    ids=["bad gateway", "timeout under HTTP 200", "resource limits"],
)
def test_heavy_repository_does_not_fail_its_batch(github, ingest, response):
    for name in ("first", "huge", "third", "fourth"):
        github.add_repository(f"acme/{name}")
    github.intercept = lambda _path, body: (
        response if "huge" in body and "stargazerCount" in body else None
    )

    run = ingest()

    assert get_enriched_names() == {"acme/first", "acme/third", "acme/fourth"}
    assert run.errors == ["not enriched: acme/huge"]


def test_failed_star_history_does_not_fail_the_batch(github, ingest):
    github.add_repository("acme/failing")
    github.add_repository("acme/widget")
    github.intercept = lambda path, _body: (502, "") if "/failing/" in path else None

    ingest()

    assert get_enriched_names() == {"acme/widget"}


def test_rate_limit_keeps_the_repositories_enriched_before_it(github, ingest):
    github.add_repository("acme/widget")
    github.add_repository("acme/limited")
    github.intercept = lambda path, _body: (429, "") if "/limited/" in path else None

    ingest()

    assert get_enriched_names() == {"acme/widget"}
