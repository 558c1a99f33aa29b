"""Validated parameters of the feed routes."""

import datetime as dt
from typing import Annotated
from urllib.parse import parse_qs

from fastapi import Depends, Path, Query, Request
from pydantic import BeforeValidator

from starwake.models import Period

MAX_NAME_LENGTH = 100
# PostgreSQL text cannot hold NUL. Tab, CR and LF pass, and are stripped as white space.
NO_CONTROL_CHARACTERS = r"^[^\x00-\x08\x0e-\x1f\x7f]*$"

NameSegment = Annotated[str, Path(max_length=MAX_NAME_LENGTH, pattern=NO_CONTROL_CHARACTERS)]


async def parse_full_name(owner: NameSegment, repo: NameSegment) -> str:
    return f"{owner.strip()}/{repo.strip()}"


async def parse_language(
    request: Request,
    language: Annotated[
        str,
        Query(
            max_length=MAX_NAME_LENGTH,
            pattern=NO_CONTROL_CHARACTERS,
            description="Display name, such as C#. Empty for all languages.",
        ),
    ] = "",
) -> str:
    # Form decoding reads an unescaped "C++" as "C" and two spaces, which is another language.
    literal_query = parse_qs(request.scope["query_string"].decode("latin-1").replace("+", "%2B"))
    if literal_query.get("language", [""])[-1].strip().lower() == "c++":
        return "C++"
    return " ".join(language.split())


FullNameParameter = Annotated[str, Depends(parse_full_name)]
LanguageParameter = Annotated[str, Depends(parse_language)]
PeriodParameter = Annotated[Period, BeforeValidator(lambda text: text.strip().lower() or "daily")]
DaysParameter = Annotated[int, Query(ge=1, le=366)]
DateParameter = Annotated[
    dt.date | None,
    BeforeValidator(lambda text: text.strip() or None),
    Query(description="UTC day. Defaults to the latest observed day."),
]
