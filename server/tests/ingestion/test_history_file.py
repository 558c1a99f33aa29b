import gzip
import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from starwake.ingestion.history_file import HistoryFileError, parse_line, read_history_file
from tests.ingestion.helpers import build_line

LINE = json.dumps(build_line())


def write_file(directory, content, name="history.jsonl"):
    path = directory / name
    path.write_bytes(content if isinstance(content, bytes) else content.encode())
    return path


@pytest.mark.parametrize(
    "content",
    [
        f"\ufeff{LINE}\n",
        f"{LINE}\r\n\r\n",
        f"\n  {LINE}  ",
        json.dumps(build_line(" acme/widget ", period=" Daily", list_language="", rank="1")),
    ],
    ids=["byte order mark", "CRLF", "blank lines", "stray spaces and letter case"],
)
def test_formatting_does_not_change_the_rows(tmp_path, content):
    expected_snapshots = read_history_file(write_file(tmp_path, LINE))

    assert read_history_file(write_file(tmp_path, content)) == expected_snapshots


def test_gzip_file_has_the_rows_of_the_plain_file(tmp_path):
    path = write_file(tmp_path, gzip.compress(LINE.encode()), "history.jsonl.gz")

    assert read_history_file(path) == read_history_file(write_file(tmp_path, LINE))


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("date", "01/02/2026"),
        ("date", "2999-01-01"),
        ("date", 0),
        ("period", "yearly"),
        ("rank", 0),
        ("full_name", "widget"),
        ("description", "a\0b"),
        ("stars", 2**31),
        ("forks", None),
        ("period_stars", -1),
    ],
)
def test_invalid_value_is_reported_with_its_line_and_field(tmp_path, field, value):
    path = write_file(tmp_path, f"{LINE}\n\n{json.dumps(build_line() | {field: value})}\n")

    with pytest.raises(HistoryFileError, match=f"line 3: {field}: "):
        read_history_file(path)


@pytest.mark.parametrize(
    ("content", "name", "expected_message"),
    [
        ("", "history.jsonl", "no rows"),
        (f"{LINE}\n{LINE[:40]}", "history.jsonl", "line 2: Invalid JSON"),
        (f'{LINE}\n"caf\xe9"'.encode("latin-1"), "history.jsonl", "line 2: not UTF-8"),
        (gzip.compress(LINE.encode())[:-20], "history.jsonl.gz", "Compressed file ended"),
        (LINE, "history.jsonl.gz", "Not a gzipped file"),
    ],
    ids=["empty", "truncated line", "Latin-1", "truncated gzip", "not gzip"],
)
def test_unreadable_file_is_reported_with_the_cause(tmp_path, content, name, expected_message):
    with pytest.raises(HistoryFileError, match=expected_message):
        read_history_file(write_file(tmp_path, content, name))


@given(st.text())
def test_arbitrary_text_is_reported_with_its_location(text):
    with pytest.raises(HistoryFileError, match=r"^line 7: "):
        parse_line(text, "line 7")
