"""Reads every configured trending page, one at a time."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import product

from starwake.github.http import GitHubError, HostUnavailableError, RequestError
from starwake.github.trending_page import PageParseError
from starwake.github.web import GitHubWebsite
from starwake.ingestion.lists import ListSnapshot
from starwake.models import ALL_LANGUAGES, Period


@dataclass
class PageResults:
    snapshots: list[ListSnapshot] = field(default_factory=list)
    # The languages whose daily list was not read.
    unread_lists: list[str] = field(default_factory=list)
    # The period and language of each weekly or monthly page that robots.txt disallows.
    disallowed_lists: list[tuple[Period, str]] = field(default_factory=list)
    errors: list[str] = field(default_factory=list)


def read_pages(website: GitHubWebsite, languages: Sequence[str], date: dt.date) -> PageResults:
    """Read the daily lists, then the weekly and monthly ones. All of them belong to `date`."""
    list_languages = [ALL_LANGUAGES, *languages]
    results = PageResults(unread_lists=list(list_languages))
    try:
        policy = website.fetch_robots_policy()
    except GitHubError as error:
        results.errors.append(f"robots.txt is unreadable, so no page was requested: {error}")
        return results

    for period, language in product(Period, list_languages):
        label = f"{period} list for {language or 'all languages'}"
        try:
            rows = website.fetch_trending_rows(period, language, policy)
        except (RequestError, PageParseError) as error:
            results.errors.append(f"{label}: {error}")
            continue
        except HostUnavailableError as error:
            results.errors.append(f"{label} and the lists after it: {error}")
            break

        if rows is not None:
            now = dt.datetime.now(dt.UTC)
            results.snapshots.append(
                ListSnapshot(
                    period=period, list_language=language, date=date, read_at=now, rows=rows
                )
            )
            if period == Period.DAILY:
                results.unread_lists.remove(language)
        elif period == Period.DAILY:
            results.errors.append(f"{label}: robots.txt disallows the page")
        else:
            results.disallowed_lists.append((period, language))
    return results
