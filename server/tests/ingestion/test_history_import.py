import json

import pytest

from starwake.ingestion.history_file import HistoryFileError
from starwake.models import Repository, TrendingList
from starwake.repository_directory import RepositoryDirectoryError
from tests.ingestion.helpers import (
    build_line,
    dump_tables,
    get_date,
    load_all,
    load_names,
    load_repository,
)


@pytest.fixture
def recordings_directory(tmp_path):
    directory = tmp_path / "repositories" / "acme__widget"
    directory.mkdir(parents=True)
    metadata = {"full_name": "Acme/Widget", "recorded_on": str(get_date(1)), "stars": 1500}
    (directory / "metadata.json").write_text(json.dumps(metadata))
    return directory.parent


def test_imported_repository_has_a_provisional_analysis(import_lines):
    import_lines(build_line(description="Converts invoices to spreadsheets"))

    repository = load_repository()
    assert repository.summary.startswith("Converts invoices to spreadsheets")
    assert len(repository.scores) == 6
    assert repository.is_provisional


@pytest.mark.parametrize(("description", "expected"), [(None, False), ("Converts invoices", True)])
def test_repository_records_whether_it_has_a_summary(import_lines, description, expected):
    import_lines(build_line(description=description))

    assert load_repository().has_summary is expected


def test_names_that_differ_in_case_are_one_repository_with_the_newest_spelling(import_lines):
    import_lines(build_line("Acme/Widget", days_ago=1), build_line("acme/widget", days_ago=2))

    [repository] = load_all(Repository)
    assert (repository.full_name, repository.appearances) == ("Acme/Widget", 2)


def test_languages_that_differ_in_case_are_one_list(import_lines):
    import_lines(build_line(list_language="c#", days_ago=2), build_line(list_language="C#"))

    assert [each.list_language for each in load_all(TrendingList)] == ["C#"]


def test_served_list_is_that_of_the_newest_day(import_lines):
    import_lines(
        build_line("acme/second", rank=2),
        build_line("acme/first"),
        build_line("acme/earlier", days_ago=2),
    )

    assert load_names() == ["acme/first", "acme/second"]


def test_second_import_changes_nothing(import_lines, recordings_directory):
    lines = [build_line(), build_line("acme/other", days_ago=2), build_line(period="weekly")]
    import_lines(*lines, repositories_directory=recordings_directory)
    expected_tables = dump_tables()

    result = import_lines(*lines, repositories_directory=recordings_directory)

    assert not result.has_changes
    assert dump_tables() == expected_tables


def test_bad_row_imports_nothing(import_lines):
    with pytest.raises(HistoryFileError, match="line 2"):
        import_lines(build_line(), build_line(rank="first"))

    assert not any(dump_tables().values())


def test_bad_recording_imports_nothing(import_lines, recordings_directory):
    (recordings_directory / "without_metadata").mkdir()

    with pytest.raises(RepositoryDirectoryError):
        import_lines(build_line(), repositories_directory=recordings_directory)

    assert not any(dump_tables().values())


def test_older_row_does_not_replace_newer_facts(import_lines):
    import_lines(build_line(stars=2000))

    import_lines(build_line(stars=1000, days_ago=5))

    assert load_repository().stars == 2000


def test_import_does_not_replace_a_list_ingested_the_same_day(import_lines, github, ingest):
    github.add_repository("acme/ingested")
    ingest()

    import_lines(build_line("acme/imported", days_ago=0))

    assert load_names() == ["acme/ingested"]


def test_import_does_not_downgrade_an_enriched_repository(
    import_lines, github, ingest, recordings_directory
):
    github.add_repository("acme/widget")
    ingest()

    import_lines(build_line(days_ago=0), repositories_directory=recordings_directory)

    repository = load_repository()
    assert (repository.stars, repository.is_provisional) == (4321, False)


def test_recording_enriches_its_repository(import_lines, recordings_directory):
    import_lines(build_line(), repositories_directory=recordings_directory)

    repository = load_repository()
    assert (repository.stars, repository.is_provisional) == (1500, False)


@pytest.mark.parametrize(
    ("extra_line_fields", "expected_stars"),
    [
        ({"days_ago": 30, "period_stars": 7}, 107),
        ({"days_ago": 31, "period_stars": 7}, 100),
        ({"list_language": "Python", "period_stars": 120}, 120),
        ({"period": "weekly", "period_stars": 500}, 500),
        ({"period": "monthly", "period_stars": 900}, 900),
        ({"period": "monthly", "period_stars": 900, "days_ago": 20}, 100),
    ],
)
def test_monthly_gain_is_what_the_rows_prove(import_lines, extra_line_fields, expected_stars):
    import_lines(build_line(period_stars=100), build_line(**extra_line_fields))

    assert load_repository().stars_gained_30_days == expected_stars
