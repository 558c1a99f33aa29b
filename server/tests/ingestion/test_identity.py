from starwake.models import Repository, RunStatus
from tests.ingestion.helpers import build_line, load_all, load_names, load_repository


def test_renamed_repository_keeps_its_history(github, ingest, import_lines):
    import_lines(build_line("acme/old", days_ago=2), build_line("acme/old", days_ago=1))
    repository = github.add_repository("acme/old")
    ingest()
    github.rename_repository(repository, "acme/new")

    ingest()

    [stored] = load_all(Repository)
    assert (stored.full_name, stored.appearances, stored.streak_days) == ("acme/new", 3, 3)


def test_former_name_still_finds_the_repository(github, ingest):
    repository = github.add_repository("acme/old")
    ingest()
    github.rename_repository(repository, "other/new")

    ingest()

    assert load_repository("acme/old").full_name == "other/new"


def test_histories_merge_when_both_names_have_rows(github, ingest, import_lines):
    import_lines(
        build_line("acme/old", days_ago=2, rank=3, period_stars=10),
        build_line("acme/old", days_ago=1, rank=2, period_stars=20),
        build_line("other/new", days_ago=1, rank=5, period_stars=30),
    )
    github.rename_repository(github.add_repository("acme/old"), "other/new")
    github.trending.clear()

    ingest()

    [stored] = load_all(Repository)
    assert stored.full_name == "other/new"
    assert (stored.appearances, stored.best_rank, stored.stars_gained_trending) == (2, 2, 40)


def test_merged_repository_is_listed_once(github, ingest, import_lines):
    import_lines(
        build_line("acme/old", list_language="Go", rank=1),
        build_line("other/new", list_language="Go", rank=2),
    )
    github.rename_repository(github.add_repository("acme/old"), "other/new")

    ingest()

    assert load_names(list_language="Go") == ["other/new"]


def test_import_under_a_former_name_extends_the_history(github, ingest, import_lines):
    repository = github.add_repository("acme/old")
    ingest()
    github.rename_repository(repository, "acme/new")
    ingest()

    import_lines(build_line("acme/old"))

    [stored] = load_all(Repository)
    assert (stored.full_name, stored.appearances) == ("acme/new", 2)


def test_new_repository_under_a_reused_name_starts_its_own_history(github, ingest, import_lines):
    import_lines(build_line("acme/widget"))
    original = github.add_repository("acme/widget")
    ingest()
    github.rename_repository(original, "acme/widget-legacy")
    github.add_repository("acme/widget")

    ingest()

    assert load_repository("acme/widget").appearances == 1
    assert load_repository("acme/widget-legacy").appearances == 2


def test_deleted_repository_keeps_its_history_and_is_marked(github, ingest, import_lines):
    import_lines(build_line("acme/deleted"))

    run = ingest()

    repository = load_repository("acme/deleted")
    assert run.status == RunStatus.SUCCEEDED
    assert (repository.is_unavailable, repository.appearances) == (True, 1)


def test_restored_repository_is_available_again(github, ingest, import_lines):
    import_lines(build_line("acme/widget"))
    ingest()
    github.add_repository("acme/widget")

    ingest()

    repository = load_repository()
    assert (repository.is_unavailable, repository.is_provisional) == (False, False)
