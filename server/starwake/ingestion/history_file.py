"""Reads a history file: JSON Lines, plain or gzip, with one trending row a line."""

import datetime as dt
import gzip
import reprlib
import zlib
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path
from typing import Annotated, NotRequired

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    StringConstraints,
    TypeAdapter,
    ValidationError,
)
from typing_extensions import TypedDict

from starwake.github.trending_page import FULL_NAME_PATTERN, TrendingRow
from starwake.ingestion.lists import ListSnapshot
from starwake.models import ALL_LANGUAGES, Period

GITHUB_LAUNCH_DATE = dt.date(2008, 4, 10)
NO_NUL_PATTERN = r"^[^\x00]*$"


class HistoryFileError(ValueError):
    """The file cannot be read, or one of its lines is not a valid row."""


def normalize_keyword(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


def reject_future_date(date: dt.date) -> dt.date:
    if date > dt.datetime.now(dt.UTC).date():
        raise ValueError(f"{date} is after today (UTC)")
    return date


FullName = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=f"^{FULL_NAME_PATTERN}$")
]
Language = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=100, pattern=NO_NUL_PATTERN)
]
Description = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=10_000, pattern=NO_NUL_PATTERN)
]
Count = Annotated[int, Field(ge=0, le=10_000_000)]


class HistoryLine(TypedDict):
    """A TypedDict, because it validates faster than a model."""

    date: Annotated[dt.date, Field(ge=GITHUB_LAUNCH_DATE), AfterValidator(reject_future_date)]
    period: Annotated[Period, BeforeValidator(normalize_keyword)]
    list_language: Language | None
    rank: Annotated[int, Field(ge=1, le=10_000)]
    full_name: FullName
    description: NotRequired[Description | None]
    language: NotRequired[Language | None]
    stars: Count
    forks: Count
    period_stars: Count


LINE_ADAPTER = TypeAdapter(HistoryLine)


def read_history_file(path: Path) -> list[ListSnapshot]:
    """Return one snapshot for each list and day in `path`, or raise HistoryFileError."""
    rows_by_list = defaultdict(list)
    for line in read_lines(path):
        rows_by_list[line["date"], line["period"], line["list_language"] or ALL_LANGUAGES].append(
            TrendingRow(
                rank=line["rank"],
                full_name=line["full_name"],
                description=line.get("description") or None,
                language=line.get("language") or None,
                stars=line["stars"],
                forks=line["forks"],
                period_stars=line["period_stars"],
            )
        )
    if not rows_by_list:
        raise HistoryFileError(f"{path}: the file has no rows")

    # A row has no time of day. Midnight makes any ingestion of the same day the newer read.
    return [
        ListSnapshot(
            period=period,
            list_language=list_language,
            date=date,
            read_at=dt.datetime.combine(date, dt.time(), dt.UTC),
            rows=rows,
        )
        for (date, period, list_language), rows in rows_by_list.items()
    ]


def read_lines(path: Path) -> Iterator[HistoryLine]:
    open_file = gzip.open if path.suffix.lower() == ".gz" else open
    try:
        # surrogateescape defers a decoding error to the validation, which knows the line number.
        with open_file(path, "rt", encoding="utf-8-sig", errors="surrogateescape") as file:
            for line_number, text in enumerate(file, start=1):
                if not text.isspace():
                    yield parse_line(text, f"{path}, line {line_number}")
    except (OSError, EOFError, zlib.error) as error:
        raise HistoryFileError(f"{path}: {error}") from error


def parse_line(text: str, location: str) -> HistoryLine:
    try:
        return LINE_ADAPTER.validate_json(text.strip())
    except ValidationError as error:
        raise HistoryFileError(f"{location}: {describe_problem(error)}") from error


def describe_problem(error: ValidationError) -> str:
    problem = error.errors()[0]
    if problem["type"] == "string_unicode":
        return "not UTF-8 text (the name of a gzip file must end in .gz)"
    if not problem["loc"]:
        return f"{problem['msg'].replace('line 1 ', '')} (expected one JSON object a line)"

    field = problem["loc"][0]
    message = problem["msg"]
    if problem["type"] == "missing":
        return f"{field}: {message}"
    if problem["type"] == "string_pattern_mismatch":
        message = "Expected owner/name" if field == "full_name" else "Text cannot contain NUL"
    elif problem["type"].startswith("date_"):
        message = "Expected YYYY-MM-DD"
    return f"{field}: {message}, got {reprlib.repr(problem['input'])}"
