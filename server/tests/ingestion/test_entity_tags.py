import pytest
from fastapi.testclient import TestClient

from starwake.main import create_app
from tests.ingestion.helpers import build_line


def fetch_entity_tag(settings, path):
    """Ask a new app, whose response cache is empty."""
    with TestClient(create_app(settings)) as client:
        return client.get(path).raise_for_status().headers["ETag"]


@pytest.mark.parametrize("path", ["/summaries", "/picks", "/brief", "/languages"])
def test_ingestion_of_the_same_lists_keeps_the_entity_tag(github, settings, ingest, path):
    github.add_repository("acme/first")
    github.add_repository("acme/second")
    ingest()
    expected_entity_tag = fetch_entity_tag(settings, path)

    ingest()

    assert fetch_entity_tag(settings, path) == expected_entity_tag


def test_update_of_a_field_outside_the_summaries_keeps_their_entity_tag(settings, import_lines):
    import_lines(build_line("acme/first"), build_line("acme/second", rank=2))
    expected_entity_tag = fetch_entity_tag(settings, "/summaries")

    import_lines(build_line("acme/first", stars=1201), build_line("acme/second", rank=2))

    assert fetch_entity_tag(settings, "/summaries") == expected_entity_tag


def test_new_summary_changes_the_entity_tag(settings, import_lines):
    import_lines(build_line())
    previous_entity_tag = fetch_entity_tag(settings, "/summaries")

    import_lines(build_line(description="Converts invoices to spreadsheets"))

    assert fetch_entity_tag(settings, "/summaries") != previous_entity_tag
